import { findExactValues } from './dictionary';
import { listPostingKeys } from './postings';
import type { SearchQuery } from './search-query';
import type { WordIndex } from './word-index';
import { findFactors, getWordMatches, type QueryWord, type WordMatches } from './word-matches';

// A sort key has the negated score above the document's index, so that a typed array sorts without a comparator.
const DOCUMENT_BITS = 16;
const DOCUMENT_MASK = 2 ** DOCUMENT_BITS - 1;
/** A sort key has the score in steps of 1 / `SCORE_SCALE`. */
const SCORE_SCALE = 256;

/**
 * The sort keys of the matching documents, best first. A document's score is the mean weight of the query's words in
 * it, in which rare words count more. For a query of one word, a document occurs once for each word that matches it.
 */
export type Ranking = Int32Array;

const EMPTY_RANKING: Ranking = new Int32Array(0);

/** Admits documents that lack words of a query of several words. */
interface PartialMatch {
  maxMissingWordCount: number;
  /** A document needs a word with this score. */
  minWordScore?: number;
}

const FULL_MATCH: PartialMatch = { maxMissingWordCount: 0 };

function toSortKey(scaledScore: number, documentIndex: number): number {
  return (-scaledScore << DOCUMENT_BITS) | documentIndex;
}

const KEY_STEP_PER_POINT = toSortKey(SCORE_SCALE, 0);

/** One word needs no table of scores, because sorting puts the best key of a document first. */
function listWordSortKeys(index: WordIndex, word: QueryWord): number[] {
  const factors = findFactors(index, word);
  return factors.size === 0 ? [] : listPostingKeys(index.postings, factors, KEY_STEP_PER_POINT);
}

/** A match has at least one of the `maxMissingWordCount + 1` rarest words, which are the first of `wordMatches`. */
function listCandidates(
  wordMatches: WordMatches[],
  { maxMissingWordCount, minWordScore }: PartialMatch,
): number[] {
  if (maxMissingWordCount === 0) return wordMatches[0]?.documentIndexes ?? [];
  const indexLists = minWordScore
    ? wordMatches.map(({ documentIndexes, scores }) =>
        documentIndexes.filter((documentIndex) => (scores[documentIndex] ?? 0) >= minWordScore),
      )
    : wordMatches.slice(0, maxMissingWordCount + 1).map(({ documentIndexes }) => documentIndexes);
  return [...new Set(indexLists.reduce((allIndexes, indexes) => allIndexes.concat(indexes), []))];
}

function listSortKeys(index: WordIndex, words: QueryWord[], partialMatch: PartialMatch): number[] {
  const wordCount = words.length;
  if (wordCount === 1 && words[0]) return listWordSortKeys(index, words[0]);
  const { maxMissingWordCount } = partialMatch;
  const wordMatches: WordMatches[] = [];
  let absentWordCount = 0;
  for (const word of words) {
    const matches = getWordMatches(index, word);
    if (matches.documentIndexes.length === 0 && ++absentWordCount > maxMissingWordCount) return [];
    wordMatches.push(matches);
  }
  wordMatches.sort((first, second) => first.documentIndexes.length - second.documentIndexes.length);
  const scale = SCORE_SCALE / wordMatches.reduce((sum, { rarity }) => sum + rarity, 0);
  const sortKeys: number[] = [];
  listCandidates(wordMatches, partialMatch).forEach((documentIndex) => {
    let weightedSum = 0;
    let missingWordCount = 0;
    for (let wordIndex = 0; wordIndex < wordCount; wordIndex++) {
      const matches = wordMatches[wordIndex];
      const score = matches?.scores[documentIndex];
      if (score) weightedSum += matches.rarity * score;
      else if (++missingWordCount > maxMissingWordCount) return;
    }
    sortKeys.push(toSortKey(Math.round(weightedSum * scale), documentIndex));
  });
  return sortKeys;
}

export function rankDocuments(index: WordIndex, query: SearchQuery, partialMatch = FULL_MATCH): Ranking {
  if (index.documentCount === 0) return EMPTY_RANKING;
  const sortKeys = listSortKeys(index, query.words, partialMatch);
  return sortKeys.length === 0 ? EMPTY_RANKING : new Int32Array(sortKeys).sort();
}

/** Returns 0 for an empty `ranking`. */
export function getBestScore(ranking: Ranking): number {
  return -((ranking[0] ?? 0) >> DOCUMENT_BITS) / SCORE_SCALE;
}

/** Returns the document indexes of `ranking`, best first, with repetitions. */
function listDocuments(ranking: Ranking): number[] {
  if (ranking === EMPTY_RANKING) return [];
  const documentIndexes: number[] = [];
  ranking.forEach((sortKey) => documentIndexes.push(sortKey & DOCUMENT_MASK));
  return documentIndexes;
}

/** Returns how many of `listDocuments(ranking)` have at least `minScore`. */
export function countDocuments(ranking: Ranking, minScore: number): number {
  const maxSortKey = toSortKey(Math.round(minScore * SCORE_SCALE), DOCUMENT_MASK);
  const count = ranking.findIndex((sortKey) => sortKey > maxSortKey);
  return count === -1 ? ranking.length : count;
}

/** Returns the document indexes of `rankDocuments`, with repetitions. */
export function findDocuments(index: WordIndex, query: SearchQuery, partialMatch?: PartialMatch): number[] {
  return listDocuments(rankDocuments(index, query, partialMatch));
}

/** Returns each of `items` that matches `query`, best first. `items` has one element for each document of `index`. */
export function findItems<Item>(index: WordIndex, query: SearchQuery, items: readonly Item[]): Item[] {
  const ranking = rankDocuments(index, query);
  if (ranking === EMPTY_RANKING) return [];
  const matches = new Set<Item>();
  ranking.forEach((sortKey) => {
    const item = items[sortKey & DOCUMENT_MASK];
    if (item !== undefined) matches.add(item);
  });
  return [...matches];
}

/** Returns the indexed words that match a word of `query`. */
export function listMatchedWords(index: WordIndex, query: SearchQuery): string[] {
  return query.words
    .flatMap((word) => [...findFactors(index, word).keys()])
    .flatMap((wordIndex) => index.words[wordIndex] ?? []);
}

export function hasWord({ words, forms }: WordIndex, word: string): boolean {
  return findExactValues(forms, word).some((wordIndex) => words[wordIndex] === word);
}
