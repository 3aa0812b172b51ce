import type { Language } from '@remembrance/content/types/language';
import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';

import { createLocale, resolveLanguage, type Locale } from '../../i18n/locale';
import { deviceUses24HourClockAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { reloadForDirectionAtom } from '../launch/reload';
import { displaySettingsAtom, updateDisplaySettingsAtom } from './settings';

export const languageAtom = atom(
  (get) =>
    get(displaySettingsAtom).language ?? resolveLanguage(get(servicesAtom).deviceLocale.getLanguageCodes()),
);

const digitStyleAtom = atom((get) => get(displaySettingsAtom).digitStyle);

const uses24HourClockAtom = atom((get) => {
  const { timeFormat } = get(displaySettingsAtom);
  return timeFormat === 'system' ? get(deviceUses24HourClockAtom) : timeFormat === '24';
});

export const localeAtom = atom((get) =>
  createLocale({
    language: get(languageAtom),
    digitStyle: get(digitStyleAtom),
    uses24HourClock: get(uses24HourClockAtom),
  }),
);

export function useLocale(): Locale {
  return useAtomValue(localeAtom);
}

/** Sets the language. A change of direction reloads the app. */
export const changeLanguageAtom = atom(null, async (get, set, language: Language) => {
  set(updateDisplaySettingsAtom, { language });
  await set(reloadForDirectionAtom, get(localeAtom).isRightToLeft);
});
