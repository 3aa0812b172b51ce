import { atom } from 'jotai/vanilla';

import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { displaySettingsAtom } from '../settings/settings';
import { installPreferredIconAtom, preferredIconIdAtom } from './app-icon';
import { appearanceAtom } from './appearance';

const themeAtom = atom((get) => get(displaySettingsAtom).theme);

export const appearanceModule: StateModule = {
  storedDefinitions: [appearanceAtom.definition],
  startSubscriptions(store) {
    const { nativeTheme, appIcon } = store.get(servicesAtom);
    const applyTheme = (): void => nativeTheme.setTheme(store.get(themeAtom));
    applyTheme();
    store.sub(themeAtom, applyTheme);

    // A restore must not close the app. Where it would, the Appearance screen offers the restored icon.
    if (!appIcon.closesAppOnChange)
      store.sub(preferredIconIdAtom, () => void store.set(installPreferredIconAtom));
  },
};
