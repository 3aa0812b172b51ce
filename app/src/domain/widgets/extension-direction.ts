import { LANGUAGES } from '@remembrance/content/types/language';

interface SystemLocale {
  languageCode: string | null;
  textDirection: 'ltr' | 'rtl' | null;
}

/** The iOS widget extension takes the direction of the first system language that it has a localization for. */
export function isExtensionRightToLeft(systemLocales: SystemLocale[]): boolean {
  const locale = systemLocales.find(({ languageCode }) =>
    LANGUAGES.some((language) => language === languageCode),
  );
  return locale?.textDirection === 'rtl';
}
