import { findLowerBound, listCorrectedValues, listExactValues, listPrefixValues } from './sorted-index';
import { toNameKey } from './spelling';
import type { WordIndex } from './word-index';

/** The percentage of a word's weight that each kind of match gets. */
const MATCH_FACTORS = { exact: 100, stem: 90, spelling: 80, correction: 60, prefix: 50 };

/** A prefix that starts with the article needs one more letter. */
const MIN_PREFIX_LENGTH = 3;
const ARABIC_ARTICLE = 'ال';
/** Shorter words often sound like an unrelated word: "ship" and "sheep". */
const MIN_RESPELLED_LENGTH = 5;

/** A word that the index lacks counts like one that is in one document in twenty. */
const ABSENT_WORD_RARITY = 3;

/** The matches of one query word in one index. */
export interface WordMatches {
  /** The best factor of each matching word, by the word's index. */
  factors: Map<number, number>;
  /** The documents that have a matching word. */
  documentIndexes: number[];
  /** By document index; 0 or absent for a document without a matching word. */
  scores: Uint8Array;
  rarity: number;
  /** The index has the word as it was typed. */
  isExact: boolean;
}

export interface QueryWord {
  text: string;
  stems: string[];
  /** No searched text has the word, so it may have a typing error. */
  isUnknown: boolean;
  /** `toNameKey(text)`, once an index has needed it. */
  nameKey?: string;
  /** The cache of `getWordMatches`. */
  matchesByIndex: Map<WordIndex, WordMatches>;
}

const NO_MATCHES: WordMatches = {
  factors: new Map(),
  documentIndexes: [],
  scores: new Uint8Array(0),
  rarity: ABSENT_WORD_RARITY,
  isExact: false,
};

function addFactors(factors: Map<number, number>, wordIndexes: number[], factor: number): void {
  wordIndexes.forEach((wordIndex) => {
    if (!factors.has(wordIndex)) factors.set(wordIndex, factor);
  });
}

function findFactors({ words, forms, spellings }: WordIndex, word: QueryWord): Map<number, number> {
  const { text, stems, isUnknown } = word;
  const factors = new Map<number, number>();
  const { keys, values } = forms;
  let formIndex = findLowerBound(keys, text);
  for (; keys[formIndex] === text; formIndex++) {
    const wordIndex = values[formIndex] ?? 0;
    factors.set(wordIndex, words[wordIndex] === text ? MATCH_FACTORS.exact : MATCH_FACTORS.stem);
  }
  stems.forEach((stem) => addFactors(factors, listExactValues(forms, stem), MATCH_FACTORS.stem));
  if (factors.size === 0 && (isUnknown || text.length >= MIN_RESPELLED_LENGTH)) {
    word.nameKey ??= toNameKey(text);
    const listValues =
      isUnknown && word.nameKey.length >= MIN_RESPELLED_LENGTH ? listPrefixValues : listExactValues;
    addFactors(factors, listValues(spellings, word.nameKey), MATCH_FACTORS.spelling);
  }
  if (isUnknown) addFactors(factors, listCorrectedValues(forms, text), MATCH_FACTORS.correction);
  if (text.length >= MIN_PREFIX_LENGTH + Number(text.startsWith(ARABIC_ARTICLE))) {
    for (; keys[formIndex]?.startsWith(text); formIndex++) {
      const wordIndex = values[formIndex] ?? 0;
      if (!factors.has(wordIndex)) factors.set(wordIndex, MATCH_FACTORS.prefix);
    }
  }
  return factors;
}

function matchWord(index: WordIndex, word: QueryWord): WordMatches {
  const factors = findFactors(index, word);
  if (factors.size === 0) return NO_MATCHES;
  const documentIndexes: number[] = [];
  const scores = new Uint8Array(index.documentCount);
  let isExact = false;
  factors.forEach((factor, wordIndex) => {
    if (factor === MATCH_FACTORS.exact) isExact = true;
    const postings = index.postings[wordIndex] ?? '';
    for (let offset = 0; offset < postings.length; offset += 2) {
      const documentIndex = postings.charCodeAt(offset);
      const score = (factor * postings.charCodeAt(offset + 1)) / 100;
      const bestScore = scores[documentIndex] ?? 0;
      if (bestScore === 0) documentIndexes.push(documentIndex);
      if (score > bestScore) scores[documentIndex] = score;
    }
  });
  const rarity = Math.log(1 + index.documentCount / documentIndexes.length);
  return { factors, documentIndexes, scores, rarity, isExact };
}

export function getWordMatches(index: WordIndex, word: QueryWord): WordMatches {
  let matches = word.matchesByIndex.get(index);
  if (matches === undefined) {
    matches = matchWord(index, word);
    word.matchesByIndex.set(index, matches);
  }
  return matches;
}
