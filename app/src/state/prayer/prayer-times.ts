import { atom } from 'jotai/vanilla';

import type { UserLocation } from '../../domain/location/user-location';
import { createPrayerCalculator, type PrayerCalculator } from '../../domain/prayer/calculate-prayer-times';
import { getPrayerPeriod, type PrayerPeriod } from '../../domain/prayer/prayer-period';
import type { PrayerTimes } from '../../domain/prayer/prayer-times';
import { nowAtom } from '../core/device';
import { plannedFastDatesAtom } from '../journal/planned-fasts';
import { locationAtom } from '../location/location';
import { mosqueScheduleAtom } from '../mosque/mosque';
import { prayerSettingsAtom } from '../settings/settings';
import { timeZoneAtom, todayAtom } from './today';

/**
 * Null without a location. Its identity changes only with the location, the prayer settings, the mosque or, under a
 * negative Maghrib offset, the planned fasts.
 */
export const prayerCalculatorAtom = atom((get): PrayerCalculator | null => {
  const location = get(locationAtom);
  if (location === null) return null;
  const settings = get(prayerSettingsAtom);
  const mosque = get(mosqueScheduleAtom);
  const calculateTimes = createPrayerCalculator(location, settings, mosque);
  if (settings.offsets.maghrib >= 0) return calculateTimes;

  // An offset must not shorten a fast. The calculator itself knows only those of Ramadan.
  const fastDates = get(plannedFastDatesAtom);
  const fastSettings = { ...settings, offsets: { ...settings.offsets, maghrib: 0 } };
  const calculateFastTimes = createPrayerCalculator(location, fastSettings, mosque);
  return (date) => (fastDates.includes(date) ? calculateFastTimes(date) : calculateTimes(date));
});

export interface PrayerSchedule {
  location: UserLocation;
  calculateTimes: PrayerCalculator;
  todayTimes: PrayerTimes;
  period: PrayerPeriod;
}

/** The latest of the six times that has begun. It is a number, so its dependents do not recompute every minute. */
const periodStartMsAtom = atom((get) => {
  const calculateTimes = get(prayerCalculatorAtom);
  if (calculateTimes === null) return null;
  return getPrayerPeriod(get(nowAtom), get(timeZoneAtom), calculateTimes).start.getTime();
});

/** Null without a location. Changes at midnight, at each of the six times, and with the calculator. */
export const prayerScheduleAtom = atom((get): PrayerSchedule | null => {
  const location = get(locationAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  const periodStartMs = get(periodStartMsAtom);
  if (location === null || calculateTimes === null || periodStartMs === null) return null;
  const period = getPrayerPeriod(new Date(periodStartMs), location.timeZone, calculateTimes);
  return { location, calculateTimes, todayTimes: calculateTimes(get(todayAtom)), period };
});
