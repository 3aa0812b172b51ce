import type { NotificationContent } from './notification-request';
import { getNextOccurrence, type Recurrence } from './recurrence';

/** One recurring alert, such as the Fajr adhan or a reminder. */
export interface AlertSeries {
  key: string;
  /** An "alarm" is a night or suhoor alarm. */
  kind: 'adhan' | 'alarm' | 'reminder';
  /** Names the alert on screen: "Maghrib adhan". */
  label: string;
  recurrence: Recurrence;
  /** The content of a clock recurrence must not depend on `time`, because one request repeats it. */
  createContent: (time: Date) => NotificationContent;
}

export interface AlertOccurrence {
  series: AlertSeries;
  time: Date;
}

export function isUrgentSeries({ kind }: AlertSeries): boolean {
  return kind !== 'reminder';
}

export function sortByTime(occurrences: AlertOccurrence[]): AlertOccurrence[] {
  return [...occurrences].sort((first, second) => first.time.getTime() - second.time.getTime());
}

export function findNextAlert(
  seriesList: AlertSeries[],
  now: Date,
  deviceTimeZone: string,
): AlertOccurrence | null {
  const occurrences = seriesList.flatMap((series) => {
    const time = getNextOccurrence(series.recurrence, now, deviceTimeZone);
    return time === null ? [] : [{ series, time }];
  });
  return sortByTime(occurrences)[0] ?? null;
}
