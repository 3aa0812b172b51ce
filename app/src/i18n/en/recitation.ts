export const recitation = {} as const;
