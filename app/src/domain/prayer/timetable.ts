import { getMonthRange, type CalendarMonth } from '../calendar/calendar-month';
import { addCivilDays, type DateParts } from '../calendar/civil-date';
import { toHijriDate } from '../calendar/hijri';
import type { PrayerCalculator } from './calculate-prayer-times';
import type { PrayerTimes } from './prayer-times';

export interface TimetableDay {
  hijriDate: DateParts;
  times: PrayerTimes;
}

export function createTimetable(
  month: CalendarMonth,
  hijriOffset: number,
  calculateTimes: PrayerCalculator,
): TimetableDay[] {
  const { startDate, dayCount } = getMonthRange(month, hijriOffset);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addCivilDays(startDate, dayIndex);
    return { hijriDate: toHijriDate(date, hijriOffset), times: calculateTimes(date) };
  });
}
