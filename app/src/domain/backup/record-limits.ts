import { exceedsRecordLimit, getDefinitionKey, getKeyId, type StoredFormat } from '../storage/stored-format';
import { BackupError } from './backup-error';

/** Throws a BackupError with the code `tooManyItems` if a collection has more records than its format allows. */
export function validateRecordCounts(records: { key: string; format: StoredFormat<unknown> }[]): void {
  for (const format of new Set(records.map((record) => record.format))) {
    const keys = records.filter((record) => record.format === format).map(({ key }) => key);
    if (exceedsRecordLimit(keys.map(getKeyId), format))
      throw new BackupError('tooManyItems', { definitionKey: getDefinitionKey(keys[0] ?? '') });
  }
}
