import type { EditionLanguage } from '../types/edition';

export const EDITION_LANGUAGES = {
  ar: { code: 'ar', name: { en: 'Arabic', ar: 'العربية' }, nativeName: 'العربية', script: 'arabic' },
  bn: { code: 'bn', name: { en: 'Bengali', ar: 'البنغالية' }, nativeName: 'বাংলা', script: 'bengali' },
  en: { code: 'en', name: { en: 'English', ar: 'الإنجليزية' }, nativeName: 'English', script: 'latin' },
  fr: { code: 'fr', name: { en: 'French', ar: 'الفرنسية' }, nativeName: 'Français', script: 'latin' },
  de: { code: 'de', name: { en: 'German', ar: 'الألمانية' }, nativeName: 'Deutsch', script: 'latin' },
  hi: { code: 'hi', name: { en: 'Hindi', ar: 'الهندية' }, nativeName: 'हिन्दी', script: 'devanagari' },
  id: {
    code: 'id',
    name: { en: 'Indonesian', ar: 'الإندونيسية' },
    nativeName: 'Indonesia',
    script: 'latin',
  },
  ms: { code: 'ms', name: { en: 'Malay', ar: 'الملايوية' }, nativeName: 'Melayu', script: 'latin' },
  fa: { code: 'fa', name: { en: 'Persian', ar: 'الفارسية' }, nativeName: 'فارسی', script: 'persian' },
  ru: { code: 'ru', name: { en: 'Russian', ar: 'الروسية' }, nativeName: 'Русский', script: 'cyrillic' },
  es: { code: 'es', name: { en: 'Spanish', ar: 'الإسبانية' }, nativeName: 'Español', script: 'latin' },
  sw: { code: 'sw', name: { en: 'Swahili', ar: 'السواحيلية' }, nativeName: 'Kiswahili', script: 'latin' },
  tr: { code: 'tr', name: { en: 'Turkish', ar: 'التركية' }, nativeName: 'Türkçe', script: 'latin' },
  ur: { code: 'ur', name: { en: 'Urdu', ar: 'الأردية' }, nativeName: 'اردو', script: 'nastaliq' },
} satisfies Record<string, EditionLanguage>;
