import { LANGUAGES, type DisplaySettings, type Language } from '../domain/settings/display-settings';
import { createDateFormatters, type DateFormatters } from './date-formatters';
import { createNumberFormatters, type NumberFormatters } from './number-formatters';
import { createTimeFormatters, type TimeFormatters } from './time-formatters';
import { createTranslator, type Translator } from './translator';

export interface LocaleOptions {
  language: Language;
  digitStyle?: DisplaySettings['digitStyle'];
  uses24HourClock?: boolean;
}

export interface Locale extends NumberFormatters, TimeFormatters, DateFormatters {
  language: Language;
  isRightToLeft: boolean;
  uses24HourClock: boolean;
  t: Translator;
  /** Joins short facts on one line: "Juz 29 · Page 562". */
  formatDetails: (details: string[]) => string;
}

/** Returns the first supported language in `languageCodes`, or English. */
export function resolveLanguage(languageCodes: string[]): Language {
  return languageCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

export function createLocale({
  language,
  digitStyle = 'arabicIndic',
  uses24HourClock = false,
}: LocaleOptions): Locale {
  const numberFormatters = createNumberFormatters(language === 'ar' && digitStyle === 'arabicIndic');
  const t = createTranslator(language, numberFormatters);
  return {
    language,
    isRightToLeft: language === 'ar',
    uses24HourClock,
    t,
    // A middle dot beside Arabic-Indic digits reads as a zero.
    formatDetails: (details) => details.join(language === 'ar' ? '، ' : ' · '),
    ...numberFormatters,
    ...createTimeFormatters(t, numberFormatters, uses24HourClock),
    ...createDateFormatters(language, numberFormatters),
  };
}
