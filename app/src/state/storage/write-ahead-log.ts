import type { KeyValueStorage, Logger, StorageEntry } from '../../services/device-services';
import type { StorageChange } from './storage-changes';
import type { WriteQueue } from './write-queue';

/** Released versions wrote this prefix, and a restore that one of them began must still complete. */
const LOG_KEY_PREFIX = 'journal/';
const CHANGE_KEY_PREFIX = `${LOG_KEY_PREFIX}changes/`;
const RESERVE_KEY_PREFIX = `${LOG_KEY_PREFIX}reserve/`;
const COMMIT_KEY = `${LOG_KEY_PREFIX}commit`;

/** Marks a removal. It is not JSON, so no stored text equals it. */
const REMOVAL_TEXT = 'removed';

function toLogEntries(keyPrefix: string, changes: StorageChange[]): StorageEntry[] {
  return changes.map(([key, text]) => [keyPrefix + key, text ?? REMOVAL_TEXT]);
}

/** Makes a set of changes atomic, which AsyncStorage does not. */
export class WriteAheadLog {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly writeQueue: WriteQueue,
    private readonly logger: Logger,
  ) {}

  /**
   * Stores `changes`, then the commit key. After it resolves, they take effect even if the app is killed; after
   * it rejects, none does. Call `applyChanges` next.
   */
  async commitChanges(changes: StorageChange[]): Promise<void> {
    await this.removeEntries();
    const reserveEntries = toLogEntries(RESERVE_KEY_PREFIX, changes);
    try {
      await this.storage.writeEntries(toLogEntries(CHANGE_KEY_PREFIX, changes));
      // A second copy proves, before the commit, that there is room to apply the changes.
      await this.storage.writeEntries(reserveEntries);
      await this.storage.removeEntries(reserveEntries.map(([key]) => key));
      await this.storage.writeEntries([[COMMIT_KEY, 'true']]);
    } catch (error) {
      // A write that rejects may still have stored the commit key.
      await this.clearLog();
      throw error;
    }
  }

  /** Writes committed `changes` to their own keys and clears the log. The write queue retries a failure. */
  async applyChanges(changes: StorageChange[]): Promise<void> {
    for (const [key, text] of changes) this.writeQueue.enqueueWrite(key, text);
    await this.clearLog();
  }

  /** Returns the changes of an interrupted run: none if it had not committed, and null if there was no such run. */
  async readInterruptedChanges(): Promise<StorageChange[] | null> {
    const entries = await this.storage.readEntries(LOG_KEY_PREFIX);
    if (entries.length === 0) return null;
    if (!entries.some(([key]) => key === COMMIT_KEY)) return [];
    return entries
      .filter(([key]) => key.startsWith(CHANGE_KEY_PREFIX))
      .map(([key, text]) => [key.slice(CHANGE_KEY_PREFIX.length), text === REMOVAL_TEXT ? null : text]);
  }

  /** Removes the commit key after every write that is already enqueued, then the other entries. Never rejects. */
  private async clearLog(): Promise<void> {
    this.writeQueue.enqueueWrite(COMMIT_KEY, null);
    // Entries without a commit key have no effect, and the next launch removes them.
    await this.removeEntries().catch((error: unknown) =>
      this.logger.logWarning('Clearing the write-ahead log failed', error),
    );
  }

  private async removeEntries(): Promise<void> {
    // The log must outlast every unsaved write.
    if (!(await this.writeQueue.flushWrites())) throw this.writeQueue.lastError;
    const entries = await this.storage.readEntries(LOG_KEY_PREFIX);
    await this.storage.removeEntries(entries.map(([key]) => key));
  }
}
