import { monthsInYear } from 'date-fns/constants';

import { fromDateParts, toDateParts, toEpochDay, type CivilDate } from './civil-date';
import { fromHijriDate, toHijriDate } from './hijri';

export type CalendarSystem = 'gregorian' | 'hijri';

export interface CalendarMonth {
  calendar: CalendarSystem;
  year: number;
  month: number;
}

export function getCalendarMonth(
  date: CivilDate,
  calendar: CalendarSystem,
  hijriOffset: number,
): CalendarMonth {
  const { year, month } = calendar === 'hijri' ? toHijriDate(date, hijriOffset) : toDateParts(date);
  return { calendar, year, month };
}

export function addCalendarMonths(
  { calendar, year, month }: CalendarMonth,
  monthCount: number,
): CalendarMonth {
  const monthIndex = year * monthsInYear + month - 1 + monthCount;
  return { calendar, year: Math.floor(monthIndex / monthsInYear), month: (monthIndex % monthsInYear) + 1 };
}

function getFirstDate({ calendar, year, month }: CalendarMonth, hijriOffset: number): CivilDate {
  const parts = { year, month, day: 1 };
  return calendar === 'hijri' ? fromHijriDate(parts, hijriOffset) : fromDateParts(parts);
}

export function getMonthRange(
  month: CalendarMonth,
  hijriOffset: number,
): { startDate: CivilDate; dayCount: number } {
  const startDate = getFirstDate(month, hijriOffset);
  const nextStartDate = getFirstDate(addCalendarMonths(month, 1), hijriOffset);
  return { startDate, dayCount: toEpochDay(nextStartDate) - toEpochDay(startDate) };
}
