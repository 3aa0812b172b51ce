export const journal = { backupLabel: 'أيام السجل' };
