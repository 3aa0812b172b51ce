import { atom, type Getter } from 'jotai/vanilla';

import {
  hasSpaceFor,
  isFailedStatus,
  type Download,
  type DownloadRequest,
} from '../../domain/downloads/download';
import { getAudioPath, getTimingsPath } from '../../domain/downloads/download-paths';
import { sumByteCounts, type RecordingReference } from '../../domain/recitation/reciter';
import { servicesAtom } from '../core/services';
import { discardTaskAtom, showStorageFullAtom, startTaskAtom } from './download-tasks';
import {
  activeDownloadsAtom,
  downloadCollection,
  getDownloadAtom,
  getDownloadStatusAtom,
  invalidateFilePathsAtom,
} from './downloads';
import { storeMissingTimingsAtom } from './offline-timings';
import { reconcileDownloadsAtom } from './reconcile-downloads';
import { needsQueueReset } from './wifi';

function listDownloads(get: Getter, references: RecordingReference[]): Download[] {
  return references.flatMap((reference) => get(getDownloadAtom(reference)) ?? []);
}

/**
 * Starts those of `requests` that are new or have failed, or none if they do not all fit. The operating system
 * gets them all at once, because suspended JavaScript cannot advance a queue.
 */
export const startDownloadsAtom = atom(null, (get, set, requests: DownloadRequest[]) => {
  const newRequests = requests.filter((request) => {
    const status = get(getDownloadStatusAtom(request));
    return status === 'remote' || isFailedStatus(status);
  });
  if (newRequests.length === 0) return;

  const freeByteCount = get(servicesAtom).mediaFiles.getFreeByteCount();
  if (!hasSpaceFor(sumByteCounts([...newRequests, ...get(activeDownloadsAtom)]), freeByteCount)) {
    set(showStorageFullAtom);
    return;
  }
  for (const request of newRequests) set(startTaskAtom, request);
  if (needsQueueReset(get)) void set(reconcileDownloadsAtom);
  void set(storeMissingTimingsAtom);
});

export const pauseDownloadsAtom = atom(null, (get, set, references: RecordingReference[]) => {
  for (const download of listDownloads(get, references)) {
    if (download.status !== 'active') continue;
    set(getDownloadAtom(download), { ...download, status: 'paused' });
    get(servicesAtom).downloader.pauseTask(download.taskId);
  }
});

export const resumeDownloadsAtom = atom(null, (get, set, references: RecordingReference[]) => {
  for (const download of listDownloads(get, references)) {
    if (download.status === 'paused') set(getDownloadAtom(download), { ...download, status: 'active' });
  }
  // Resumes each task, or restarts it if the operating system has dropped it.
  void set(reconcileDownloadsAtom);
});

export const allowMobileDataAtom = atom(null, (get, set, references: RecordingReference[]) => {
  const { downloader } = get(servicesAtom);
  for (const download of listDownloads(get, references)) {
    set(getDownloadAtom(download), { ...download, requiresWifi: false });
    // The condition of a native task cannot change, so the reconciliation replaces the task.
    if (downloader.waitsForWifi) downloader.stopTask(download.taskId);
  }
  void set(reconcileDownloadsAtom);
});

/** Cancels the unfinished downloads among `references` and deletes the finished ones. */
export const removeDownloadsAtom = atom(null, (get, set, references: RecordingReference[]) => {
  const { mediaFiles } = get(servicesAtom);
  for (const download of listDownloads(get, references)) {
    set(discardTaskAtom, download.taskId);
    set(getDownloadAtom(download), undefined);
  }
  for (const reference of references) {
    mediaFiles.deleteFile(getAudioPath(reference));
    mediaFiles.deleteFile(getTimingsPath(reference));
  }
  set(invalidateFilePathsAtom);
});

/** Cancels the unfinished downloads among `references`, and keeps those that have finished meanwhile. */
export const cancelDownloadsAtom = atom(null, (get, set, references: RecordingReference[]) =>
  set(removeDownloadsAtom, listDownloads(get, references)),
);

/** Retries the downloads that failed because of the network or the server. */
export const retryUnavailableDownloadsAtom = atom(null, (get, set) => {
  const downloads = get(downloadCollection.recordsAtom);
  set(
    startDownloadsAtom,
    downloads.filter(({ status }) => status === 'unavailable'),
  );
});
