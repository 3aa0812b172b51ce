import { atom, type Getter } from 'jotai/vanilla';

import {
  downloadSchema,
  getDownloadId,
  type Download,
  type DownloadStatus,
} from '../../domain/downloads/download';
import { getAudioPath, getPartialPath, getReciterDirectory } from '../../domain/downloads/download-paths';
import type { RecordingReference } from '../../domain/recitation/reciter';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { createStoredCollection, type StoredAtom } from '../storage/stored-atoms';
import { createRecordingAtomFamily } from './recording-atom-family';

/** The queue: every download that was requested and is neither complete nor cancelled. */
export const downloadCollection = createStoredCollection({
  key: 'downloads',
  version: 1,
  schema: downloadSchema,
  isBackedUp: false,
});

export const activeDownloadsAtom = atom((get) =>
  get(downloadCollection.recordsAtom).filter(({ status }) => status === 'active'),
);

export function getDownloadAtom(reference: RecordingReference): StoredAtom<Download | undefined> {
  return downloadCollection.getRecordAtom(getDownloadId(reference));
}

/** Separate from the records, so that a progress event writes no storage and renders one row. */
export const getReceivedByteCountAtom = createRecordingAtomFamily(() => atom(0));

/** After a restart, a paused download reports no progress, so its partial file also counts. */
export function hasPartialData(get: Getter, reference: RecordingReference): boolean {
  const download = get(getDownloadAtom(reference));
  if (download === undefined) return false;
  if (get(getReceivedByteCountAtom(reference)) > 0) return true;
  return (get(servicesAtom).mediaFiles.getByteCount(getPartialPath(download.taskId)) ?? 0) > 0;
}

const fileRevisionAtom = atom(0);

/** Makes the next read of a reciter's paths list the directory again. */
export const invalidateFilePathsAtom = atom(null, (_get, set) =>
  set(fileRevisionAtom, (revision) => revision + 1),
);

export const getFilePathsAtom = createAtomFamily((reciterId: string) =>
  atom((get) => {
    get(fileRevisionAtom);
    return new Set(get(servicesAtom).mediaFiles.listPaths(getReciterDirectory(reciterId)));
  }),
);

export function isDownloaded(get: Getter, reference: RecordingReference): boolean {
  return get(getFilePathsAtom(reference.reciterId)).has(getAudioPath(reference));
}

/** Returns the URI of the downloaded file if there is one, and the URL of the stream otherwise. */
export function getAudioUri(get: Getter, reference: RecordingReference): string {
  const { mediaFiles, mediaSource } = get(servicesAtom);
  return isDownloaded(get, reference)
    ? mediaFiles.getFileUri(getAudioPath(reference))
    : mediaSource.getRecitationUrl(reference);
}

export const getDownloadStatusAtom = createRecordingAtomFamily((reference) =>
  atom((get): DownloadStatus => {
    if (isDownloaded(get, reference)) return 'ready';
    return get(getDownloadAtom(reference))?.status ?? 'remote';
  }),
);
