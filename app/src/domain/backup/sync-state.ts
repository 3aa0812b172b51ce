import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { isoInstantSchema } from '../storage/primitive-schemas';
import { lineageSchema } from './lineage';

export const syncStateSchema = v.object({
  /** Of the remote document that the local data descends from. Without it, no remote document is overwritten. */
  etag: v.nullable(v.string()),
  /** Of that document. Unlike `etag`, it outlasts a conflict. */
  lineage: v.optional(lineageSchema),
  /** Of the data in the remote document. Null while that is unknown, as after a failed upload. */
  dataHash: v.nullable(v.string()),
  /** Of the recovery copies that existed then. Another hash means that data has failed to load since. */
  recoveryHash: v.nullable(v.string()),
  /** The `writeId` of the uploads that have had no response. */
  pendingWriteId: v.nullable(v.string()),
  /** When the remote document was last known to equal the local data. */
  lastBackupAt: v.nullable(isoInstantSchema),
});

export type SyncState = v.InferOutput<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  etag: null,
  dataHash: null,
  recoveryHash: null,
  pendingWriteId: null,
  lastBackupAt: null,
};

export function isBackupDue({ dataHash, lastBackupAt }: SyncState, now: Date): boolean {
  if (dataHash === null || lastBackupAt === null) return true;
  // A time recorded by a clock that was set ahead must not suspend backups.
  return Math.abs(now.getTime() - Date.parse(lastBackupAt)) >= millisecondsInDay;
}
