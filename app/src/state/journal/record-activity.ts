import type { CategoryId } from '@remembrance/content/types/adhkar';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { RECORDED_ROUTINES, setActivity } from '../../domain/journal/journal-day';
import { integerSchema } from '../../domain/storage/primitive-schemas';
import { storedDateSchema } from '../../domain/storage/stored-date';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { todayAtom } from '../prayer/today';
import { createStoredAtom } from '../storage/stored-atoms';
import { updateJournalDayAtom } from './journal-records';
import { isJournalEnabledAtom } from './journal-settings';

/** The pages counted on `date`, so that a page that is turned twice counts once. */
export const countedPagesAtom = createStoredAtom({
  key: 'journalCountedPages',
  version: 1,
  schema: v.nullable(v.object({ date: storedDateSchema, pages: v.array(integerSchema) })),
  defaultValue: null,
  isBackedUp: false,
});

/** Ignores a category that is not a daily routine. `isFinished` is false when the user undoes the completion. */
export const recordRoutineAtom = atom(null, (get, set, categoryId: CategoryId, isFinished: boolean) => {
  const routine = RECORDED_ROUTINES.find((routineId) => routineId === categoryId);
  if (routine === undefined) return;
  const lastPrayer = get(prayerScheduleAtom)?.period.previous;
  // Between midnight and Fajr, only the morning adhkar belong to the new date.
  const date = routine === 'morning' || lastPrayer === undefined ? get(todayAtom) : lastPrayer.date;
  set(updateJournalDayAtom, date, (day) => setActivity(day, routine, isFinished));
});

export const recordJournalPageAtom = atom(null, (get, set, page: number) => {
  const date = get(todayAtom);
  const countedPages = get(countedPagesAtom);
  const pages = countedPages?.date === date ? countedPages.pages : [];
  if (!get(isJournalEnabledAtom) || pages.includes(page)) return;
  set(countedPagesAtom, { date, pages: [...pages, page] });
  set(updateJournalDayAtom, date, (day) => ({ ...day, readPageCount: day.readPageCount + 1 }));
});

/** Adds `pageCount` whole pages of memorization revision to today. It is negative when a revision is undone. */
export const recordRevisedPagesAtom = atom(null, (get, set, pageCount: number) =>
  set(updateJournalDayAtom, get(todayAtom), (day) => ({
    ...day,
    revisedPageCount: Math.max(0, day.revisedPageCount + pageCount),
  })),
);
