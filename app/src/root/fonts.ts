import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { ReadexPro_300Light } from '@expo-google-fonts/readex-pro/300Light';
import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { EDITION_LANGUAGES } from '@remembrance/content/editions/edition-languages';
import uthmanicHafs from '@remembrance/content/fonts/UthmanicHafs.ttf';
import type { Language } from '@remembrance/content/types/language';
import { loadAsync } from 'expo-font';
import { atom } from 'jotai/vanilla';

import { servicesAtom } from '../state/core/services';
import { languageAtom } from '../state/settings/locale';
import type { ScriptName } from '../ui/tokens/scripts';
import { FONT_FAMILIES } from '../ui/tokens/typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.light]: ReadexPro_300Light,
  [FONT_FAMILIES.regular]: ReadexPro_400Regular,
  [FONT_FAMILIES.medium]: ReadexPro_500Medium,
  [FONT_FAMILIES.semibold]: ReadexPro_600SemiBold,
  [FONT_FAMILIES.amiri]: Amiri_400Regular,
  [FONT_FAMILIES.quran]: uthmanicHafs,
};

const INTERFACE_FONT_SOURCES: Partial<Record<ScriptName, Record<string, number>>> = {
  nastaliq: { NotoSansArabic_400Regular, NotoSansArabic_600SemiBold },
  bengali: { NotoSansBengali_400Regular, NotoSansBengali_600SemiBold },
};

/** Follows `languageAtom` once its fonts have loaded: a phone does not measure a text again when a font arrives. */
export const typesetLanguageAtom = atom<Language>('en');

export const loadInterfaceFontsAtom = atom(null, async (get, set) => {
  try {
    const language = get(languageAtom);
    await loadAsync(INTERFACE_FONT_SOURCES[EDITION_LANGUAGES[language].script] ?? {});
    if (language === get(languageAtom)) set(typesetLanguageAtom, language);
  } catch (error) {
    get(servicesAtom).logger.logError('Loading the interface fonts failed', error);
  }
});
