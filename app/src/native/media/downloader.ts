import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
} from '@kesha-antonov/react-native-background-downloader';

import type { Downloader, DownloaderTask, DownloadEvent } from '../../services/media-services';

type NativeTask = ReturnType<typeof createDownloadTask>;

function getTaskState({ state }: NativeTask): DownloaderTask['state'] {
  if (state === 'DONE') return 'done';
  return state === 'PAUSED' ? 'paused' : 'running';
}

export function createDownloader(): Downloader {
  const tasks = new Map<string, NativeTask>();
  const listeners = new Set<(event: DownloadEvent) => void>();
  const emitEvent = (event: DownloadEvent): void => listeners.forEach((listener) => listener(event));

  const endTask = (taskId: string, type: 'done' | 'failed'): void => {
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
      .error(() => endTask(taskId, 'failed'));
  };

  return {
    startTask: ({ taskId, url, destinationUri }) =>
      attachTask(createDownloadTask({ id: taskId, url, destination: decodeURI(destinationUri) })).start(),
    pauseTask: (taskId) => void tasks.get(taskId)?.pause(),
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
