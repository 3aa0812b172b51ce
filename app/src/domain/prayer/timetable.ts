import { getMonthRange, type CalendarMonth } from '../calendar/calendar-month';
import { fromEpochDay, toEpochDay, type DateParts } from '../calendar/civil-date';
import { RAMADAN, toHijriDate, type HijriCalendar } from '../calendar/hijri';
import { getLastTenNightNumber, getOccasionDay, type OccasionDay } from '../ramadan/occasions';
import type { PrayerCalculator } from './calculate-prayer-times';
import type { PrayerTimes } from './prayer-times';

export interface TimetableDay {
  hijriDate: DateParts;
  times: PrayerTimes;
  occasion: OccasionDay | null;
  /** The one of the last ten nights that starts at this day's Maghrib. */
  nightNumber: number | null;
}

export function createTimetable(
  month: CalendarMonth,
  hijriCalendar: HijriCalendar,
  calculateTimes: PrayerCalculator,
): TimetableDay[] {
  const { startDate, dayCount } = getMonthRange(month, hijriCalendar);
  const startDay = toEpochDay(startDate);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = fromEpochDay(startDay + dayIndex);
    const hijriDate = toHijriDate(date, hijriCalendar);
    return {
      hijriDate,
      times: calculateTimes(date),
      occasion: getOccasionDay(date, hijriCalendar),
      nightNumber: hijriDate.month === RAMADAN ? getLastTenNightNumber(date, hijriCalendar) : null,
    };
  });
}
