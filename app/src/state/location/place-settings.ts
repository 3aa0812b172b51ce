import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import {
  findArrivalState,
  findSavedPlace,
  isTransientLocation,
  placeSettingsSchema,
} from '../../domain/location/saved-place';
import type { UserLocation } from '../../domain/location/user-location';
import { getDefaultMethod } from '../../domain/prayer/country-methods';
import { applyCountryDefaults, hasOffsets, NO_OFFSETS } from '../../domain/prayer/prayer-settings';
import { servicesAtom } from '../core/services';
import { onboardingStepAtom, prayerSettingsAtom } from '../settings/settings';
import { ensurePlaceAtom, locatedPlacesAtom, savedPlacesAtom, setDepartureStateAtom } from './saved-places';
import { unofferedCountryCodeAtom } from './travel';

/** Applies the result of `findArrivalState`. Returns false if there is none. */
export const restorePlaceSettingsAtom = atom(null, (get, set, location: UserLocation): boolean => {
  const places = get(locatedPlacesAtom);
  const state = findArrivalState(places, location);
  if (state === undefined) return false;
  set(prayerSettingsAtom, (settings) => ({ ...settings, ...state.settings }));
  set(unofferedCountryCodeAtom, state.isOfferPending ? location.countryCode : null);
  const place = findSavedPlace(places, location);
  if (place) set(setDepartureStateAtom, place, undefined);
  return true;
});

/** The first location, and any in the first launch, takes its country's defaults. Later ones are offered them. */
const enterCountryAtom = atom(null, (get, set, countryCode: string, isFirstLocation: boolean) => {
  set(prayerSettingsAtom, (settings) => ({ ...settings, offsets: NO_OFFSETS }));
  if (isFirstLocation || get(onboardingStepAtom) !== 'complete') {
    set(prayerSettingsAtom, (settings) => applyCountryDefaults(settings, countryCode));
  }
  const usesCountryMethod = get(prayerSettingsAtom).method === getDefaultMethod(countryCode);
  set(unofferedCountryCodeAtom, usesCountryMethod ? null : countryCode);
});

/**
 * Prayer settings that precede the first location are from a backup, the app's or the phone's, that was made in GPS
 * mode. They return to the place of that backup, which need not be that of `location`.
 */
const enterFirstLocationAtom = atom(null, (get, set, location: UserLocation) => {
  const settings = v.parse(placeSettingsSchema, get(prayerSettingsAtom));
  const backupPlace =
    get(savedPlacesAtom).find(({ departureState }) => departureState === undefined) ??
    (hasOffsets(settings) ? { id: get(servicesAtom).idGenerator.createId() } : undefined);
  if (backupPlace) set(setDepartureStateAtom, backupPlace, { settings, isOfferPending: false });
  if (findSavedPlace(get(locatedPlacesAtom), location)?.departureState)
    set(restorePlaceSettingsAtom, location);
  else set(enterCountryAtom, location.countryCode, true);
});

/** Saves the prayer settings with the place of `previousLocation`, and loads those of the place of `location`. */
export const switchPlaceSettingsAtom = atom(
  null,
  (get, set, previousLocation: UserLocation | null, location: UserLocation) => {
    if (previousLocation === null) return set(enterFirstLocationAtom, location);

    const settings = v.parse(placeSettingsSchema, get(prayerSettingsAtom));
    // A saved copy of inherited settings would miss later changes, and could hide a nearby place with offsets.
    if (!isTransientLocation(get(locatedPlacesAtom), previousLocation, settings)) {
      const previousPlace = set(ensurePlaceAtom, previousLocation);
      if (findSavedPlace(get(locatedPlacesAtom), location)?.id === previousPlace.id) return;
      const isOfferPending = get(unofferedCountryCodeAtom) === previousLocation.countryCode;
      set(setDepartureStateAtom, previousPlace, { settings, isOfferPending });
    }
    if (!set(restorePlaceSettingsAtom, location)) set(enterCountryAtom, location.countryCode, false);
  },
);
