import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { findSavedPlace, placeSettingsSchema } from '../../domain/location/saved-place';
import { needsUpgrade } from '../../domain/location/user-location';
import { hasOffsets } from '../../domain/prayer/prayer-settings';
import { prayerSettingsAtom } from '../settings/settings';
import { locationAtom } from './location';
import { restorePlaceSettingsAtom } from './place-settings';
import { locatedPlacesAtom, savedPlacesAtom, setDepartureStateAtom } from './saved-places';

/** Undefined until the place of the location is saved. */
export const currentPlaceAtom = atom((get) => {
  const location = get(locationAtom);
  return location ? findSavedPlace(get(locatedPlacesAtom), location) : undefined;
});

/** A GPS location that has offsets and no place yet. With a place, this device recognizes its own backup of them. */
export const unsavedLocationAtom = atom((get) => {
  const location = get(locationAtom);
  if (location?.mode !== 'gps' || needsUpgrade(location) || get(currentPlaceAtom)) return null;
  return hasOffsets(get(prayerSettingsAtom)) ? location : null;
});

/**
 * A restored backup can have been made at another place. Returns the prayer settings to that place, and loads the
 * current place's own.
 */
export const reconcilePlaceSettingsAtom = atom(null, (get, set) => {
  const location = get(locationAtom);
  if (location === null || get(currentPlaceAtom)?.departureState === undefined) return;
  const backupPlace = get(savedPlacesAtom).find(({ departureState }) => departureState === undefined);
  const settings = v.parse(placeSettingsSchema, get(prayerSettingsAtom));
  if (backupPlace) set(setDepartureStateAtom, backupPlace, { settings, isOfferPending: false });
  set(restorePlaceSettingsAtom, location);
});
