import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { describeIssues } from '../../domain/storage/describe-issues';
import { decodeStoredEntry, encodeStoredValue, type StoredFormat } from '../../domain/storage/stored-format';
import type { Logger, StorageEntry } from '../../services/device-services';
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
  /** The texts with an invalid part that have been read since launch, including those overwritten since. */
  readonly invalidTexts = new Map<string, string>();
  private readonly texts: Map<string, string>;
  private readonly values = new Map<string, unknown>();

  constructor(
    entries: StorageEntry[],
    private readonly writeQueue: WriteQueue,
    private readonly logger: Logger,
  ) {
    this.texts = new Map(entries.map(([key, text]) => [key.slice(DATA_KEY_PREFIX.length), text]));
  }

  /** Returns the valid parts of the value at `key`. */
  readValue<Value>(key: string, format: StoredFormat<Value>): Value {
    if (this.values.has(key)) return this.values.get(key) as Value;
    const text = this.texts.get(key);
    if (text === undefined) return format.defaultValue;

    const { value, isValid, error } = decodeStoredEntry(key, text, format);
    if (!isValid) {
      this.invalidTexts.set(key, text);
      this.logger.logError(`The stored text at key=${key} is invalid`, error);
    }
    this.values.set(key, value);
    return value;
  }

  /** Returns false if `key` has no text, or one of which no part is valid. */
  hasValue<Value>(key: string, format: StoredFormat<Value>): boolean {
    const value = this.readValue(key, format);
    return this.hasInvalidText(key) ? value !== format.defaultValue : this.texts.has(key);
  }

  /** Returns true if the current text at `key` has been read and has an invalid part. */
  hasInvalidText(key: string): boolean {
    return this.invalidTexts.has(key) && this.invalidTexts.get(key) === this.texts.get(key);
  }

  /**
   * Stores `value`, or removes `key` for undefined. An invalid text that it replaces is copied to a recovery key.
   * Throws for a value that the next launch would reject.
   */
  writeValue<Value>(key: string, format: StoredFormat<Value>, value: Value): void {
    const { issues } = v.safeParse(format.schema, value);
    if (issues) throw new Error(`The value for key=${key} is invalid: ${describeIssues(issues)}`);
    if (this.hasInvalidText(key))
      this.writeQueue.enqueueWrite(RECOVERY_KEY_PREFIX + key, this.texts.get(key) ?? null);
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
    const copy = new Repository(entries, this.writeQueue, this.logger);
    // An unchanged value keeps its identity, so its subscribers are not notified.
    for (const [key, value] of this.values) {
      if (copy.texts.get(key) === this.texts.get(key)) copy.values.set(key, value);
    }
    for (const [key, text] of this.invalidTexts) copy.invalidTexts.set(key, text);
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
