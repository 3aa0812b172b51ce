import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage, StorageEntry } from '../../services/device-services';
import { toStorageError } from './storage-error';

export const storage: KeyValueStorage = {
  async readEntries(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    if (keys.length === 0) return [];
    return (await AsyncStorage.multiGet(keys)).map(([key, value]): StorageEntry => {
      // iOS returns null for a listed key whose file is missing.
      return [key, value ?? ''];
    });
  },
  async writeEntries(entries) {
    // multiSet throws for an empty array.
    if (entries.length === 0) return;
    await AsyncStorage.multiSet(entries).catch((error: unknown) => {
      throw toStorageError(error);
    });
  },
  async removeEntries(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
