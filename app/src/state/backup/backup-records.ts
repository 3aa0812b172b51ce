import type { Getter } from 'jotai/vanilla';

import type { BackupRecord, FormatFinder } from '../../domain/backup/backup-document';
import type { StorageEntry } from '../../services/device-services';
import { servicesAtom } from '../core/services';
import { RECOVERY_KEY_PREFIX, repositoryAtom } from '../storage/repository';
import type { StoredDefinition } from '../storage/stored-atoms';
import { storedDefinitionsAtom } from '../storage/stored-definitions';

function listBackedUpDefinitions(get: Getter): StoredDefinition[] {
  return get(storedDefinitionsAtom).filter((definition) => definition.isBackedUp);
}

export function createFormatFinder(get: Getter): FormatFinder {
  const formatsByPrefix = new Map(
    listBackedUpDefinitions(get).map(({ key, kind, format }) => [kind === 'value' ? key : `${key}/`, format]),
  );
  return (key) => formatsByPrefix.get(key.replace(/\/.*/s, '/'));
}

/** Returns the stored text of each backed-up key, without parsing it. */
export function listBackedUpEntries(get: Getter): StorageEntry[] {
  const findFormat = createFormatFinder(get);
  return get(repositoryAtom)
    .listEntries()
    .filter(([key]) => findFormat(key) !== undefined);
}

export function collectBackupRecords(get: Getter): BackupRecord[] {
  const repository = get(repositoryAtom);
  const findFormat = createFormatFinder(get);
  return repository.listEntries().flatMap(([key]) => {
    const format = findFormat(key);
    const value = format && repository.readValue(key, format);
    return format === undefined || value === undefined ? [] : [{ key, format, value }];
  });
}

/** Returns a hash that does not depend on the order of `entries`. */
export function hashEntries(get: Getter, entries: StorageEntry[]): Promise<string> {
  const lines = entries.map(([key, text]) => `${key}=${text}`);
  return get(servicesAtom).textHasher.hashText(lines.sort().join('\n'));
}

/** Hashes the texts of the backed-up values that have failed to load, in this launch or an earlier one. */
export async function hashRecoveryCopies(get: Getter): Promise<string> {
  const findFormat = createFormatFinder(get);
  const storedCopies = await get(servicesAtom).storage.readEntries(RECOVERY_KEY_PREFIX);
  const invalidEntries = [...get(repositoryAtom).invalidTexts].map(([key, text]): StorageEntry => [
    RECOVERY_KEY_PREFIX + key,
    text,
  ]);
  const copies = [...new Map([...storedCopies, ...invalidEntries])];
  return hashEntries(
    get,
    copies.filter(([key]) => findFormat(key.slice(RECOVERY_KEY_PREFIX.length)) !== undefined),
  );
}
