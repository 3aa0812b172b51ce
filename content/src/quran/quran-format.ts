import type { Surah, TafsirId, VerseReference } from '../types/quran';

export const SURAH_COUNT = 114;
export const VERSE_COUNT = 6236;
export const JUZ_COUNT = 30;
export const LINES_PER_PAGE = 15;
export const AYAT_AL_KURSI: VerseReference = { surah: 2, ayah: 255 };

/** A text with one entry per verse, stored as one JSON array per surah. */
export type EditionName = 'display' | 'standard' | 'translation' | 'transliteration' | TafsirId;

/** A verse index is the zero-based position of a verse in the whole Quran. */
export interface QuranMetadata {
  surahs: Surah[];
  surahStartIndexes: number[];
  juzStartIndexes: number[];
  pageStartIndexes: number[];
  sajdaIndexes: number[];
}

/**
 * One mushaf line. A token is a word or a verse ornament; the lines of a page consume its tokens in order.
 * Each page is stored as a JSON string, which takes less bytecode than its objects would.
 */
export type LineLayout =
  | [kind: 'banner' | 'basmala', surah: number]
  | [kind: 'justified' | 'centered', tokenCount: number, widthEm: number];

/** The first two pages are illuminated, and have eight centered lines. */
export function isOpeningPage(page: number): boolean {
  return page <= 2;
}

/** Splits display text into words. The hizb mark (U+06DE) stays with the word after it. */
export function splitMushafWords(text: string): string[] {
  return text.match(/(\u06de\s)?\S+/g) ?? [];
}

/** The modern spellings of each normalized Uthmani word that differs from them. */
export type ModernSpellings = Record<string, string[]>;
