import type { CalendarNames } from './calendar-names';
import type { NumberSymbols } from './number-formatters';

export interface LanguageDefinition {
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
  /** The countries where `westernNumbers` is the default. */
  westernNumberCountries?: string[];
  /** Joins short facts on one line. */
  detailSeparator: string;
  /** The form of the weekday names in a list inside a sentence. */
  weekdayListWidth: 'long' | 'short';
  /** Between the hours and the minutes of a clock time. */
  timeSeparator: string;
  calendarNames: CalendarNames;
  catalog: object;
}

export const DECIMAL_POINT: NumberSymbols = {
  digits: '0123456789',
  locale: 'en_US',
  groupSeparator: ',',
  decimalSeparator: '.',
};
export const DECIMAL_COMMA: NumberSymbols = { ...DECIMAL_POINT, groupSeparator: '.', decimalSeparator: ',' };
