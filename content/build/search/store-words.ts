import { findPhrase, type PhraseIndex } from '../../src/search/phrase-index';
import { createQueryParser } from '../../src/search/search-query';
import { encodeStoredScores, toDocumentList, type StoredWords } from '../../src/search/stored-words';
import { toWordIndex, type WordIndexFile } from '../../src/search/word-index';
import { getNameKey, getWordMatches } from '../../src/search/word-matches';
import type { Language } from '../../src/types/language';

/** Most prefixes have fewer matches. They are quick to rank, and storing them too would greatly enlarge the file. */
const MIN_STORED_MATCH_COUNT = 4;

/** Returns each start of `key`, including `key`. */
function listPrefixes(key: string): string[] {
  return Array.from(key, (_, index) => key.slice(0, index + 1));
}

/**
 * Adds the `storedWords` of each frequent word, stem and prefix of `file`. None of them is corrected, so their
 * matches do not depend on the other indexes that a query runs on.
 */
export function storeWords(file: WordIndexFile, phrases: PhraseIndex, language: Language): WordIndexFile {
  const index = toWordIndex(file);
  const parseQuery = createQueryParser(language, [index]);
  const prefixes = new Set(file.forms.keys.flatMap(listPrefixes));
  const storedWords: StoredWords = {};
  for (const prefix of prefixes) {
    const query = parseQuery(prefix);
    for (const word of query.words) {
      const matches = getWordMatches(index, word);
      if (matches.documentIndexes.length < MIN_STORED_MATCH_COUNT) continue;
      storedWords[word.text] = {
        ...encodeStoredScores(matches),
        phraseMatches: toDocumentList(findPhrase(phrases, query)),
        nameKey: getNameKey(word),
        stems: word.stems,
      };
    }
  }
  return { ...file, storedWords };
}
