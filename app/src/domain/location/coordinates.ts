import { toRadians } from '../geometry/angles';

const EARTH_MEAN_RADIUS_KM = 6371.0088;

export const ANTIPODE_DISTANCE_KM = Math.PI * EARTH_MEAN_RADIUS_KM;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export function hasSameCoordinates(first: Coordinates, second: Coordinates): boolean {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
