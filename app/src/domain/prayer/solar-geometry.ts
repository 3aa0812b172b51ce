import { millisecondsInDay } from 'date-fns/constants';

import { toDegrees, toRadians } from '../geometry/angles';

const J2000_TIMESTAMP = Date.UTC(2000, 0, 1, 12);
const MAX_LATITUDE = 84;
const MIN_NOON_ALTITUDE = 1;
const MIN_MIDNIGHT_DEPRESSION = 1.5;

/** Returns the sun's declination in degrees (US Naval Observatory approximation). adhan does not export it. */
export function calculateDeclination(timestamp: number): number {
  const dayCount = (timestamp - J2000_TIMESTAMP) / millisecondsInDay;
  const meanAnomaly = toRadians(357.529 + 0.98560028 * dayCount);
  const eclipticLongitude =
    280.459 + 0.98564736 * dayCount + 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly);
  const obliquity = 23.439 - 0.00000036 * dayCount;
  return toDegrees(Math.asin(Math.sin(toRadians(obliquity)) * Math.sin(toRadians(eclipticLongitude))));
}

/** Returns the latitude nearest to `latitude` at which the sun both rises and sets. */
export function clampLatitude(latitude: number, declination: number): number {
  const hemisphere = latitude < 0 ? -1 : 1;
  const polarNightLimit = 90 - MIN_NOON_ALTITUDE + hemisphere * declination;
  const polarDayLimit = 90 - MIN_MIDNIGHT_DEPRESSION - hemisphere * declination;
  return hemisphere * Math.min(Math.abs(latitude), polarNightLimit, polarDayLimit, MAX_LATITUDE);
}

/** Returns the sun's angle below the horizon at solar midnight, in degrees. */
export function calculateMidnightDepression(latitude: number, declination: number): number {
  return 90 - Math.abs(latitude + declination);
}

/** Returns the time between transit and the sun's passing `altitude` degrees, at a constant `declination`. */
export function calculateHourAngleMs(latitude: number, declination: number, altitude: number): number {
  const latitudeRadians = toRadians(latitude);
  const declinationRadians = toRadians(declination);
  const hourAngle = Math.acos(
    (Math.sin(toRadians(altitude)) - Math.sin(latitudeRadians) * Math.sin(declinationRadians)) /
      (Math.cos(latitudeRadians) * Math.cos(declinationRadians)),
  );
  return (hourAngle / (2 * Math.PI)) * millisecondsInDay;
}

/** Returns the sun's altitude in degrees when a shadow exceeds its noon length by `shadowRatio` heights. */
export function calculateAsrAltitude(latitude: number, declination: number, shadowRatio: number): number {
  return toDegrees(Math.atan(1 / (shadowRatio + Math.tan(toRadians(Math.abs(latitude - declination))))));
}
