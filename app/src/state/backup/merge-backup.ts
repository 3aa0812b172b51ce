import { mergeRecords } from '../../domain/backup/merge-records';
import { INITIAL_SYNC_STATE, type SyncState } from '../../domain/backup/sync-state';
import { servicesAtom } from '../core/services';
import { reloadForDirectionAtom } from '../launch/reload';
import { localeAtom } from '../settings/locale';
import { replacedInvalidKeysAtom } from '../storage/stored-atoms';
import { runBackupAtom } from './back-up';
import { createBackupAction } from './backup-action';
import { listRecordsAtCurrentPlace } from './backup-place';
import { hashRecoveryCopies } from './backup-records';
import { baseHashesAtom, syncStateAtom } from './backup-state';
import { replaceDataAtom } from './restore';
import { readCurrentBackup } from './restore-sources';

/** "Keep both": merges the account's current document into this device's data, and uploads the result. */
export const mergeBackupAtom = createBackupAction(async (get, set) => {
  const { etag, backup } = await readCurrentBackup(get, set);
  await set(replaceDataAtom, async (localRecords) => {
    const context = { baseHashes: get(baseHashesAtom), damagedKeys: get(replacedInvalidKeysAtom) };
    const syncState: SyncState = { ...INITIAL_SYNC_STATE, etag, recoveryHash: await hashRecoveryCopies(get) };
    return [
      ...mergeRecords(localRecords, listRecordsAtCurrentPlace(get, backup), context),
      { ...syncStateAtom.definition, value: syncState },
    ];
  });
  get(servicesAtom).toast.showMessage(get(localeAtom).t('backup.conflict.merged'), 'success');
  await set(runBackupAtom);
  await set(reloadForDirectionAtom, get(localeAtom).isRightToLeft);
});
