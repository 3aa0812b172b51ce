import { atom, type Getter } from 'jotai/vanilla';

import { hasSpaceFor } from '../../domain/downloads/download';
import { getEditionDirectory } from '../../domain/downloads/download-paths';
import { DEFAULT_MUSHAF_ID } from '../../domain/quran/mushaf-settings';
import { sumByteCounts } from '../../domain/recitation/reciter';
import type { PublishedEdition } from '../../services/media-services';
import { servicesAtom } from '../core/services';
import { isOnWifiAtom } from '../downloads/wifi';
import { unloadMushafAtom } from '../quran/loaded-mushaf';
import { mushafSettingsAtom, updateMushafSettingsAtom } from '../quran/mushaf-settings';
import { readerSettingsAtom, updateReaderSettingsAtom } from '../quran/reader-settings';
import {
  editionDownloadCollection,
  getEditionFilesAtom,
  getStoredFileIdsAtom,
  listMissingFiles,
} from './edition-files';
import { fetchEditionFileAtom } from './fetch-edition-file';

const CONCURRENT_REQUEST_COUNT = 3;

function hasSpaceToFinish(get: Getter, { id, files }: PublishedEdition): boolean {
  const missingByteCount = sumByteCounts(listMissingFiles(get, id, files));
  return hasSpaceFor(missingByteCount, get(servicesAtom).mediaFiles.getFreeByteCount());
}

/** A request that was pending when the system suspended the app fails once the app resumes. */
const fetchWithRetryAtom = atom(null, async (get, set, editionId: string, fileName: string) => {
  try {
    await set(fetchEditionFileAtom, editionId, fileName);
  } catch (error) {
    if (get(editionDownloadCollection.getRecordAtom(editionId))?.status !== 'active') throw error;
    get(servicesAtom).logger.logWarning(`Retrying fileName=${fileName} of editionId=${editionId}`, error);
    await set(fetchEditionFileAtom, editionId, fileName);
  }
});

/**
 * Downloads the files that the phone lacks, so it also resumes and retries. Supersedes an earlier call. With
 * `requiresWifi`, the record stays active but no request starts off Wi-Fi.
 */
const runDownloadAtom = atom(null, async (get, set, editionId: string, requiresWifi: boolean) => {
  const files = get(getEditionFilesAtom(editionId));
  if (files === undefined) return;
  const recordAtom = editionDownloadCollection.getRecordAtom(editionId);
  const download = { id: editionId, files, status: 'active' as const, requiresWifi };
  if (!hasSpaceToFinish(get, download)) return set(recordAtom, { ...download, status: 'storageFull' });

  set(recordAtom, download);
  const isCurrent = (): boolean => get(recordAtom) === download;
  const canRequest = (): boolean => isCurrent() && (!requiresWifi || get(isOnWifiAtom));
  const queue = listMissingFiles(get, editionId, files);
  const drainQueue = async (): Promise<void> => {
    for (let file = queue.shift(); file && canRequest(); file = queue.shift())
      await set(fetchWithRetryAtom, editionId, file.name);
  };
  try {
    await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, drainQueue));
    const isComplete = listMissingFiles(get, editionId, files).length === 0;
    if (isCurrent() && isComplete) set(recordAtom, { ...download, status: null });
  } catch (error) {
    get(servicesAtom).logger.logWarning(`Downloading editionId=${editionId} failed`, error);
    const status = hasSpaceToFinish(get, download) ? 'unavailable' : 'storageFull';
    if (isCurrent()) set(recordAtom, { ...download, status });
  }
});

/** For a download that the user has asked for, which may use mobile data. */
export const startEditionDownloadAtom = atom(null, (_get, set, editionId: string) =>
  set(runDownloadAtom, editionId, false),
);

export const startWifiDownloadAtom = atom(null, (_get, set, editionId: string) =>
  set(runDownloadAtom, editionId, true),
);

/** The pending requests finish, and no other starts. */
export const pauseEditionDownloadAtom = atom(null, (_get, set, editionId: string) =>
  set(editionDownloadCollection.getRecordAtom(editionId), (record) =>
    record?.status === 'active' ? { ...record, status: 'paused' } : record,
  ),
);

const deselectEditionAtom = atom(null, (get, set, editionId: string) => {
  const { translationIds, tafsirId } = get(readerSettingsAtom);
  if (translationIds.includes(editionId))
    set(updateReaderSettingsAtom, { translationIds: translationIds.filter((id) => id !== editionId) });
  if (tafsirId === editionId) set(updateReaderSettingsAtom, { tafsirId: null });
  if (get(mushafSettingsAtom).editionId === editionId)
    set(updateMushafSettingsAtom, { editionId: DEFAULT_MUSHAF_ID });
});

/** Cancels the download of the edition and deletes its files. It is deselected, or it would download again. */
export const removeEditionAtom = atom(null, (get, set, editionId: string) => {
  const { mediaFiles } = get(servicesAtom);
  set(editionDownloadCollection.getRecordAtom(editionId), undefined);
  set(getStoredFileIdsAtom(editionId), new Set());
  set(unloadMushafAtom, editionId);
  set(deselectEditionAtom, editionId);
  for (const path of mediaFiles.listPaths(getEditionDirectory(editionId))) mediaFiles.deleteFile(path);
});

/** Continues the downloads that the network, the server or the end of the app has stopped. */
export const resumeEditionDownloadsAtom = atom(null, (get, set) => {
  for (const { id, status, requiresWifi } of get(editionDownloadCollection.recordsAtom)) {
    if (status === 'active' || status === 'unavailable') void set(runDownloadAtom, id, requiresWifi);
  }
});
