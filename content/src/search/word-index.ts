import type { Language } from '../types/language';
import { createDictionaryFile, toDictionary, type Dictionary, type DictionaryFile } from './dictionary';
import { createWordAnalyzer, splitWords } from './language-rules';
import { encodePostings, type Postings } from './postings';
import { createSortedIndex, type SortedIndex } from './sorted-index';
import { toNameKey } from './spelling';
import type { StoredWords } from './stored-words';

export interface SearchField {
  text: string;
  /** An integer from 10 to 100. */
  weight: number;
}

/** An inverted index that is plain JSON. A document or word is identified by its array index. */
export interface WordIndexFile {
  documentCount: number;
  words: string[];
  /** By word index. */
  postings: Postings[];
  /** From each word and stem to the word's index. */
  forms: DictionaryFile<number>;
  /** From `toNameKey` of each word to the word's index. */
  spellings: SortedIndex<number>;
  /** Query words that need no lookup in the fields above. */
  storedWords?: StoredWords;
}

/** A `WordIndexFile` that is ready for lookups. */
export interface WordIndex extends WordIndexFile {
  forms: Dictionary<number>;
}

/** Returns the highest weight of each word in `fields`. */
function collectWeights(fields: SearchField[]): Map<string, number> {
  const weights = new Map<string, number>();
  for (const { text, weight } of fields) {
    for (const word of splitWords(text)) weights.set(word, Math.max(weight, weights.get(word) ?? 0));
  }
  return weights;
}

export function createWordIndexFile(documents: SearchField[][], language: Language): WordIndexFile {
  const postingsByWord = new Map<string, Map<number, number[]>>();
  documents.forEach((fields, documentIndex) => {
    collectWeights(fields).forEach((weight, word) => {
      const postings = postingsByWord.get(word) ?? new Map<number, number[]>();
      const documentIndexes = postings.get(weight) ?? [];
      documentIndexes.push(documentIndex);
      postingsByWord.set(word, postings.set(weight, documentIndexes));
    });
  });
  const words = [...postingsByWord.keys()];
  const { listIndexKeys } = createWordAnalyzer(language);
  return {
    documentCount: documents.length,
    words,
    postings: [...postingsByWord.values()].map(encodePostings),
    forms: createDictionaryFile(
      words.flatMap((word, wordIndex) =>
        listIndexKeys(word).map((key): [string, number] => [key, wordIndex]),
      ),
    ),
    spellings: createSortedIndex(words.map((word, wordIndex) => [toNameKey(word), wordIndex])),
  };
}

export function toWordIndex(file: WordIndexFile): WordIndex {
  const { documentCount, words, postings, forms, spellings, storedWords } = file;
  return { documentCount, words, postings, forms: toDictionary(forms), spellings, storedWords };
}

export function createWordIndex(documents: SearchField[][], language: Language): WordIndex {
  return toWordIndex(createWordIndexFile(documents, language));
}
