import type { QueryWord, SearchQuery } from './search-query';
import { findPrefixRange, listCorrectedValues, listExactValues, listPrefixValues } from './sorted-index';
import { toNameKey } from './spelling';
import type { WordIndex } from './word-index';

/** The share of a word's weight that each kind of match gets. */
const MATCH_FACTORS = { exact: 1, stem: 0.9, spelling: 0.8, correction: 0.6, prefix: 0.5 };

/** A prefix that starts with the article needs one more letter. */
const MIN_PREFIX_LENGTH = 3;
const ARABIC_ARTICLE = 'ال';
/** Shorter words often sound like an unrelated word: "ship" and "sheep". */
const MIN_RESPELLED_LENGTH = 5;

/** A word that the index lacks counts like one that is in one document in twenty. */
const ABSENT_WORD_RARITY = 3;

export interface DocumentMatch {
  documentIndex: number;
  /** The mean weight of the query's words in the document, in which rare words count more. */
  score: number;
  missingWordCount: number;
}

function addFactors(factors: Map<number, number>, wordIndexes: number[], factor: number): void {
  wordIndexes.forEach((wordIndex) => {
    if (!factors.has(wordIndex)) factors.set(wordIndex, factor);
  });
}

/** Returns the best factor of each indexed word that matches the query word, by the word's index. */
function matchWord(
  { words, forms, spellings }: WordIndex,
  { text, stems, isUnknown }: QueryWord,
): Map<number, number> {
  const factors = new Map<number, number>();
  const { start, exactEnd, end } = findPrefixRange(forms.keys, text);
  for (const wordIndex of forms.values.slice(start, exactEnd))
    factors.set(wordIndex, words[wordIndex] === text ? MATCH_FACTORS.exact : MATCH_FACTORS.stem);
  stems.forEach((stem) => addFactors(factors, listExactValues(forms, stem), MATCH_FACTORS.stem));
  if (factors.size === 0 && (isUnknown || text.length >= MIN_RESPELLED_LENGTH)) {
    const key = toNameKey(text);
    const listValues = isUnknown && key.length >= MIN_RESPELLED_LENGTH ? listPrefixValues : listExactValues;
    addFactors(factors, listValues(spellings, key), MATCH_FACTORS.spelling);
  }
  if (isUnknown) addFactors(factors, listCorrectedValues(forms, text), MATCH_FACTORS.correction);
  if (text.length >= MIN_PREFIX_LENGTH + Number(text.startsWith(ARABIC_ARTICLE)))
    addFactors(factors, forms.values.slice(exactEnd, end), MATCH_FACTORS.prefix);
  return factors;
}

interface WordScores {
  /** The documents that have the word. */
  documentIndexes: number[];
  /** By document index; 0 for a document without the word. */
  scores: Uint8Array;
  rarity: number;
}

function scoreWord(index: WordIndex, factors: Map<number, number>): WordScores {
  const documentIndexes: number[] = [];
  const scores = new Uint8Array(index.documentCount);
  factors.forEach((factor, wordIndex) => {
    const postings = index.postings[wordIndex] ?? '';
    for (let offset = 0; offset < postings.length; offset += 2) {
      const documentIndex = postings.charCodeAt(offset);
      const score = factor * postings.charCodeAt(offset + 1);
      const bestScore = scores[documentIndex] ?? 0;
      if (bestScore === 0) documentIndexes.push(documentIndex);
      if (score > bestScore) scores[documentIndex] = score;
    }
  });
  const rarity =
    factors.size === 0 ? ABSENT_WORD_RARITY : Math.log(1 + index.documentCount / documentIndexes.length);
  return { documentIndexes, scores, rarity };
}

/** Returns the documents that lack at most `maxMissingWordCount` words of `query`, best first. */
export function rankDocuments(
  index: WordIndex,
  query: SearchQuery,
  maxMissingWordCount = 0,
): DocumentMatch[] {
  const wordFactors = [];
  let absentWordCount = 0;
  for (const word of query.words) {
    const factors = matchWord(index, word);
    if (factors.size === 0 && ++absentWordCount > maxMissingWordCount) return [];
    wordFactors.push(factors);
  }
  const wordScores = wordFactors
    .map((factors) => scoreWord(index, factors))
    .sort((first, second) => first.documentIndexes.length - second.documentIndexes.length);
  const totalRarity = wordScores.reduce((sum, { rarity }) => sum + rarity, 0);

  // A match has at least one of the rarest words.
  const [rarestIndexes = [], ...otherIndexes] = wordScores
    .slice(0, maxMissingWordCount + 1)
    .map(({ documentIndexes }) => documentIndexes);
  const candidates =
    otherIndexes.length === 0 ? rarestIndexes : [...new Set(rarestIndexes.concat(...otherIndexes))];
  let matches = candidates.map((documentIndex) => ({ documentIndex, score: 0, missingWordCount: 0 }));
  for (const { scores, rarity } of wordScores) {
    const share = rarity / totalRarity;
    matches.forEach((match) => {
      const score = scores[match.documentIndex];
      if (score) match.score += share * score;
      else match.missingWordCount++;
    });
    if (wordScores.length > 1)
      matches = matches.filter(({ missingWordCount }) => missingWordCount <= maxMissingWordCount);
  }
  return matches.sort(
    (first, second) => second.score - first.score || first.documentIndex - second.documentIndex,
  );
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
