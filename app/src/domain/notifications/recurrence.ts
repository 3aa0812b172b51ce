import { daysInWeek, millisecondsInDay, minutesInDay } from 'date-fns/constants';

import { addCivilDays, fromEpochDay, getWeekday, type CivilDate } from '../calendar/civil-date';
import { getCivilDate, toInstant } from '../calendar/local-time';
import { sortBy } from '../collections/sort-by';
import type { RepeatingTrigger } from './notification-request';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Contains every weekday. */
export const NEXT_OCCURRENCE_DAY_COUNT = daysInWeek + 1;

/** A time of a date, such as the last third of its night, is within this many days of that date in UTC. */
const DATE_MARGIN_DAYS = 2;

/** Times on the device's clock. */
export interface ClockRecurrence {
  type: 'clock';
  weekdays: number[];
  /** Ascending minutes from the start of each weekday. A value above 1439 is on the following day. */
  minutes: number[];
}

/** Follows the prayer times, so it differs on each date. */
interface SolarRecurrence {
  type: 'solar';
  getTime: (date: CivilDate) => Date | null;
  /** For an adhan that a change moves into the past: the time until which it is still delivered. */
  getDeadline?: (date: CivilDate) => Date;
}

/** When an alert occurs. */
export type Recurrence = ClockRecurrence | SolarRecurrence | { type: 'once'; time: Date };

export interface Occurrence {
  time: Date;
  /** The date that `time` belongs to. An Isha or a night alarm can be after that date's midnight. */
  date: CivilDate;
}

export function sortByTime<Item extends Occurrence>(occurrences: Item[]): Item[] {
  return sortBy(occurrences, ({ time }) => time.getTime());
}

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
): Occurrence[] {
  const startTimestamp = now.getTime();
  const endTimestamp = startTimestamp + dayCount * millisecondsInDay;
  const isInRange = (time: Date): boolean =>
    time.getTime() > startTimestamp && time.getTime() <= endTimestamp;
  if (recurrence.type === 'once')
    return [recurrence.time]
      .filter(isInRange)
      .map((time) => ({ time, date: getCivilDate(time, deviceTimeZone) }));

  // A clock time that a DST change skips can coincide with a later one.
  const occurrencesByTimestamp = new Map<number, Occurrence>();
  const currentEpochDay = Math.floor(startTimestamp / millisecondsInDay);
  for (
    let dayOffset = -DATE_MARGIN_DAYS;
    dayOffset <= dayCount + DATE_MARGIN_DAYS && occurrencesByTimestamp.size < maxCount;
    dayOffset++
  ) {
    const date = fromEpochDay(currentEpochDay + dayOffset);
    for (const time of listTimesOfDate(recurrence, date, deviceTimeZone).filter(isInRange))
      occurrencesByTimestamp.set(time.getTime(), { time, date });
  }
  return sortByTime([...occurrencesByTimestamp.values()]).slice(0, maxCount);
}

/** Returns the first time in the 8 days after `now`, or null. */
export function getNextOccurrence(recurrence: Recurrence, now: Date, deviceTimeZone: string): Date | null {
  const range = { now, dayCount: NEXT_OCCURRENCE_DAY_COUNT, maxCount: 1, deviceTimeZone };
  return listOccurrences(recurrence, range)[0]?.time ?? null;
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
