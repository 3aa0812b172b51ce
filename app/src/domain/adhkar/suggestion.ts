import type { AdhkarCategoryId } from '@remembrance/content/types/adhkar';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { PrayerPeriod } from '../prayer/prayer-period';
import type { PrayerTimeName } from '../prayer/prayer-times';

/** Long enough for the iqamah and the prayer itself. */
const AFTER_PRAYER_MINUTES = 45;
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

export function isAfterPrayerTime(now: Date, period: PrayerPeriod): boolean {
  return differenceInMinutes(now, period.previous.time) < AFTER_PRAYER_MINUTES;
}

export function suggestCategoryByPeriod(now: Date, period: PrayerPeriod): AdhkarCategoryId {
  const isFajrNear =
    period.name === 'isha' && differenceInMinutes(period.next.time, now) < BEFORE_FAJR_MINUTES;
  return isFajrNear ? 'waking' : CATEGORY_BY_PERIOD[period.name];
}

/** The suggestion without a location. */
export function suggestCategoryByClock(minuteOfDay: number): AdhkarCategoryId {
  const hour = minuteOfDay / 60;
  if (hour < CLOCK_DAWN_HOUR || hour >= 20) return 'sleep';
  if (hour < 12) return 'morning';
  return hour < 15 ? 'praise' : 'evening';
}
