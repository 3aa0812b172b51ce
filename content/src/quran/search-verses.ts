import { readBundledText } from '../editions/edition-text';
import { TRANSLITERATION_EDITION } from '../editions/editions';
import { createCachedLoader, readJsonFile, type ContentReader } from '../files/content-reader';
import { listSynonyms } from '../search/english-synonyms';
import {
  ARABIC_INDEX_FILE_ID,
  getEditionIndexFileId,
  listSearchedTranslations,
  type RecitedTextIndex,
} from '../search/index-files';
import { findPhraseRange, findRecitedWordRanges, findWordRanges } from '../search/match-ranges';
import { findDocuments, hasWord, listMatchedWords } from '../search/match-words';
import { findConsonants, findPhrase, findPhraseParts } from '../search/phrase-index';
import { createQueryParser, type QueryParser, type SearchQuery } from '../search/search-query';
import type { WordIndex } from '../search/word-index';
import type { EditionText } from '../types/edition';
import type { Language } from '../types/language';
import type { TextRange, VerseMatch, VerseReference } from '../types/quran';
import { listReferences } from './search/list-references';
import { listSurahs } from './surahs';

/** Dagger alif, alif wasla and the Quranic annotation signs: the query has the long vowels of the mushaf. */
const UTHMANI_MARKS = /[\u0653-\u065e\u0670\u0671\u06d6-\u06ed]/;

interface RecitedSource extends RecitedTextIndex {
  editionId: VerseMatch['editionId'];
}

interface TranslationSource {
  editionId: string;
  words: WordIndex;
  texts: EditionText;
}

export interface VerseSearchIndex {
  arabic: RecitedSource;
  transliteration: RecitedSource;
  translations: TranslationSource[];
  /** The word index of each source. */
  wordIndexes: WordIndex[];
  parseQuery: QueryParser;
  /** By verse index. */
  references: VerseReference[];
}

type SourceMatches = Pick<VerseMatch, 'editionId' | 'listRanges'> & { verseIndexes: number[] };

export async function loadVerseSearchIndex(
  language: Language,
  reader: ContentReader,
): Promise<VerseSearchIndex> {
  const readRecitedSource = async (editionId: string | null, fileId: string): Promise<RecitedSource> => ({
    editionId,
    ...(await readJsonFile<RecitedTextIndex>(reader, fileId)),
  });
  const [arabic, transliteration, ...translations] = await Promise.all([
    readRecitedSource(null, ARABIC_INDEX_FILE_ID),
    readRecitedSource(TRANSLITERATION_EDITION.id, getEditionIndexFileId(TRANSLITERATION_EDITION.id)),
    ...listSearchedTranslations(language).map(async ({ id }) => ({
      editionId: id,
      words: await readJsonFile<WordIndex>(reader, getEditionIndexFileId(id)),
      texts: await readBundledText(id, reader),
    })),
  ]);
  const wordIndexes = [...translations, arabic, transliteration].map(({ words }) => words);
  return {
    arabic,
    transliteration,
    translations,
    wordIndexes,
    parseQuery: createQueryParser(language, wordIndexes),
    references: listSurahs().flatMap(({ number, verseCount }) => listReferences(number, 1, verseCount)),
  };
}

/** Whether `query` has only ordinary words of a translation, which are not to be read as transliterated Arabic. */
export function isTranslatedText({ translations }: VerseSearchIndex, query: SearchQuery): boolean {
  return translations.some(({ words }) =>
    query.words.every(({ text }) => hasWord(words, text) && listSynonyms(text).length === 0),
  );
}

function listRecitedRanges(text: string, words: WordIndex, query: SearchQuery): TextRange[] {
  const wordRanges = findRecitedWordRanges(text, listMatchedWords(words, query));
  if (query.allWords.length === 1 && wordRanges.length > 0) return wordRanges;
  const phraseRange = findPhraseRange(text, query.consonantKey);
  return phraseRange ? [phraseRange] : wordRanges;
}

/** Returns the verses that have every word of `query`, and `key` in their entry of `keys`. */
function findOrderedWords(words: WordIndex, query: SearchQuery, keys: string[], key: string): number[] {
  return findDocuments(words, query).filter((verseIndex) => keys[verseIndex]?.includes(key));
}

function findSimilarPhrase({ words, phrases }: RecitedSource, query: SearchQuery): number[] {
  return [
    ...findOrderedWords(words, query, phrases.consonantKeys, query.consonantKey),
    ...findConsonants(phrases, query.consonantKey),
  ];
}

/** Matches of whole words come first. */
function findExactPhrase(source: RecitedSource, query: SearchQuery): number[] {
  const { words, phrases } = source;
  return [
    ...(query.allWords.length === 1
      ? findDocuments(words, query)
      : findOrderedWords(words, query, phrases.soundKeys, query.soundKey)),
    ...findPhrase(phrases, query),
    ...(UTHMANI_MARKS.test(query.input) ? findSimilarPhrase(source, query) : []),
  ];
}

/** The verses that have the query as it was typed come first. */
function searchTranslation(
  { editionId, words, texts }: TranslationSource,
  query: SearchQuery,
  maxMissingWordCount: number,
): SourceMatches {
  const verseIndexes = findDocuments(words, query, maxMissingWordCount);
  const phrase = query.input.toLowerCase();
  const phraseIndexes =
    query.allWords.length > 1
      ? verseIndexes.filter((verseIndex) => texts[verseIndex]?.toLowerCase().includes(phrase))
      : [];
  const listWords = (): string[] =>
    listMatchedWords(words, query).flatMap((word) => [word, ...listSynonyms(word)]);
  return {
    editionId,
    verseIndexes: [...phraseIndexes, ...verseIndexes],
    listRanges: (text) => findWordRanges(text, listWords()),
  };
}

/** Returns the ways to search for `query`, from the strictest to the loosest. */
function listSearchPasses(index: VerseSearchIndex, query: SearchQuery): (() => SourceMatches[])[] {
  const transliterations = isTranslatedText(index, query) ? [] : [index.transliteration];
  const searchRecited = (
    findVerses: (source: RecitedSource) => number[],
    sources = [index.arabic, ...transliterations],
  ): SourceMatches[] =>
    sources.map((source) => ({
      editionId: source.editionId,
      verseIndexes: findVerses(source),
      listRanges: (text) => listRecitedRanges(text, source.words, query),
    }));
  const searchTranslations = (maxMissingWordCount: number): SourceMatches[] =>
    index.translations.map((source) => searchTranslation(source, query, maxMissingWordCount));
  return [
    () => [
      ...searchRecited((source) => findExactPhrase(source, query), [index.arabic]),
      ...searchTranslations(0),
      ...searchRecited((source) => findExactPhrase(source, query), transliterations),
    ],
    () => searchRecited((source) => findSimilarPhrase(source, query)),
    () => searchRecited(({ words }) => findDocuments(words, query)),
    () => searchRecited(({ phrases }) => findPhraseParts(phrases, query.consonantKey)),
    // People quote other translations, so one word in three may differ.
    () => (query.words.length < 3 ? [] : searchTranslations(Math.floor(query.words.length / 3))),
  ];
}

/** Returns each verse whose Arabic text, translation or transliteration matches `query`, best first. */
export function findVerseMatches(index: VerseSearchIndex, query: SearchQuery): VerseMatch[] {
  const matches = new Map<number, VerseMatch>();
  for (const runPass of listSearchPasses(index, query)) {
    for (const { editionId, verseIndexes, listRanges } of runPass()) {
      verseIndexes.forEach((verseIndex) => {
        const reference = index.references[verseIndex];
        if (reference && !matches.has(verseIndex))
          matches.set(verseIndex, { surah: reference.surah, ayah: reference.ayah, editionId, listRanges });
      });
    }
    if (matches.size > 0 || query.isStrict) break;
  }
  return [...matches.values()];
}

const loadEnglishIndex = createCachedLoader((reader) => loadVerseSearchIndex('en', reader));

/** Searches the Arabic text, the English translation and the transliteration. */
export async function searchVerses(query: string, reader: ContentReader): Promise<VerseMatch[]> {
  const index = await loadEnglishIndex(reader);
  return findVerseMatches(index, index.parseQuery(query));
}
