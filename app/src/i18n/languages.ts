import { INTERFACE_LANGUAGES, LANGUAGES, type Language } from '@remembrance/content/types/language';

import { GENERATED_LOADERS } from './generated/language-loaders';
import type { LanguageDefinition } from './language-definition';

/** A loader evaluates only its own language. */
export const LANGUAGE_LOADERS: Record<Language, () => LanguageDefinition> = GENERATED_LOADERS;

/** Each language's own name and script, which load none of its texts. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((code) => ({ ...INTERFACE_LANGUAGES[code], code }));
