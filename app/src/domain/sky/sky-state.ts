import { millisecondsInDay } from 'date-fns/constants';

import { toDegrees, toRadians } from '../geometry/angles';
import type { Coordinates } from '../location/coordinates';
import { calculateSunPosition, toJulianCenturies } from '../prayer/solar-geometry';

/** Returns the sun's height above the horizon in degrees (Meeus, formula 13.6). */
export function calculateSunAltitude(instant: Date, { latitude, longitude }: Coordinates): number {
  const { declination, equationOfTimeMs } = calculateSunPosition(instant.getTime());
  const hourAngle = (360 * (instant.getTime() + equationOfTimeMs)) / millisecondsInDay - 180 + longitude;
  const sine =
    Math.sin(toRadians(latitude)) * Math.sin(toRadians(declination)) +
    Math.cos(toRadians(latitude)) * Math.cos(toRadians(declination)) * Math.cos(toRadians(hourAngle));
  return toDegrees(Math.asin(sine));
}

/** Returns the moon's degrees east of the sun: 0 when new, 180 when full (Meeus, formula 48.4). */
export function calculateMoonElongation(instant: Date): number {
  const centuries = toJulianCenturies(instant.getTime());
  const meanElongation = toRadians(297.8501921 + 445267.1114034 * centuries);
  const sunAnomaly = toRadians(357.5291092 + 35999.0502909 * centuries);
  const moonAnomaly = toRadians(134.9633964 + 477198.8675055 * centuries);
  const elongation =
    toDegrees(meanElongation) +
    6.289 * Math.sin(moonAnomaly) -
    2.1 * Math.sin(sunAnomaly) +
    1.274 * Math.sin(2 * meanElongation - moonAnomaly) +
    0.658 * Math.sin(2 * meanElongation);
  return elongation % 360;
}
