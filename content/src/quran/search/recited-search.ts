import { findPhraseRange, findRecitedWordRanges } from '../../search/match-ranges';
import { listMatchedWords } from '../../search/match-words';
import {
  filterByKey,
  findConsonants,
  findPhrase,
  findPhraseParts,
  type PhraseIndex,
} from '../../search/phrase-index';
import { getConsonantKey, getSoundKey, type SearchQuery } from '../../search/search-query';
import type { WordIndex } from '../../search/word-index';
import type { TextRange } from '../../types/quran';

/** Dagger alif, alif wasla and the Quranic annotation signs: the query has the long vowels of the mushaf. */
const UTHMANI_MARKS = /[\u0653-\u065e\u0670\u0671\u06d6-\u06ed]/;

// The find functions search the Arabic text or the transliteration. `wordMatches` are the verses with all words of
// the query. Each returns verse indexes, best first, with repetitions.

function findWithAnyVowels(phrases: PhraseIndex, query: SearchQuery, wordMatches: number[]): number[] {
  const consonantKey = getConsonantKey(query);
  return filterByKey(wordMatches, phrases.consonantKeys, consonantKey).concat(
    findConsonants(phrases, consonantKey),
  );
}

export function findExactMatches(phrases: PhraseIndex, query: SearchQuery, wordMatches: number[]): number[] {
  const orderedMatches =
    query.allWords.length === 1
      ? wordMatches
      : filterByKey(wordMatches, phrases.soundKeys, getSoundKey(query));
  return orderedMatches.concat(
    findPhrase(phrases, query),
    UTHMANI_MARKS.test(query.input) ? findWithAnyVowels(phrases, query, wordMatches) : [],
  );
}

export function findLooseMatches(phrases: PhraseIndex, query: SearchQuery, wordMatches: number[]): number[] {
  const phraseMatches = findWithAnyVowels(phrases, query, wordMatches);
  if (phraseMatches.length > 0) return phraseMatches;
  return wordMatches.length > 0 ? wordMatches : findPhraseParts(phrases, getConsonantKey(query));
}

export function listRecitedRanges(text: string, words: WordIndex, query: SearchQuery): TextRange[] {
  const wordRanges = findRecitedWordRanges(text, listMatchedWords(words, query));
  if (query.allWords.length === 1 && wordRanges.length > 0) return wordRanges;
  const phraseRange = findPhraseRange(text, getConsonantKey(query));
  return phraseRange ? [phraseRange] : wordRanges;
}
