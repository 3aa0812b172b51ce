import { listEditions } from '../editions/editions';
import type { Edition } from '../types/edition';
import type { Language } from '../types/language';
import { listSearchedLanguages } from './language-rules';
import type { PhraseIndex } from './phrase-index';
import type { WordIndexFile } from './word-index';

/** The Arabic text of the Quran, or its transliteration. A document is a verse. */
export interface RecitedTextFile {
  words: WordIndexFile;
  phrases: PhraseIndex;
}

/** The part of the adhkar index that all languages share. A document is an element of `ids`. */
export interface AdhkarPhraseFile {
  ids: string[];
  /** For each document, the index of the first one with its wording. */
  wordingIndexes: number[];
  phrases: PhraseIndex;
}

export const ARABIC_INDEX_FILE_ID = 'search/quran.json';
export const ADHKAR_PHRASE_FILE_ID = 'search/adhkar.json';

/** The file has a `WordIndexFile` for a translation, and a `RecitedTextFile` for the transliteration. */
export function getEditionIndexFileId(editionId: string): string {
  return `search/quran-${editionId}.json`;
}

/** The file has a `WordIndexFile`, whose documents are the entries of the `AdhkarPhraseFile` and then `CATEGORY_IDS`. */
export function getAdhkarWordFileId(language: Language): string {
  return `search/adhkar-${language}.json`;
}

/** Returns the bundled translations that are searched in an interface `language`, its own first. */
export function listSearchedTranslations(language: Language): Edition[] {
  const bundledEditions = listEditions('translation').filter(({ delivery }) => delivery === 'bundled');
  return listSearchedLanguages(language).flatMap((code) =>
    bundledEditions.filter((edition) => edition.language.code === code),
  );
}
