import type { BackupRoutes } from '../../routes/backup-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const BACKUP_SCREENS: ScreenDefinitions<BackupRoutes> = {};
