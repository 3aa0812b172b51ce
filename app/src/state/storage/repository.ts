import { atom } from 'jotai/vanilla';

import { decodeStoredEntry, encodeStoredValue, type StoredFormat } from '../../domain/storage/stored-format';
import type { StorageEntry } from '../../services/device-services';
import { createInjectedAtom } from '../core/injected-atom';
import type { StorageChange } from './storage-changes';
import type { WriteQueue } from './write-queue';

export const DATA_KEY_PREFIX = 'data/';
export const RECOVERY_KEY_PREFIX = 'recovery/';

/**
 * The in-memory copy of the stored data. All texts are loaded at startup; each is validated on first read.
 * Keys are given without DATA_KEY_PREFIX.
 */
export class Repository {
  /** The recovery copies made since launch, by full storage key. Their writes may still be pending. */
  readonly recoveryTexts = new Map<string, string>();
  private readonly texts: Map<string, string>;
  private readonly values = new Map<string, unknown>();

  constructor(
    entries: StorageEntry[],
    private readonly writeQueue: WriteQueue,
  ) {
    this.texts = new Map(entries.map(([key, text]) => [key.slice(DATA_KEY_PREFIX.length), text]));
  }

  /** Returns the valid parts of the value at `key`. A text with an invalid part is copied to a recovery key. */
  readValue<Value>(key: string, format: StoredFormat<Value>): Value {
    if (this.values.has(key)) return this.values.get(key) as Value;
    const text = this.texts.get(key);
    if (text === undefined) return format.defaultValue;

    const { value, isValid } = decodeStoredEntry(key, text, format);
    if (!isValid) {
      this.recoveryTexts.set(RECOVERY_KEY_PREFIX + key, text);
      this.writeQueue.enqueueWrite(RECOVERY_KEY_PREFIX + key, text);
    }
    this.values.set(key, value);
    return value;
  }

  /** Stores `value`, or removes `key` for undefined. Throws for a value that the next launch would reject. */
  writeValue<Value>(key: string, format: StoredFormat<Value>, value: Value): void {
    format.schema.parse(value);
    const text = value === undefined ? null : encodeStoredValue(value, format);
    if (text === null) {
      this.texts.delete(key);
      this.values.delete(key);
    } else {
      this.texts.set(key, text);
      this.values.set(key, value);
    }
    this.writeQueue.enqueueWrite(DATA_KEY_PREFIX + key, text);
  }

  /** Returns every stored text without validating it. */
  listEntries(): StorageEntry[] {
    return [...this.texts];
  }

  /** Returns a copy with `changes`, which have full storage keys, applied in memory only. */
  copyWithChanges(changes: StorageChange[]): Repository {
    const texts = new Map<string, string | null>();
    for (const [key, text] of this.texts) texts.set(DATA_KEY_PREFIX + key, text);
    for (const [key, text] of changes) if (key.startsWith(DATA_KEY_PREFIX)) texts.set(key, text);

    const entries = [...texts].filter((entry): entry is StorageEntry => entry[1] !== null);
    const copy = new Repository(entries, this.writeQueue);
    // An unchanged value keeps its identity, so its subscribers are not notified.
    for (const [key, value] of this.values) {
      if (copy.texts.get(key) === this.texts.get(key)) copy.values.set(key, value);
    }
    return copy;
  }

  listKeys(keyPrefix: string): string[] {
    return [...this.texts.keys()].filter((key) => key.startsWith(keyPrefix));
  }

  flushWrites(): Promise<boolean> {
    return this.writeQueue.flushWrites();
  }
}

export const repositoryAtom = createInjectedAtom<Repository>('repositoryAtom');

/** True from a failed write until the next successful one. */
export const hasUnsavedChangesAtom = atom(false);

export const retrySaveAtom = atom(null, (get) => void get(repositoryAtom).flushWrites());
