import type { RecitedTextIndex } from '../../search/index-files';
import { findPhraseRange, findRecitedWordRanges } from '../../search/match-ranges';
import { findDocuments, listMatchedWords } from '../../search/match-words';
import { findConsonants, findPhrase, findPhraseParts } from '../../search/phrase-index';
import type { SearchQuery } from '../../search/search-query';
import type { WordIndex } from '../../search/word-index';
import type { TextRange } from '../../types/quran';

/** Dagger alif, alif wasla and the Quranic annotation signs: the query has the long vowels of the mushaf. */
const UTHMANI_MARKS = /[\u0653-\u065e\u0670\u0671\u06d6-\u06ed]/;

/** Each function returns verse indexes, best first, with repetitions. */
interface RecitedSearch {
  findExactMatches: () => number[];
  findLooseMatches: () => number[];
}

/** Searches the Arabic text or the transliteration. */
export function createRecitedSearch({ words, phrases }: RecitedTextIndex, query: SearchQuery): RecitedSearch {
  const { soundKey, consonantKey } = query;
  const wordMatches = findDocuments(words, query);
  const filterByKey = (keys: string[], key: string): number[] =>
    wordMatches.filter((verseIndex) => keys[verseIndex]?.includes(key));
  const findWithAnyVowels = (): number[] =>
    filterByKey(phrases.consonantKeys, consonantKey).concat(findConsonants(phrases, consonantKey));
  return {
    findExactMatches() {
      const orderedMatches =
        query.allWords.length === 1 ? wordMatches : filterByKey(phrases.soundKeys, soundKey);
      return orderedMatches.concat(
        findPhrase(phrases, query),
        UTHMANI_MARKS.test(query.input) ? findWithAnyVowels() : [],
      );
    },
    findLooseMatches() {
      const phraseMatches = findWithAnyVowels();
      if (phraseMatches.length > 0) return phraseMatches;
      return wordMatches.length > 0 ? wordMatches : findPhraseParts(phrases, consonantKey);
    },
  };
}

export function listRecitedRanges(text: string, words: WordIndex, query: SearchQuery): TextRange[] {
  const wordRanges = findRecitedWordRanges(text, listMatchedWords(words, query));
  if (query.allWords.length === 1 && wordRanges.length > 0) return wordRanges;
  const phraseRange = findPhraseRange(text, query.consonantKey);
  return phraseRange ? [phraseRange] : wordRanges;
}
