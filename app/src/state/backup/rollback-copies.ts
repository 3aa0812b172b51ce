import { atom, type Getter } from 'jotai/vanilla';
import * as v from 'valibot';

import { decodeBackupEntries, type ParsedBackup } from '../../domain/backup/backup-document';
import { isPastRetention } from '../../domain/backup/retention';
import { toCanonicalJson } from '../../domain/storage/canonical-json';
import { isoInstantSchema } from '../../domain/storage/primitive-schemas';
import { encodeStoredValue } from '../../domain/storage/stored-format';
import type { StorageEntry } from '../../services/device-services';
import { servicesAtom } from '../core/services';
import { DATA_KEY_PREFIX } from '../storage/repository';
import { listStorageChanges, type StorageChange } from '../storage/storage-changes';
import { createStoredAtom } from '../storage/stored-atoms';
import { runExclusively } from './backup-action';
import { collectBackupRecords, createFormatFinder, hashEntries, listBackedUpEntries } from './backup-records';

const rollbackCopySchema = v.object({
  createdAt: isoInstantSchema,
  /** Outside DATA_KEY_PREFIX, so a launch does not load the copy. One key per record fits Android's 2 MB row limit. */
  keyPrefix: v.string(),
  dataHash: v.nullable(v.string()),
});

/** The data that one restore replaced. */
export type RollbackCopy = v.InferOutput<typeof rollbackCopySchema>;

/** Newest first. Version 1 was the time of a single copy. */
export const rollbackCopiesAtom = createStoredAtom({
  key: 'rollbackCreatedAt',
  version: 2,
  schema: v.array(rollbackCopySchema),
  defaultValue: [],
  migrate: (createdAt) => (createdAt === null ? [] : [{ createdAt, keyPrefix: 'rollback/', dataHash: null }]),
  isBackedUp: false,
});

export async function readRollbackCopy(
  get: Getter,
  { createdAt, keyPrefix }: RollbackCopy,
): Promise<ParsedBackup> {
  const storedEntries = await get(servicesAtom).storage.readEntries(keyPrefix);
  const entries = storedEntries.map(([key, text]): StorageEntry => [key.slice(keyPrefix.length), text]);
  return { createdAt, ...decodeBackupEntries(entries, createFormatFinder(get)) };
}

/** Returns the changes that add a copy of the current data. A copy of the same data is renewed instead. */
export async function listRollbackChanges(get: Getter): Promise<StorageChange[]> {
  const { clock, idGenerator } = get(servicesAtom);
  const dataHash = await hashEntries(
    get,
    collectBackupRecords(get).map(({ key, value }) => [key, toCanonicalJson(value)]),
  );
  const equalCopy = get(rollbackCopiesAtom).find(
    (copy) => copy.dataHash === dataHash && !isPastRetention(copy.createdAt, clock.getNow()),
  );
  const keyPrefix = equalCopy?.keyPrefix ?? `rollbackCopies/${idGenerator.createId()}/`;
  const copies = [
    { createdAt: clock.getNow().toISOString(), keyPrefix, dataHash },
    ...get(rollbackCopiesAtom).filter((copy) => copy !== equalCopy),
  ];
  const { key, format } = rollbackCopiesAtom.definition;
  return [
    ...(equalCopy ? [] : listStorageChanges(keyPrefix, [], listBackedUpEntries(get))),
    [DATA_KEY_PREFIX + key, encodeStoredValue(copies, format)],
  ];
}

function listExpiredCopies(get: Getter): RollbackCopy[] {
  const now = get(servicesAtom).clock.getNow();
  return get(rollbackCopiesAtom).filter(({ createdAt }) => isPastRetention(createdAt, now));
}

export const deleteExpiredCopiesAtom = atom(null, async (get, set) => {
  if (listExpiredCopies(get).length === 0) return;
  const { storage } = get(servicesAtom);
  await runExclusively(get, async () => {
    for (const expiredCopy of listExpiredCopies(get)) {
      const entries = await storage.readEntries(expiredCopy.keyPrefix);
      await storage.removeEntries(entries.map(([key]) => key));
      set(rollbackCopiesAtom, (copies) => copies.filter((copy) => copy !== expiredCopy));
    }
  });
});
