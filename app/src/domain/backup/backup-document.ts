import * as v from 'valibot';

import { integerSchema, isoTimestampSchema, nonArraySchema } from '../storage/primitive-schemas';
import { hasSupportedYear } from '../storage/stored-date';
import { decodeStoredEntry, type StoredFormat } from '../storage/stored-format';
import { BackupError } from './backup-error';
import { lineageSchema, type Lineage } from './lineage';
import { validateRecordCounts } from './record-limits';

/** Increase it when a backed-up key is added or changes its version, so that an older app cannot overwrite it. */
export const BACKUP_SCHEMA_VERSION = 5;

export const FORMAT_NAME = 'remembrance-backup';

/** Far more than any stored value needs, and far less than overflows the stack of JSON.stringify. */
const MAX_DEPTH = 64;

/** Every version of the document has these fields. */
const headerSchema = v.object({
  format: v.literal(FORMAT_NAME),
  schemaVersion: v.pipe(integerSchema, v.minValue(1)),
});

const bodySchema = v.object({
  createdAt: v.pipe(
    isoTimestampSchema,
    v.check(hasSupportedYear),
    v.transform((instant) => new Date(instant).toISOString()),
  ),
  writeId: v.optional(v.string()),
  lineage: v.optional(lineageSchema),
  gpsTimeZone: v.optional(v.string()),
  entries: v.pipe(
    nonArraySchema,
    v.record(v.string(), v.object({ version: v.pipe(integerSchema, v.minValue(1)), value: v.unknown() })),
  ),
});

/** A valid stored value, or one record of a stored collection. */
export interface BackupRecord {
  key: string;
  format: StoredFormat<unknown>;
  value: unknown;
}

export interface Backup {
  /** An ISO instant. */
  createdAt: string;
  /** Lets a device recognize its own upload after a lost response. */
  writeId?: string;
  lineage?: Lineage;
  /** Set only in GPS mode. */
  gpsTimeZone?: string;
  records: BackupRecord[];
}

export interface ParsedBackup extends Backup {
  /** Of the entries with an invalid part, which `records` omits. */
  invalidKeys: string[];
}

/** Returns the format of a backed-up storage key, or undefined for any other key. */
export type FormatFinder = (key: string) => StoredFormat<unknown> | undefined;

export function serializeBackup({ records, ...fields }: Backup): string {
  const entries = records.map(({ key, format, value }) => [key, { version: format.version, value }]);
  return JSON.stringify({
    format: FORMAT_NAME,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    ...fields,
    entries: Object.fromEntries(entries),
  });
}

/** Validates and migrates stored texts. An unknown key was added by a later release, so it is refused. */
export function decodeBackupEntries(
  entries: [key: string, text: string][],
  findFormat: FormatFinder,
): Pick<ParsedBackup, 'records' | 'invalidKeys'> {
  const records: BackupRecord[] = [];
  const invalidKeys: string[] = [];
  for (const [key, text] of entries) {
    const format = findFormat(key);
    if (format === undefined) throw new BackupError('newerVersion');
    const { value, isValid } = decodeStoredEntry(key, text, format);
    if (!isValid) invalidKeys.push(key);
    if (value !== undefined) records.push({ key, format, value });
  }
  return { records, invalidKeys };
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((part) => exceedsDepth(part, maxDepth - 1));
}

function parseBody(text: string): v.InferOutput<typeof bodySchema> {
  try {
    const json: unknown = JSON.parse(text);
    if (exceedsDepth(json, MAX_DEPTH))
      throw new RangeError(`The document has more than ${MAX_DEPTH} nesting levels`);
    if (v.parse(headerSchema, json).schemaVersion <= BACKUP_SCHEMA_VERSION)
      return v.parse(bodySchema, json, { abortEarly: true });
  } catch (cause) {
    // JSON.parse also throws a RangeError when the nesting overflows its stack.
    if (cause instanceof RangeError) throw new BackupError('nestedTooDeeply', { cause });
    throw new BackupError(text.includes(FORMAT_NAME) ? 'damaged' : 'notBackup', { cause });
  }
  throw new BackupError('newerVersion');
}

/** Throws a BackupError: `notBackup`, `damaged`, `nestedTooDeeply`, `tooManyItems` or `newerVersion`. */
export function parseBackup(text: string, findFormat: FormatFinder): ParsedBackup {
  const { entries, lineage, ...fields } = parseBody(text);
  const knownEntries = Object.entries(entries).map(([key, entry]) => {
    const format = findFormat(key);
    if (format === undefined || entry.version > format.version) throw new BackupError('newerVersion');
    return { key, format, entry };
  });
  validateRecordCounts(knownEntries);
  const entryTexts = knownEntries.map(({ key, entry }): [string, string] => [key, JSON.stringify(entry)]);
  const { records, invalidKeys } = decodeBackupEntries(entryTexts, findFormat);
  // With a lineage, the omitted invalid entries would count as deleted.
  return { ...fields, records, invalidKeys, ...(invalidKeys.length === 0 && { lineage }) };
}
