import { z } from 'zod';

import { decodeStoredEntry, type StoredFormat } from '../storage/stored-format';
import { BackupError } from './backup-error';

/** Increase it when a backed-up key is added or changes its version, so that an older app cannot overwrite it. */
export const BACKUP_SCHEMA_VERSION = 1;

const FORMAT_NAME = 'remembrance-backup';

/** Every version of the document has these fields. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), schemaVersion: z.int().positive() });

const bodySchema = z.object({
  createdAt: z.iso.datetime({ offset: true }).transform((instant) => new Date(instant).toISOString()),
  writeId: z.string().optional(),
  entries: z.record(z.string(), z.object({ version: z.int().positive(), value: z.unknown() })),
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
  records: BackupRecord[];
}

export interface ParsedBackup extends Backup {
  /** The number of entries with an invalid part, which `records` omits. */
  invalidEntryCount: number;
}

/** Returns the format of a backed-up storage key, or undefined for any other key. */
export type FormatFinder = (key: string) => StoredFormat<unknown> | undefined;

export function serializeBackup({ createdAt, writeId, records }: Backup): string {
  const entries = records.map(({ key, format, value }) => [key, { version: format.version, value }]);
  return JSON.stringify({
    format: FORMAT_NAME,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt,
    writeId,
    entries: Object.fromEntries(entries),
  });
}

/** Validates and migrates stored texts. An unknown key was added by a later release, so it is refused. */
export function decodeBackupEntries(
  entries: [key: string, text: string][],
  findFormat: FormatFinder,
): Pick<ParsedBackup, 'records' | 'invalidEntryCount'> {
  const records: BackupRecord[] = [];
  let invalidEntryCount = 0;
  for (const [key, text] of entries) {
    const format = findFormat(key);
    if (format === undefined) throw new BackupError('newerVersion');
    const { value, isValid } = decodeStoredEntry(key, text, format);
    if (!isValid) invalidEntryCount++;
    if (value !== undefined) records.push({ key, format, value });
  }
  return { records, invalidEntryCount };
}

function parseBody(text: string): z.infer<typeof bodySchema> {
  try {
    const json: unknown = JSON.parse(text);
    if (headerSchema.parse(json).schemaVersion <= BACKUP_SCHEMA_VERSION) return bodySchema.parse(json);
  } catch (cause) {
    throw new BackupError(text.includes(FORMAT_NAME) ? 'damaged' : 'notBackup', { cause });
  }
  throw new BackupError('newerVersion');
}

/** Throws a BackupError with the code `notBackup`, `damaged` or `newerVersion`. */
export function parseBackup(text: string, findFormat: FormatFinder): ParsedBackup {
  const { createdAt, writeId, entries } = parseBody(text);
  const entryTexts = Object.entries(entries).map(([key, entry]): [string, string] => {
    const format = findFormat(key);
    if (format && entry.version > format.version) throw new BackupError('newerVersion');
    return [key, JSON.stringify(entry)];
  });
  return { createdAt, writeId, ...decodeBackupEntries(entryTexts, findFormat) };
}
