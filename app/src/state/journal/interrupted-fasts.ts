import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { isFasted, setMembership } from '../../domain/journal/journal-day';
import { mergeListsById } from '../../domain/storage/merge-lists';
import { storedDateSchema } from '../../domain/storage/stored-date';
import { createStoredAtom } from '../storage/stored-atoms';
import { updateJournalDayAtom } from './journal-records';

/** The dates on which a pause started or ended, and included some of the time from Fajr to Maghrib. */
export const interruptedFastDatesAtom = createStoredAtom<CivilDate[]>({
  key: 'journalDaytimeResumeDate',
  version: 2,
  schema: v.array(storedDateSchema),
  // Version 1, which named the key, was the date on which the latest pause ended, or null.
  migrate: (date) => (date === null ? [] : [date]),
  defaultValue: [],
  isBackedUp: true,
  merge: (local, remote, base) => mergeListsById(local, remote, (date) => date, base),
});

/** A fast can be logged before it is complete, so this removes that log. The user can log it again. */
export const interruptFastAtom = atom(null, (_get, set, date: CivilDate) => {
  set(interruptedFastDatesAtom, (dates) => setMembership(dates, date, true));
  set(updateJournalDayAtom, date, (day) => (isFasted(day.fast) ? { ...day, fast: undefined } : day));
});
