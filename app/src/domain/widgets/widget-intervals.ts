import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { getCivilDate, toInstant } from '../calendar/local-time';
import type { PrayerCalculator } from '../prayer/calculate-prayer-times';
import { getPrayerPeriod, type PrayerPeriod } from '../prayer/prayer-period';
import { PRAYER_TIME_NAMES } from '../prayer/prayer-times';
import { getCountdownTarget, type CountdownTarget } from '../ramadan/countdown-target';
import { SNAPSHOT_DAY_COUNT } from './widget-snapshot';

/** An interval during which the prayer widgets do not change. */
export interface WidgetInterval {
  startTimestamp: number;
  date: CivilDate;
  period: PrayerPeriod;
  target: CountdownTarget;
}

/** Returns the midnight at which a snapshot that starts on `firstDate` expires. */
export function getExpiryTimestamp(firstDate: CivilDate, timeZone: string): number {
  return toInstant(addCivilDays(firstDate, SNAPSHOT_DAY_COUNT), 0, timeZone).getTime();
}

/** Splits the days of a snapshot at each midnight, each of the six times and each end of suhoor. */
export function listWidgetIntervals(
  firstDate: CivilDate,
  timeZone: string,
  calculateTimes: PrayerCalculator,
): WidgetInterval[] {
  // An Isha can follow midnight and a Fajr can precede it, so the dates extend one day each way.
  const dates = Array.from({ length: SNAPSHOT_DAY_COUNT + 2 }, (_, index) =>
    addCivilDays(firstDate, index - 1),
  );
  const boundaries = dates.flatMap((date) => {
    const times = calculateTimes(date);
    return [toInstant(date, 0, timeZone), times.suhoorEnd, ...PRAYER_TIME_NAMES.map((name) => times[name])];
  });
  const firstTimestamp = toInstant(firstDate, 0, timeZone).getTime();
  const expiryTimestamp = getExpiryTimestamp(firstDate, timeZone);
  return [...new Set(boundaries.map((boundary) => boundary.getTime()))]
    .filter((timestamp) => firstTimestamp <= timestamp && timestamp < expiryTimestamp)
    .sort((first, second) => first - second)
    .map((startTimestamp) => {
      const start = new Date(startTimestamp);
      const period = getPrayerPeriod(start, timeZone, calculateTimes);
      const target = getCountdownTarget(start, period, calculateTimes);
      return { startTimestamp, date: getCivilDate(start, timeZone), period, target };
    });
}
