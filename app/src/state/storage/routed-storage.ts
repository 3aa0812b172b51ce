import type { StorageEntry } from '../../services/device-services';
import type { Services } from '../../services/services';
import { DATA_KEY_PREFIX, RECOVERY_KEY_PREFIX } from './repository';
import type { StoredDefinition } from './stored-atoms';
import type { StorageWriter } from './write-queue';

/** Keeps each value with `isDeviceOnly`, and its recovery copy, in `deviceOnlyStorage`, and the rest in `storage`. */
export class RoutedStorage implements StorageWriter {
  private readonly deviceOnlyKeys: Set<string>;

  constructor(
    private readonly services: Pick<Services, 'storage' | 'deviceOnlyStorage' | 'logger'>,
    definitions: StoredDefinition[],
  ) {
    this.deviceOnlyKeys = new Set(
      definitions
        .filter(({ isDeviceOnly }) => isDeviceOnly)
        .flatMap(({ key }) => [RECOVERY_KEY_PREFIX + key, DATA_KEY_PREFIX + key]),
    );
  }

  async writeEntries(entries: StorageEntry[]): Promise<void> {
    await this.services.deviceOnlyStorage.writeEntries(
      entries.filter(([key]) => this.deviceOnlyKeys.has(key)),
    );
    await this.services.storage.writeEntries(entries.filter(([key]) => !this.deviceOnlyKeys.has(key)));
  }

  async removeEntries(keys: string[]): Promise<void> {
    await this.services.deviceOnlyStorage.removeEntries(keys.filter((key) => this.deviceOnlyKeys.has(key)));
    await this.services.storage.removeEntries(keys);
  }

  /** Returns the stored data, having moved any device-only value that an earlier release left in `storage`. */
  async loadDataEntries(): Promise<StorageEntry[]> {
    const { storage, deviceOnlyStorage, logger } = this.services;
    const [sharedEntries, deviceOnlyEntries] = await Promise.all([
      storage.readEntries(DATA_KEY_PREFIX),
      deviceOnlyStorage.readEntries(DATA_KEY_PREFIX),
    ]);
    // A later entry takes precedence over an earlier one with the same key.
    const entries = [...sharedEntries, ...deviceOnlyEntries];
    if (sharedEntries.some(([key]) => this.deviceOnlyKeys.has(key))) {
      try {
        await deviceOnlyStorage.writeEntries(
          [...new Map(entries)].filter(([key]) => this.deviceOnlyKeys.has(key)),
        );
        await storage.removeEntries([...this.deviceOnlyKeys]);
      } catch (error) {
        logger.logWarning('Moving the device-only values failed; the next launch retries it', error);
      }
    }
    return entries;
  }
}
