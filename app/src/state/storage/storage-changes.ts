import type { StorageEntry } from '../../services/device-services';

/** A null text removes the key. */
export type StorageChange = [key: string, text: string | null];

/** Returns the changes that turn `currentEntries` into `targetEntries`, with `keyPrefix` before each key. */
export function listStorageChanges(
  keyPrefix: string,
  currentEntries: StorageEntry[],
  targetEntries: StorageEntry[],
): StorageChange[] {
  const currentTexts = new Map(currentEntries);
  const targetTexts = new Map(targetEntries);
  return [...new Set([...targetTexts.keys(), ...currentTexts.keys()])]
    .filter((key) => targetTexts.get(key) !== currentTexts.get(key))
    .map((key) => [keyPrefix + key, targetTexts.get(key) ?? null]);
}
