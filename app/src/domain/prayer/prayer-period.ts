import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { getCivilDate } from '../calendar/local-time';
import type { PrayerCalculator } from './calculate-prayer-times';
import { PRAYER_NAMES, type PrayerName, type PrayerTimeName } from './prayer-times';

/** An Isha can follow midnight and a Fajr can precede it, so the search spans two days each way. */
const SEARCH_DAY_OFFSETS = [-2, -1, 0, 1, 2];

export interface PrayerOccurrence {
  name: PrayerName;
  time: Date;
  /** The date whose timetable lists the prayer. */
  date: CivilDate;
}

export interface PrayerPeriod {
  /** The latest of the six times that has begun. */
  name: PrayerTimeName;
  /** The time of `name`. */
  start: Date;
  /** The latest prayer that has begun. Its `date` is the day of worship, which starts at Fajr. */
  previous: PrayerOccurrence;
  next: PrayerOccurrence;
}

export function getPrayerPeriod(now: Date, timeZone: string, calculateTimes: PrayerCalculator): PrayerPeriod {
  const today = getCivilDate(now, timeZone);
  const occurrences = SEARCH_DAY_OFFSETS.flatMap((dayOffset) => {
    const times = calculateTimes(addCivilDays(today, dayOffset));
    return PRAYER_NAMES.map((name) => ({ name, time: times[name], date: times.date }));
  });
  const nextIndex = occurrences.findIndex(({ time }) => time > now);
  const previous = occurrences[nextIndex - 1];
  const next = occurrences[nextIndex];
  if (previous === undefined || next === undefined) {
    throw new RangeError(`No prayer within two days of now=${now.toISOString()} in timeZone=${timeZone}`);
  }
  const times = calculateTimes(previous.date);
  const name = previous.name === 'fajr' && now >= times.sunrise ? 'sunrise' : previous.name;
  return { name, start: times[name], previous, next };
}
