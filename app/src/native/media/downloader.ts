import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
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

function getTaskState({ state }: NativeTask): DownloaderTask['state'] {
  if (state === 'DONE') return 'done';
  return state === 'PAUSED' ? 'paused' : 'running';
}

export function createDownloader(): Downloader {
  const tasks = new Map<string, NativeTask>();
  const listeners = new Set<(event: DownloadEvent) => void>();
  const emitEvent = (event: DownloadEvent): void => listeners.forEach((listener) => listener(event));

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
    startTask: ({ taskId, url, destinationUri }) =>
      attachTask(createDownloadTask({ id: taskId, url, destination: decodeURI(destinationUri) })).start(),
    pauseTask: (taskId) => void tasks.get(taskId)?.pause(),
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
