import * as v from 'valibot';

import { NO_OFFSETS, prayerSettingsSchema } from '../prayer/prayer-settings';
import { calculateDistanceKm, hasSameCoordinates } from './coordinates';
import { userLocationSchema, type UserLocation } from './user-location';

/** Over this distance, prayer times differ by about a minute. */
const PLACE_RADIUS_KM = 25;

export const placePositionSchema = v.pick(userLocationSchema, ['latitude', 'longitude', 'countryCode']);

/** The prayer settings that belong to a place. The calendar and the imsak margin belong to the user. */
export const placeSettingsSchema = v.pick(prayerSettingsSchema, [
  'method',
  'methodSource',
  'customAngles',
  'madhab',
  'madhabSource',
  'highLatitudeRule',
  'offsets',
]);

const departureStateSchema = v.object({
  settings: placeSettingsSchema,
  /** True if the offer of the country's method had no answer yet. */
  isOfferPending: v.boolean(),
});

export const savedPlaceSchema = v.object({
  /** The coordinates of a manual location, or a random ID for a GPS location. */
  id: v.pipe(v.string(), v.nonEmpty()),
  /** Absent for a GPS location, because a saved place is backed up. */
  manualPosition: v.optional(placePositionSchema),
  /** Absent for the current place, whose state is in the prayer settings. */
  departureState: v.optional(departureStateSchema),
});

export type PlacePosition = v.InferOutput<typeof placePositionSchema>;
export type DepartureState = v.InferOutput<typeof departureStateSchema>;
export type SavedPlace = v.InferOutput<typeof savedPlaceSchema>;

/** A saved place whose position is stored on this device. */
export interface LocatedPlace extends SavedPlace {
  position: PlacePosition;
  hasMosque: boolean;
}

export function createManualPlace(location: UserLocation): SavedPlace {
  return {
    id: `${location.latitude},${location.longitude}`,
    manualPosition: v.parse(placePositionSchema, location),
  };
}

export function isNearby(position: PlacePosition, location: UserLocation): boolean {
  return (
    position.countryCode === location.countryCode &&
    calculateDistanceKm(position, location) <= PLACE_RADIUS_KM
  );
}

/**
 * Returns the place of `location`. Two manual locations are two places. A GPS location shares the nearest place
 * within PLACE_RADIUS_KM, preferring one with a mosque.
 */
export function findSavedPlace(places: LocatedPlace[], location: UserLocation): LocatedPlace | undefined {
  return places
    .filter((place) =>
      place.manualPosition && location.mode === 'manual'
        ? hasSameCoordinates(place.position, location)
        : isNearby(place.position, location),
    )
    .sort(
      (first, second) =>
        Number(second.hasMosque) - Number(first.hasMosque) ||
        calculateDistanceKm(first.position, location) - calculateDistanceKm(second.position, location),
    )[0];
}

/**
 * Returns the state in which the user left the place of `location`. A new place takes that of the first of `places`
 * in its country, with the offsets only if that one is nearby. Undefined in a new country.
 */
export function findArrivalState(places: LocatedPlace[], location: UserLocation): DepartureState | undefined {
  const ownState = findSavedPlace(places, location)?.departureState;
  if (ownState) return ownState;
  const place = places.find(
    ({ position, departureState }) => departureState && position.countryCode === location.countryCode,
  );
  const state = place?.departureState;
  if (!state || isNearby(place.position, location)) return state;
  return { ...state, settings: { ...state.settings, offsets: NO_OFFSETS } };
}

/** True for a GPS location without a saved place whose `settings` are still those of `findArrivalState`. */
export function isTransientLocation(
  places: LocatedPlace[],
  location: UserLocation,
  settings: DepartureState['settings'],
): boolean {
  if (location.mode !== 'gps' || findSavedPlace(places, location)) return false;
  return JSON.stringify(findArrivalState(places, location)?.settings) === JSON.stringify(settings);
}
