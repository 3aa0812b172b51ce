import * as v from 'valibot';

import { isEqualJson, toCanonicalJson } from '../storage/canonical-json';
import { describeIssues } from '../storage/describe-issues';
import { hashText } from '../text/hash-text';
import type { BackupRecord } from './backup-document';
import { BackupError } from './backup-error';
import { validateRecordCounts } from './record-limits';

/** By storage key. */
export type RecordHashes = Record<string, string>;

/** One version of the data. */
export interface MergeSide {
  hashes: RecordHashes;
  records: Map<string, BackupRecord>;
}

export interface MergeContext {
  local: MergeSide;
  remote: MergeSide;
  /** The data when this device last agreed with the account. Its `records` are only those of `needsBaseCopy`. */
  base: MergeSide;
  /** False unless both sides descend from `base` without damage. An absent record or item can then be a lost one. */
  hasCommonBase: boolean;
  /** The keys whose local value has lost data to an invalid text. */
  damagedKeys: string[];
}

type RecordIdentity = Pick<BackupRecord, 'key' | 'format'>;

function prefersEditedValue({ key, format }: RecordIdentity): boolean {
  return format.prefersEditedValue ?? (key.includes('/') || format.merge !== undefined);
}

/** A hash shows that a value has changed. Its `merge` rule also needs to know which of its items have. */
export function needsBaseCopy(record: RecordIdentity): boolean {
  return record.format.merge !== undefined && prefersEditedValue(record);
}

/** Hashes the records with `prefersEditedValue`. */
export function hashRecords(records: BackupRecord[]): RecordHashes {
  return Object.fromEntries(
    records.filter(prefersEditedValue).map(({ key, value }) => [key, hashText(toCanonicalJson(value))]),
  );
}

export function createMergeSide(records: BackupRecord[]): MergeSide {
  return { hashes: hashRecords(records), records: new Map(records.map((record) => [record.key, record])) };
}

/** Leaves out each of `copies` that is not the value in `hashes`, as after an interrupted write. */
export function createMergeBase(hashes: RecordHashes, copies: BackupRecord[]): MergeSide {
  const copyHashes = hashRecords(copies);
  const validCopies = copies.filter(({ key }) => copyHashes[key] === hashes[key]);
  return { hashes, records: new Map(validCopies.map((record) => [record.key, record])) };
}

/** Returns undefined if the common ancestor is unknown. */
function findBaseValue(record: RecordIdentity, { base, hasCommonBase }: MergeContext): unknown {
  if (!hasCommonBase || !prefersEditedValue(record)) return undefined;
  const { key, format } = record;
  return key in base.hashes ? base.records.get(key)?.value : (format.emptyRecord ?? format.defaultValue);
}

/** Combines two values of which neither is known to be the older. Undefined is an absent record. */
function combineValues(record: RecordIdentity, context: MergeContext): unknown {
  const { key, format } = record;
  const { local, remote, base, damagedKeys } = context;
  const isLocalUnchanged = key in base.hashes && local.hashes[key] === base.hashes[key];
  const [preferredValue, otherValue] = (
    isLocalUnchanged || damagedKeys.includes(key) ? [remote, local] : [local, remote]
  ).map(({ records }) => (records.has(key) ? records.get(key)?.value : format.emptyRecord));
  if (preferredValue === undefined) return otherValue;
  if (otherValue === undefined || format.merge === undefined) return preferredValue;

  const value = format.merge(preferredValue, otherValue, findBaseValue(record, context));
  if (isEqualJson(value, format.emptyRecord)) return undefined;
  const result = v.safeParse(format.schema, value);
  // Both values are valid, so only a limit on size can reject their union.
  if (!result.success)
    throw new BackupError('tooManyItems', { cause: describeIssues(result.issues), definitionKey: key });
  return result.output;
}

function mergeRecord(record: RecordIdentity, context: MergeContext): unknown {
  const { key } = record;
  const { local, remote, base, hasCommonBase } = context;
  if (hasCommonBase && prefersEditedValue(record)) {
    if (local.hashes[key] === base.hashes[key]) return remote.records.get(key)?.value;
    if (remote.hashes[key] === base.hashes[key]) return local.records.get(key)?.value;
  }
  return combineValues(record, context);
}

/**
 * Takes each edit and deletion that only one side has made. Where both have changed a key, its `merge` rule decides.
 * Without one, the local value stays, unless it is damaged.
 */
export function mergeRecords(context: MergeContext): BackupRecord[] {
  const records = [...new Map([...context.remote.records, ...context.local.records]).values()]
    .map((record) => ({ ...record, value: mergeRecord(record, context) }))
    .filter(({ value }) => value !== undefined);
  validateRecordCounts(records);
  return records;
}
