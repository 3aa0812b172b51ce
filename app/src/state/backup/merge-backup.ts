import type { Getter } from 'jotai/vanilla';

import type { Backup, BackupRecord } from '../../domain/backup/backup-document';
import { isDescendant } from '../../domain/backup/lineage';
import { hashRecords, mergeRecords, removeOutdatedRecords } from '../../domain/backup/merge-records';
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

async function createMergedRecords(
  get: Getter,
  localRecords: BackupRecord[],
  backup: Backup,
  etag: string,
): Promise<BackupRecord[]> {
  const remoteRecords = listRecordsAtCurrentPlace(get, backup);
  const baseHashes = get(baseHashesAtom);
  const recoveryHash = await hashRecoveryCopies(get);
  const previousState = get(syncStateAtom);
  // Unless both sides descend from the base without damage, an absent record can be a lost one.
  const hasCommonBase =
    previousState.recoveryHash === recoveryHash && isDescendant(backup.lineage, previousState.lineage);
  const commonHashes = hasCommonBase ? baseHashes : {};
  const records = mergeRecords(
    removeOutdatedRecords(localRecords, remoteRecords, commonHashes),
    removeOutdatedRecords(remoteRecords, localRecords, commonHashes),
    { baseHashes, damagedKeys: get(replacedInvalidKeysAtom) },
  );
  const syncState: SyncState = { ...INITIAL_SYNC_STATE, etag, lineage: backup.lineage, recoveryHash };
  return [
    ...records,
    { ...syncStateAtom.definition, value: syncState },
    { ...baseHashesAtom.definition, value: hashRecords(backup.records) },
  ];
}

/** "Keep both": merges the account's current document into this device's data, and uploads the result. */
export const mergeBackupAtom = createBackupAction(async (get, set) => {
  const { etag, backup } = await readCurrentBackup(get, set);
  await set(replaceDataAtom, (localRecords) => createMergedRecords(get, localRecords, backup, etag));
  get(servicesAtom).toast.showMessage(get(localeAtom).t('backup.conflict.merged'), 'success');
  await set(runBackupAtom);
  await set(reloadForDirectionAtom, get(localeAtom).isRightToLeft);
});
