import { readBundledText } from '../editions/edition-text';
import { TRANSLITERATION_EDITION } from '../editions/editions';
import { createCachedLoader, readJsonFile, type ContentReader } from '../files/content-reader';
import { listSynonyms } from '../search/english-synonyms';
import {
  ARABIC_INDEX_FILE_ID,
  getEditionIndexFileId,
  listSearchedTranslations,
  type RecitedTextFile,
} from '../search/index-files';
import { findWordRanges } from '../search/match-ranges';
import { findDocuments, hasWord, listMatchedWords } from '../search/match-words';
import { createQueryParser, getSoundKey, type QueryParser, type SearchQuery } from '../search/search-query';
import { toWordIndex, type WordIndex, type WordIndexFile } from '../search/word-index';
import type { EditionText } from '../types/edition';
import type { Language } from '../types/language';
import type { VerseMatch, VerseReference } from '../types/quran';
import { listReferences } from './search/list-references';
import {
  listMatches,
  mergeSources,
  NO_VERSES,
  type RankedVerses,
  type SourceMatches,
} from './search/ranked-verses';
import { findExactMatches, findLooseMatches, listRecitedRanges } from './search/recited-search';
import { listSurahs } from './surahs';

const ARABIC_LETTER = /[\u0621-\u064a]/;
const LATIN_LETTER = /[a-z]/;
/** People quote other translations, so one word in this many may be missing from a loose match. */
const WORDS_PER_MISSING_WORD = 3;

interface RecitedSource extends RecitedTextFile {
  words: WordIndex;
  editionId: VerseMatch['editionId'];
}

interface TranslationSource {
  editionId: string;
  words: WordIndex;
  lowercaseTexts: EditionText;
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

export async function loadVerseSearchIndex(
  language: Language,
  reader: ContentReader,
): Promise<VerseSearchIndex> {
  const readRecitedSource = async (editionId: string | null, fileId: string): Promise<RecitedSource> => {
    const { words, phrases } = await readJsonFile<RecitedTextFile>(reader, fileId);
    return { editionId, words: toWordIndex(words), phrases };
  };
  const [arabic, transliteration, ...translations] = await Promise.all([
    readRecitedSource(null, ARABIC_INDEX_FILE_ID),
    readRecitedSource(TRANSLITERATION_EDITION.id, getEditionIndexFileId(TRANSLITERATION_EDITION.id)),
    ...listSearchedTranslations(language).map(async ({ id }) => ({
      editionId: id,
      words: toWordIndex(await readJsonFile<WordIndexFile>(reader, getEditionIndexFileId(id))),
      lowercaseTexts: (await readBundledText(id, reader)).map((text) => text.toLowerCase()),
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

/** Returns the matches of each translation that has one. The verses with the query as it was typed come first. */
function searchTranslations(
  { translations }: VerseSearchIndex,
  query: SearchQuery,
  maxMissingWordCount: number,
): SourceMatches[] {
  const matches: SourceMatches[] = [];
  for (const { editionId, words, lowercaseTexts } of translations) {
    const verseIndexes = findDocuments(words, query, { maxMissingWordCount });
    if (verseIndexes.length === 0) continue;
    const phrase = query.input.toLowerCase();
    const phraseIndexes =
      query.allWords.length > 1
        ? verseIndexes.filter((verseIndex) => lowercaseTexts[verseIndex]?.includes(phrase))
        : [];
    matches.push({
      editionId,
      verseIndexes: phraseIndexes.concat(verseIndexes),
      listRanges: (text) =>
        findWordRanges(
          text,
          listMatchedWords(words, query).flatMap((word) => [word, ...listSynonyms(word)]),
        ),
    });
  }
  return matches;
}

/** Returns the text in the script of `query`, or null if `query` is not recited Arabic. */
function selectRecitedSource(index: VerseSearchIndex, query: SearchQuery): RecitedSource | null {
  const soundKey = getSoundKey(query);
  if (ARABIC_LETTER.test(soundKey)) return index.arabic;
  return LATIN_LETTER.test(soundKey) && !isTranslatedText(index, query) ? index.transliteration : null;
}

/** The Arabic text ranks above the translations, and the transliteration below them. */
function addRecitedMatches(
  translatedMatches: SourceMatches[],
  { editionId, words }: RecitedSource,
  verseIndexes: number[],
  query: SearchQuery,
): SourceMatches[] {
  if (verseIndexes.length === 0) return translatedMatches;
  const matches: SourceMatches = {
    editionId,
    verseIndexes,
    listRanges: (text) => listRecitedRanges(text, words, query),
  };
  return editionId === null ? [matches, ...translatedMatches] : [...translatedMatches, matches];
}

/** Returns the exact matches of each source that has one or, if none has, the loose matches. */
function searchSources(index: VerseSearchIndex, query: SearchQuery): SourceMatches[] {
  const source = selectRecitedSource(index, query);
  const wordMatches = source ? findDocuments(source.words, query) : [];

  let matches = searchTranslations(index, query, 0);
  if (source)
    matches = addRecitedMatches(matches, source, findExactMatches(source.phrases, query, wordMatches), query);
  if (query.isStrict || matches.length > 0) return matches;

  const maxMissingWordCount = Math.floor(query.words.length / WORDS_PER_MISSING_WORD);
  if (maxMissingWordCount > 0) matches = searchTranslations(index, query, maxMissingWordCount);
  if (source)
    matches = addRecitedMatches(matches, source, findLooseMatches(source.phrases, query, wordMatches), query);
  return matches;
}

/** Ranks the verses whose Arabic text, translation or transliteration matches `query`. */
export function rankVerses(index: VerseSearchIndex, query: SearchQuery): RankedVerses {
  const sources = searchSources(index, query);
  return sources.length === 0 ? NO_VERSES : mergeSources(sources, index.references);
}

export function findVerseMatches(index: VerseSearchIndex, query: SearchQuery): VerseMatch[] {
  return listMatches(rankVerses(index, query));
}

const loadEnglishIndex = createCachedLoader((reader) => loadVerseSearchIndex('en', reader));

/** Searches the Arabic text, the English translation and the transliteration. */
export async function searchVerses(query: string, reader: ContentReader): Promise<VerseMatch[]> {
  const index = await loadEnglishIndex(reader);
  return findVerseMatches(index, index.parseQuery(query));
}
