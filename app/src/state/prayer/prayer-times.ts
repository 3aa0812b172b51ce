import { atom } from 'jotai/vanilla';

import type { UserLocation } from '../../domain/location/user-location';
import { createPrayerCalculator, type PrayerCalculator } from '../../domain/prayer/calculate-prayer-times';
import { getPrayerPeriod, type PrayerPeriod } from '../../domain/prayer/prayer-period';
import type { PrayerTimes } from '../../domain/prayer/prayer-times';
import { nowAtom } from '../core/device';
import { locationAtom } from '../location/location';
import { mosqueScheduleAtom } from '../mosque/mosque';
import { prayerSettingsAtom } from '../settings/settings';
import { todayAtom } from './today';

/** Null without a location. Its identity changes only with the location, the prayer settings or the mosque. */
export const prayerCalculatorAtom = atom((get) => {
  const location = get(locationAtom);
  return location && createPrayerCalculator(location, get(prayerSettingsAtom), get(mosqueScheduleAtom));
});

export interface PrayerSchedule {
  location: UserLocation;
  calculateTimes: PrayerCalculator;
  todayTimes: PrayerTimes;
  period: PrayerPeriod;
}

const scheduleAtCurrentMinuteAtom = atom((get): PrayerSchedule | null => {
  const location = get(locationAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  if (location === null || calculateTimes === null) return null;
  const period = getPrayerPeriod(get(nowAtom), location.timeZone, calculateTimes);
  return { location, calculateTimes, todayTimes: calculateTimes(get(todayAtom)), period };
});

function isSameSchedule(first: PrayerSchedule | null, second: PrayerSchedule | null): boolean {
  // The calculator memoizes its results, so equal times are identical objects.
  return (
    first?.todayTimes === second?.todayTimes &&
    first?.period.name === second?.period.name &&
    first?.period.next.time === second?.period.next.time
  );
}

/** jotai's `selectAtom` would do this, but it rethrows a first error even after its source has recovered. */
const scheduleCacheAtom = atom((): { schedule: PrayerSchedule | null } => ({ schedule: null }));

/** Null without a location. Changes at midnight, at each of the six times, and with the calculator. */
export const prayerScheduleAtom = atom((get) => {
  const cache = get(scheduleCacheAtom);
  const schedule = get(scheduleAtCurrentMinuteAtom);
  if (!isSameSchedule(cache.schedule, schedule)) cache.schedule = schedule;
  return cache.schedule;
});
