export const BACKUP_ITEM_KINDS = [
  'adhkar',
  'reminders',
  'tasbihCount',
  'bookmarks',
  'khatmahPages',
  'likes',
  'cities',
] as const;

export type BackupItemKind = (typeof BACKUP_ITEM_KINDS)[number];

export type ItemCounts = Record<BackupItemKind, number>;

export interface BackupSummary {
  /** An ISO instant. */
  createdAt: string;
  itemCounts: ItemCounts;
}
