import { atom, type Atom } from 'jotai/vanilla';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { getWeekRange, listDates, type DateRange } from '../../domain/journal/journal-dates';
import { createEmptyDay, type JournalDay } from '../../domain/journal/journal-day';
import { decodeDay, findRow, getMonthId } from '../../domain/journal/month-record';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { todayAtom } from '../prayer/today';
import { isInCurrentPause } from './journal-pause';
import { journalMonths } from './journal-records';

/** The stored day, with the current pause applied. */
export const getJournalDayAtom = createAtomFamily((date: CivilDate) => {
  const rowAtom = atom((get) => findRow(get(journalMonths.getRecordAtom(getMonthId(date))) ?? [], date));
  return atom((get): JournalDay => {
    const row = get(rowAtom);
    const day = row === undefined ? createEmptyDay(date) : decodeDay(row);
    return isInCurrentPause(get, date) ? { ...day, isPaused: true } : day;
  });
});

const getRangeFamily = createAtomFamily((dayCount: number) =>
  createAtomFamily((startDate: CivilDate) => {
    const dayAtoms = listDates({ startDate, dayCount }).map(getJournalDayAtom);
    return atom((get) => dayAtoms.map((dayAtom) => get(dayAtom)));
  }),
);

export function getJournalDaysAtom({ startDate, dayCount }: DateRange): Atom<JournalDay[]> {
  return getRangeFamily(dayCount)(startDate);
}

export const currentWeekAtom = atom((get) =>
  getWeekRange(get(todayAtom), get(servicesAtom).deviceLocale.getFirstWeekday()),
);
