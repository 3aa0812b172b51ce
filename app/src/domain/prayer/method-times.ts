import { millisecondsInMinute } from 'date-fns/constants';

import { createEstimator, findTwilightLimitMs, MAX_NIGHT_PORTIONS } from './high-latitude-rules';
import { getMarginMs, resolveMethod, type Method } from './method-parameters';
import type { PrayerSettings } from './prayer-settings';
import {
  mapPrayerTimeNames,
  PRAYER_TIME_NAMES,
  type PrayerLocation,
  type PrayerTimeName,
} from './prayer-times';
import { createSolarAlmanac } from './solar-almanac';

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

/** The returned function calculates the day whose mean solar noon is on the UTC day `epochDay`. */
export function createMethodCalculator(
  location: PrayerLocation,
  baseMethod: Method,
  settings: Pick<PrayerSettings, 'madhab' | 'highLatitudeRule'>,
): (epochDay: number, isRamadan: boolean) => MethodTimes {
  const method = resolveMethod(baseMethod, location);
  const getSolarDay = createSolarAlmanac(location, method, settings.madhab);
  const context = { location, method, getSolarDay };
  const estimateEvents = createEstimator(context, settings.highLatitudeRule);
  const marginsMs = mapPrayerTimeNames(
    (name) => getMarginMs(method, name) + (name === 'maghrib' ? MAGHRIB_SAFETY_MS : 0),
  );

  return (epochDay, isRamadan) => {
    const { events, latitude } = getSolarDay(epochDay);
    const estimates = estimateEvents(epochDay);
    const epochMinutes = mapPrayerTimeNames((name) =>
      Math.round(((estimates[name] ?? events[name]) + marginsMs[name]) / millisecondsInMinute),
    );
    // Near polar night, Asr can fall within Dhuhr's margin.
    epochMinutes.asr = Math.max(epochMinutes.asr, epochMinutes.dhuhr + 1);

    if ('intervalMinutes' in method.isha) {
      const { intervalMinutes, ramadanIntervalMinutes } = method.isha;
      const isha =
        (epochMinutes.maghrib + (isRamadan ? ramadanIntervalMinutes : intervalMinutes)) *
        millisecondsInMinute;
      const limitMs = findTwilightLimitMs(
        context,
        epochDay,
        'isha',
        MAX_NIGHT_PORTIONS.isha,
        isha - events.maghrib,
      );
      if (limitMs !== undefined) estimates.isha = events.maghrib + limitMs;
      epochMinutes.isha = Math.round(((estimates.isha ?? isha) + marginsMs.isha) / millisecondsInMinute);
    }

    const estimatedTimeNames = PRAYER_TIME_NAMES.filter(
      (name) => estimates[name] !== undefined || (name !== 'dhuhr' && latitude !== location.latitude),
    );
    return { epochMinutes, estimatedTimeNames, isRamadan };
  };
}
