import { atom } from 'jotai/vanilla';

import { sortBy } from '../../domain/collections/sort-by';
import { isFailedStatus, type Download } from '../../domain/downloads/download';
import { getPartialPath, PARTIAL_DIRECTORY } from '../../domain/downloads/download-paths';
import type { DownloaderTask } from '../../services/media-services';
import { isForegroundAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import {
  canContinuePartialFile,
  completeDownloadAtom,
  discardTaskAtom,
  findDownloadOfTask,
  restorePausedTask,
  startTaskAtom,
} from './download-tasks';
import { downloadCollection, getDownloadAtom, getReceivedByteCountAtom, isDownloaded } from './downloads';
import { isHeldForWifi, isOnWifiAtom, needsQueueReset } from './wifi';

/** Handles a download whose task finished, failed or was dropped while JavaScript was not running. */
const recoverDownloadAtom = atom(null, (get, set, download: Download) => {
  const byteCount = get(servicesAtom).mediaFiles.getByteCount(getPartialPath(download.taskId));
  // The app can end after it has renamed the file and before it has stored the record's deletion.
  if (isDownloaded(get, download)) set(getDownloadAtom(download), undefined);
  else if (byteCount === download.byteCount) set(completeDownloadAtom, download);
  // Android refuses to start a transfer from the background.
  else if (download.status === 'active' && get(isForegroundAtom) && !isHeldForWifi(get, download)) {
    if (canContinuePartialFile(get, download)) restorePausedTask(get, download);
    else set(startTaskAtom, download);
  }
});

const synchronizeTaskAtom = atom(null, (get, set, download: Download, task: DownloaderTask) => {
  const { downloader } = get(servicesAtom);
  // A restored task reports no bytes until it has resumed.
  if (task.receivedByteCount > 0) set(getReceivedByteCountAtom(download), task.receivedByteCount);
  const shouldRun = download.status === 'active' && !isHeldForWifi(get, download);
  if (!shouldRun && task.state === 'running') downloader.pauseTask(task.taskId);
  if (shouldRun && task.state === 'paused' && get(isForegroundAtom)) downloader.resumeTask(task.taskId);
});

const deleteOrphansAtom = atom(null, (get, set, tasks: DownloaderTask[]) => {
  const { mediaFiles } = get(servicesAtom);
  for (const { taskId } of tasks) {
    if (!findDownloadOfTask(get, taskId)) set(discardTaskAtom, taskId);
  }
  const usedPaths = new Set(get(downloadCollection.recordsAtom).map(({ taskId }) => getPartialPath(taskId)));
  for (const path of mediaFiles.listPaths(PARTIAL_DIRECTORY)) {
    if (!usedPaths.has(path)) mediaFiles.deleteFile(path);
  }
});

const applyTaskListAtom = atom(null, (get, set, downloads: Download[], tasks: DownloaderTask[]) => {
  const tasksById = new Map(tasks.map((task) => [task.taskId, task]));
  for (const download of downloads) {
    // `tasks` is out of date for a download that changed while they were being listed.
    if (isFailedStatus(download.status) || get(getDownloadAtom(download)) !== download) continue;
    const task = tasksById.get(download.taskId);
    if (task === undefined || task.state === 'done') set(recoverDownloadAtom, download);
    else set(synchronizeTaskAtom, download, task);
  }
  set(deleteOrphansAtom, tasks);
});

/** Makes the downloader's tasks and the partial files agree with the stored queue and the network. */
export const reconcileDownloadsAtom = atom(null, async (get, set) => {
  // The tasks start in this order. By ID, surah 100 would precede surah 2.
  const downloads = sortBy(get(downloadCollection.recordsAtom), ({ surah }) => surah);
  const { downloader, network } = get(servicesAtom);
  const [tasks, isOnWifi] = await Promise.all([downloader.listTasks(), network.isOnWifi()]);
  set(isOnWifiAtom, isOnWifi);
  // Only the foreground can start the tasks again.
  const resetsQueue = needsQueueReset(get) && get(isForegroundAtom);
  if (resetsQueue) await downloader.resetQueue({ allowsMobileData: !downloader.allowsMobileData });
  set(applyTaskListAtom, downloads, resetsQueue ? [] : tasks);
});
