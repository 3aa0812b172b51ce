import { CalendarDate, IslamicUmalquraCalendar } from '@internationalized/date';

import { fromEpochDay, toEpochDay, type CivilDate, type DateParts } from './civil-date';

export const RAMADAN = 9;
export const MAX_HIJRI_OFFSET_DAYS = 2;

const UNIX_EPOCH_JULIAN_DAY = 2_440_588;
const calendar = new IslamicUmalquraCalendar();

/** Returns the Umm al-Qura date of `date`, advanced by `hijriOffset` days. It changes at midnight. */
export function toHijriDate(date: CivilDate, hijriOffset: number): DateParts {
  const { year, month, day } = calendar.fromJulianDay(UNIX_EPOCH_JULIAN_DAY + toEpochDay(date) + hijriOffset);
  return { year, month, day };
}

export function fromHijriDate({ year, month, day }: DateParts, hijriOffset: number): CivilDate {
  const julianDay = calendar.toJulianDay(new CalendarDate(calendar, year, month, day));
  return fromEpochDay(julianDay - UNIX_EPOCH_JULIAN_DAY - hijriOffset);
}

export function isRamadan(date: CivilDate, hijriOffset: number): boolean {
  return toHijriDate(date, hijriOffset).month === RAMADAN;
}
