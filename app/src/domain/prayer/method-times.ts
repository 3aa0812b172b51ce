import { millisecondsInMinute } from 'date-fns/constants';

import { memoizeFunction } from '../cache/memoize';
import { createEstimator, getNightMs, MAX_NIGHT_PORTIONS } from './high-latitude-rules';
import { getMarginMs, resolveMethod, type Method, type MethodParameters } from './method-parameters';
import type { PrayerSettings } from './prayer-settings';
import {
  mapPrayerTimeNames,
  PRAYER_TIME_NAMES,
  type PrayerLocation,
  type PrayerTimeName,
} from './prayer-times';
import { calculateSolarDay } from './solar-day';

/** Added to every Maghrib, which ends the fast, to cover the distance to the authority's reference point. */
const MAGHRIB_SAFETY_MS = 15_000;

export interface AdjacentDays<Day> {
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

function roundWithMargin(method: MethodParameters, name: PrayerTimeName, timestamp: number): number {
  const marginMs = getMarginMs(method, name) + (name === 'maghrib' ? MAGHRIB_SAFETY_MS : 0);
  return Math.round((timestamp + marginMs) / millisecondsInMinute);
}

/** The returned function calculates the day whose mean solar noon is on the UTC day `epochDay`. */
export function createMethodCalculator(
  location: PrayerLocation,
  baseMethod: Method,
  settings: Pick<PrayerSettings, 'madhab' | 'highLatitudeRule'>,
): (epochDay: number, isRamadan: boolean) => MethodTimes {
  const method = resolveMethod(baseMethod, location);
  const getSolarDay = memoizeFunction((epochDay: number) =>
    calculateSolarDay(epochDay, location, method, settings.madhab),
  );
  const context = { location, method, getSolarDay };
  const estimateEvents = createEstimator(context, settings.highLatitudeRule);

  return (epochDay, isRamadan) => {
    const { events, latitude } = getSolarDay(epochDay);
    const estimates = estimateEvents(epochDay);
    const epochMinutes = mapPrayerTimeNames((name) =>
      roundWithMargin(method, name, estimates[name] ?? events[name]),
    );
    // Near polar night, Asr can fall within Dhuhr's margin.
    epochMinutes.asr = Math.max(epochMinutes.asr, epochMinutes.dhuhr + 1);

    if ('intervalMinutes' in method.isha) {
      const { intervalMinutes, ramadanIntervalMinutes } = method.isha;
      const isha =
        (epochMinutes.maghrib + (isRamadan ? ramadanIntervalMinutes : intervalMinutes)) *
        millisecondsInMinute;
      const latestIsha = events.maghrib + MAX_NIGHT_PORTIONS.isha * getNightMs(context, epochDay, 'isha');
      if (isha > latestIsha) estimates.isha = latestIsha;
      epochMinutes.isha = roundWithMargin(method, 'isha', estimates.isha ?? isha);
    }

    const estimatedTimeNames = PRAYER_TIME_NAMES.filter(
      (name) => estimates[name] !== undefined || (name !== 'dhuhr' && latitude !== location.latitude),
    );
    return { epochMinutes, estimatedTimeNames, isRamadan };
  };
}
