export const adhkar = {} as const;
