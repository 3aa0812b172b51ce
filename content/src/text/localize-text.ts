import type { Language, LocalizedText } from '../types/language';

/** Falls back to English. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text.en;
}
