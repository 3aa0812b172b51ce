import type { EditionLanguage } from '../types/edition';
import { INTERFACE_LANGUAGES } from '../types/language';

export const EDITION_LANGUAGES = {
  ...INTERFACE_LANGUAGES,
  de: { code: 'de', name: { en: 'German', ar: 'الألمانية' }, nativeName: 'Deutsch', script: 'latin' },
  hi: { code: 'hi', name: { en: 'Hindi', ar: 'الهندية' }, nativeName: 'हिन्दी', script: 'devanagari' },
  fa: { code: 'fa', name: { en: 'Persian', ar: 'الفارسية' }, nativeName: 'فارسی', script: 'persian' },
  ru: { code: 'ru', name: { en: 'Russian', ar: 'الروسية' }, nativeName: 'Русский', script: 'cyrillic' },
  es: { code: 'es', name: { en: 'Spanish', ar: 'الإسبانية' }, nativeName: 'Español', script: 'latin' },
  sw: { code: 'sw', name: { en: 'Swahili', ar: 'السواحيلية' }, nativeName: 'Kiswahili', script: 'latin' },
} satisfies Record<string, EditionLanguage>;
