import { atom } from 'jotai/vanilla';

import { addCalendarMonths, getCalendarMonth, getMonthRange } from '../../domain/calendar/calendar-month';
import { addCivilDays } from '../../domain/calendar/civil-date';
import { RAMADAN } from '../../domain/calendar/hijri';
import { calculateTotals, TOTAL_NAMES } from '../../domain/journal/day-counts';
import { isFinishedRamadan } from '../../domain/journal/journal-dates';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { createAtomFamily } from '../core/atom-family';
import { hijriTodayAtom, todayAtom } from '../prayer/today';
import { getJournalDaysAtom } from './journal-days';

/** The last day of Shawwal on which the summary of Ramadan is at the top of the journal. */
const LAST_SUMMARY_DAY = 7;

/** The totals of the Ramadan of a Hijri year that are above 0. */
export const getRamadanTotalsAtom = createAtomFamily((year: number) =>
  atom((get) => {
    const dayRange = getMonthRange({ calendar: 'hijri', year, month: RAMADAN }, get(hijriCalendarAtom));
    // Each night is logged on the date before its day.
    const nightRange = { ...dayRange, startDate: addCivilDays(dayRange.startDate, -1) };
    const { tarawihCount } = calculateTotals(get(getJournalDaysAtom(nightRange)));
    const totals = { ...calculateTotals(get(getJournalDaysAtom(dayRange))), tarawihCount };
    return TOTAL_NAMES.map((name) => ({ name, count: totals[name] })).filter(({ count }) => count > 0);
  }),
);

/** The Ramadan that has just ended, if it has any record, otherwise null. */
export const recentRamadanAtom = atom((get) => {
  const today = get(todayAtom);
  const hijriCalendar = get(hijriCalendarAtom);
  const month = addCalendarMonths(getCalendarMonth(today, 'hijri', hijriCalendar), -1);
  if (get(hijriTodayAtom).day > LAST_SUMMARY_DAY || !isFinishedRamadan(month, today, hijriCalendar))
    return null;
  return get(getRamadanTotalsAtom(month.year)).length > 0 ? month : null;
});
