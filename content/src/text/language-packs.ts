import { readJsonFile, type ContentReader } from '../files/content-reader';
import { LANGUAGES, type Language } from '../types/language';

/** The content of these languages is part of the code, because search and every fallback use it. */
const BUILT_IN_LANGUAGES: Language[] = ['en', 'ar'];

export const PACK_LANGUAGES = LANGUAGES.filter((language) => !BUILT_IN_LANGUAGES.includes(language));

/** The content texts of one language, as one asset file. */
export interface LanguagePack {
  /** The files of `content/adhkar/languages/<language>/`, by name. */
  adhkar: Record<string, Record<string, unknown>>;
  /** Names and card texts, by their English text. */
  texts: Record<string, string>;
}

const loadedPacks = new Map<Language, LanguagePack>();

export function getPackFileId(language: Language): string {
  return `languages/${language}.json`;
}

/** Resolves to true if it has read a file. Until then, the content of `language` falls back to English. */
export async function loadLanguagePack(language: Language, reader: ContentReader): Promise<boolean> {
  if (!PACK_LANGUAGES.includes(language) || loadedPacks.has(language)) return false;
  loadedPacks.set(language, await readJsonFile(reader, getPackFileId(language)));
  return true;
}

export function findLanguagePack(language: Language): LanguagePack | undefined {
  return loadedPacks.get(language);
}
