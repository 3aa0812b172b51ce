export const journal = { backupLabel: 'Journal days' } as const;
