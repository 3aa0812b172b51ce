import { getMonthRange, type CalendarMonth } from '../calendar/calendar-month';
import { addCivilDays, type DateParts } from '../calendar/civil-date';
import { toHijriDate, type HijriCalendar } from '../calendar/hijri';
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
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addCivilDays(startDate, dayIndex);
    return {
      hijriDate: toHijriDate(date, hijriCalendar),
      times: calculateTimes(date),
      occasion: getOccasionDay(date, hijriCalendar),
      nightNumber: getLastTenNightNumber(date, hijriCalendar),
    };
  });
}
