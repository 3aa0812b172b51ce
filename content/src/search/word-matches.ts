import { findCorrectedValues, findExactValues, findPrefixStart } from './dictionary';
import { scoreDocuments, type DocumentScores, type WordFactors } from './postings';
import { listExactValues, listPrefixValues } from './sorted-index';
import { toNameKey } from './spelling';
import { decodeStoredScores, findStoredWord } from './stored-words';
import type { WordIndex } from './word-index';

/** The percentage of a word's weight that each kind of match gets. */
const MATCH_FACTORS = { exact: 100, stem: 90, spelling: 80, correction: 60, prefix: 50 };

/** A prefix that starts with the article needs one more letter. */
export const MIN_PREFIX_LENGTH = 3;
const ARABIC_ARTICLE = 'ال';
/** Shorter words often sound like an unrelated word: "ship" and "sheep". */
const MIN_RESPELLED_LENGTH = 5;

/** A word that the index lacks counts like one that is in one document in twenty. */
const ABSENT_WORD_RARITY = 3;

/** The matches of one query word in one index. */
export interface WordMatches extends DocumentScores {
  rarity: number;
}

export interface QueryWord {
  text: string;
  stems: string[];
  /** No searched text has the word, so it may have a typing error. */
  isUnknown: boolean;
  /** `toNameKey(text)`, once `getNameKey` has been called. */
  nameKey: string | null;
  /** The cache of `getWordMatches`. */
  matchesByIndex: Map<WordIndex, WordMatches>;
}

const NO_MATCHES: WordMatches = {
  documentIndexes: [],
  scores: new Uint8Array(0),
  rarity: ABSENT_WORD_RARITY,
};

export function getNameKey(word: QueryWord): string {
  word.nameKey ??= toNameKey(word.text);
  return word.nameKey;
}

function addFactors(factors: WordFactors, wordIndexes: number[], factor: number): void {
  wordIndexes.forEach((wordIndex) => {
    if (!factors.has(wordIndex)) factors.set(wordIndex, factor);
  });
}

/** Returns the best factor of each indexed word that matches `word`. */
export function findFactors({ words, forms, spellings }: WordIndex, word: QueryWord): WordFactors {
  const { text, stems, isUnknown } = word;
  const factors: WordFactors = new Map();
  const { keys, values } = forms;
  let formIndex = findPrefixStart(forms, text);
  const hasPrefix = formIndex !== -1;
  for (; hasPrefix && keys[formIndex] === text; formIndex++) {
    const wordIndex = values[formIndex] ?? 0;
    factors.set(wordIndex, words[wordIndex] === text ? MATCH_FACTORS.exact : MATCH_FACTORS.stem);
  }
  stems.forEach((stem) => addFactors(factors, findExactValues(forms, stem), MATCH_FACTORS.stem));
  if (factors.size === 0 && (isUnknown || text.length >= MIN_RESPELLED_LENGTH)) {
    const nameKey = getNameKey(word);
    const listValues =
      isUnknown && nameKey.length >= MIN_RESPELLED_LENGTH ? listPrefixValues : listExactValues;
    addFactors(factors, listValues(spellings, nameKey), MATCH_FACTORS.spelling);
  }
  if (isUnknown) addFactors(factors, findCorrectedValues(forms, text), MATCH_FACTORS.correction);
  if (hasPrefix && text.length >= MIN_PREFIX_LENGTH + Number(text.startsWith(ARABIC_ARTICLE))) {
    for (; keys[formIndex]?.startsWith(text); formIndex++) {
      const wordIndex = values[formIndex] ?? 0;
      if (!factors.has(wordIndex)) factors.set(wordIndex, MATCH_FACTORS.prefix);
    }
  }
  return factors;
}

function toWordMatches(
  { documentCount }: WordIndex,
  { documentIndexes, scores }: DocumentScores,
): WordMatches {
  return { documentIndexes, scores, rarity: Math.log(1 + documentCount / documentIndexes.length) };
}

function matchWord(index: WordIndex, word: QueryWord): WordMatches {
  const storedWord = findStoredWord(index.storedWords, word.text);
  if (storedWord) return toWordMatches(index, decodeStoredScores(storedWord, index.documentCount));
  const factors = findFactors(index, word);
  if (factors.size === 0) return NO_MATCHES;
  return toWordMatches(index, scoreDocuments(index.postings, factors, index.documentCount));
}

export function getWordMatches(index: WordIndex, word: QueryWord): WordMatches {
  let matches = word.matchesByIndex.get(index);
  if (matches === undefined) {
    matches = matchWord(index, word);
    word.matchesByIndex.set(index, matches);
  }
  return matches;
}
