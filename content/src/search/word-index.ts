import type { Language } from '../types/language';
import { createWordAnalyzer, splitWords } from './language-rules';
import { createSortedIndex, type SortedIndex } from './sorted-index';
import { toNameKey } from './spelling';

export interface SearchField {
  text: string;
  /** An integer from 10 to 100. */
  weight: number;
}

/** An inverted index that is plain JSON. A document or word is identified by its array index. */
export interface WordIndex {
  documentCount: number;
  words: string[];
  /** For each word, two character codes for each of its documents: the document's index and the word's weight. */
  postings: string[];
  /** From each word and stem to the word's index. */
  forms: SortedIndex<number>;
  /** From `toNameKey` of each word to the word's index. */
  spellings: SortedIndex<number>;
}

/** Returns the highest weight of each word in `fields`. */
function collectWeights(fields: SearchField[]): Map<string, number> {
  const weights = new Map<string, number>();
  for (const { text, weight } of fields) {
    for (const word of splitWords(text)) weights.set(word, Math.max(weight, weights.get(word) ?? 0));
  }
  return weights;
}

/** Indexes up to 65,536 `documents`. */
export function createWordIndex(documents: SearchField[][], language: Language): WordIndex {
  const postingsByWord = new Map<string, string>();
  documents.forEach((fields, documentIndex) => {
    collectWeights(fields).forEach((weight, word) => {
      postingsByWord.set(word, (postingsByWord.get(word) ?? '') + String.fromCharCode(documentIndex, weight));
    });
  });
  const words = [...postingsByWord.keys()];
  const { listIndexKeys } = createWordAnalyzer(language);
  return {
    documentCount: documents.length,
    words,
    postings: [...postingsByWord.values()],
    forms: createSortedIndex(
      words.flatMap((word, wordIndex) =>
        listIndexKeys(word).map((key): [string, number] => [key, wordIndex]),
      ),
    ),
    spellings: createSortedIndex(words.map((word, wordIndex) => [toNameKey(word), wordIndex])),
  };
}
