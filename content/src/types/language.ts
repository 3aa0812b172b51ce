/** ISO 639-1 codes, in the order of the language picker. */
export const LANGUAGES = ['en', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A text by language code. Read it with `localizeText`. */
export interface LocalizedText {
  en: string;
  ar: string;
  [language: string]: string;
}
