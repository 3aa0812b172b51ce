import { EDITION_LANGUAGES } from '@remembrance/content/editions/edition-languages';
import { LANGUAGES, type Language } from '@remembrance/content/types/language';

import { arabic } from './ar/language';
import { bengali } from './bn/language';
import { english } from './en/language';
import { french } from './fr/language';
import { indonesian } from './id/language';
import type { LanguageDefinition } from './language-definition';
import { malay } from './ms/language';
import { turkish } from './tr/language';
import { urdu } from './ur/language';

/** Metro evaluates an imported module on its first use, so only the active language is loaded. */
export const LANGUAGE_LOADERS: Record<Language, () => LanguageDefinition> = {
  en: () => english,
  ar: () => arabic,
  id: () => indonesian,
  ur: () => urdu,
  tr: () => turkish,
  fr: () => french,
  bn: () => bengali,
  ms: () => malay,
};

/** Each language's own name and script, which load none of its texts. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((code) => ({ ...EDITION_LANGUAGES[code], code }));
