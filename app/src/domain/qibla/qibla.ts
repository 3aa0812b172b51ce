import { Coordinates as AdhanCoordinates, Qibla } from 'adhan';

import { ANTIPODE_DISTANCE_KM, calculateDistanceKm, type Coordinates } from '../location/coordinates';

const KAABA: Coordinates = { latitude: 21.4225, longitude: 39.8262 };

/** Within this distance of the Kaaba or its antipode, position error dominates the bearing. */
const UNDEFINED_BEARING_RADIUS_KM = 0.1;

/** Within this distance, the bearing from a city center does not hold for the rest of the city. */
const PRECISE_POSITION_RADIUS_KM = 20;

export interface QiblaDirection {
  /** Clockwise from true north. Null at the Kaaba and at its antipode. */
  bearingDegrees: number | null;
  distanceKm: number;
  needsPrecisePosition: boolean;
}

export function calculateQibla(position: Coordinates): QiblaDirection {
  const distanceKm = calculateDistanceKm(position, KAABA);
  const hasBearing = Math.min(distanceKm, ANTIPODE_DISTANCE_KM - distanceKm) > UNDEFINED_BEARING_RADIUS_KM;
  return {
    bearingDegrees: hasBearing ? Qibla(new AdhanCoordinates(position.latitude, position.longitude)) : null,
    distanceKm,
    needsPrecisePosition: distanceKm < PRECISE_POSITION_RADIUS_KM,
  };
}
