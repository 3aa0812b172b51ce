import { isRecord } from '../storage/stored-format';
import type { BackupRecord } from './backup-document';

/** Returns the same JSON for equal values, whatever the order of their fields. */
export function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value, (_name, part: unknown) =>
    isRecord(part)
      ? Object.fromEntries(
          Object.keys(part)
            .sort()
            .map((name) => [name, part[name]]),
        )
      : part,
  );
}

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
