import { millisecondsInDay } from 'date-fns/constants';

import { memoizeFunction } from '../cache/memoize';
import { fitQuartic, type Curve } from '../math/fit-quartic';
import type { MethodParameters } from './method-parameters';
import type { PrayerSettings } from './prayer-settings';
import { mapPrayerTimeNames, type PrayerLocation } from './prayer-times';
import { calculateSolarDay, type SolarDay } from './solar-day';

/** The nodes of a month, which are calculated in full, are its days 0, 8, 16, 24 and 32. */
const NODE_COUNT = 5;
const NODE_STEP_DAYS = 8;

/** An event's curve steepens as the sun's lowest or highest point nears its altitude. */
const MIN_ANGLE_EXCESS = 8;
const MIN_NOON_ALTITUDE = 6;

/** Near a solstice, the declination between two nodes can exceed both of theirs by 0.06°. */
const MIN_ZENITH_DISTANCE = 0.1;

/** Returns the day at `position`, which is 0 at the first node and 1 at the second. */
type DayInterpolator = (position: number) => SolarDay;

/** True if no event's curve has a corner or a steep part between the first and the last of `days`. */
function isSmooth(days: SolarDay[], method: MethodParameters): boolean {
  const hasIshaAngle = 'angle' in method.isha;
  const isFarFromLimits = days.every(
    ({ angleExcess, zenithDistance }) =>
      angleExcess.fajr >= MIN_ANGLE_EXCESS &&
      (!hasIshaAngle || angleExcess.isha >= MIN_ANGLE_EXCESS) &&
      90 - Math.abs(zenithDistance) >= MIN_NOON_ALTITUDE,
  );
  // Asr has a corner on the day that the noon shadow changes sides.
  const keepsShadowSide =
    days.every(({ zenithDistance }) => zenithDistance >= MIN_ZENITH_DISTANCE) ||
    days.every(({ zenithDistance }) => zenithDistance <= -MIN_ZENITH_DISTANCE);
  return isFarFromLimits && keepsShadowSide;
}

function createDayInterpolator(nodes: SolarDay[], latitude: number): DayInterpolator {
  const fitCurve = (getValue: (day: SolarDay) => number): Curve => fitQuartic(nodes.map(getValue));
  const eventCurves = mapPrayerTimeNames((name) => fitCurve((day) => day.events[name]));
  const fajrExcessCurve = fitCurve((day) => day.angleExcess.fajr);
  const ishaExcessCurve = fitCurve((day) => day.angleExcess.isha);
  const zenithDistanceCurve = fitCurve((day) => day.zenithDistance);
  return (position) => ({
    events: mapPrayerTimeNames((name) => eventCurves[name](position)),
    angleExcess: { fajr: fajrExcessCurve(position), isha: ishaExcessCurve(position) },
    zenithDistance: zenithDistanceCurve(position),
    latitude,
  });
}

/**
 * Returns a memoized `calculateSolarDay` whose events are within 2 seconds of it. As an almanac does, it calculates
 * five days of each Gregorian month and interpolates the rest; in a month that is not smooth, it calculates every
 * day. The five days are fixed, so a result does not depend on earlier calls.
 */
export function createSolarAlmanac(
  location: PrayerLocation,
  method: MethodParameters,
  madhab: PrayerSettings['madhab'],
): (epochDay: number) => SolarDay {
  const getCalculatedDay = memoizeFunction((epochDay: number) =>
    calculateSolarDay(epochDay, location, method, madhab),
  );
  // The committee's seasonal curves have corners.
  if (method.highLatitudeRule === 'moonsighting') return getCalculatedDay;

  const findInterpolator = memoizeFunction((dayBeforeMonth: number): DayInterpolator | null => {
    const nodes: SolarDay[] = [];
    for (let index = 0; index < NODE_COUNT; index++) {
      nodes.push(getCalculatedDay(dayBeforeMonth + index * NODE_STEP_DAYS));
      if (!isSmooth(nodes, method)) return null;
    }
    return createDayInterpolator(nodes, location.latitude);
  });

  return memoizeFunction((epochDay: number) => {
    const dayOfMonth = new Date(epochDay * millisecondsInDay).getUTCDate();
    const interpolateDay = findInterpolator(epochDay - dayOfMonth);
    return interpolateDay ? interpolateDay(dayOfMonth / NODE_STEP_DAYS) : getCalculatedDay(epochDay);
  });
}
