import { findPlace, loadGeography } from '@remembrance/content/cities/find-place';
import { atom } from 'jotai/vanilla';

import { needsUpgrade, upgradeLocation, type UserLocation } from '../../domain/location/user-location';
import { applyCountryDefaults } from '../../domain/prayer/prayer-settings';
import { servicesAtom } from '../core/services';
import { replacedDefaultsAtom } from '../prayer/settings-upgrade';
import { prayerSettingsAtom } from '../settings/settings';
import { gpsLocationAtom, locationAtom, manualLocationAtom } from './location';
import { savedCitiesAtom } from './travel';

export const needsLocationUpgradeAtom = atom((get) =>
  [get(gpsLocationAtom), get(manualLocationAtom), ...get(savedCitiesAtom)].some(needsUpgrade),
);

/** Replaces the defaults of a wrongly assumed country. The upgrade's notice shows the change. */
const correctCountryDefaultsAtom = atom(null, (get, set, countryCode: string) => {
  const { method, madhab } = get(replacedDefaultsAtom) ?? get(prayerSettingsAtom);
  const settings = applyCountryDefaults(get(prayerSettingsAtom), countryCode);
  set(prayerSettingsAtom, settings);
  const isChanged = settings.method !== method || settings.madhab !== madhab;
  set(replacedDefaultsAtom, isChanged ? { method, madhab } : null);
});

/**
 * Gives each location of an older version, stored or restored, its elevation and country. A `migrate` function
 * cannot, because the cities are read asynchronously.
 */
export const upgradeLocationsAtom = atom(null, async (get, set) => {
  if (!get(needsLocationUpgradeAtom)) return;
  const geography = await loadGeography(get(servicesAtom).contentReader);
  const upgradeIfNeeded = (location: UserLocation): UserLocation =>
    needsUpgrade(location) ? upgradeLocation(location, findPlace(geography, location)) : location;

  const previousCountryCode = get(locationAtom)?.countryCode;
  set(gpsLocationAtom, (location) => location && upgradeIfNeeded(location));
  set(manualLocationAtom, (location) => location && upgradeIfNeeded(location));
  set(savedCitiesAtom, (cities) => cities.map(upgradeIfNeeded));
  const countryCode = get(locationAtom)?.countryCode;
  if (countryCode && countryCode !== previousCountryCode) set(correctCountryDefaultsAtom, countryCode);
});
