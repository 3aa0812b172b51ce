import type { SearchQuery } from './search-query';
import { listExactValues } from './sorted-index';
import type { WordIndex } from './word-index';
import { getWordMatches, type WordMatches } from './word-matches';

// A sort key has the negated score above the document's index, so that a typed array sorts without a comparator.
const DOCUMENT_BITS = 16;
const DOCUMENT_MASK = 2 ** DOCUMENT_BITS - 1;
/** A sort key has the score in steps of 1 / `SCORE_SCALE`. */
const SCORE_SCALE = 256;

/**
 * The sort keys of the matching documents, best first. A document's score is the mean weight of the query's words in
 * it, in which rare words count more.
 */
export type Ranking = Int32Array;

const EMPTY_RANKING: Ranking = new Int32Array(0);

function toSortKey(scaledScore: number, documentIndex: number): number {
  return (-scaledScore << DOCUMENT_BITS) | documentIndex;
}

/** A match has at least one of the `maxMissingWordCount + 1` rarest words, which are the first of `wordMatches`. */
function listCandidates(wordMatches: WordMatches[], maxMissingWordCount: number): number[] {
  if (maxMissingWordCount === 0) return wordMatches[0]?.documentIndexes ?? [];
  const indexLists = wordMatches
    .slice(0, maxMissingWordCount + 1)
    .map(({ documentIndexes }) => documentIndexes);
  return [...new Set(indexLists.reduce((allIndexes, indexes) => allIndexes.concat(indexes), []))];
}

function listSortKeys(wordMatches: WordMatches[], maxMissingWordCount: number): number[] {
  const wordCount = wordMatches.length;
  if (wordCount === 1 && wordMatches[0]) {
    const { documentIndexes, scores } = wordMatches[0];
    return documentIndexes.map((documentIndex) =>
      toSortKey((scores[documentIndex] ?? 0) * SCORE_SCALE, documentIndex),
    );
  }
  const scale = SCORE_SCALE / wordMatches.reduce((sum, { rarity }) => sum + rarity, 0);
  const sortKeys: number[] = [];
  listCandidates(wordMatches, maxMissingWordCount).forEach((documentIndex) => {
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

/** Ranks the documents that lack at most `maxMissingWordCount` words of `query`. */
export function rankDocuments(index: WordIndex, query: SearchQuery, maxMissingWordCount = 0): Ranking {
  if (index.documentCount === 0) return EMPTY_RANKING;
  const wordMatches = [];
  let absentWordCount = 0;
  for (const word of query.words) {
    const matches = getWordMatches(index, word);
    if (matches.documentIndexes.length === 0 && ++absentWordCount > maxMissingWordCount) return EMPTY_RANKING;
    wordMatches.push(matches);
  }
  wordMatches.sort((first, second) => first.documentIndexes.length - second.documentIndexes.length);
  return new Int32Array(listSortKeys(wordMatches, maxMissingWordCount)).sort();
}

/** Returns 0 for an empty `ranking`. */
export function getBestScore(ranking: Ranking): number {
  return -((ranking[0] ?? 0) >> DOCUMENT_BITS) / SCORE_SCALE;
}

/** Returns the indexes of the documents of `ranking` that have at least `minScore`, best first. */
export function listDocuments(ranking: Ranking, minScore = 0): number[] {
  if (ranking.length === 0) return [];
  const maxSortKey = toSortKey(Math.round(minScore * SCORE_SCALE), DOCUMENT_MASK);
  const documentIndexes: number[] = [];
  ranking.forEach((sortKey) => {
    if (sortKey <= maxSortKey) documentIndexes.push(sortKey & DOCUMENT_MASK);
  });
  return documentIndexes;
}

/** Returns the indexes of the documents of `rankDocuments`. */
export function findDocuments(index: WordIndex, query: SearchQuery, maxMissingWordCount = 0): number[] {
  return listDocuments(rankDocuments(index, query, maxMissingWordCount));
}

/** Returns the indexed words that match a word of `query`. */
export function listMatchedWords(index: WordIndex, query: SearchQuery): string[] {
  return query.words
    .flatMap((word) => [...getWordMatches(index, word).factors.keys()])
    .flatMap((wordIndex) => index.words[wordIndex] ?? []);
}

export function hasWord({ words, forms }: WordIndex, word: string): boolean {
  return listExactValues(forms, word).some((wordIndex) => words[wordIndex] === word);
}
