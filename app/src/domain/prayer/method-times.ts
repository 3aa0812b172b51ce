import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { PRAYER_TIME_NAMES, type PrayerTimeName } from './prayer-times';
import type { SolarDay } from './solar-day';
import { calculateFajr, calculateIsha, type TwilightRules } from './twilight';

export interface Neighborhood<Day> {
  previous: Day;
  current: Day;
  next: Day;
}

/** One day's times by the calculation method, without the user's offsets. */
export interface MethodTimes {
  /** Whole minutes since the Unix epoch. */
  epochMinutes: Record<PrayerTimeName, number>;
  estimatedTimeNames: PrayerTimeName[];
  isRamadan: boolean;
}

export function calculateMethodTimes(
  { previous, current, next }: Neighborhood<SolarDay>,
  rules: TwilightRules,
  isRamadan: boolean,
): MethodTimes {
  const toAdjustedMinutes = (name: PrayerTimeName, timestamp: number): number =>
    (timestamp + (rules.method.adjustmentSeconds[name] ?? 0) * millisecondsInSecond) / millisecondsInMinute;

  // Maghrib ends the fast, so it is rounded up. adhan truncates to seconds, hence floor + 1.
  const maghrib = Math.floor(toAdjustedMinutes('maghrib', current.sunset)) + 1;
  const fajr = calculateFajr(previous, current, rules);
  const isha = calculateIsha(current, next, rules, { maghrib: maghrib * millisecondsInMinute, isRamadan });

  const isEstimated = (name: PrayerTimeName): boolean =>
    (name !== 'dhuhr' && current.isLatitudeClamped) ||
    (name === 'fajr' && fajr.isEstimated) ||
    (name === 'isha' && isha.isEstimated);

  return {
    epochMinutes: {
      fajr: Math.round(toAdjustedMinutes('fajr', fajr.timestamp)),
      sunrise: Math.round(toAdjustedMinutes('sunrise', current.sunrise)),
      dhuhr: Math.round(toAdjustedMinutes('dhuhr', current.transit)),
      asr: Math.round(toAdjustedMinutes('asr', current.asr)),
      maghrib,
      // An estimated Isha does not start before its portion of the night has passed.
      isha: (isha.isEstimated ? Math.ceil : Math.round)(toAdjustedMinutes('isha', isha.timestamp)),
    },
    estimatedTimeNames: PRAYER_TIME_NAMES.filter(isEstimated),
    isRamadan,
  };
}
