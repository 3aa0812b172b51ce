import type { QueryWord, SearchQuery } from './search-query';
import { findPrefixRange, listCorrectedValues, listExactValues, listPrefixValues } from './sorted-index';
import { toNameKey } from './spelling';
import type { WordIndex } from './word-index';

/** The share of a word's weight that each kind of match gets. */
const MATCH_FACTORS = { exact: 1, stem: 0.9, spelling: 0.8, correction: 0.6, prefix: 0.5 };

const MIN_PREFIX_LENGTH = 3;
/** Shorter words often sound like an unrelated word: "ship" and "sheep". */
const MIN_RESPELLED_LENGTH = 5;

export interface DocumentMatch {
  documentIndex: number;
  /** The mean weight of the query's words in the document, in which rare words count more. */
  score: number;
  missingWordCount: number;
}

/** Returns the best factor of each indexed word that matches the query word, by the word's index. */
function matchWord(
  { words, forms, spellings }: WordIndex,
  { text, stems, isUnknown }: QueryWord,
): Map<number, number> {
  const factors = new Map<number, number>();
  const addMatches = (wordIndexes: number[], factor: number): void =>
    wordIndexes.forEach((wordIndex) => {
      if (!factors.has(wordIndex))
        factors.set(wordIndex, words[wordIndex] === text ? MATCH_FACTORS.exact : factor);
    });

  const { start, exactEnd, end } = findPrefixRange(forms.keys, text);
  addMatches(forms.values.slice(start, exactEnd), MATCH_FACTORS.stem);
  stems.forEach((stem) => addMatches(listExactValues(forms, stem), MATCH_FACTORS.stem));
  if (factors.size === 0 && (isUnknown || text.length >= MIN_RESPELLED_LENGTH)) {
    const key = toNameKey(text);
    const listValues = isUnknown && key.length >= MIN_RESPELLED_LENGTH ? listPrefixValues : listExactValues;
    addMatches(listValues(spellings, key), MATCH_FACTORS.spelling);
  }
  if (isUnknown) addMatches(listCorrectedValues(forms, text), MATCH_FACTORS.correction);
  if (text.length >= MIN_PREFIX_LENGTH) addMatches(forms.values.slice(exactEnd, end), MATCH_FACTORS.prefix);
  return factors;
}

/** Returns the best score of `word` in each document that has it, by the document's index. */
function scoreWord(index: WordIndex, word: QueryWord): Map<number, number> {
  const scores = new Map<number, number>();
  matchWord(index, word).forEach((factor, wordIndex) => {
    const postings = index.postings[wordIndex] ?? '';
    for (let offset = 0; offset < postings.length; offset += 2) {
      const documentIndex = postings.charCodeAt(offset);
      const score = factor * postings.charCodeAt(offset + 1);
      if (score > (scores.get(documentIndex) ?? 0)) scores.set(documentIndex, score);
    }
  });
  return scores;
}

/** Returns the documents that lack at most `maxMissingWordCount` words of `query`, best first. */
export function rankDocuments(
  index: WordIndex,
  query: SearchQuery,
  maxMissingWordCount = 0,
): DocumentMatch[] {
  const wordScores = query.words
    .map((word) => scoreWord(index, word))
    .sort((first, second) => first.size - second.size);
  const getRarity = ({ size }: Map<number, number>): number =>
    size === 0 ? 1 : Math.log(1 + index.documentCount / size);
  const totalRarity = wordScores.reduce((sum, scores) => sum + getRarity(scores), 0);

  const candidates = new Map<number, DocumentMatch>();
  wordScores.forEach((scores, rarerWordCount) => {
    const share = getRarity(scores) / totalRarity;
    scores.forEach((score, documentIndex) => {
      const match = candidates.get(documentIndex);
      if (match) {
        match.score += share * score;
        match.missingWordCount--;
      } else if (rarerWordCount <= maxMissingWordCount) {
        const missingWordCount = wordScores.length - 1;
        candidates.set(documentIndex, { documentIndex, score: share * score, missingWordCount });
      }
    });
  });
  return [...candidates.values()]
    .filter(({ missingWordCount }) => missingWordCount <= maxMissingWordCount)
    .sort((first, second) => second.score - first.score || first.documentIndex - second.documentIndex);
}

/** Returns the indexes of the documents of `rankDocuments`. */
export function findDocuments(index: WordIndex, query: SearchQuery, maxMissingWordCount = 0): number[] {
  return rankDocuments(index, query, maxMissingWordCount).map(({ documentIndex }) => documentIndex);
}

/** Returns the indexed words that match a word of `query`. */
export function listMatchedWords(index: WordIndex, query: SearchQuery): string[] {
  return query.words
    .flatMap((word) => [...matchWord(index, word).keys()])
    .flatMap((wordIndex) => index.words[wordIndex] ?? []);
}

export function hasWord({ words, forms }: WordIndex, word: string): boolean {
  return listExactValues(forms, word).some((wordIndex) => words[wordIndex] === word);
}
