import { atom, type Getter } from 'jotai/vanilla';

import type { BackupRecord, ParsedBackup } from '../../domain/backup/backup-document';
import { toBackupError } from '../../domain/backup/backup-error';
import { hashRecords } from '../../domain/backup/merge-records';
import { INITIAL_SYNC_STATE, type SyncState } from '../../domain/backup/sync-state';
import { encodeStoredValue } from '../../domain/storage/stored-format';
import type { StorageEntry } from '../../services/device-services';
import { servicesAtom } from '../core/services';
import { reloadForDirectionAtom } from '../launch/reload';
import { clearUndoStackAtom } from '../core/undo';
import { locationAtom, manualLocationAtom } from '../location/location';
import { answeredPlaceIdsAtom } from '../mosque/link-offer';
import { localeAtom } from '../settings/locale';
import { onboardingStepAtom } from '../settings/settings';
import { writeAtomicallyAtom } from '../storage/atomic-write';
import { acknowledgeDamageAtom, repairInvalidTextsAtom } from '../storage/damaged-data';
import { DATA_KEY_PREFIX } from '../storage/repository';
import { listStorageChanges } from '../storage/storage-changes';
import { backUpIfDueAtom } from './back-up';
import { createBackupAction, runExclusively } from './backup-action';
import { listRecordsAtCurrentPlace } from './backup-place';
import { collectBackupRecords, hashEntries, hashRecoveryCopies, listBackedUpEntries } from './backup-records';
import { cancelRequestsAtom } from './backup-requests';
import {
  backupErrorAtom,
  baseHashesAtom,
  conflictAtom,
  hasDivergedAtom,
  syncStateAtom,
} from './backup-state';
import { writeBaseCopies } from './base-copies';
import { isFirstLaunchAtom } from './first-launch';
import { listRollbackChanges } from './rollback-copies';

/** A validated backup. `etag` is of the account's current document. */
export type RestoreCandidate = { backup: ParsedBackup } & (
  { source: 'current'; etag: string } | { source: 'previous' | 'file' | 'rollback' }
);

/** The backup that awaits the user's confirmation. */
export const restoreCandidateAtom = atom<RestoreCandidate | null>(null);

function encodeRecords(records: BackupRecord[]): StorageEntry[] {
  return records.map(({ key, format, value }) => [key, encodeStoredValue(value, format)]);
}

/** Returns the synchronization state of a device whose data descends from `candidate`. */
async function createSyncRecords(get: Getter, candidate: RestoreCandidate): Promise<BackupRecord[]> {
  // Any other data replaces the account's document only when the user says so.
  if (candidate.source !== 'current') return [{ ...syncStateAtom.definition, value: INITIAL_SYNC_STATE }];
  const { records, createdAt, lineage } = candidate.backup;
  const syncState: SyncState = {
    etag: candidate.etag,
    lineage,
    dataHash: await hashEntries(get, encodeRecords(records)),
    recoveryHash: await hashRecoveryCopies(get),
    pendingWriteId: null,
    lastBackupAt: createdAt,
  };
  return [
    { ...syncStateAtom.definition, value: syncState },
    { ...baseHashesAtom.definition, value: hashRecords(records) },
    { ...hasDivergedAtom.definition, value: false },
  ];
}

/** A backup made in GPS mode has no location, and without this phone's city every adhan would stop. */
function addMissingLocation(get: Getter, records: BackupRecord[]): BackupRecord[] {
  const { key, format } = manualLocationAtom.definition;
  const value = get(manualLocationAtom);
  if (value === null || records.some((record) => record.key === key && record.value !== null)) return records;
  return [...records.filter((record) => record.key !== key), { key, format, value }];
}

/**
 * Replaces all backed-up data with the result of `createRecords`, which receives the current records, and keeps
 * the replaced data as a rollback copy. It cancels a backup in progress instead of waiting for the server.
 */
export const replaceDataAtom = atom(
  null,
  async (get, set, createRecords: (localRecords: BackupRecord[]) => Promise<BackupRecord[]>) => {
    set(cancelRequestsAtom);
    await runExclusively(get, async () => {
      const localRecords = collectBackupRecords(get);
      set(repairInvalidTextsAtom);
      const targetEntries = encodeRecords(await createRecords(localRecords));
      const changes = [
        ...(await listRollbackChanges(get)),
        ...listStorageChanges(DATA_KEY_PREFIX, listBackedUpEntries(get), targetEntries),
      ];
      await set(writeAtomicallyAtom, changes).catch((error: unknown) => {
        throw toBackupError(error, 'storageFailure');
      });
      set(acknowledgeDamageAtom);
      set(clearUndoStackAtom);
      set(conflictAtom, null);
      set(backupErrorAtom, null);
    });
  },
);

export const restoreBackupAtom = createBackupAction(async (get, set, candidate: RestoreCandidate) => {
  await set(replaceDataAtom, async () => [
    ...addMissingLocation(get, listRecordsAtCurrentPlace(get, candidate.backup)),
    ...(await createSyncRecords(get, candidate)),
  ]);
  set(answeredPlaceIdsAtom, []);
  if (get(isFirstLaunchAtom)) set(onboardingStepAtom, get(locationAtom) ? 'notifications' : 'location');
  if (candidate.source === 'current')
    await runExclusively(get, () => writeBaseCopies(get, candidate.backup.records));
  void set(backUpIfDueAtom);
  get(servicesAtom).toast.showMessage(get(localeAtom).t('backup.restore.done'), 'success');
  await set(reloadForDirectionAtom, get(localeAtom).isRightToLeft);
});
