export type BackupRoutes = Record<never, never>;
