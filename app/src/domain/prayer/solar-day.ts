import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  minutesInDay,
} from 'date-fns/constants';

import { ADHAN_DIVERGENCE_DEGREES, calculateAdhanEvents, UNREACHABLE_ANGLE } from './adhan-events';
import { STANDARD_HORIZON_ANGLE, type MethodParameters } from './method-parameters';
import type { PrayerSettings } from './prayer-settings';
import {
  mapPrayerTimeNames,
  type PrayerLocation,
  type PrayerTimeName,
  type TwilightName,
} from './prayer-times';
import {
  calculateAsrAltitude,
  calculateHourAngleMs,
  calculateMidnightDepression,
  calculateRefractedAsrAltitude,
  calculateSunPosition,
  clampLatitude,
  type SunPosition,
} from './solar-geometry';

const HOUR_ANGLE_SIGNS = { fajr: -1, sunrise: -1, dhuhr: 0, asr: 1, maghrib: 1, isha: 1 };
const SHADOW_RATIOS = { shafi: 1, hanafi: 2 };

export interface SolarDay {
  /** The unrounded timestamp of the sun's event for each time, without the method's margins. */
  events: Record<PrayerTimeName, number>;
  /** The degrees by which the sun passes the angle of each twilight; negative if it does not reach it. */
  angleExcess: Record<TwilightName, number>;
  /** The degrees by which the sun that casts the noon shadow is south of the zenith; negative if north. */
  zenithDistance: number;
  /** The latitude of the calculation, which differs from the location's in polar day and night. */
  latitude: number;
}

interface DayContext {
  epochDay: number;
  meanNoon: number;
  noonPosition: SunPosition;
  latitude: number;
  method: MethodParameters;
}

/** Returns the UTC minute of day of mean solar noon at `longitude`. */
export function getMeanNoonUtcMinute(longitude: number): number {
  return (minutesInDay / 2 - 4 * longitude) % minutesInDay;
}

function calculateDepressions(
  method: MethodParameters,
  elevationMeters = method.defaultElevationMeters ?? 0,
): Record<TwilightName | 'sunrise' | 'maghrib', number> {
  const elevationRoot = Math.sqrt(Math.max(0, elevationMeters));
  const horizon =
    (method.horizonAngle ?? STANDARD_HORIZON_ANGLE) + (method.horizonDipFactor ?? 0) * elevationRoot;
  const twilightDip = (method.twilightDipFactor ?? 0) * elevationRoot;
  return {
    fajr: method.fajrAngle + twilightDip,
    sunrise: horizon,
    maghrib: method.maghribAngle ?? horizon,
    isha: 'angle' in method.isha ? method.isha.angle + twilightDip : UNREACHABLE_ANGLE,
  };
}

/** Returns the sun's position as the method takes it for `name`, given its position at that event. */
function getMethodSunPosition(
  { epochDay, meanNoon, method }: DayContext,
  name: PrayerTimeName | 'noonShadow',
  eventPosition: SunPosition,
): SunPosition {
  const instant = method.sunInstants?.[name];
  if (instant === undefined) return eventPosition;
  const { clock, hour, onlyValue } = instant;
  const midnight = clock === 'universal' ? epochDay * millisecondsInDay : meanNoon - millisecondsInDay / 2;
  const position = calculateSunPosition(midnight + hour * millisecondsInHour);
  return onlyValue ? { ...eventPosition, [onlyValue]: position[onlyValue] } : position;
}

function estimateEvent(
  context: DayContext,
  name: PrayerTimeName,
  altitude: number,
  position: SunPosition,
): number {
  const { declination, equationOfTimeMs } = getMethodSunPosition(context, name, position);
  const hourAngleMs = calculateHourAngleMs(context.latitude, declination, altitude);
  return context.meanNoon - equationOfTimeMs + HOUR_ANGLE_SIGNS[name] * hourAngleMs;
}

/** Returns the timestamp at which the sun passes `altitude`, on the side of noon that `name` is on. */
function calculateEvent(context: DayContext, name: PrayerTimeName, altitude: number): number {
  const firstEstimate = estimateEvent(context, name, altitude, context.noonPosition);
  const instant = context.method.sunInstants?.[name];
  if (instant && !instant.onlyValue) return firstEstimate;
  return estimateEvent(context, name, altitude, calculateSunPosition(firstEstimate));
}

/** adhan takes the sun's position at the event itself. */
function canUseAdhan(method: MethodParameters, name: PrayerTimeName): boolean {
  return method.sunInstants?.[name] === undefined;
}

function calculateAngleExcess(context: DayContext, name: TwilightName, angle: number): number {
  const { declination } = getMethodSunPosition(context, name, context.noonPosition);
  const divergenceDegrees = canUseAdhan(context.method, name) ? ADHAN_DIVERGENCE_DEGREES : 0;
  return calculateMidnightDepression(context.latitude, declination) - angle - divergenceDegrees;
}

/** Calculates the day whose mean solar noon is on the UTC day `epochDay`. */
export function calculateSolarDay(
  epochDay: number,
  location: PrayerLocation,
  method: MethodParameters,
  madhab: PrayerSettings['madhab'],
): SolarDay {
  const { longitude } = location;
  const meanNoon = epochDay * millisecondsInDay + getMeanNoonUtcMinute(longitude) * millisecondsInMinute;
  const noonPosition = calculateSunPosition(meanNoon);
  const depressions = calculateDepressions(method, location.elevationMeters);
  const latitude = clampLatitude(location.latitude, noonPosition.declination, depressions.maghrib);
  const context = { epochDay, meanNoon, noonPosition, latitude, method };
  const angleExcess = {
    fajr: calculateAngleExcess(context, 'fajr', depressions.fajr),
    isha: calculateAngleExcess(context, 'isha', depressions.isha),
  };

  const zenithDistance = latitude - getMethodSunPosition(context, 'noonShadow', noonPosition).declination;
  const noonAltitude = 90 - Math.abs(zenithDistance);
  const getAsrAltitude = method.hasRefractedAsr ? calculateRefractedAsrAltitude : calculateAsrAltitude;
  const altitudes = {
    fajr: -depressions.fajr,
    sunrise: -depressions.sunrise,
    dhuhr: noonAltitude,
    asr: getAsrAltitude(noonAltitude, SHADOW_RATIOS[madhab]),
    maghrib: -depressions.maghrib,
    isha: -depressions.isha,
  };

  const adhanEvents = canUseAdhan(method, 'isha')
    ? calculateAdhanEvents(epochDay, { latitude, longitude }, method, {
        fajr: angleExcess.fajr >= 0 ? depressions.fajr : UNREACHABLE_ANGLE,
        isha: angleExcess.isha >= 0 ? depressions.isha : UNREACHABLE_ANGLE,
      })
    : {};
  const events = mapPrayerTimeNames(
    (name) =>
      (canUseAdhan(method, name) ? adhanEvents[name] : undefined) ??
      calculateEvent(context, name, altitudes[name]),
  );
  return { events, angleExcess, zenithDistance, latitude };
}
