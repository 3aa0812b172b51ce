import { getDefaultPrayerSettings } from '../../domain/prayer/prayer-settings';
import { isForegroundAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { prayerSettingsAtom } from '../settings/settings';
import { currentPlaceAtom, reconcilePlaceSettingsAtom, unsavedLocationAtom } from './current-place';
import { gpsLocationAtom, locationAtom, manualLocationAtom, refreshPositionAtom } from './location';
import { needsLocationUpgradeAtom, upgradeLocationsAtom } from './location-upgrade';
import { ensurePlaceAtom, gpsPlacePositionsAtom, savedPlacesAtom } from './saved-places';
import { savedCitiesAtom, unofferedCountryCodeAtom } from './travel';

export const locationModule: StateModule = {
  storedDefinitions: [
    manualLocationAtom.definition,
    gpsLocationAtom.definition,
    savedCitiesAtom.definition,
    savedPlacesAtom.definition,
    gpsPlacePositionsAtom.definition,
    unofferedCountryCodeAtom.definition,
  ],
  startSubscriptions(store) {
    // A location has no settings when they are unreadable, or absent from a restored backup.
    const replaceMissingSettings = (): void => {
      const location = store.get(locationAtom);
      if (location !== null && !store.get(prayerSettingsAtom.isStoredAtom)) {
        store.set(prayerSettingsAtom, getDefaultPrayerSettings(location.countryCode));
      }
    };
    replaceMissingSettings();
    store.sub(prayerSettingsAtom, replaceMissingSettings);
    store.sub(currentPlaceAtom, () => store.set(reconcilePlaceSettingsAtom));
  },
  startDeferredSubscriptions(store) {
    const savePlace = (): void => {
      const location = store.get(unsavedLocationAtom);
      if (location) store.set(ensurePlaceAtom, location);
    };
    savePlace();
    store.sub(unsavedLocationAtom, savePlace);
    // A restored backup can be of an older version.
    store.sub(needsLocationUpgradeAtom, () => {
      store.set(upgradeLocationsAtom).catch((error: unknown) => {
        store
          .get(servicesAtom)
          .logger.logError('upgradeLocationsAtom failed; refreshState retries it', error);
      });
    });
  },
  async refreshState(store) {
    await store.set(upgradeLocationsAtom);
    // The app has the foreground location permission only.
    if (store.get(isForegroundAtom)) await store.set(refreshPositionAtom);
  },
};
