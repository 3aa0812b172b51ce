import { millisecondsInDay } from 'date-fns/constants';

import { toDegrees, toRadians } from '../geometry/angles';
import { clampNumber } from '../math/clamp-number';

const J2000_TIMESTAMP = Date.UTC(2000, 0, 1, 12);
const DAYS_IN_JULIAN_CENTURY = 36_525;
const MILLISECONDS_PER_RADIAN = millisecondsInDay / (2 * Math.PI);

const MAX_LATITUDE = 84;
const MIN_NOON_ALTITUDE = 1;
const MIN_MIDNIGHT_ANGLE_BELOW_SUNSET = 0.667;

export interface SunPosition {
  /** In degrees. */
  declination: number;
  /** The time by which the sun's transit precedes mean noon. */
  equationOfTimeMs: number;
}

export function toJulianCenturies(timestamp: number): number {
  return (timestamp - J2000_TIMESTAMP) / millisecondsInDay / DAYS_IN_JULIAN_CENTURY;
}

/** Meeus, Astronomical Algorithms, chapter 25 (low accuracy) and formula 28.3. adhan exports neither value. */
export function calculateSunPosition(timestamp: number): SunPosition {
  const centuries = toJulianCenturies(timestamp);
  const meanLongitude = toRadians(280.46646 + 36000.76983 * centuries);
  const meanAnomaly = toRadians(357.52911 + 35999.05029 * centuries);
  const eccentricity = 0.016708634 - 0.000042037 * centuries;
  const lunarNode = toRadians(125.04 - 1934.136 * centuries);
  const equationOfCenter =
    (1.914602 - 0.004817 * centuries) * Math.sin(meanAnomaly) +
    0.019993 * Math.sin(2 * meanAnomaly) +
    0.000289 * Math.sin(3 * meanAnomaly);
  const apparentLongitude =
    meanLongitude + toRadians(equationOfCenter - 0.00569 - 0.00478 * Math.sin(lunarNode));
  const obliquity = toRadians(23.439291 - 0.0130042 * centuries + 0.00256 * Math.cos(lunarNode));

  const obliquityTerm = Math.tan(obliquity / 2) ** 2;
  const equationOfTime =
    obliquityTerm * Math.sin(2 * meanLongitude) -
    2 * eccentricity * Math.sin(meanAnomaly) +
    4 * eccentricity * obliquityTerm * Math.sin(meanAnomaly) * Math.cos(2 * meanLongitude) -
    0.5 * obliquityTerm ** 2 * Math.sin(4 * meanLongitude) -
    1.25 * eccentricity ** 2 * Math.sin(2 * meanAnomaly);
  return {
    declination: toDegrees(Math.asin(Math.sin(obliquity) * Math.sin(apparentLongitude))),
    equationOfTimeMs: equationOfTime * MILLISECONDS_PER_RADIAN,
  };
}

/** Returns the latitude nearest to `latitude` at which the sun both rises and sets to `sunsetAngle`. */
export function clampLatitude(latitude: number, declination: number, sunsetAngle: number): number {
  const hemisphere = latitude < 0 ? -1 : 1;
  const polarNightLimit = 90 - MIN_NOON_ALTITUDE + hemisphere * declination;
  const polarDayLimit = 90 - sunsetAngle - MIN_MIDNIGHT_ANGLE_BELOW_SUNSET - hemisphere * declination;
  return hemisphere * Math.min(Math.abs(latitude), polarNightLimit, polarDayLimit, MAX_LATITUDE);
}

/** Returns the sun's angle below the horizon at solar midnight, in degrees. */
export function calculateMidnightDepression(latitude: number, declination: number): number {
  return 90 - Math.abs(latitude + declination);
}

/**
 * Returns the time between transit and the sun's passing `altitude` degrees, at a constant `declination`.
 * An altitude that the sun does not reach gives the time of its closest approach.
 */
export function calculateHourAngleMs(latitude: number, declination: number, altitude: number): number {
  const latitudeRadians = toRadians(latitude);
  const declinationRadians = toRadians(declination);
  const cosine =
    (Math.sin(toRadians(altitude)) - Math.sin(latitudeRadians) * Math.sin(declinationRadians)) /
    (Math.cos(latitudeRadians) * Math.cos(declinationRadians));
  return Math.acos(clampNumber(cosine, -1, 1)) * MILLISECONDS_PER_RADIAN;
}

/** Returns the sun's altitude in degrees when a shadow exceeds its noon length by `shadowRatio` heights. */
export function calculateAsrAltitude(noonAltitude: number, shadowRatio: number): number {
  return toDegrees(Math.atan(1 / (shadowRatio + 1 / Math.tan(toRadians(noonAltitude)))));
}

/** Returns the atmospheric refraction in degrees (Meeus, formula 16.3). */
function calculateRefraction(altitude: number): number {
  return 1 / Math.tan(toRadians(altitude + 7.31 / (altitude + 4.4))) / 60;
}

/** Like `calculateAsrAltitude`, for shadows cast by the refracted sun. Both altitudes are geometric. */
export function calculateRefractedAsrAltitude(noonAltitude: number, shadowRatio: number): number {
  const apparentAltitude = calculateAsrAltitude(
    noonAltitude + calculateRefraction(noonAltitude),
    shadowRatio,
  );
  return apparentAltitude - calculateRefraction(apparentAltitude);
}
