import { localizeText } from '@remembrance/content/text/localize-text';
import { LANGUAGES, type Language, type TranslatableText } from '@remembrance/content/types/language';

import type { DisplaySettings } from '../domain/settings/display-settings';
import { createDateFormatters, type DateFormatters } from './date-formatters';
import type { LanguageDefinition } from './language-definition';
import { LANGUAGE_LOADERS } from './languages';
import { createNumberFormatters, type NumberFormatters } from './number-formatters';
import { createTimeFormatters, type TimeFormatters } from './time-formatters';
import { createTranslator, localizeDigits, type Translator } from './translator';

export interface LocaleOptions {
  language: Language;
  digitStyle?: DisplaySettings['digitStyle'];
  /** Selects the digits while `digitStyle` is null. */
  countryCode?: string;
  uses24HourClock?: boolean;
  /** Called when `t` receives a key that the catalog lacks. */
  onMissingKey?: (error: Error) => void;
}

export interface Locale extends LanguageDefinition, NumberFormatters, TimeFormatters, DateFormatters {
  language: Language;
  usesNativeDigits: boolean;
  /** An ICU locale with the user's digits. */
  numberLocale: string;
  uses24HourClock: boolean;
  t: Translator;
  /** Returns `text` in this language, or in English. */
  localize: (text: TranslatableText) => string;
  /** Joins short facts on one line: "Juz 29 · Page 562". */
  formatDetails: (details: string[]) => string;
}

/** Returns the first supported language in `languageCodes`, or English. */
export function resolveLanguage(languageCodes: string[]): Language {
  return languageCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

export function createLocale({
  language,
  digitStyle = null,
  countryCode = '',
  uses24HourClock = false,
  onMissingKey,
}: LocaleOptions): Locale {
  const definition = LANGUAGE_LOADERS[language]();
  const { catalog, calendarNames, timeSeparator, westernNumberCountries } = definition;
  const defaultDigitStyle = westernNumberCountries?.includes(countryCode) ? 'western' : 'native';
  const nativeNumbers =
    (digitStyle ?? defaultDigitStyle) === 'western' ? undefined : definition.nativeNumbers;
  const numberSymbols = nativeNumbers ?? definition.westernNumbers;
  const numberFormatters = createNumberFormatters(numberSymbols);
  const messages = nativeNumbers ? localizeDigits(catalog, numberFormatters.formatDigits) : catalog;
  const t = createTranslator(language, messages, numberFormatters, onMissingKey);
  return {
    ...definition,
    language,
    usesNativeDigits: nativeNumbers !== undefined,
    numberLocale: numberSymbols.locale,
    uses24HourClock,
    t,
    localize: (text) => localizeText(text, language),
    formatDetails: (details) => details.join(definition.detailSeparator),
    ...numberFormatters,
    ...createTimeFormatters(t, numberFormatters, uses24HourClock, timeSeparator),
    ...createDateFormatters(calendarNames, numberFormatters),
  };
}
