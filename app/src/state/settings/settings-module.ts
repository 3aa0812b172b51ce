import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { locationAtom } from '../location/location';
import { declinedCountryCodesAtom } from '../location/method-offer';
import { showsDaytimeIntervalsAtom } from '../prayer/daytime-intervals';
import { retainedMethodAtom } from '../prayer/method-revision';
import { completeUpgradeAtom, replacedDefaultsAtom } from '../prayer/settings-upgrade';
import { languageAtom, loadLanguagePackAtom, localeAtom } from './locale';
import { displaySettingsAtom, onboardingStepAtom, prayerSettingsAtom } from './settings';

export const settingsModule: StateModule = {
  storedDefinitions: [
    displaySettingsAtom.definition,
    prayerSettingsAtom.definition,
    showsDaytimeIntervalsAtom.definition,
    declinedCountryCodesAtom.definition,
    replacedDefaultsAtom.definition,
    retainedMethodAtom.definition,
    onboardingStepAtom.definition,
  ],
  startSubscriptions(store) {
    const applyDirection = (): void =>
      store.get(servicesAtom).layoutDirection.setRightToLeft(store.get(localeAtom).isRightToLeft);
    applyDirection();
    store.sub(languageAtom, applyDirection);
    store.sub(languageAtom, () => void store.set(loadLanguagePackAtom));

    const completeUpgrade = (): void => store.set(completeUpgradeAtom);
    completeUpgrade();
    store.sub(prayerSettingsAtom, completeUpgrade);
    store.sub(locationAtom, completeUpgrade);
  },
};
