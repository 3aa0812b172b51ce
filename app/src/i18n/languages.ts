import type { Language } from '@remembrance/content/types/language';

import { arabicCalendarNames } from './ar/calendar-names';
import { arabicCatalog } from './ar/catalog';
import type { CalendarNames } from './calendar-names';
import { englishCalendarNames } from './en/calendar-names';
import { englishCatalog } from './en/catalog';
import type { NumberSymbols } from './number-formatters';

export interface LanguageDefinition {
  /** The language's name in the language itself. */
  nativeName: string;
  isRightToLeft: boolean;
  /** True if its users need no translation or transliteration of Arabic. */
  readsArabic: boolean;
  /** A bundled translation of the Quran. It also gives the meaning of the passages in adhkar and cards. */
  defaultTranslationId: string;
  /** Offered in the tafsir sheet while it is not on the phone. */
  defaultTafsirId: string;
  westernNumbers: NumberSymbols;
  /** The language's own digits, which the user can turn off. */
  nativeNumbers?: NumberSymbols;
  /** Joins short facts on one line. */
  detailSeparator: string;
  /** The form of the weekday names in a list inside a sentence. */
  weekdayListWidth: 'long' | 'short';
  /** Metro evaluates an imported module on its first use, so only the active language's texts are loaded. */
  loadTexts: () => { catalog: object; calendarNames: CalendarNames };
}

const DECIMAL_POINT: NumberSymbols = { digits: '0123456789', groupSeparator: ',', decimalSeparator: '.' };

export const LANGUAGE_DEFINITIONS: Record<Language, LanguageDefinition> = {
  en: {
    nativeName: 'English',
    isRightToLeft: false,
    readsArabic: false,
    defaultTranslationId: 'en-sahih',
    defaultTafsirId: 'en-mukhtasar',
    westernNumbers: DECIMAL_POINT,
    detailSeparator: ' · ',
    weekdayListWidth: 'short',
    loadTexts: () => ({ catalog: englishCatalog, calendarNames: englishCalendarNames }),
  },
  ar: {
    nativeName: 'العربية',
    isRightToLeft: true,
    readsArabic: true,
    defaultTranslationId: 'en-sahih',
    defaultTafsirId: 'ar-muyassar',
    westernNumbers: DECIMAL_POINT,
    nativeNumbers: { digits: '٠١٢٣٤٥٦٧٨٩', groupSeparator: '٬', decimalSeparator: '٫' },
    // A middle dot beside Arabic-Indic digits reads as a zero.
    detailSeparator: '، ',
    // The short names lack the definite article.
    weekdayListWidth: 'long',
    loadTexts: () => ({ catalog: arabicCatalog, calendarNames: arabicCalendarNames }),
  },
};
