import { addCivilDays } from '../../domain/calendar/civil-date';
import { PRAYER_TIME_NAMES, type PrayerTimeName, type PrayerTimes } from '../../domain/prayer/prayer-times';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';

export type PrayerRowStatus = 'past' | 'current' | 'next' | 'upcoming';

export interface PrayerRowItem {
  name: PrayerTimeName;
  /** The times of the date that lists the prayer, under which the journal logs it. */
  times: PrayerTimes;
  status: PrayerRowStatus;
}

/**
 * Returns the six times of the date `dayOffset` days from today. Today's list also has the current and the next
 * prayer of another date, in chronological order: yesterday's Isha until Fajr, and tomorrow's Fajr from Isha.
 */
export function listPrayerRows(
  { todayTimes, period, calculateTimes }: PrayerSchedule,
  dayOffset: number,
): PrayerRowItem[] {
  if (dayOffset !== 0) {
    const times = calculateTimes(addCivilDays(todayTimes.date, dayOffset));
    return PRAYER_TIME_NAMES.map((name) => ({ name, times, status: 'upcoming' }));
  }

  const { previous, next } = period;
  const getStatus = (name: PrayerTimeName, times: PrayerTimes): PrayerRowStatus => {
    if (name === next.name && times.date === next.date) return 'next';
    if (name === previous.name && name === period.name && times.date === previous.date) return 'current';
    return times[name] <= period.start ? 'past' : 'upcoming';
  };
  return [
    ...[previous, next].filter(({ date }) => date < todayTimes.date),
    ...PRAYER_TIME_NAMES.map((name) => ({ name, date: todayTimes.date })),
    ...[previous, next].filter(({ date }) => date > todayTimes.date),
  ].map(({ name, date }) => {
    const times = calculateTimes(date);
    return { name, times, status: getStatus(name, times) };
  });
}
