import type { Backup, BackupRecord } from '../../domain/backup/backup-document';
import type { BackupSummary, ItemCounts } from '../../domain/backup/backup-summary';

export function countItems(records: BackupRecord[]): ItemCounts {
  const count = records.length;
  return { adhkar: count, reminders: count, bookmarks: count, khatmahs: count, likes: count, cities: count };
}

export function summarizeBackup({ createdAt, records }: Backup): BackupSummary {
  return { createdAt, itemCounts: countItems(records) };
}
