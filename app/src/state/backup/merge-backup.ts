import type { Getter } from 'jotai/vanilla';

import type { Backup, BackupRecord } from '../../domain/backup/backup-document';
import { isDescendant } from '../../domain/backup/lineage';
import { createMergeSide, mergeRecords } from '../../domain/backup/merge-records';
import { INITIAL_SYNC_STATE, type SyncState } from '../../domain/backup/sync-state';
import { servicesAtom } from '../core/services';
import { reloadForDirectionAtom } from '../launch/reload';
import { localeAtom } from '../settings/locale';
import { replacedInvalidKeysAtom } from '../storage/stored-atoms';
import { runBackupAtom } from './back-up';
import { createBackupAction, runExclusively } from './backup-action';
import { listRecordsAtCurrentPlace } from './backup-place';
import { hashRecoveryCopies } from './backup-records';
import { baseHashesAtom, syncStateAtom } from './backup-state';
import { readMergeBase, writeBaseCopies } from './base-copies';
import { replaceDataAtom } from './restore';
import { readCurrentBackup } from './restore-sources';

async function createMergedRecords(
  get: Getter,
  localRecords: BackupRecord[],
  backup: Backup,
  etag: string,
): Promise<BackupRecord[]> {
  const remote = createMergeSide(listRecordsAtCurrentPlace(get, backup));
  const recoveryHash = await hashRecoveryCopies(get);
  const previousState = get(syncStateAtom);
  const records = mergeRecords({
    local: createMergeSide(localRecords),
    remote,
    base: await readMergeBase(get),
    hasCommonBase:
      previousState.recoveryHash === recoveryHash && isDescendant(backup.lineage, previousState.lineage),
    damagedKeys: get(replacedInvalidKeysAtom),
  });
  const syncState: SyncState = { ...INITIAL_SYNC_STATE, etag, lineage: backup.lineage, recoveryHash };
  return [
    ...records,
    { ...syncStateAtom.definition, value: syncState },
    { ...baseHashesAtom.definition, value: remote.hashes },
  ];
}

/** "Keep both": merges the account's current document into this device's data, and uploads the result. */
export const mergeBackupAtom = createBackupAction(async (get, set) => {
  const { etag, backup } = await readCurrentBackup(get, set);
  await set(replaceDataAtom, (localRecords) => createMergedRecords(get, localRecords, backup, etag));
  await runExclusively(get, () => writeBaseCopies(get, backup.records));
  get(servicesAtom).toast.showMessage(get(localeAtom).t('backup.conflict.merged'), 'success');
  await set(runBackupAtom);
  await set(reloadForDirectionAtom, get(localeAtom).isRightToLeft);
});
