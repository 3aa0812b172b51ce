import { readBundledText } from '../editions/edition-text';
import { createCachedLoader, type ContentReader } from '../files/content-reader';
import { normalizeSearchText } from '../text/normalize';
import type { EditionText } from '../types/edition';
import type { TextRange, VerseMatch } from '../types/quran';
import { toVerseIndex, toVerseReference } from './positions';
import type { ModernSpellings } from './quran-format';
import { getVerse } from './verses';

export const SEARCHED_TRANSLATION_ID = 'en-sahih';

/** The longest verse has about 1,200 characters in Arabic and 1,400 in English. */
export const MAX_QUERY_LENGTH = 2000;

const ARABIC_WORDS = /[\u0621-\u064a]+/g;
const ENGLISH_WORDS = /[a-z]+/g;

/** Dagger alif, alif wasla and the Quranic annotation signs, which no modern spelling needs. */
const UTHMANI_MARKS = /[\u0653-\u065e\u0670\u0671\u06d6-\u06ed]/;

/** Normalized spellings that people type, each with the spelling of the search text. */
const TYPED_SPELLINGS = [
  ['سموات', 'سماوات'],
  ['رحمان', 'رحمن'],
  ['داود', 'داوود'],
  ['اسحق', 'اسحاق'],
  ['رووف', 'رءوف'],
  ['مسوول', 'مسيول'],
  ['فادرتم', 'فاداراتم'],
] as const;

function loadSearchTexts(): string[] {
  return require('../../generated/quran/search/arabic.json');
}

interface SearchCorpus {
  field: VerseMatch['field'];
  texts: EditionText;
}

/** Returns the verse in normalized modern spelling, with one word for each word of its display text. */
export function getSearchText(surah: number, ayah: number): string {
  return String(loadSearchTexts()[toVerseIndex({ surah, ayah })]);
}

/** Returns the verses whose `field` matches every regular expression in `patternSources`. */
function findMatches({ field, texts }: SearchCorpus, patternSources: string[]): VerseMatch[] {
  const patterns = [...new Set(patternSources)].map(
    (source) => new RegExp(source, field === 'text' ? '' : 'i'),
  );
  const matches: VerseMatch[] = [];
  texts.forEach((text, verseIndex) => {
    if (patterns.every((pattern) => pattern.test(text)))
      matches.push({ ...toVerseReference(verseIndex), field, searchedText: text, patterns });
  });
  return matches;
}

/** Matches `wordPatterns` as a phrase or, if no verse has that phrase, in any order. */
function findWords(corpus: SearchCorpus, wordPatterns: string[], separatorPattern: string): VerseMatch[] {
  const phraseMatches = findMatches(corpus, [wordPatterns.join(separatorPattern)]);
  return phraseMatches.length > 0 || wordPatterns.length === 1
    ? phraseMatches
    : findMatches(corpus, wordPatterns);
}

function toModernWordPattern(word: string): string {
  return TYPED_SPELLINGS.reduce((result, [typed, indexed]) => result.replace(typed, indexed), word);
}

function toUthmaniWordPattern(word: string): string {
  const modernSpellings: ModernSpellings = require('../../generated/quran/search/modern-spellings.json');
  return `(?:${[toModernWordPattern(word), ...(modernSpellings[word] ?? [])].join('|')})`;
}

/** Uthmani spellings apply only where needed, because some are also modern words with another meaning. */
function searchArabic(words: string[], hasUthmaniMarks: boolean): VerseMatch[] {
  const corpus: SearchCorpus = { field: 'text', texts: loadSearchTexts() };
  // The space is optional because spellings differ in where they join words.
  const modernMatches = hasUthmaniMarks ? [] : findWords(corpus, words.map(toModernWordPattern), ' ?');
  return modernMatches.length > 0 ? modernMatches : findWords(corpus, words.map(toUthmaniWordPattern), ' ?');
}

/** Each word matches the start of a word, with or without apostrophes: "quran" finds "Qur'an". */
function searchEnglish(words: string[], translation: EditionText): VerseMatch[] {
  return findWords(
    { field: 'translation', texts: translation },
    words.map((word) => `\\b${[...word].join("'?")}`),
    '\\W+',
  );
}

/** Returns every verse whose Arabic text or English `translation` matches `query`, in mushaf order. */
export function findVerseMatches(query: string, translation: EditionText): VerseMatch[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const normalizedQuery = normalizeSearchText(query);
  const arabicWords = normalizedQuery.match(ARABIC_WORDS);
  if (arabicWords) return searchArabic(arabicWords, UTHMANI_MARKS.test(query));
  const englishWords = normalizedQuery.match(ENGLISH_WORDS);
  return englishWords ? searchEnglish(englishWords, translation) : [];
}

const loadSearchedTranslation = createCachedLoader((reader) =>
  readBundledText(SEARCHED_TRANSLATION_ID, reader),
);

export async function searchVerses(query: string, reader: ContentReader): Promise<VerseMatch[]> {
  return findVerseMatches(query, await loadSearchedTranslation(reader));
}

function findRanges(text: string, patterns: RegExp[]): TextRange[] {
  const anyPattern = new RegExp(patterns.map((pattern) => pattern.source).join('|'), 'gi');
  return [...text.matchAll(anyPattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/**
 * Returns the ordered, disjoint ranges of `match` in the display text or translation. Arabic ranges are whole
 * words, because a style change inside a word breaks its joining on phones.
 */
export function listMatchRanges(match: VerseMatch): TextRange[] {
  const { surah, ayah, field, searchedText, patterns } = match;
  const searchRanges = findRanges(searchedText, patterns);
  if (field === 'translation') return searchRanges;

  const isWordMatched = findRanges(searchedText, [/[^ ]+/]).map((word) =>
    searchRanges.some((range) => range.start < word.end && word.start < range.end),
  );
  return findRanges(getVerse(surah, ayah).text, [/[^ ]+/])
    .map(({ start, end }, index) => ({ start, end: isWordMatched[index + 1] ? end + 1 : end }))
    .filter((_, index) => isWordMatched[index]);
}
