/** ISO 639-1 codes, in the order of the language picker. */
export const LANGUAGES = ['en', 'ar', 'id', 'ur', 'tr', 'fr', 'bn', 'ms'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A text by language code. Read it with `localizeText`. */
export interface TranslatableText {
  en: string;
  [language: string]: string;
}

export interface LocalizedText extends TranslatableText {
  ar: string;
}
