import type { CivilDate } from '../calendar/civil-date';
import { parseBackup, type FormatFinder, type ParsedBackup } from './backup-document';
import { BackupError } from './backup-error';

/** Leaves room for the indentation that an editor adds to the largest document. */
export const MAX_BACKUP_FILE_BYTES = 40 * 1024 * 1024;

export function getBackupFileName(date: CivilDate): string {
  return `remembrance-backup-${date}.json`;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupError('notUtf8', { cause });
  }
}

export function parseBackupFile(bytes: Uint8Array, findFormat: FormatFinder): ParsedBackup {
  const text = decodeUtf8(bytes);
  if (text.trim() === '') throw new BackupError('emptyFile');
  return parseBackup(text, findFormat);
}
