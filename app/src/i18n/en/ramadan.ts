export const ramadan = {} as const;
