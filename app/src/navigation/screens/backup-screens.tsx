import { BackupScreen } from '../../features/backup/backup-screen';
import { CodeScreen } from '../../features/backup/code-screen';
import { EmailScreen } from '../../features/backup/email-screen';
import { RecentlyDeletedScreen } from '../../features/backup/recently-deleted-screen';
import { RestoreScreen } from '../../features/backup/restore-screen';
import type { BackupRoutes } from '../../routes/backup-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const BACKUP_SCREENS: ScreenDefinitions<BackupRoutes> = {
  Backup: { getComponent: () => BackupScreen, link: 'backup' },
  BackupEmail: { getComponent: () => EmailScreen },
  BackupCode: { getComponent: () => CodeScreen },
  BackupRestore: { getComponent: () => RestoreScreen },
  RecentlyDeleted: { getComponent: () => RecentlyDeletedScreen, link: 'backup/deleted' },
};
