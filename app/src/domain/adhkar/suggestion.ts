import type { AdhkarCategoryId } from '@remembrance/content/types/adhkar';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';

import type { PrayerCalculator } from '../prayer/calculate-prayer-times';
import { getNameOnDate } from '../prayer/jumuah';
import { findPendingIqamah } from '../prayer/leading-event';
import type { PrayerPeriod } from '../prayer/prayer-period';
import type { PrayerTimeName } from '../prayer/prayer-times';

/** Long enough for the prayer itself, and for an iqamah whose time is unknown. */
const AFTER_PRAYER_MINUTES = 45;
/** A mosque's time of Jumu‘ah can be the start of the sermon. */
const AFTER_JUMUAH_MINUTES = 75;
const BEFORE_FAJR_MINUTES = 60;

/** Replaces the time of Fajr without a location. */
export const CLOCK_DAWN_HOUR = 4;

const CATEGORY_BY_PERIOD: Record<PrayerTimeName, AdhkarCategoryId> = {
  fajr: 'morning',
  sunrise: 'morning',
  dhuhr: 'praise',
  asr: 'evening',
  maghrib: 'evening',
  isha: 'sleep',
};

/** The interval starts at the current prayer's iqamah, or at its adhan if it has none. */
export function isAfterPrayerTime(
  now: Date,
  { previous }: PrayerPeriod,
  calculateTimes: PrayerCalculator,
): boolean {
  const iqamah = calculateTimes(previous.date).iqamah[previous.name];
  // Jumu‘ah can precede Dhuhr, at which the after-prayer counts are reset.
  const start = max([previous.time, iqamah ?? previous.time]);
  const hasSermon = iqamah !== undefined && getNameOnDate(previous.name, previous.date) === 'jumuah';
  return (
    now >= start &&
    differenceInMinutes(now, start) < (hasSermon ? AFTER_JUMUAH_MINUTES : AFTER_PRAYER_MINUTES)
  );
}

export function suggestCategoryByPeriod(
  now: Date,
  period: PrayerPeriod,
  calculateTimes: PrayerCalculator,
): AdhkarCategoryId {
  if (period.name === 'isha') {
    if (findPendingIqamah(now, period, calculateTimes) !== null) return 'evening';
    if (differenceInMinutes(period.next.time, now) < BEFORE_FAJR_MINUTES) return 'waking';
  }
  return CATEGORY_BY_PERIOD[period.name];
}

/** The suggestion without a location. */
export function suggestCategoryByClock(minuteOfDay: number): AdhkarCategoryId {
  const hour = minuteOfDay / 60;
  if (hour < CLOCK_DAWN_HOUR || hour >= 20) return 'sleep';
  if (hour < 12) return 'morning';
  return hour < 15 ? 'praise' : 'evening';
}
