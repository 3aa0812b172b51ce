import type { BackupServices } from '../../services/backup-services';

export function createNativeBackupServices(_apiUrl: string | undefined): BackupServices {
  return {};
}
