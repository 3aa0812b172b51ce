import './plural-rules';

import type { Language } from '@remembrance/content/types/language';
import { createInstance, type FormatterModule, type TFunction } from 'i18next';

import type { englishCatalog } from './en/catalog';
import type { NumberFormatters } from './number-formatters';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog };
  }
}

export type Translator = TFunction;

/** Group 1 captures a Latin identifier, such as "UTF-8" or "MP3", whose digits are not a number. */
const IDENTIFIER_OR_NUMBER = /(\d*[a-z]\w*(?:[-.]\w+)*)|\d+/gi;

/** Returns `catalog` with `formatDigits` applied to the literal numbers of its messages. */
export function localizeDigits(catalog: object, formatDigits: NumberFormatters['formatDigits']): object {
  const entries = Object.entries(catalog).map(([key, value]: [string, string | object]) => [
    key,
    typeof value === 'string'
      ? value.replace(IDENTIFIER_OR_NUMBER, (match, identifier?: string) => identifier ?? formatDigits(match))
      : localizeDigits(value, formatDigits),
  ]);
  return Object.fromEntries(entries);
}

/** Returns `t` for `language`. Every interpolated number passes through `formatNumber`. */
export function createTranslator(
  language: Language,
  catalog: object,
  { formatNumber }: NumberFormatters,
  onMissingKey?: (error: Error) => void,
): Translator {
  const numberFormatter: FormatterModule = {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format: (value) => (typeof value === 'number' ? formatNumber(value) : value),
  };
  const instance = createInstance().use(numberFormatter);
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: catalog } },
    // Translations are rendered as native text, never as HTML.
    interpolation: { escapeValue: false, alwaysFormat: true },
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) =>
      onMissingKey?.(new Error(`Missing translation: key=${key} language=${language}`)),
  });
  return instance.t;
}
