import { getShortestRotation } from '../../../app/src/domain/geometry/angles';
import type { Coordinates } from '../../../app/src/domain/location/coordinates';
import { calculateQibla } from '../../../app/src/domain/qibla/qibla';
import { readReferenceJson } from '../read-reference';

const BEARING_TOLERANCE_DEGREES = 0.1;
const DISTANCE_TOLERANCE_KM = 0.1;

export interface ExpectedQibla {
  bearingDegrees: number | null;
  distanceKm: number;
}

export function compareQibla(position: Coordinates, expected: ExpectedQibla): string[] {
  const { bearingDegrees, distanceKm } = calculateQibla(position);
  const hasExpectedBearing =
    bearingDegrees === null || expected.bearingDegrees === null
      ? bearingDegrees === expected.bearingDegrees
      : Math.abs(getShortestRotation(bearingDegrees, expected.bearingDegrees)) <= BEARING_TOLERANCE_DEGREES;
  const hasExpectedDistance = Math.abs(distanceKm - expected.distanceKm) <= DISTANCE_TOLERANCE_KM;
  return hasExpectedBearing && hasExpectedDistance
    ? []
    : [`bearingDegrees=${bearingDegrees} distanceKm=${distanceKm}`];
}

export function verifyQibla(): string[] {
  const { cities } = readReferenceJson<{ cities: (Coordinates & ExpectedQibla & { city: string })[] }>(
    'qibla.json',
  );
  console.log(`qibla-cities: ${cities.length}`);
  return cities.flatMap((city) => compareQibla(city, city).map((failure) => `${city.city}: ${failure}`));
}
