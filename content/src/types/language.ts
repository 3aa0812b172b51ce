import type { EditionLanguage } from './edition';

/** By ISO 639-1 code, in the order of the language picker. */
export const INTERFACE_LANGUAGES = {
  en: { code: 'en', name: { en: 'English', ar: 'الإنجليزية' }, nativeName: 'English', script: 'latin' },
  ar: { code: 'ar', name: { en: 'Arabic', ar: 'العربية' }, nativeName: 'العربية', script: 'arabic' },
  id: {
    code: 'id',
    name: { en: 'Indonesian', ar: 'الإندونيسية' },
    nativeName: 'Indonesia',
    script: 'latin',
  },
  ur: { code: 'ur', name: { en: 'Urdu', ar: 'الأردية' }, nativeName: 'اردو', script: 'nastaliq' },
  tr: { code: 'tr', name: { en: 'Turkish', ar: 'التركية' }, nativeName: 'Türkçe', script: 'latin' },
  fr: { code: 'fr', name: { en: 'French', ar: 'الفرنسية' }, nativeName: 'Français', script: 'latin' },
  bn: { code: 'bn', name: { en: 'Bengali', ar: 'البنغالية' }, nativeName: 'বাংলা', script: 'bengali' },
  ms: { code: 'ms', name: { en: 'Malay', ar: 'الملايوية' }, nativeName: 'Melayu', script: 'latin' },
} satisfies Record<string, EditionLanguage>;

export type Language = keyof typeof INTERFACE_LANGUAGES;

export const LANGUAGES = Object.keys(INTERFACE_LANGUAGES) as Language[];

/** A text by language code. Read it with `localizeText`. */
export interface TranslatableText {
  en: string;
  [language: string]: string;
}

export interface LocalizedText extends TranslatableText {
  ar: string;
}
