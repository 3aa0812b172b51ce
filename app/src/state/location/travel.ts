import { atom } from 'jotai/vanilla';
import { z } from 'zod';

import { addSavedCity, removeSavedCity } from '../../domain/location/saved-cities';
import { userLocationSchema, type UserLocation } from '../../domain/location/user-location';
import {
  getDefaultPrayerSettings,
  NO_OFFSETS,
  type PrayerSettings,
} from '../../domain/prayer/prayer-settings';
import { prayerSettingsAtom } from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';

/** The manual locations that the user has chosen, most recent first. */
export const savedCitiesAtom = createStoredAtom<UserLocation[]>({
  key: 'savedCities',
  version: 1,
  schema: z.array(userLocationSchema),
  defaultValue: [],
  isBackedUp: true,
});

export const removeSavedCityAtom = atom(null, (_get, set, city: UserLocation) =>
  set(savedCitiesAtom, (cities) => removeSavedCity(cities, city)),
);

/** The country whose method has not been offered since the user entered it. It can come from GPS. */
export const unofferedCountryCodeAtom = createStoredAtom({
  key: 'unofferedCountryCode',
  version: 1,
  schema: z.string().nullable(),
  defaultValue: null,
  isBackedUp: false,
});

export const recordMoveAtom = atom(
  null,
  (get, set, previousLocation: UserLocation | null, location: UserLocation) => {
    if (location.mode === 'manual') set(savedCitiesAtom, (cities) => addSavedCity(cities, location));
    if (previousLocation === null || previousLocation.countryCode === location.countryCode) return;
    const usesCountryMethod =
      get(prayerSettingsAtom).method === getDefaultPrayerSettings(location.countryCode).method;
    set(unofferedCountryCodeAtom, usesCountryMethod ? null : location.countryCode);
  },
);

export interface MethodOffer {
  countryCode: string;
  /** The current settings with the country's method. Offsets belong to one method, so they are cleared. */
  settings: PrayerSettings;
}

export const methodOfferAtom = atom((get): MethodOffer | null => {
  const countryCode = get(unofferedCountryCodeAtom);
  if (countryCode === null) return null;
  const currentSettings = get(prayerSettingsAtom);
  const { method } = getDefaultPrayerSettings(countryCode);
  return method === currentSettings.method
    ? null
    : { countryCode, settings: { ...currentSettings, method, offsets: NO_OFFSETS } };
});

export const answerMethodOfferAtom = atom(null, (get, set, isAccepted: boolean) => {
  const offer = get(methodOfferAtom);
  if (offer && isAccepted) set(prayerSettingsAtom, offer.settings);
  set(unofferedCountryCodeAtom, null);
});
