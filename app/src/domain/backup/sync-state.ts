import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { lineageSchema } from './lineage';

export const syncStateSchema = z.object({
  /** Of the remote document that the local data descends from. Without it, no remote document is overwritten. */
  etag: z.string().nullable(),
  /** Of that document. Unlike `etag`, it outlasts a conflict. */
  lineage: lineageSchema.optional(),
  /** Of the data in the remote document. Null while that is unknown, as after a failed upload. */
  dataHash: z.string().nullable(),
  /** Of the recovery copies that existed then. Another hash means that data has failed to load since. */
  recoveryHash: z.string().nullable(),
  /** The `writeId` of the uploads that have had no response. */
  pendingWriteId: z.string().nullable(),
  /** When the remote document was last known to equal the local data. */
  lastBackupAt: z.iso.datetime().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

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
