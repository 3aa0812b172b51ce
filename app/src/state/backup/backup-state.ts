import { atom, type Getter } from 'jotai/vanilla';
import * as v from 'valibot';

import { BackupError } from '../../domain/backup/backup-error';
import type { BackupSummary } from '../../domain/backup/backup-summary';
import type { RecordHashes } from '../../domain/backup/merge-records';
import { INITIAL_SYNC_STATE, syncStateSchema } from '../../domain/backup/sync-state';
import { nonArraySchema } from '../../domain/storage/primitive-schemas';
import type { BackupSession } from '../../services/backup-services';
import { createStoredAtom } from '../storage/stored-atoms';

/** Undefined until secure storage has been read, and null when signed out. */
export const sessionAtom = atom<BackupSession | null | undefined>(undefined);

/** Stored beside the user's data and not in the Keychain, so that an uninstall removes both together. */
export const syncStateAtom = createStoredAtom({
  key: 'backupSyncState',
  version: 1,
  schema: syncStateSchema,
  defaultValue: INITIAL_SYNC_STATE,
  isBackedUp: false,
});

/** Lets a merge tell which side has edited a record. */
export const baseHashesAtom = createStoredAtom<RecordHashes>({
  key: 'backupBaseHashes',
  version: 1,
  schema: v.pipe(nonArraySchema, v.record(v.string(), v.string())),
  defaultValue: {},
  isBackedUp: false,
});

/** True from a conflict until the account and this device agree. Unlike `conflictAtom`, it outlasts a relaunch. */
export const hasDivergedAtom = createStoredAtom({
  key: 'backupHasDiverged',
  version: 1,
  schema: v.boolean(),
  defaultValue: false,
  isBackedUp: false,
});

/** A remote document that the local data does not descend from. `error` is why it cannot be restored. */
export type BackupConflict = { etag: string } & (
  { summary: BackupSummary; error?: undefined } | { summary?: undefined; error: BackupError }
);

/** While it is set, the automatic backup is paused. */
export const conflictAtom = atom<BackupConflict | null>(null);

export const isBackingUpAtom = atom(false);

/** The failure of the latest backup, whether automatic or requested. */
export const backupErrorAtom = atom<BackupError | null>(null);

export type BackupStatus = 'off' | 'running' | 'paused' | 'failed' | 'on';

export const backupStatusAtom = atom((get): BackupStatus => {
  if (!get(sessionAtom)) return 'off';
  if (get(isBackingUpAtom)) return 'running';
  if (get(conflictAtom)) return 'paused';
  return get(backupErrorAtom) ? 'failed' : 'on';
});

/** Sets the session and resets the synchronization state. */
export const resetSessionAtom = atom(null, (_get, set, session: BackupSession | null) => {
  set(sessionAtom, session);
  set(syncStateAtom, INITIAL_SYNC_STATE);
  set(baseHashesAtom, {});
  set(hasDivergedAtom, false);
  set(conflictAtom, null);
  set(backupErrorAtom, null);
});

export function requireToken(get: Getter): string {
  const session = get(sessionAtom);
  if (!session) throw new BackupError('notSignedIn');
  return session.token;
}
