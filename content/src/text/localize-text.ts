import type { Language, TranslatableText } from '../types/language';
import { findLanguagePack } from './language-packs';

/** Returns the text's own version in `language`, else that of the language's pack, else the English one. */
export function localizeText(text: TranslatableText, language: Language): string {
  return text[language] ?? findLanguagePack(language)?.texts[text.en] ?? text.en;
}
