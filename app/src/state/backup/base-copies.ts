import type { Getter } from 'jotai/vanilla';

import type { BackupRecord } from '../../domain/backup/backup-document';
import { createMergeBase, needsBaseCopy, type MergeSide } from '../../domain/backup/merge-records';
import { decodeStoredValue, encodeStoredValue } from '../../domain/storage/stored-format';
import type { StorageEntry } from '../../services/device-services';
import { servicesAtom } from '../core/services';
import { listStorageChanges } from '../storage/storage-changes';
import { createFormatFinder } from './backup-records';
import { baseHashesAtom } from './backup-state';

/** Outside DATA_KEY_PREFIX, so a launch does not load the copies. There is at most one for each backed-up key. */
const KEY_PREFIX = 'backupBase/';

async function readCopyEntries(get: Getter): Promise<StorageEntry[]> {
  const entries = await get(servicesAtom).storage.readEntries(KEY_PREFIX);
  return entries.map(([key, text]) => [key.slice(KEY_PREFIX.length), text]);
}

/**
 * Replaces the copies with those of `records`, on which this device and the account agree. It does not reject:
 * `baseHashesAtom` exposes an outdated copy, and without a copy a merge keeps the items of both sides.
 */
export async function writeBaseCopies(get: Getter, records: BackupRecord[]): Promise<void> {
  const { storage, logger } = get(servicesAtom);
  const entries = records
    .filter(needsBaseCopy)
    .map(({ key, format, value }): StorageEntry => [key, encodeStoredValue(value, format)]);
  try {
    const changes = listStorageChanges(KEY_PREFIX, await readCopyEntries(get), entries);
    await storage.removeEntries(changes.filter(([, text]) => text === null).map(([key]) => key));
    await storage.writeEntries(changes.filter((change): change is StorageEntry => change[1] !== null));
  } catch (error) {
    logger.logWarning('writeBaseCopies failed; the next backup retries it', error);
  }
}

export async function readMergeBase(get: Getter): Promise<MergeSide> {
  const findFormat = createFormatFinder(get);
  const copies = (await readCopyEntries(get)).flatMap(([key, text]): BackupRecord[] => {
    const format = findFormat(key);
    const copy = format && decodeStoredValue(text, format);
    return format && copy?.isValid ? [{ key, format, value: copy.value }] : [];
  });
  return createMergeBase(get(baseHashesAtom), copies);
}
