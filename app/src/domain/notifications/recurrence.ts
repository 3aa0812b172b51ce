import { daysInWeek, millisecondsInDay, minutesInDay } from 'date-fns/constants';

import { addCivilDays, fromEpochDay, getWeekday, type CivilDate } from '../calendar/civil-date';
import { toInstant } from '../calendar/local-time';
import type { RepeatingTrigger } from './notification-request';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** A time of a date, such as the last third of its night, is within this many days of that date in UTC. */
const DATE_MARGIN_DAYS = 2;

/** Times on the device's clock. */
export interface ClockRecurrence {
  type: 'clock';
  weekdays: number[];
  /** Ascending minutes from the start of each weekday. A value above 1439 is on the following day. */
  minutes: number[];
}

/** When an alert occurs. A "solar" time follows the prayer times, so it differs on each date. */
export type Recurrence =
  | ClockRecurrence
  | { type: 'solar'; getTime: (date: CivilDate) => Date | null }
  | { type: 'once'; time: Date };

export interface OccurrenceRange {
  now: Date;
  dayCount: number;
  maxCount: number;
  deviceTimeZone: string;
}

function listTimesOfDate(
  recurrence: Exclude<Recurrence, { type: 'once' }>,
  date: CivilDate,
  deviceTimeZone: string,
): Date[] {
  if (recurrence.type === 'solar') {
    const time = recurrence.getTime(date);
    return time === null ? [] : [time];
  }
  if (!recurrence.weekdays.includes(getWeekday(date))) return [];
  const nextDate = addCivilDays(date, 1);
  return recurrence.minutes.map((minute) =>
    toInstant(minute < minutesInDay ? date : nextDate, minute % minutesInDay, deviceTimeZone),
  );
}

/** Returns the first `maxCount` distinct times in the `dayCount` days after `now`, in ascending order. */
export function listOccurrences(
  recurrence: Recurrence,
  { now, dayCount, maxCount, deviceTimeZone }: OccurrenceRange,
): Date[] {
  const startTimestamp = now.getTime();
  const endTimestamp = startTimestamp + dayCount * millisecondsInDay;
  const isInRange = (time: Date): boolean =>
    time.getTime() > startTimestamp && time.getTime() <= endTimestamp;
  if (recurrence.type === 'once') return [recurrence.time].filter(isInRange);

  // A clock time that a DST change skips can coincide with a later one.
  const timestamps = new Set<number>();
  const currentEpochDay = Math.floor(startTimestamp / millisecondsInDay);
  for (
    let dayOffset = -DATE_MARGIN_DAYS;
    dayOffset <= dayCount + DATE_MARGIN_DAYS && timestamps.size < maxCount;
    dayOffset++
  ) {
    const times = listTimesOfDate(recurrence, fromEpochDay(currentEpochDay + dayOffset), deviceTimeZone);
    for (const time of times.filter(isInRange)) timestamps.add(time.getTime());
  }
  return [...timestamps]
    .sort((first, second) => first - second)
    .slice(0, maxCount)
    .map((timestamp) => new Date(timestamp));
}

/** Returns the first time in the 8 days after `now`, which contain every weekday, or null. */
export function getNextOccurrence(recurrence: Recurrence, now: Date, deviceTimeZone: string): Date | null {
  return (
    listOccurrences(recurrence, { now, dayCount: daysInWeek + 1, maxCount: 1, deviceTimeZone })[0] ?? null
  );
}

export function listRepeatingTriggers({ weekdays, minutes }: ClockRecurrence): RepeatingTrigger[] {
  return minutes.flatMap((minute): RepeatingTrigger[] => {
    const minuteOfDay = minute % minutesInDay;
    if (weekdays.length === daysInWeek) return [{ type: 'daily', minuteOfDay }];
    const dayOffset = Math.floor(minute / minutesInDay);
    return weekdays.map((weekday) => ({
      type: 'weekly',
      weekday: (weekday + dayOffset) % daysInWeek,
      minuteOfDay,
    }));
  });
}
