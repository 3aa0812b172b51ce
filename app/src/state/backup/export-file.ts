import { serializeBackup } from '../../domain/backup/backup-document';
import { getBackupFileName } from '../../domain/backup/backup-file';
import { getCivilDate } from '../../domain/calendar/local-time';
import { servicesAtom } from '../core/services';
import { createBackupAction } from './backup-action';
import { collectBackupRecords } from './backup-records';

/** Reads no feature's state, so that it works on the crash screen. */
export const exportBackupFileAtom = createBackupAction(async (get) => {
  const { backupFiles, clock } = get(servicesAtom);
  const text = serializeBackup({
    createdAt: clock.getNow().toISOString(),
    records: collectBackupRecords(get),
  });
  await backupFiles.shareFile(
    getBackupFileName(getCivilDate(clock.getNow(), clock.getTimeZone())),
    text,
    'application/json',
  );
});
