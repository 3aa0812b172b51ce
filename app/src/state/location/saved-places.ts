import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import {
  createManualPlace,
  findSavedPlace,
  placePositionSchema,
  savedPlaceSchema,
  type DepartureState,
  type LocatedPlace,
  type PlacePosition,
  type SavedPlace,
} from '../../domain/location/saved-place';
import type { UserLocation } from '../../domain/location/user-location';
import { hasOffsets } from '../../domain/prayer/prayer-settings';
import { mergeListsById } from '../../domain/storage/merge-lists';
import { nonArraySchema } from '../../domain/storage/primitive-schemas';
import { servicesAtom } from '../core/services';
import { mosqueCollection } from '../mosque/mosque-collection';
import { createStoredAtom } from '../storage/stored-atoms';

/** An older place is kept only if it has a mosque or offsets. */
const MAX_RECENT_PLACE_COUNT = 100;

/** The most recently used first. */
export const savedPlacesAtom = createStoredAtom<SavedPlace[]>({
  key: 'savedPlaces',
  version: 1,
  schema: v.array(savedPlaceSchema),
  defaultValue: [],
  isBackedUp: true,
  // Which place is the current one must agree with this device's prayer settings.
  prefersEditedValue: false,
  merge: (localPlaces, remotePlaces) => mergeListsById(localPlaces, remotePlaces, ({ id }) => id),
});

/** By place ID. Stored apart from `savedPlacesAtom` because a GPS position never leaves the device. */
export const gpsPlacePositionsAtom = createStoredAtom<Record<string, PlacePosition>>({
  key: 'gpsPlacePositions',
  version: 1,
  schema: v.pipe(nonArraySchema, v.record(v.string(), placePositionSchema)),
  defaultValue: {},
  isBackedUp: false,
  isDeviceOnly: true,
});

/** Leaves out the GPS places of a backup from another device. */
export const locatedPlacesAtom = atom((get) =>
  get(savedPlacesAtom).flatMap((place): LocatedPlace[] => {
    const position = place.manualPosition ?? get(gpsPlacePositionsAtom)[place.id];
    return position
      ? [{ ...place, position, hasMosque: get(mosqueCollection.idsAtom).includes(place.id) }]
      : [];
  }),
);

export const setGpsPlacePositionAtom = atom(null, (_get, set, placeId: string, location: UserLocation) =>
  set(gpsPlacePositionsAtom, (positions) => ({
    ...positions,
    [placeId]: v.parse(placePositionSchema, location),
  })),
);

const prunePlacesAtom = atom(null, (get, set) => {
  if (get(savedPlacesAtom).length <= MAX_RECENT_PLACE_COUNT) return;
  const places = get(savedPlacesAtom).filter(
    ({ id, departureState }, index) =>
      index < MAX_RECENT_PLACE_COUNT ||
      get(mosqueCollection.idsAtom).includes(id) ||
      (departureState && hasOffsets(departureState.settings)),
  );
  const ids = new Set(places.map(({ id }) => id));
  set(savedPlacesAtom, places);
  set(gpsPlacePositionsAtom, (positions) =>
    Object.fromEntries(Object.entries(positions).filter(([id]) => ids.has(id))),
  );
});

/** Returns the place of `location`, and saves one if there is none. */
export const ensurePlaceAtom = atom(null, (get, set, location: UserLocation): SavedPlace => {
  const existingPlace = findSavedPlace(get(locatedPlacesAtom), location);
  if (existingPlace) return existingPlace;
  const place =
    location.mode === 'manual'
      ? createManualPlace(location)
      : { id: get(servicesAtom).idGenerator.createId() };
  if (location.mode === 'gps') set(setGpsPlacePositionAtom, place.id, location);
  set(savedPlacesAtom, (places) => [place, ...places]);
  set(prunePlacesAtom);
  return place;
});

/** Also makes `place` the most recently used. */
export const setDepartureStateAtom = atom(
  null,
  (_get, set, { id, manualPosition }: SavedPlace, departureState: DepartureState | undefined) =>
    set(savedPlacesAtom, (places) => [
      { id, manualPosition, departureState },
      ...places.filter((place) => place.id !== id),
    ]),
);
