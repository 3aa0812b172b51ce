import type { Getter } from 'jotai/vanilla';
import { z } from 'zod';

import { decodeBackupEntries, type ParsedBackup } from '../../domain/backup/backup-document';
import { encodeStoredValue } from '../../domain/storage/stored-format';
import type { StorageEntry } from '../../services/device-services';
import { servicesAtom } from '../core/services';
import { DATA_KEY_PREFIX } from '../storage/repository';
import { listStorageChanges, type StorageChange } from '../storage/storage-changes';
import { createStoredAtom } from '../storage/stored-atoms';
import { createFormatFinder, listBackedUpEntries } from './backup-records';

/** Outside DATA_KEY_PREFIX, so a launch does not load it. One key per record fits Android's 2 MB row limit. */
const ROLLBACK_KEY_PREFIX = 'rollback/';

/** When the latest restore copied the data that it replaced, or null if there is no copy. */
export const rollbackCreatedAtAtom = createStoredAtom({
  key: 'rollbackCreatedAt',
  version: 1,
  schema: z.iso.datetime().nullable(),
  defaultValue: null,
  isBackedUp: false,
});

async function readRollbackEntries(get: Getter): Promise<StorageEntry[]> {
  const entries = await get(servicesAtom).storage.readEntries(ROLLBACK_KEY_PREFIX);
  return entries.map(([key, text]) => [key.slice(ROLLBACK_KEY_PREFIX.length), text]);
}

export async function readRollbackCopy(get: Getter): Promise<ParsedBackup | null> {
  const createdAt = get(rollbackCreatedAtAtom);
  if (createdAt === null) return null;
  return { createdAt, ...decodeBackupEntries(await readRollbackEntries(get), createFormatFinder(get)) };
}

/** Returns the changes that replace the rollback copy with the current data. */
export async function listRollbackChanges(get: Getter): Promise<StorageChange[]> {
  const { key, format } = rollbackCreatedAtAtom.definition;
  const createdAt = get(servicesAtom).clock.getNow().toISOString();
  return [
    ...listStorageChanges(ROLLBACK_KEY_PREFIX, await readRollbackEntries(get), listBackedUpEntries(get)),
    [DATA_KEY_PREFIX + key, encodeStoredValue(createdAt, format)],
  ];
}
