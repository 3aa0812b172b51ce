export type BackupRoutes = {
  Backup: undefined;
  BackupEmail: undefined;
  BackupCode: undefined;
  BackupRestore: undefined;
  RecentlyDeleted: undefined;
};
