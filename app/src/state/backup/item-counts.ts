import type { Backup, BackupRecord } from '../../domain/backup/backup-document';
import type { BackupSummary, ItemCounts } from '../../domain/backup/backup-summary';
import { isBuiltInReminder } from '../../domain/reminders/default-reminders';
import { personalEntries } from '../adhkar/records';
import { likedCards } from '../cards/liked-cards';
import { khatmahPlanAtom } from '../khatmah/khatmah';
import { savedCitiesAtom } from '../location/travel';
import { bookmarksAtom } from '../quran/bookmarks';
import { reminderCollection } from '../reminders/reminders';
import type { StoredAtom, StoredCollection, StoredDefinition } from '../storage/stored-atoms';
import { tallies } from '../tasbih/tallies';

type StoredSource<Value> = StoredCollection<Value> | (StoredAtom<Value> & { definition: StoredDefinition });

export function countItems(records: BackupRecord[]): ItemCounts {
  /** Returns the records of a collection, or the value of an atom if the backup has one. */
  function selectValues<Value>({ definition }: StoredSource<Value>): Value[] {
    return records.filter(({ format }) => format === definition.format).map(({ value }) => value as Value);
  }

  return {
    adhkar: selectValues(personalEntries).length,
    reminders: selectValues(reminderCollection).filter(
      ({ id, isEnabled }) => isEnabled || !isBuiltInReminder(id),
    ).length,
    tasbihCount: selectValues(tallies).reduce((total, tally) => total + tally.lifetimeCount, 0),
    bookmarks: selectValues(bookmarksAtom).flat().length,
    khatmahPages: selectValues(khatmahPlanAtom)[0]?.readPageCount ?? 0,
    likes: selectValues(likedCards).length,
    cities: selectValues(savedCitiesAtom).flat().length,
  };
}

export function summarizeBackup({ createdAt, records }: Backup): BackupSummary {
  return { createdAt, itemCounts: countItems(records) };
}
