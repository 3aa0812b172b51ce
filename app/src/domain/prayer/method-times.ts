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

function toAdjustedMinutes({ method }: TwilightRules, name: PrayerTimeName, timestamp: number): number {
  return (timestamp + (method.adjustmentSeconds[name] ?? 0) * millisecondsInSecond) / millisecondsInMinute;
}

export function calculateMethodTimes(
  { previous, current, next }: Neighborhood<SolarDay>,
  rules: TwilightRules,
  isRamadan: boolean,
): MethodTimes {
  // Maghrib ends the fast, so it is rounded up. adhan truncates to seconds, hence floor + 1.
  const maghrib = Math.floor(toAdjustedMinutes(rules, 'maghrib', current.sunset)) + 1;
  const fajr = calculateFajr(previous, current, rules);
  const isha = calculateIsha(current, next, rules, { maghrib: maghrib * millisecondsInMinute, isRamadan });

  return {
    epochMinutes: {
      fajr: Math.round(toAdjustedMinutes(rules, 'fajr', fajr.timestamp)),
      sunrise: Math.round(toAdjustedMinutes(rules, 'sunrise', current.sunrise)),
      dhuhr: Math.round(toAdjustedMinutes(rules, 'dhuhr', current.transit)),
      asr: Math.round(toAdjustedMinutes(rules, 'asr', current.asr)),
      maghrib,
      // An estimated Isha does not start before its portion of the night has passed.
      isha: (isha.isEstimated ? Math.ceil : Math.round)(toAdjustedMinutes(rules, 'isha', isha.timestamp)),
    },
    estimatedTimeNames: PRAYER_TIME_NAMES.filter(
      (name) =>
        (name !== 'dhuhr' && current.isLatitudeClamped) ||
        (name === 'fajr' && fajr.isEstimated) ||
        (name === 'isha' && isha.isEstimated),
    ),
    isRamadan,
  };
}
