import { loadLanguagePack } from '@remembrance/content/text/language-packs';
import type { Language } from '@remembrance/content/types/language';
import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';

import { createLocale, resolveLanguage, type Locale } from '../../i18n/locale';
import { deviceUses24HourClockAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { reloadForDirectionAtom } from '../launch/reload';
import { locationAtom } from '../location/location';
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

const countryCodeAtom = atom((get) => get(locationAtom)?.countryCode);

/** Increases when a language pack arrives, so that the locale's dependents read their content texts again. */
const packRevisionAtom = atom(0);

export const localeAtom = atom((get) => {
  get(packRevisionAtom);
  const { logger } = get(servicesAtom);
  return createLocale({
    language: get(languageAtom),
    digitStyle: get(digitStyleAtom),
    countryCode: get(countryCodeAtom),
    uses24HourClock: get(uses24HourClockAtom),
    onMissingKey: (error) => logger.logError('Translating a text failed', error),
  });
});

/** Loads the content texts of the current language. After a failure they are in English. */
export const loadLanguagePackAtom = atom(null, async (get, set) => {
  const { contentReader, logger } = get(servicesAtom);
  try {
    if (await loadLanguagePack(get(languageAtom), contentReader))
      set(packRevisionAtom, (revision) => revision + 1);
  } catch (error) {
    logger.logError('loadLanguagePack failed', error);
  }
});

export function useLocale(): Locale {
  return useAtomValue(localeAtom);
}

/** Sets the language. A change of direction reloads the app. */
export const changeLanguageAtom = atom(null, async (get, set, language: Language) => {
  set(updateDisplaySettingsAtom, { language });
  await set(reloadForDirectionAtom, get(localeAtom).isRightToLeft);
});
