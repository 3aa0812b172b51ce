import { atom, type Getter } from 'jotai/vanilla';

import type { BackupRecord, ParsedBackup } from '../../domain/backup/backup-document';
import { BackupError } from '../../domain/backup/backup-error';
import { INITIAL_SYNC_STATE, type SyncState } from '../../domain/backup/sync-state';
import { encodeStoredValue } from '../../domain/storage/stored-format';
import type { StorageEntry } from '../../services/device-services';
import { servicesAtom } from '../core/services';
import { manualLocationAtom } from '../location/location';
import { localeAtom } from '../settings/locale';
import { writeAtomicallyAtom } from '../storage/atomic-write';
import { DATA_KEY_PREFIX } from '../storage/repository';
import { listStorageChanges, type StorageChange } from '../storage/storage-changes';
import { backUpIfDueAtom } from './back-up';
import { createBackupAction, runExclusively } from './backup-action';
import { hashEntries, hashRecoveryCopies, listBackedUpEntries } from './backup-records';
import { backupErrorAtom, conflictAtom, syncStateAtom } from './backup-state';
import { listRollbackChanges } from './rollback-copy';

/** A validated backup. `etag` is of the account's current document. */
export type RestoreCandidate = { backup: ParsedBackup } & (
  { source: 'current'; etag: string } | { source: 'previous' | 'file' | 'rollback' }
);

/** The backup that awaits the user's confirmation. */
export const restoreCandidateAtom = atom<RestoreCandidate | null>(null);

function encodeRecords(records: BackupRecord[]): StorageEntry[] {
  return records.map(({ key, format, value }) => [key, encodeStoredValue(value, format)]);
}

async function createSyncState(get: Getter, candidate: RestoreCandidate): Promise<SyncState> {
  if (candidate.source === 'previous') return get(syncStateAtom);
  // Data from outside the account replaces the account's document only when the user says so.
  if (candidate.source !== 'current') return INITIAL_SYNC_STATE;
  return {
    etag: candidate.etag,
    dataHash: await hashEntries(get, encodeRecords(candidate.backup.records)),
    recoveryHash: await hashRecoveryCopies(get),
    pendingWriteId: null,
    lastBackupAt: candidate.backup.createdAt,
  };
}

/** A backup made in GPS mode has no location, and without this phone's city every adhan would stop. */
function addMissingLocation(get: Getter, records: BackupRecord[]): BackupRecord[] {
  const { key, format } = manualLocationAtom.definition;
  const value = get(manualLocationAtom);
  if (value === null || records.some((record) => record.key === key && record.value !== null)) return records;
  return [...records.filter((record) => record.key !== key), { key, format, value }];
}

async function listRestoreChanges(get: Getter, candidate: RestoreCandidate): Promise<StorageChange[]> {
  const syncRecord = { ...syncStateAtom.definition, value: await createSyncState(get, candidate) };
  const rollbackChanges = await listRollbackChanges(get);
  const targetEntries = encodeRecords([...addMissingLocation(get, candidate.backup.records), syncRecord]);
  return [
    ...rollbackChanges,
    ...listStorageChanges(DATA_KEY_PREFIX, listBackedUpEntries(get), targetEntries),
  ];
}

/** Replaces all backed-up data with that of `candidate`, and keeps the replaced data as the rollback copy. */
export const restoreBackupAtom = createBackupAction(async (get, set, candidate: RestoreCandidate) => {
  await runExclusively(get, async () => {
    const isWritten = await set(writeAtomicallyAtom, await listRestoreChanges(get, candidate));
    if (!isWritten) throw new BackupError('storageFull');
    set(conflictAtom, null);
    set(backupErrorAtom, null);
  });
  void set(backUpIfDueAtom);

  const { layoutDirection, toast } = get(servicesAtom);
  const { t, isRightToLeft } = get(localeAtom);
  toast.showMessage(t('backup.restore.done'), 'success');
  await layoutDirection.reloadIfChanged(isRightToLeft);
});
