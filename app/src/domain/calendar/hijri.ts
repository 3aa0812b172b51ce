import { CalendarDate, IslamicUmalquraCalendar } from '@internationalized/date';

import { fromEpochDay, toEpochDay, type CivilDate, type DateParts } from './civil-date';

export const RAMADAN = 9;
export const MAX_HIJRI_OFFSET_DAYS = 2;

const UNIX_EPOCH_JULIAN_DAY = 2_440_588;
const calendar = new IslamicUmalquraCalendar();

/** The month of the latest conversion. The library searches from 1300 AH, and callers convert adjacent days. */
let cachedMonth = { year: 0, month: 0, firstJulianDay: 0, dayCount: 0 };

/** Returns the Umm al-Qura date of `date`, advanced by `hijriOffset` days. It changes at midnight. */
export function toHijriDate(date: CivilDate, hijriOffset: number): DateParts {
  const julianDay = UNIX_EPOCH_JULIAN_DAY + toEpochDay(date) + hijriOffset;
  const dayIndex = julianDay - cachedMonth.firstJulianDay;
  if (dayIndex >= 0 && dayIndex < cachedMonth.dayCount)
    return { year: cachedMonth.year, month: cachedMonth.month, day: dayIndex + 1 };

  const hijriDate = calendar.fromJulianDay(julianDay);
  const { year, month, day } = hijriDate;
  cachedMonth = {
    year,
    month,
    firstJulianDay: julianDay - day + 1,
    dayCount: calendar.getDaysInMonth(hijriDate),
  };
  return { year, month, day };
}

export function fromHijriDate({ year, month, day }: DateParts, hijriOffset: number): CivilDate {
  const julianDay = calendar.toJulianDay(new CalendarDate(calendar, year, month, day));
  return fromEpochDay(julianDay - UNIX_EPOCH_JULIAN_DAY - hijriOffset);
}

export function isRamadan(date: CivilDate, hijriOffset: number): boolean {
  return toHijriDate(date, hijriOffset).month === RAMADAN;
}
