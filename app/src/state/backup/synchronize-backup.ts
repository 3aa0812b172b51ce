import type { Getter, Setter } from 'jotai/vanilla';

import { parseBackup, serializeBackup, type BackupRecord } from '../../domain/backup/backup-document';
import { BackupError, toBackupError } from '../../domain/backup/backup-error';
import { INITIAL_SYNC_STATE } from '../../domain/backup/sync-state';
import type { RemoteBackup } from '../../services/backup-services';
import { servicesAtom } from '../core/services';
import { repositoryAtom } from '../storage/repository';
import {
  collectBackupRecords,
  createFormatFinder,
  hashEntries,
  hashRecoveryCopies,
  listBackedUpEntries,
} from './backup-records';
import { conflictAtom, requireToken, syncStateAtom, type BackupConflict } from './backup-state';
import { countItems } from './item-counts';

interface LocalSnapshot {
  records: BackupRecord[];
  dataHash: string;
  recoveryHash: string;
}

async function takeLocalSnapshot(get: Getter): Promise<LocalSnapshot> {
  // Collected first: reading an invalid value creates its recovery copy.
  const records = collectBackupRecords(get);
  const dataHash = await hashEntries(get, listBackedUpEntries(get));
  return { records, dataHash, recoveryHash: await hashRecoveryCopies(get) };
}

/** Resolves to false if the remote document does not have `expectedEtag`. */
async function uploadSnapshot(
  get: Getter,
  set: Setter,
  { records, dataHash, recoveryHash }: LocalSnapshot,
  expectedEtag: string | null,
): Promise<boolean> {
  const { backupStore, clock, idGenerator } = get(servicesAtom);
  const createdAt = clock.getNow().toISOString();
  const writeId = get(syncStateAtom).pendingWriteId ?? idGenerator.createId();
  set(syncStateAtom, (state) => ({ ...state, dataHash: null, recoveryHash, pendingWriteId: writeId }));
  await get(repositoryAtom).flushWrites();

  try {
    const text = serializeBackup({ createdAt, writeId, records });
    const isConflicting = get(conflictAtom)?.etag === expectedEtag;
    const etag = await backupStore.writeBackup(requireToken(get), text, expectedEtag, { isConflicting });
    set(syncStateAtom, { etag, dataHash, recoveryHash, pendingWriteId: null, lastBackupAt: createdAt });
    set(conflictAtom, null);
    return true;
  } catch (error) {
    if (toBackupError(error).code === 'etagMismatch') return false;
    throw error;
  }
}

/** Returns null if `remote` is an upload of this device whose response was lost. */
function findConflict(get: Getter, { text, etag }: RemoteBackup): BackupConflict | null {
  try {
    const backup = parseBackup(text, createFormatFinder(get));
    return backup.writeId === get(syncStateAtom).pendingWriteId
      ? null
      : { etag, summary: { createdAt: backup.createdAt, itemCounts: countItems(get, backup.records) } };
  } catch (error) {
    return { etag, error: toBackupError(error) };
  }
}

/** Reads the remote document, then confirms it, uploads over it or reports a conflict. */
async function reconcileWithRemote(get: Getter, set: Setter, snapshot: LocalSnapshot): Promise<void> {
  const { backupStore, clock } = get(servicesAtom);
  const remote = await backupStore.readBackup(requireToken(get));
  const { etag, dataHash } = get(syncStateAtom);
  if (remote?.etag === etag && snapshot.dataHash === dataHash) {
    // An identical upload would take the place of the previous backup.
    set(syncStateAtom, (state) => ({ ...state, lastBackupAt: clock.getNow().toISOString() }));
    return;
  }

  const conflict = remote && findConflict(get, remote);
  if (conflict) {
    set(syncStateAtom, INITIAL_SYNC_STATE);
    set(conflictAtom, conflict);
  } else if (!(await uploadSnapshot(get, set, snapshot, remote?.etag ?? null))) {
    throw new BackupError('etagMismatch');
  }
}

/**
 * Makes the remote document equal the local data, or sets `conflictAtom`. It overwrites only the document that
 * the local data descends from, or the one with `approvedEtag`, which the user has chosen to replace.
 */
export async function synchronizeBackup(get: Getter, set: Setter, approvedEtag?: string): Promise<void> {
  const snapshot = await takeLocalSnapshot(get);
  if (snapshot.recoveryHash !== get(syncStateAtom).recoveryHash) set(syncStateAtom, INITIAL_SYNC_STATE);

  const { etag, dataHash } = get(syncStateAtom);
  const expectedEtag = approvedEtag ?? etag;
  const canUpload = expectedEtag !== null && snapshot.dataHash !== dataHash;
  const isUploaded = canUpload && (await uploadSnapshot(get, set, snapshot, expectedEtag));
  if (!isUploaded) await reconcileWithRemote(get, set, snapshot);
}
