import { atom } from 'jotai/vanilla';

import {
  findArrivalState,
  findSavedPlace,
  isTransientLocation,
  placeSettingsSchema,
} from '../../domain/location/saved-place';
import type { UserLocation } from '../../domain/location/user-location';
import { getDefaultMethod } from '../../domain/prayer/country-methods';
import { applyCountryDefaults, NO_OFFSETS } from '../../domain/prayer/prayer-settings';
import { onboardingStepAtom, prayerSettingsAtom } from '../settings/settings';
import { ensurePlaceAtom, locatedPlacesAtom, setDepartureStateAtom } from './saved-places';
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
  // The offsets of a backup that was made in GPS mode stay for the first location.
  if (!isFirstLocation) set(prayerSettingsAtom, (settings) => ({ ...settings, offsets: NO_OFFSETS }));
  if (isFirstLocation || get(onboardingStepAtom) !== 'complete') {
    set(prayerSettingsAtom, (settings) => applyCountryDefaults(settings, countryCode));
  }
  const usesCountryMethod = get(prayerSettingsAtom).method === getDefaultMethod(countryCode);
  set(unofferedCountryCodeAtom, usesCountryMethod ? null : countryCode);
});

/** Saves the prayer settings with the place of `previousLocation`, and loads those of the place of `location`. */
export const switchPlaceSettingsAtom = atom(
  null,
  (get, set, previousLocation: UserLocation | null, location: UserLocation) => {
    if (previousLocation === null) return set(enterCountryAtom, location.countryCode, true);

    const settings = placeSettingsSchema.parse(get(prayerSettingsAtom));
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
