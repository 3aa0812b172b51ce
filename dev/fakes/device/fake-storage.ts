import { StorageFullError } from '../../../app/src/domain/storage/storage-full-error';
import type { KeyValueStorage, StorageEntry } from '../../../app/src/services/device-services';
import { ListenerSet } from '../listener-set';

export class FakeStorage implements KeyValueStorage {
  entries = new Map<string, string>();
  isFull = false;
  isUnreadable = false;
  /** Receives the key of each write or removal. */
  readonly changes = new ListenerSet<string>();

  async readEntries(keyPrefix: string): Promise<StorageEntry[]> {
    if (this.isUnreadable) throw new Error('Read failed: isUnreadable is true');
    return [...this.entries].filter(([key]) => key.startsWith(keyPrefix));
  }

  async writeEntries(entries: StorageEntry[]): Promise<void> {
    if (this.isFull) throw new StorageFullError('isFull is true');
    for (const [key, value] of entries) {
      this.entries.set(key, value);
      this.changes.notifyListeners(key);
    }
  }

  async removeEntries(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.entries.delete(key);
      this.changes.notifyListeners(key);
    }
  }
}
