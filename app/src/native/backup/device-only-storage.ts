import { Directory, File, Paths } from 'expo-file-system';

import { DEVICE_ONLY_DIRECTORY } from '../../domain/storage/excluded-directories';
import type { KeyValueStorage, StorageEntry } from '../../services/device-services';
import { toStorageError } from '../device/storage-error';

/** A key contains no period, so a file name encodes each slash as a period. */
function getFile(key: string): File {
  return new File(Paths.document, DEVICE_ONLY_DIRECTORY, key.replaceAll('/', '.'));
}

/** One file per key, in a directory that the config plugins exclude from the phone's own backup. */
export const deviceOnlyStorage: KeyValueStorage = {
  async readEntries(keyPrefix) {
    const directory = new Directory(Paths.document, DEVICE_ONLY_DIRECTORY);
    if (!directory.exists) return [];
    return directory
      .list()
      .map(({ name }) => name.replaceAll('.', '/'))
      .filter((key) => key.startsWith(keyPrefix))
      .map((key): StorageEntry => [key, getFile(key).textSync()]);
  },
  async writeEntries(entries) {
    try {
      for (const [key, text] of entries) {
        // A write that fails, as on a full disk, must not truncate the stored text.
        const partialFile = getFile('partial');
        partialFile.create({ intermediates: true, overwrite: true });
        partialFile.writeSync(text);
        partialFile.moveSync(getFile(key), { overwrite: true });
      }
    } catch (error) {
      throw toStorageError(error);
    }
  },
  async removeEntries(keys) {
    for (const file of keys.map(getFile)) if (file.exists) file.delete();
  },
};
