import { toCanonicalJson } from '../storage/canonical-json';
import type { BackupRecord } from './backup-document';

function serializeNonDefaultValues(records: BackupRecord[]): string {
  const lines = records.flatMap(({ key, format, value }) => {
    const json = toCanonicalJson(value);
    return json === toCanonicalJson(format.defaultValue) ? [] : `${key}=${json}`;
  });
  return lines.sort().join('\n');
}

/** An absent key equals one that holds its default value. */
export function haveSameData(firstRecords: BackupRecord[], secondRecords: BackupRecord[]): boolean {
  return serializeNonDefaultValues(firstRecords) === serializeNonDefaultValues(secondRecords);
}
