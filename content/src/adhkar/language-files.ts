import { findLanguagePack } from '../text/language-packs';
import type { Language } from '../types/language';

/** The value type of each file in `content/adhkar/languages/<language>/`. Each file maps an ID to a value. */
export interface LanguageFileValues {
  /** By category ID: its title. */
  categories: string;
  /** By `titleId`. */
  titles: string;
  /** By `instructionId`. */
  instructions: string;
  /** By `virtueId`. */
  virtues: string;
  /** By `wordingId`: one meaning for each phrase. */
  meanings: string[];
  /** By `titleId` and by category ID: search terms, separated by ", ". */
  keywords: string;
}

export type LanguageFileName = keyof LanguageFileValues;

type FileLoaders = { [Name in LanguageFileName]?: () => Record<string, LanguageFileValues[Name]> };

const FILE_LOADERS: Partial<Record<Language, FileLoaders>> = {
  en: {
    categories: () => require('../../adhkar/languages/en/categories.json'),
    titles: () => require('../../adhkar/languages/en/titles.json'),
    instructions: () => require('../../adhkar/languages/en/instructions.json'),
    virtues: () => require('../../adhkar/languages/en/virtues.json'),
    meanings: () => require('../../adhkar/languages/en/meanings.json'),
    keywords: () => require('../../adhkar/languages/en/keywords.json'),
  },
  ar: {
    categories: () => require('../../adhkar/languages/ar/categories.json'),
    titles: () => require('../../adhkar/languages/ar/titles.json'),
    instructions: () => require('../../adhkar/languages/ar/instructions.json'),
    virtues: () => require('../../adhkar/languages/ar/virtues.json'),
    keywords: () => require('../../adhkar/languages/ar/keywords.json'),
  },
};

/** Returns an empty record if `language` lacks the file. Loads no other file. */
export function loadLanguageFile<Name extends LanguageFileName>(
  fileName: Name,
  language: Language,
): Record<string, LanguageFileValues[Name]> {
  const loaders: FileLoaders = FILE_LOADERS[language] ?? {};
  const packFile = findLanguagePack(language)?.adhkar[fileName] ?? {};
  return loaders[fileName]?.() ?? (packFile as Record<string, LanguageFileValues[Name]>);
}
