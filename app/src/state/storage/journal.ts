import type { KeyValueStorage, Logger, StorageEntry } from '../../services/device-services';
import type { StorageChange } from './storage-changes';
import type { WriteQueue } from './write-queue';

const JOURNAL_KEY_PREFIX = 'journal/';
const CHANGE_KEY_PREFIX = `${JOURNAL_KEY_PREFIX}changes/`;
const RESERVE_KEY_PREFIX = `${JOURNAL_KEY_PREFIX}reserve/`;
const COMMIT_KEY = `${JOURNAL_KEY_PREFIX}commit`;

/** Marks a removal. It is not JSON, so no stored text equals it. */
const REMOVAL_TEXT = 'removed';

function toJournalEntries(keyPrefix: string, changes: StorageChange[]): StorageEntry[] {
  return changes.map(([key, text]) => [keyPrefix + key, text ?? REMOVAL_TEXT]);
}

/** A write-ahead log that makes a set of changes atomic, which AsyncStorage does not. */
export class Journal {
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
    const reserveEntries = toJournalEntries(RESERVE_KEY_PREFIX, changes);
    try {
      await this.storage.writeEntries(toJournalEntries(CHANGE_KEY_PREFIX, changes));
      // A second copy proves, before the commit, that there is room to apply the changes.
      await this.storage.writeEntries(reserveEntries);
      await this.storage.removeEntries(reserveEntries.map(([key]) => key));
      await this.storage.writeEntries([[COMMIT_KEY, 'true']]);
    } catch (error) {
      // A write that rejects may still have stored the commit key.
      await this.applyChanges([]);
      throw error;
    }
  }

  /** Writes committed `changes` to their own keys and clears the journal. The write queue retries a failure. */
  async applyChanges(changes: StorageChange[]): Promise<void> {
    for (const [key, text] of changes) this.writeQueue.enqueueWrite(key, text);
    // Enqueued last in the same batch, so the commit key outlasts every change.
    this.writeQueue.enqueueWrite(COMMIT_KEY, null);
    // Entries without a commit key have no effect, and the next launch removes them.
    await this.removeEntries().catch((error: unknown) =>
      this.logger.logWarning('Clearing the journal failed', error),
    );
  }

  /** Returns the changes of an interrupted run: none if it had not committed, and null if there was no such run. */
  async readInterruptedChanges(): Promise<StorageChange[] | null> {
    const entries = await this.storage.readEntries(JOURNAL_KEY_PREFIX);
    if (entries.length === 0) return null;
    if (!entries.some(([key]) => key === COMMIT_KEY)) return [];
    return entries
      .filter(([key]) => key.startsWith(CHANGE_KEY_PREFIX))
      .map(([key, text]) => [key.slice(CHANGE_KEY_PREFIX.length), text === REMOVAL_TEXT ? null : text]);
  }

  private async removeEntries(): Promise<void> {
    // The journal must outlast every unsaved write.
    if (!(await this.writeQueue.flushWrites())) throw this.writeQueue.lastError;
    const entries = await this.storage.readEntries(JOURNAL_KEY_PREFIX);
    await this.storage.removeEntries(entries.map(([key]) => key));
  }
}
