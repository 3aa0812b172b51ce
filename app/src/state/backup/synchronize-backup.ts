import type { Getter, Setter } from 'jotai/vanilla';

import { parseBackup, serializeBackup, type BackupRecord } from '../../domain/backup/backup-document';
import { BackupError, toBackupError } from '../../domain/backup/backup-error';
import { haveSameData } from '../../domain/backup/compare-records';
import type { Lineage } from '../../domain/backup/lineage';
import { hashRecords } from '../../domain/backup/merge-records';
import { INITIAL_SYNC_STATE } from '../../domain/backup/sync-state';
import type { RemoteBackup } from '../../services/backup-services';
import { servicesAtom } from '../core/services';
import { gpsLocationAtom } from '../location/location';
import { repositoryAtom } from '../storage/repository';
import {
  collectBackupRecords,
  createFormatFinder,
  hashEntries,
  hashRecoveryCopies,
  listBackedUpEntries,
} from './backup-records';
import type { RequestSender } from './backup-requests';
import {
  baseHashesAtom,
  conflictAtom,
  hasDivergedAtom,
  syncStateAtom,
  type BackupConflict,
} from './backup-state';
import { writeBaseCopies } from './base-copies';
import { isFirstLaunchAtom } from './first-launch';
import { countItems } from './item-counts';

interface SyncContext {
  get: Getter;
  set: Setter;
  sendRequest: RequestSender;
}

interface LocalSnapshot {
  records: BackupRecord[];
  dataHash: string;
  recoveryHash: string;
}

async function takeLocalSnapshot(get: Getter): Promise<LocalSnapshot> {
  // Collected first: `hashRecoveryCopies` includes the invalid texts that have been read.
  const records = collectBackupRecords(get);
  const dataHash = await hashEntries(get, listBackedUpEntries(get));
  return { records, dataHash, recoveryHash: await hashRecoveryCopies(get) };
}

/** Records that the remote document with `etag` holds the data of `snapshot`. */
async function markSynchronized(
  { get, set }: SyncContext,
  snapshot: LocalSnapshot,
  etag: string,
  lineage: Lineage | undefined,
): Promise<void> {
  const { records, dataHash, recoveryHash } = snapshot;
  const lastBackupAt = get(servicesAtom).clock.getNow().toISOString();
  set(syncStateAtom, { etag, lineage, dataHash, recoveryHash, pendingWriteId: null, lastBackupAt });
  set(baseHashesAtom, hashRecords(records));
  set(hasDivergedAtom, false);
  set(conflictAtom, null);
  await writeBaseCopies(get, records);
}

/** Returns undefined unless the local data descends from the document with `etag`. */
function findLineage(get: Getter, etag: string | null): Lineage | undefined {
  const syncState = get(syncStateAtom);
  return etag !== null && etag === syncState.etag ? syncState.lineage : undefined;
}

/** Resolves to false if the remote document does not have `expectedEtag`. */
async function uploadSnapshot(
  context: SyncContext,
  snapshot: LocalSnapshot,
  expectedEtag: string | null,
): Promise<boolean> {
  const { get, set, sendRequest } = context;
  const { clock, idGenerator } = get(servicesAtom);
  const { records, recoveryHash } = snapshot;
  const writeId = get(syncStateAtom).pendingWriteId ?? idGenerator.createId();
  const parentLineage = findLineage(get, expectedEtag);
  const lineage = parentLineage
    ? { ...parentLineage, revision: parentLineage.revision + 1 }
    : { id: writeId, revision: 0 };
  set(syncStateAtom, (state) => ({ ...state, dataHash: null, recoveryHash, pendingWriteId: writeId }));
  await get(repositoryAtom).flushWrites();

  try {
    const text = serializeBackup({
      createdAt: clock.getNow().toISOString(),
      writeId,
      lineage,
      gpsTimeZone: get(gpsLocationAtom)?.timeZone,
      records,
    });
    const etag = await sendRequest((store, token, options) =>
      store.writeBackup(token, text, expectedEtag, { ...options, isConflicting: get(hasDivergedAtom) }),
    );
    await markSynchronized(context, snapshot, etag, lineage);
    return true;
  } catch (error) {
    if (toBackupError(error).code === 'etagMismatch') return false;
    throw error;
  }
}

type Comparison =
  | { kind: 'identical'; lineage: Lineage | undefined }
  /** An upload of this device whose response was lost. */
  | { kind: 'ownUpload' }
  | { kind: 'conflict'; conflict: BackupConflict };

function compareWithRemote(get: Getter, snapshot: LocalSnapshot, { text, etag }: RemoteBackup): Comparison {
  const syncState = get(syncStateAtom);
  if (etag === syncState.etag && snapshot.dataHash === syncState.dataHash)
    return { kind: 'identical', lineage: syncState.lineage };
  try {
    const { createdAt, writeId, lineage, records, invalidKeys } = parseBackup(text, createFormatFinder(get));
    if (invalidKeys.length === 0 && haveSameData(snapshot.records, records))
      return { kind: 'identical', lineage };
    if (writeId === syncState.pendingWriteId) return { kind: 'ownUpload' };
    return {
      kind: 'conflict',
      conflict: { etag, summary: { createdAt, itemCounts: countItems(get, records) } },
    };
  } catch (error) {
    return { kind: 'conflict', conflict: { etag, error: toBackupError(error) } };
  }
}

/** Reads the remote document, then confirms it, uploads over it or reports a conflict. */
async function reconcileWithRemote(context: SyncContext, snapshot: LocalSnapshot): Promise<void> {
  const { get, set, sendRequest } = context;
  const remote = await sendRequest((store, token, options) => store.readBackup(token, options));
  if (remote === null && get(isFirstLaunchAtom)) return;

  if (remote !== null) {
    const comparison = compareWithRemote(get, snapshot, remote);
    // An identical upload would displace the previous backup.
    if (comparison.kind === 'identical')
      return markSynchronized(context, snapshot, remote.etag, comparison.lineage);
    if (comparison.kind === 'conflict') {
      set(syncStateAtom, ({ lineage, recoveryHash }) => ({ ...INITIAL_SYNC_STATE, lineage, recoveryHash }));
      set(hasDivergedAtom, true);
      return set(conflictAtom, comparison.conflict);
    }
  }
  if (!(await uploadSnapshot(context, snapshot, remote?.etag ?? null))) throw new BackupError('etagMismatch');
}

/**
 * Makes the remote document equal the local data, or sets `conflictAtom`. It overwrites only the document that
 * the local data descends from, or the one with `approvedEtag`, which the user has chosen to replace.
 */
export async function synchronizeBackup(context: SyncContext, approvedEtag?: string): Promise<void> {
  const { get, set } = context;
  const snapshot = await takeLocalSnapshot(get);
  if (snapshot.recoveryHash !== get(syncStateAtom).recoveryHash) set(syncStateAtom, INITIAL_SYNC_STATE);

  const { etag, dataHash } = get(syncStateAtom);
  const expectedEtag = approvedEtag ?? etag;
  const canUpload = expectedEtag !== null && snapshot.dataHash !== dataHash;
  const isUploaded = canUpload && (await uploadSnapshot(context, snapshot, expectedEtag));
  if (!isUploaded) await reconcileWithRemote(context, snapshot);
}
