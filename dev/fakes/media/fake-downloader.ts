import type {
  Downloader,
  DownloaderTask,
  DownloadEvent,
  DownloadOutcome,
} from '../../../app/src/services/media-services';
import { ListenerSet } from '../listener-set';
import type { FakeMediaFiles } from './fake-media-files';
import { getFakeRecordingSize, parseRecordingUri } from './fake-media-source';

type TaskRequest = Parameters<Downloader['startTask']>[0];
export interface FakeTask extends DownloaderTask, TaskRequest {
  /** Listed as running but receives nothing until it is paused, as after a socket timeout on Android. */
  isStalled?: boolean;
}

/** A download queue whose tasks advance only when told to. A stopped task leaves its partial file behind. */
export class FakeDownloader extends ListenerSet<DownloadEvent> implements Downloader {
  tasks: FakeTask[] = [];
  waitsForWifi = false;
  allowsMobileData = true;
  notificationTitle = '';

  constructor(private readonly mediaFiles: FakeMediaFiles) {
    super();
  }

  async resetQueue({ allowsMobileData }: { allowsMobileData: boolean }): Promise<void> {
    this.tasks = [];
    this.allowsMobileData = allowsMobileData;
  }

  setNotificationTexts({ title }: { title: string }): void {
    this.notificationTitle = title;
  }

  startTask(request: TaskRequest): FakeTask {
    const task: FakeTask = { ...request, state: 'running', receivedByteCount: 0 };
    this.tasks.push(task);
    return task;
  }

  pauseTask(taskId: string): void {
    const task = this.findTask(taskId);
    if (task) Object.assign(task, { state: 'paused', isStalled: false });
  }

  async pauseAllTasks(): Promise<void> {
    for (const { taskId } of this.tasks) this.pauseTask(taskId);
  }

  pauseStalledTask(taskId: string): void {
    this.pauseTask(taskId);
  }

  resumeTask(taskId: string): void {
    const task = this.findTask(taskId);
    if (task === undefined) return;
    task.state = 'running';
    task.receivedByteCount = this.mediaFiles.getByteCount(this.mediaFiles.getPath(task.destinationUri)) ?? 0;
  }

  stopTask(taskId: string): void {
    this.tasks = this.tasks.filter((task) => task.taskId !== taskId);
  }

  async listTasks(): Promise<DownloaderTask[]> {
    return this.tasks.map((task) => ({ ...task }));
  }

  receiveBytes(task: FakeTask, receivedByteCount: number): void {
    task.receivedByteCount = receivedByteCount;
    this.mediaFiles.files[this.mediaFiles.getPath(task.destinationUri)] = { byteCount: receivedByteCount };
    this.notifyListeners({ type: 'progress', taskId: task.taskId, receivedByteCount });
  }

  endTask({ taskId }: FakeTask, type: DownloadOutcome): void {
    this.stopTask(taskId);
    this.notifyListeners({ type, taskId });
  }

  /** Advances to `fraction` of the recording of FakeMediaSource. A `fraction` of 1 completes the task. */
  advanceTask(task: FakeTask, fraction: number): void {
    const { byteCount } = getFakeRecordingSize(Number(parseRecordingUri(task.url)?.surah));
    this.receiveBytes(task, Math.floor(byteCount * fraction));
    if (fraction === 1) this.endTask(task, 'done');
  }

  completeRunningTasks(): void {
    for (const task of this.tasks.filter(({ state, isStalled }) => state === 'running' && !isStalled))
      this.advanceTask(task, 1);
  }

  private findTask(taskId: string): FakeTask | undefined {
    return this.tasks.find((task) => task.taskId === taskId);
  }
}
