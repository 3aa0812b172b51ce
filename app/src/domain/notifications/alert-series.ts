import { daysInYear } from 'date-fns/constants';

import type { CivilDate } from '../calendar/civil-date';
import type { NotificationContent } from './notification-request';
import {
  listOccurrences,
  NEXT_OCCURRENCE_DAY_COUNT,
  sortByTime,
  type Occurrence,
  type OccurrenceRange,
  type Recurrence,
} from './recurrence';

/** One recurring alert, such as the Fajr adhan or a reminder. */
export interface AlertSeries {
  key: string;
  /** An "alarm" is a night or suhoor alarm, the only kind that sounds during a mute. */
  kind: 'adhan' | 'snooze' | 'alarm' | 'reminder';
  /** Names the alert on screen: "Maghrib adhan". */
  label: string;
  recurrence: Recurrence;
  /** The content of a clock recurrence must not depend on the arguments, because one request repeats it. */
  createContent: (time: Date, date: CivilDate) => NotificationContent;
}

export interface AlertOccurrence extends Occurrence {
  series: AlertSeries;
}

export function isUrgentSeries({ kind }: AlertSeries): boolean {
  return kind !== 'reminder';
}

export function listSeriesOccurrences(series: AlertSeries, range: OccurrenceRange): AlertOccurrence[] {
  return listOccurrences(series.recurrence, range).map(({ time, date }) => ({ series, time, date }));
}

/** Returns the soonest alert of the next year, which always contains a Ramadan. */
export function findNextAlert(
  seriesList: AlertSeries[],
  now: Date,
  deviceTimeZone: string,
): AlertOccurrence | null {
  const findWithinDays = (dayCount: number): AlertOccurrence | undefined => {
    const range = { now, deviceTimeZone, dayCount, maxCount: 1 };
    return sortByTime(seriesList.flatMap((series) => listSeriesOccurrences(series, range)))[0];
  };
  // The short search saves calculating a year of prayer times for the suhoor alarm.
  return findWithinDays(NEXT_OCCURRENCE_DAY_COUNT) ?? findWithinDays(daysInYear) ?? null;
}
