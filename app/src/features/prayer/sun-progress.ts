import type { PrayerTimes } from '../../domain/prayer/prayer-times';

/** 0 at sunrise and 1 at Maghrib. */
export function getDayProgress(time: Date, { sunrise, maghrib }: PrayerTimes): number {
  return (time.getTime() - sunrise.getTime()) / (maghrib.getTime() - sunrise.getTime());
}

export function isSunUp(time: Date, { sunrise, maghrib }: PrayerTimes): boolean {
  return time >= sunrise && time < maghrib;
}
