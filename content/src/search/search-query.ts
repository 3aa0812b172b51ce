import type { Language } from '../types/language';
import { findExactValues, findPrefixStart } from './dictionary';
import { createWordAnalyzer, splitWords } from './language-rules';
import { toConsonantKey, toNameKey } from './spelling';
import { findStoredWord } from './stored-words';
import type { WordIndex } from './word-index';
import { getNameKey, MIN_PREFIX_LENGTH, type QueryWord } from './word-matches';

/** The longest verse has about 1,200 characters in Arabic and 1,400 in English. */
const MAX_QUERY_LENGTH = 2000;
/** Later words count only as part of the phrase. */
const MAX_WORD_COUNT = 12;

/** In a text, the next word can absorb the last n or l of a phrase. */
const OPEN_ENDING = /[nl]$/;
const NUMBER = /^\d+$/;

/** Titles before a name, which the texts do not repeat: "prophet Musa". */
const HONORIFICS = new Set(['prophet', 'prophete', 'nabi', 'hazrat', 'hz', 'سيدنا', 'حضرت', 'হযরত']);

export interface SearchQuery {
  /** As typed. */
  input: string;
  /** Normalized. */
  allWords: string[];
  /** `allWords`, separated by spaces. */
  text: string;
  /** Without filler words, numbers and the first letters of a last word, unless there are no others. */
  words: QueryWord[];
  /** The caches of `getSoundKey` and `getConsonantKey`. */
  soundKey: string | null;
  consonantKey: string | null;
  /** The query has a direct answer, so texts that only resemble it, or have only a part of it, are left out. */
  isStrict?: boolean;
}

export type QueryParser = (input: string) => SearchQuery;

function isKnownWord({ forms }: WordIndex, text: string, stems: string[]): boolean {
  return findPrefixStart(forms, text) !== -1 || stems.some((stem) => findExactValues(forms, stem).length > 0);
}

/**
 * `indexes` are all those that the query will run on: a word that one of them has is corrected in none.
 * The parser reuses the words of its previous query, with their matches, so a keystroke looks up only the word that it changed.
 * An `input` above `MAX_QUERY_LENGTH` gives an empty query.
 */
export function createQueryParser(language: Language, indexes: WordIndex[]): QueryParser {
  const { fillerWords, listStems } = createWordAnalyzer(language);
  const storedWords = indexes.find((index) => index.storedWords)?.storedWords;
  let previousWords: QueryWord[] = [];
  const parseWord = (text: string): QueryWord => {
    const previousWord = previousWords.find((word) => word.text === text);
    if (previousWord) return previousWord;
    const storedWord = findStoredWord(storedWords, text);
    if (storedWord) {
      const { nameKey, stems } = storedWord;
      return { text, stems, isUnknown: false, nameKey, matchesByIndex: new Map() };
    }
    const stems = listStems(text);
    const isUnknown = !indexes.some((index) => isKnownWord(index, text, stems));
    return { text, stems, isUnknown, nameKey: null, matchesByIndex: new Map() };
  };
  // A pasted verse ends with its number.
  const isTopicWord = (word: string, index: number, allWords: string[]): boolean =>
    !fillerWords.has(word) && !NUMBER.test(word) && !(HONORIFICS.has(word) && index < allWords.length - 1);
  // It is too short to match as a prefix, so it would empty the results while the user is still typing it.
  const isUnfinished = (word: string): boolean =>
    word.length === 1 ||
    (word.length < MIN_PREFIX_LENGTH &&
      indexes.every(({ forms }) => findExactValues(forms, word).length === 0));
  return (typedInput) => {
    const input = typedInput.length > MAX_QUERY_LENGTH ? '' : typedInput.trim();
    const allWords = splitWords(input);
    const topicWords = allWords.filter(isTopicWord);
    const lastWord = allWords[allWords.length - 1] ?? '';
    if (topicWords.length > 1 && topicWords[topicWords.length - 1] === lastWord && isUnfinished(lastWord))
      topicWords.pop();
    const words = (topicWords.length > 0 ? topicWords : allWords).slice(0, MAX_WORD_COUNT).map(parseWord);
    previousWords = words;
    return { input, allWords, text: allWords.join(' '), words, soundKey: null, consonantKey: null };
  };
}

/** The key is never longer than `query.text`. */
export function getSoundKey(query: SearchQuery): string {
  const { allWords, text, words } = query;
  query.soundKey ??=
    allWords.length === 1 && words[0] ? getNameKey(words[0]) : toNameKey(text.replace(OPEN_ENDING, ''));
  return query.soundKey;
}

export function getConsonantKey(query: SearchQuery): string {
  query.consonantKey ??= toConsonantKey(getSoundKey(query));
  return query.consonantKey;
}
