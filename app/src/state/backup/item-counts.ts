import type { Getter } from 'jotai/vanilla';

import type { BackupRecord } from '../../domain/backup/backup-document';
import type { ItemCounts } from '../../domain/backup/backup-summary';
import { definitionFinderAtom } from '../storage/stored-definitions';

/** Counts the items of each definition that has a `summary`. */
export function countItems(get: Getter, records: BackupRecord[]): ItemCounts {
  const findDefinition = get(definitionFinderAtom);
  const counts: ItemCounts = {};
  for (const { key, value } of records) {
    const definition = findDefinition(key);
    if (definition?.summary)
      counts[definition.key] = (counts[definition.key] ?? 0) + definition.summary.countItems(value);
  }
  return counts;
}
