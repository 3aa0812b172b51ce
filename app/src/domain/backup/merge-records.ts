import { hashText } from '../text/hash-text';
import type { BackupRecord } from './backup-document';
import { BackupError } from './backup-error';
import { toCanonicalJson } from './compare-records';
import { validateRecordCounts } from './record-limits';

/** By storage key. */
export type RecordHashes = Record<string, string>;

export interface MergeContext {
  /** Of the data as it was when this device last agreed with the account. */
  baseHashes: RecordHashes;
  /** The keys whose local value has lost data to an invalid text. */
  damagedKeys: string[];
}

function hashValue(value: unknown): string {
  return hashText(toCanonicalJson(value));
}

/** Hashes the records with `prefersEditedValue`. */
export function hashRecords(records: BackupRecord[]): RecordHashes {
  return Object.fromEntries(
    records
      .filter(
        ({ key, format }) => format.prefersEditedValue ?? (key.includes('/') || format.merge !== undefined),
      )
      .map(({ key, value }) => [key, hashValue(value)]),
  );
}

/** Leaves out each of `records` that is still as in `baseHashes`, and that `otherRecords` has edited or deleted. */
export function removeOutdatedRecords(
  records: BackupRecord[],
  otherRecords: BackupRecord[],
  baseHashes: RecordHashes,
): BackupRecord[] {
  const hashes = hashRecords(records);
  const otherHashes = hashRecords(otherRecords);
  return records.filter(({ key }) => hashes[key] !== baseHashes[key] || otherHashes[key] === baseHashes[key]);
}

function mergeValues(
  { key, format, value }: BackupRecord,
  remoteValue: unknown,
  context: MergeContext,
): unknown {
  const prefersRemote = context.baseHashes[key] === hashValue(value) || context.damagedKeys.includes(key);
  const [preferredValue, otherValue] = prefersRemote ? [remoteValue, value] : [value, remoteValue];
  if (format.merge === undefined) return preferredValue;
  const { success, data, error } = format.schema.safeParse(format.merge(preferredValue, otherValue));
  // Both values are valid, so only a limit on size can reject their union.
  if (!success) throw new BackupError('tooManyItems', { cause: error, definitionKey: key });
  return data;
}

/**
 * Returns every key of both sides. Where both have a key, its `merge` rule decides. Without one, the local value
 * stays, unless it is damaged or `prefersEditedValue` selects the remote one.
 */
export function mergeRecords(
  localRecords: BackupRecord[],
  remoteRecords: BackupRecord[],
  context: MergeContext,
): BackupRecord[] {
  const recordsByKey = new Map(remoteRecords.map((record) => [record.key, record]));
  for (const record of localRecords) {
    const remoteRecord = recordsByKey.get(record.key);
    const value = remoteRecord ? mergeValues(record, remoteRecord.value, context) : record.value;
    recordsByKey.set(record.key, { ...record, value });
  }
  const records = [...recordsByKey.values()];
  validateRecordCounts(records);
  return records;
}
