import { serializeBackup } from '../../domain/backup/backup-document';
import { getBackupFileName } from '../../domain/backup/backup-file';
import { getCivilDate } from '../../domain/calendar/local-time';
import { servicesAtom } from '../core/services';
import { gpsLocationAtom } from '../location/location';
import { createBackupAction } from './backup-action';
import { collectBackupRecords } from './backup-records';

/** Reads only stored values, so that it works on the crash screen. */
export const exportBackupFileAtom = createBackupAction(async (get) => {
  const { backupFiles, clock } = get(servicesAtom);
  const text = serializeBackup({
    createdAt: clock.getNow().toISOString(),
    gpsTimeZone: get(gpsLocationAtom)?.timeZone,
    records: collectBackupRecords(get),
  });
  await backupFiles.shareFile(
    getBackupFileName(getCivilDate(clock.getNow(), clock.getTimeZone())),
    text,
    'application/json',
  );
});
