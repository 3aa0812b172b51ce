import { normalizeSearchText } from '../text/normalize';
import { getConsonantKey, getSoundKey, type SearchQuery } from './search-query';
import { toConsonantKey, toSoundKey } from './spelling';

const TRIGRAM_LENGTH = 3;

// A shorter key occurs by chance across word boundaries.
const MIN_SOUND_KEY_LENGTH = 6;
export const MIN_CONSONANT_KEY_LENGTH = 5;
const MIN_PART_LENGTH = 7;
/** This many consonants identify a phrase without its vowels. */
const DISTINCT_CONSONANT_COUNT = 9;

/** Finds recited words, in Arabic or transliterated, however they are divided. It is plain JSON. */
export interface PhraseIndex {
  soundKeys: string[];
  consonantKeys: string[];
  /** For each three consecutive consonants, the indexes of their documents as character codes. */
  postings: Record<string, string>;
}

function listTrigrams(key: string): string[] {
  const trigrams = [];
  for (let end = TRIGRAM_LENGTH; end <= key.length; end++)
    trigrams.push(key.slice(end - TRIGRAM_LENGTH, end));
  return trigrams;
}

export function createPhraseIndex(texts: readonly string[]): PhraseIndex {
  const soundKeys = texts.map((text) => toSoundKey(normalizeSearchText(text)));
  const consonantKeys = soundKeys.map(toConsonantKey);
  const postings: PhraseIndex['postings'] = {};
  consonantKeys.forEach((key, documentIndex) => {
    for (const trigram of new Set(listTrigrams(key)))
      postings[trigram] = (postings[trigram] ?? '') + String.fromCharCode(documentIndex);
  });
  return { soundKeys, consonantKeys, postings };
}

/** The last search in each array of keys. A key that extends that search's key is only in its documents. */
const lastSearches = new WeakMap<string[], { key: string; documentIndexes: number[] }>();

/** Returns the shortest postings among the trigrams of `consonantKey`. */
function findRarestPostings({ postings }: PhraseIndex, consonantKey: string): string {
  let rarestPostings = '';
  for (let end = TRIGRAM_LENGTH; end <= consonantKey.length; end++) {
    const documents = postings[consonantKey.slice(end - TRIGRAM_LENGTH, end)];
    if (documents === undefined) return '';
    if (rarestPostings === '' || documents.length < rarestPostings.length) rarestPostings = documents;
  }
  return rarestPostings;
}

export function filterByKey(documentIndexes: number[], keys: string[], key: string): number[] {
  return documentIndexes.filter((documentIndex) => keys[documentIndex]?.includes(key));
}

/** Returns the documents whose entry of `keys` contains `key`, whose consonants are `consonantKey`. Do not modify the result. */
function findSubstring(index: PhraseIndex, consonantKey: string, keys: string[], key: string): number[] {
  if (consonantKey.length < TRIGRAM_LENGTH) return [];
  const lastSearch = lastSearches.get(keys);
  let documentIndexes: number[] = [];
  if (lastSearch && key.startsWith(lastSearch.key)) {
    documentIndexes = filterByKey(lastSearch.documentIndexes, keys, key);
  } else {
    const candidates = findRarestPostings(index, consonantKey);
    for (let offset = 0; offset < candidates.length; offset++) {
      const documentIndex = candidates.charCodeAt(offset);
      if (keys[documentIndex]?.includes(key)) documentIndexes.push(documentIndex);
    }
  }
  lastSearches.set(keys, { key, documentIndexes });
  return documentIndexes;
}

/** Returns the documents that have the phrase of `query`. */
export function findPhrase(index: PhraseIndex, query: SearchQuery): number[] {
  if (query.text.length < MIN_SOUND_KEY_LENGTH) return [];
  const soundKey = getSoundKey(query);
  if (soundKey.length < MIN_SOUND_KEY_LENGTH) return [];
  const consonantKey = getConsonantKey(query);
  return consonantKey.length >= DISTINCT_CONSONANT_COUNT
    ? findConsonants(index, consonantKey)
    : findSubstring(index, consonantKey, index.soundKeys, soundKey);
}

/** Returns the documents that contain `consonantKey`, with any vowels. */
export function findConsonants(index: PhraseIndex, consonantKey: string): number[] {
  if (consonantKey.length < MIN_CONSONANT_KEY_LENGTH) return [];
  return findSubstring(index, consonantKey, index.consonantKeys, consonantKey);
}

/** Halves `consonantKey` until a part matches: for a long phrase with an error, or one that spans documents. */
export function findPhraseParts(index: PhraseIndex, consonantKey: string): number[] {
  const middle = Math.floor(consonantKey.length / 2);
  if (middle < MIN_PART_LENGTH) return [];
  return [consonantKey.slice(0, middle), consonantKey.slice(middle)].flatMap((part) => {
    const documentIndexes = findConsonants(index, part);
    return documentIndexes.length > 0 ? documentIndexes : findPhraseParts(index, part);
  });
}
