import { isForegroundAtom } from '../core/device';
import type { StateModule } from '../core/state-module';
import { gpsLocationAtom, manualLocationAtom, refreshPositionAtom } from './location';
import { savedCitiesAtom, unofferedCountryCodeAtom } from './travel';

export const locationModule: StateModule = {
  storedDefinitions: [
    manualLocationAtom.definition,
    gpsLocationAtom.definition,
    savedCitiesAtom.definition,
    unofferedCountryCodeAtom.definition,
  ],
  async refreshState(store) {
    // The app has the foreground location permission only.
    if (store.get(isForegroundAtom)) await store.set(refreshPositionAtom);
  },
};
