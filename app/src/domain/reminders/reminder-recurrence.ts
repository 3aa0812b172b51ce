import { addMinutes } from 'date-fns/addMinutes';

import { getWeekday, type CivilDate } from '../calendar/civil-date';
import type { Recurrence } from '../notifications/recurrence';
import type { PrayerCalculator } from '../prayer/calculate-prayer-times';
import { getNightTimes } from '../prayer/night-times';
import { getWindowMinutes, type Reminder, type ScheduleOfType } from './reminder';

export function listIntervalMinutes(schedule: ScheduleOfType<'interval'>): number[] {
  const { startMinute, intervalMinutes } = schedule;
  const length = Math.floor(getWindowMinutes(schedule) / intervalMinutes) + 1;
  return Array.from({ length }, (_, index) => startMinute + index * intervalMinutes);
}

/** Returns null for a schedule that needs prayer times while `calculateTimes` is null. */
export function getReminderRecurrence(
  { schedule, weekdays }: Reminder,
  calculateTimes: PrayerCalculator | null,
): Recurrence | null {
  if (schedule.type === 'time') return { type: 'clock', weekdays, minutes: [schedule.minuteOfDay] };
  if (schedule.type === 'interval')
    return { type: 'clock', weekdays, minutes: listIntervalMinutes(schedule) };
  if (calculateTimes === null) return null;

  const calculateTime = (date: CivilDate): Date =>
    schedule.type === 'prayer'
      ? addMinutes(calculateTimes(date)[schedule.prayer], schedule.offsetMinutes)
      : addMinutes(getNightTimes(date, calculateTimes)[schedule.nightTime], -schedule.leadMinutes);
  return {
    type: 'solar',
    getTime: (date) => (weekdays.includes(getWeekday(date)) ? calculateTime(date) : null),
  };
}
