export type SummaryIconName =
  | 'beads'
  | 'bell'
  | 'book'
  | 'bookmark'
  | 'calendar'
  | 'heart'
  | 'mapPin'
  | 'mosque'
  | 'notebook'
  | 'sealCheck';

/** By the key of the stored definition. An absent key has no items. */
export type ItemCounts = Partial<Record<string, number>>;

export interface BackupSummary {
  /** An ISO instant. */
  createdAt: string;
  itemCounts: ItemCounts;
}
