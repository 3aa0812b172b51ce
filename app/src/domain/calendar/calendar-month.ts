import { fromMonthIndex, toMonthIndex } from '@remembrance/content/hijri/month-run';

import { fromDateParts, toDateParts, toEpochDay, type CivilDate } from './civil-date';
import { fromHijriDate, toHijriDate, type HijriCalendar } from './hijri';

export type CalendarSystem = 'gregorian' | 'hijri';

export interface CalendarMonth {
  calendar: CalendarSystem;
  year: number;
  month: number;
}

export function getCalendarMonth(
  date: CivilDate,
  calendar: CalendarSystem,
  hijriCalendar: HijriCalendar,
): CalendarMonth {
  const { year, month } = calendar === 'hijri' ? toHijriDate(date, hijriCalendar) : toDateParts(date);
  return { calendar, year, month };
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return { calendar: month.calendar, ...fromMonthIndex(toMonthIndex(month) + monthCount) };
}

function getFirstDate({ calendar, year, month }: CalendarMonth, hijriCalendar: HijriCalendar): CivilDate {
  const parts = { year, month, day: 1 };
  return calendar === 'hijri' ? fromHijriDate(parts, hijriCalendar) : fromDateParts(parts);
}

export function getMonthRange(
  month: CalendarMonth,
  hijriCalendar: HijriCalendar,
): { startDate: CivilDate; dayCount: number } {
  const startDate = getFirstDate(month, hijriCalendar);
  const nextStartDate = getFirstDate(addCalendarMonths(month, 1), hijriCalendar);
  return { startDate, dayCount: toEpochDay(nextStartDate) - toEpochDay(startDate) };
}
