import { atom, type Getter } from 'jotai/vanilla';

import {
  createTaskId,
  getDownloadIdOfTask,
  hasSpaceFor,
  isFailedStatus,
  type Download,
  type DownloadRequest,
} from '../../domain/downloads/download';
import {
  getAudioPath,
  getPartialPath,
  getReciterDirectory,
  PARTIAL_DIRECTORY,
} from '../../domain/downloads/download-paths';
import type { DownloadEvent } from '../../services/media-services';
import { servicesAtom } from '../core/services';
import { localeAtom } from '../settings/locale';
import {
  downloadCollection,
  getDownloadAtom,
  getReceivedByteCountAtom,
  invalidateFilePathsAtom,
} from './downloads';
import { isHeldForWifi } from './wifi';

/** Stops the task and deletes its partial file. */
export const discardTaskAtom = atom(null, (get, _set, taskId: string) => {
  const { downloader, mediaFiles } = get(servicesAtom);
  downloader.stopTask(taskId);
  mediaFiles.deleteFile(getPartialPath(taskId));
});

export const showStorageFullAtom = atom(null, (get) =>
  get(servicesAtom).toast.showMessage(get(localeAtom).t('downloads.status.storageFull'), 'error'),
);

const markFailedAtom = atom(null, (_get, set, download: Download, status: Download['status']) => {
  set(discardTaskAtom, download.taskId);
  set(getDownloadAtom(download), { ...download, status });
});

function hasSpaceToFinish(get: Getter, download: Download): boolean {
  const remainingByteCount = download.byteCount - get(getReceivedByteCountAtom(download));
  return hasSpaceFor(remainingByteCount, get(servicesAtom).mediaFiles.getFreeByteCount());
}

/** Always false on iOS, which writes the partial file only when it has every byte. */
export function canContinuePartialFile(get: Getter, download: Download): boolean {
  const byteCount = get(servicesAtom).mediaFiles.getByteCount(getPartialPath(download.taskId)) ?? 0;
  return byteCount > 0 && byteCount < download.byteCount && hasSpaceToFinish(get, download);
}

function submitTask(get: Getter, download: Download): void {
  const { downloader, mediaFiles, mediaSource } = get(servicesAtom);
  const { taskId, requiresWifi } = download;
  const destinationUri = mediaFiles.getFileUri(getPartialPath(taskId));
  downloader.startTask({ taskId, url: mediaSource.getRecitationUrl(download), destinationUri, requiresWifi });
}

/**
 * Recreates the ended task of `download` as a paused one. The downloader takes no start offset, but resumes a paused
 * task from the length of its file. A task that starts before the pause empties that file, which is also valid.
 */
export function restorePausedTask(get: Getter, download: Download): void {
  submitTask(get, download);
  get(servicesAtom).downloader.pauseTask(download.taskId);
}

/** The downloader has no error code for a full storage, so the free space decides the cause. */
const failDownloadAtom = atom(null, (get, set, download: Download) => {
  if (hasSpaceToFinish(get, download)) {
    set(markFailedAtom, download, 'unavailable');
    return;
  }
  // The other active downloads would fail in turn, each with its own toast.
  for (const other of get(downloadCollection.recordsAtom)) {
    if (other.taskId === download.taskId || other.status === 'active')
      set(markFailedAtom, other, 'storageFull');
  }
  set(showStorageFullAtom);
});

/** Starts a new attempt from the first byte, in place of any earlier one. */
export const startTaskAtom = atom(null, (get, set, request: DownloadRequest) => {
  const { mediaFiles, idGenerator } = get(servicesAtom);
  const earlierDownload = get(getDownloadAtom(request));
  if (earlierDownload) set(discardTaskAtom, earlierDownload.taskId);

  const taskId = createTaskId(request, idGenerator.createId());
  const download: Download = { ...request, taskId, status: 'active' };
  set(getDownloadAtom(download), download);
  set(getReceivedByteCountAtom(download), 0);
  if (isHeldForWifi(get, download)) return;
  try {
    mediaFiles.createDirectory(PARTIAL_DIRECTORY);
    submitTask(get, download);
  } catch (error) {
    get(servicesAtom).logger.logWarning(`Starting taskId=${taskId} failed`, error);
    set(failDownloadAtom, download);
  }
});

/** Gives the partial file its final name if it has every byte. Fails the download otherwise. */
export const completeDownloadAtom = atom(null, (get, set, download: Download) => {
  const { mediaFiles } = get(servicesAtom);
  const partialPath = getPartialPath(download.taskId);
  if (mediaFiles.getByteCount(partialPath) !== download.byteCount) {
    set(failDownloadAtom, download);
    return;
  }
  try {
    mediaFiles.createDirectory(getReciterDirectory(download.reciterId));
    mediaFiles.moveFile(partialPath, getAudioPath(download));
  } catch (error) {
    get(servicesAtom).logger.logWarning(`Moving partialPath=${partialPath} failed`, error);
    set(failDownloadAtom, download);
    return;
  }
  set(getDownloadAtom(download), undefined);
  set(invalidateFilePathsAtom);
});

/** Returns the active or paused download whose current attempt is `taskId`. */
export function findDownloadOfTask(get: Getter, taskId: string): Download | undefined {
  const download = get(downloadCollection.getRecordAtom(getDownloadIdOfTask(taskId)));
  return download?.taskId === taskId && !isFailedStatus(download.status) ? download : undefined;
}

export const handleDownloadEventAtom = atom(null, (get, set, event: DownloadEvent) => {
  const download = findDownloadOfTask(get, event.taskId);
  if (download === undefined) set(discardTaskAtom, event.taskId);
  else if (event.type === 'progress') set(getReceivedByteCountAtom(download), event.receivedByteCount);
  else if (event.type === 'done') set(completeDownloadAtom, download);
  // A download that can continue stays active, and the next reconciliation restores its task.
  else if (event.type === 'failed' || !canContinuePartialFile(get, download)) set(failDownloadAtom, download);
});
