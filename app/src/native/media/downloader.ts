import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
  setConfig,
} from '@kesha-antonov/react-native-background-downloader';
import { Platform } from 'react-native';

import type {
  Downloader,
  DownloaderTask,
  DownloadEvent,
  DownloadOutcome,
} from '../../services/media-services';

type NativeTask = ReturnType<typeof createDownloadTask>;

/** Android's `errorCode` for an exception. For a refused request it is the HTTP status. */
const EXCEPTION_ERROR_CODE = -1;

/** Android collapses the notifications of the tasks of one group into one. */
const TASK_METADATA = { groupId: 'downloads' };

/**
 * iOS invalidates a session asynchronously, and the library reports no end of that. It finds a task by a number that
 * the next session can reuse, so a late cancellation would fail a new task.
 */
const SESSION_RESET_DELAY_MS = 1000;

function getTaskState({ state }: NativeTask): DownloaderTask['state'] {
  if (state === 'DONE') return 'done';
  return state === 'PAUSED' ? 'paused' : 'running';
}

export function createDownloader(): Downloader {
  const tasks = new Map<string, NativeTask>();
  const listeners = new Set<(event: DownloadEvent) => void>();
  const emitEvent = (event: DownloadEvent): void => listeners.forEach((listener) => listener(event));

  let allowsMobileData = true;

  const endTask = (taskId: string, type: DownloadOutcome): void => {
    tasks.delete(taskId);
    emitEvent({ type, taskId });
    // iOS can suspend the app as soon as this is called.
    void completeHandler(taskId);
  };

  const attachTask = (task: NativeTask): NativeTask => {
    const taskId = task.id;
    tasks.set(taskId, task);
    return task
      .progress(({ bytesDownloaded }) =>
        emitEvent({ type: 'progress', taskId, receivedByteCount: bytesDownloaded }),
      )
      .done(() => endTask(taskId, 'done'))
      .error(({ errorCode }) => {
        // Android 13 and earlier list a failed task as running until it is stopped.
        void task.stop();
        endTask(taskId, errorCode === EXCEPTION_ERROR_CODE ? 'interrupted' : 'failed');
      });
  };

  return {
    waitsForWifi: Platform.OS === 'android',
    get allowsMobileData() {
      return allowsMobileData;
    },
    async resetQueue(options) {
      // The library runs these calls in order. The setting replaces the session, and is not stored.
      const stops = [...tasks.values()].map((task) => task.stop());
      tasks.clear();
      allowsMobileData = options.allowsMobileData;
      setConfig({ allowsCellularAccess: allowsMobileData });
      await Promise.all([
        ...stops,
        new Promise<void>((resolve) => setTimeout(resolve, SESSION_RESET_DELAY_MS)),
      ]);
    },
    setNotificationTexts({ title, body }) {
      const texts = {
        groupTitle: title,
        groupText: body,
        downloadTitle: title,
        downloadStarting: body,
        downloadProgress: body,
        downloadPaused: body,
      };
      // The mode "summaryOnly" would post a blank notification for each task, and English text in its summary.
      setConfig({ showNotificationsEnabled: true, notificationsGrouping: { enabled: true, texts } });
    },
    startTask({ taskId, url, destinationUri, requiresWifi }) {
      const options = { metadata: TASK_METADATA, isAllowedOverMetered: !requiresWifi };
      attachTask(
        createDownloadTask({ id: taskId, url, destination: decodeURI(destinationUri), ...options }),
      ).start();
    },
    pauseTask: (taskId) => void tasks.get(taskId)?.pause(),
    async pauseAllTasks() {
      const runningTasks = [...tasks.values()].filter((task) => getTaskState(task) === 'running');
      await Promise.all(runningTasks.map((task) => task.pause()));
    },
    pauseStalledTask(taskId) {
      if (Platform.OS === 'android') void tasks.get(taskId)?.pause();
    },
    resumeTask: (taskId) => void tasks.get(taskId)?.resume(),
    stopTask(taskId) {
      void tasks.get(taskId)?.stop();
      tasks.delete(taskId);
    },
    async listTasks() {
      const nativeTasks = await getExistingDownloadTasks();
      return nativeTasks.map(attachTask).map((task) => ({
        taskId: task.id,
        state: getTaskState(task),
        receivedByteCount: task.bytesDownloaded,
      }));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
