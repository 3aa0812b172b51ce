import * as v from 'valibot';

import type { RecordingReference } from '../recitation/reciter';
import { integerSchema } from '../storage/primitive-schemas';

/** Downloads leave this much free, so that the phone can still store the user's data. */
const RESERVED_BYTE_COUNT = 50_000_000;

/** An unfinished download. A finished one has no record: its file is the evidence. */
export const downloadSchema = v.object({
  reciterId: v.string(),
  surah: integerSchema,
  byteCount: v.pipe(integerSchema, v.minValue(1)),
  /** Unique to one attempt, so that a late event of an earlier attempt matches no record. */
  taskId: v.string(),
  status: v.picklist(['active', 'paused', 'unavailable', 'storageFull']),
  requiresWifi: v.optional(v.boolean()),
});

export type Download = v.InferOutput<typeof downloadSchema>;

export type DownloadRequest = Pick<Download, 'reciterId' | 'surah' | 'byteCount' | 'requiresWifi'>;

export type DownloadStatus = Download['status'] | 'remote' | 'ready';

export const NEXT_ACTION_BY_STATUS = {
  remote: 'download',
  active: 'pause',
  paused: 'resume',
  unavailable: 'retry',
  storageFull: 'retry',
} as const;

export function isFailedStatus(status: DownloadStatus): status is 'unavailable' | 'storageFull' {
  return status === 'unavailable' || status === 'storageFull';
}

export function getDownloadId({ reciterId, surah }: RecordingReference): string {
  return `${reciterId}.${surah}`;
}

export function createTaskId(reference: RecordingReference, attemptId: string): string {
  return `${getDownloadId(reference)}.${attemptId}`;
}

export function getDownloadIdOfTask(taskId: string): string {
  return taskId.slice(0, taskId.lastIndexOf('.'));
}

export function hasSpaceFor(byteCount: number, freeByteCount: number): boolean {
  return byteCount + RESERVED_BYTE_COUNT <= freeByteCount;
}
