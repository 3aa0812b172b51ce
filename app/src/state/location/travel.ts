import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { removeSavedCity } from '../../domain/location/saved-cities';
import { userLocationSchema, type UserLocation } from '../../domain/location/user-location';
import { mergeListsById } from '../../domain/storage/merge-lists';
import { createStoredAtom } from '../storage/stored-atoms';

/** The manual locations that the user has chosen, most recent first. */
export const savedCitiesAtom = createStoredAtom<UserLocation[]>({
  key: 'savedCities',
  version: 1,
  schema: v.array(userLocationSchema),
  defaultValue: [],
  isBackedUp: true,
  merge: (local, remote, base) =>
    mergeListsById(local, remote, (city) => `${city.latitude},${city.longitude}`, base),
  summary: {
    icon: 'mapPin',
    getLabel: (t) => t('backup.summary.items.cities'),
    countItems: (cities) => cities.length,
  },
});

export const removeSavedCityAtom = atom(null, (_get, set, city: UserLocation) =>
  set(savedCitiesAtom, (cities) => removeSavedCity(cities, city)),
);

/** The country whose method has not been offered since the user entered it. It can come from GPS. */
export const unofferedCountryCodeAtom = createStoredAtom({
  key: 'unofferedCountryCode',
  version: 1,
  schema: v.nullable(v.string()),
  defaultValue: null,
  isBackedUp: false,
  isDeviceOnly: true,
});
