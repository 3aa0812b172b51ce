import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { languageAtom, localeAtom } from './locale';
import { displaySettingsAtom, onboardingStepAtom, prayerSettingsAtom } from './settings';

export const settingsModule: StateModule = {
  storedDefinitions: [
    displaySettingsAtom.definition,
    prayerSettingsAtom.definition,
    onboardingStepAtom.definition,
  ],
  startSubscriptions(store) {
    const applyDirection = (): void =>
      store.get(servicesAtom).layoutDirection.setRightToLeft(store.get(localeAtom).isRightToLeft);
    applyDirection();
    store.sub(languageAtom, applyDirection);
  },
};
