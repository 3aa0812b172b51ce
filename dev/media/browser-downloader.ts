import { consoleLogger } from '../../app/src/services/console-logger';
import { FakeDownloader, type FakeTask } from '../fakes/media/fake-downloader';

const STEP_COUNT = 10;
const STEP_INTERVAL_MS = 300;

/** Fetches real files into memory, and reports them slowly enough to try pause and cancel. */
export class BrowserDownloader extends FakeDownloader {
  /** The object URL of each fetched file, by the URL that it came from. */
  readonly objectUrls = new Map<string, string>();

  override startTask(request: Pick<FakeTask, 'taskId' | 'url' | 'destinationUri'>): FakeTask {
    const task = super.startTask(request);
    this.runTask(task).catch((error: unknown) => {
      consoleLogger.logWarning(`The download of url=${task.url} failed`, error);
      this.endTask(task, 'failed');
    });
    return task;
  }

  private async runTask(task: FakeTask): Promise<void> {
    const response = await fetch(task.url);
    if (!response.ok) throw new Error(`GET ${task.url} returned status ${response.status}`);
    const blob = await response.blob();
    this.objectUrls.set(task.url, URL.createObjectURL(blob));

    const stepByteCount = Math.ceil(blob.size / STEP_COUNT);
    while (task.receivedByteCount < blob.size) {
      await new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS));
      if (!this.tasks.includes(task)) return;
      if (task.state === 'running')
        this.receiveBytes(task, Math.min(blob.size, task.receivedByteCount + stepByteCount));
    }
    this.endTask(task, 'done');
  }
}
