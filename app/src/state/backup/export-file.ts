import { serializeBackup } from '../../domain/backup/backup-document';
import { getBackupFileName } from '../../domain/backup/backup-file';
import { servicesAtom } from '../core/services';
import { todayAtom } from '../prayer/today';
import { createBackupAction } from './backup-action';
import { collectBackupRecords } from './backup-records';

export const exportBackupFileAtom = createBackupAction(async (get) => {
  const { backupFiles, clock } = get(servicesAtom);
  const text = serializeBackup({
    createdAt: clock.getNow().toISOString(),
    records: collectBackupRecords(get),
  });
  await backupFiles.shareFile(getBackupFileName(get(todayAtom)), text);
});
