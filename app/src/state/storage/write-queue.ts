import type {
  Clock,
  KeyValueStorage,
  Logger,
  StorageEntry,
  Unsubscribe,
} from '../../services/device-services';
import { createSerialQueue } from '../core/serial-queue';

export const WRITE_RETRY_DELAY_MS = 10_000;

export type StorageWriter = Pick<KeyValueStorage, 'writeEntries' | 'removeEntries'>;

/** Writes to storage one batch at a time. A failed batch stays pending and is retried. */
export class WriteQueue {
  /** Of the latest batch that failed. */
  lastError: unknown;
  /** A null text removes the key. */
  private readonly pendingTexts = new Map<string, string | null>();
  private readonly queue = createSerialQueue();
  /** The flush that has not started yet, which every caller until then shares. */
  private waitingFlush: Promise<boolean> | undefined;
  private cancelRetry: Unsubscribe | undefined;

  constructor(
    private readonly storage: StorageWriter,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly onResult: (isSaved: boolean) => void,
  ) {}

  enqueueWrite(key: string, text: string | null): void {
    this.pendingTexts.set(key, text);
    void this.flushWrites();
  }

  /** Resolves to true when every write enqueued so far is stored, or to false after a failure. */
  flushWrites(): Promise<boolean> {
    this.waitingFlush ??= this.queue.enqueueTask(() => this.writeBatch());
    return this.waitingFlush;
  }

  private async writeBatch(): Promise<boolean> {
    this.waitingFlush = undefined;
    this.cancelRetry?.();
    const batch = [...this.pendingTexts];
    const entries = batch.filter((entry): entry is StorageEntry => entry[1] !== null);
    const removedKeys = batch.filter(([, text]) => text === null).map(([key]) => key);
    try {
      if (entries.length > 0) await this.storage.writeEntries(entries);
      if (removedKeys.length > 0) await this.storage.removeEntries(removedKeys);
    } catch (error) {
      this.lastError = error;
      this.logger.logWarning(`Writing ${batch.length} storage keys failed and will be retried`, error);
      this.cancelRetry = this.clock.scheduleTimeout(() => void this.flushWrites(), WRITE_RETRY_DELAY_MS);
      this.onResult(false);
      return false;
    }
    for (const [key, text] of batch) {
      if (this.pendingTexts.get(key) === text) this.pendingTexts.delete(key);
    }
    this.onResult(true);
    return true;
  }
}
