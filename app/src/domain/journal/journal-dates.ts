import { daysInWeek } from 'date-fns/constants';

import { getMonthRange, type CalendarMonth } from '../calendar/calendar-month';
import { addCivilDays, getWeekday, type CivilDate } from '../calendar/civil-date';
import { getRamadanCertainty } from '../calendar/day-certainty';
import { RAMADAN, type HijriCalendar } from '../calendar/hijri';
import { listWeekdays } from '../calendar/month-grid';

export interface DateRange {
  startDate: CivilDate;
  dayCount: number;
}

export function listDates({ startDate, dayCount }: DateRange): CivilDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addCivilDays(startDate, dayIndex));
}

/** Returns the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export function getWeekRange(date: CivilDate, firstWeekday: number): DateRange {
  const dayIndex = listWeekdays(firstWeekday).indexOf(getWeekday(date));
  return { startDate: addCivilDays(date, -dayIndex), dayCount: daysInWeek };
}

/** False on a day of Eid that an announcement could still make the 30th fast. */
export function isFinishedRamadan(
  month: CalendarMonth,
  today: CivilDate,
  hijriCalendar: HijriCalendar,
): boolean {
  if (month.month !== RAMADAN) return false;
  const { startDate, dayCount } = getMonthRange(month, hijriCalendar);
  const eidDate = addCivilDays(startDate, dayCount);
  return today === eidDate ? getRamadanCertainty(today, hijriCalendar) === 'no' : today > eidDate;
}
