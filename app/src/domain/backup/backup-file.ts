import type { CivilDate } from '../calendar/civil-date';
import { FORMAT_NAME, parseBackup, type FormatFinder, type ParsedBackup } from './backup-document';
import { BackupError } from './backup-error';

/** Leaves room for the indentation that an editor adds to the largest document. */
export const MAX_BACKUP_FILE_BYTES = 40 * 1024 * 1024;

export function getBackupFileName(date: CivilDate): string {
  return `remembrance-backup-${date}.json`;
}

const HEADER_BYTE_COUNT = 1024;

/** Recognizes a backup in UTF-16 or a code page: without its zero bytes, the header is ASCII in each. */
function hasBackupHeader(bytes: Uint8Array): boolean {
  const headerBytes = bytes.subarray(0, HEADER_BYTE_COUNT).filter((byte) => byte !== 0);
  return String.fromCharCode(...headerBytes).includes(FORMAT_NAME);
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupError(hasBackupHeader(bytes) ? 'notUtf8' : 'notBackup', { cause });
  }
}

export function parseBackupFile(bytes: Uint8Array, findFormat: FormatFinder): ParsedBackup {
  const text = decodeUtf8(bytes);
  if (text.trim() === '') throw new BackupError('emptyFile');
  return parseBackup(text, findFormat);
}
