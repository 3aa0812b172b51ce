import type { Surah, VerseReference } from '../types/quran';

export const SURAH_COUNT = 114;
export const VERSE_COUNT = 6236;
export const JUZ_COUNT = 30;
export const QUARTERS_PER_HIZB = 4;
export const QUARTER_COUNT = 240;
export const LINES_PER_PAGE = 15;
export const AYAT_AL_KURSI: VerseReference = { surah: 2, ayah: 255 };

/** A verse index is the zero-based position of a verse in the whole Quran. */
export interface QuranMetadata {
  surahs: Surah[];
  surahStartIndexes: number[];
  juzStartIndexes: number[];
  quarterStartIndexes: number[];
  /** A ruku is a passage on one subject. */
  rukuStartIndexes: number[];
  pageStartIndexes: number[];
  /** The pages of the 1405 AH print, in which version 1 of a stored khatmah counts. */
  pageStartIndexes1405: number[];
  sajdaIndexes: number[];
}

/** The first two pages are illuminated, and have eight centered lines. */
export function isOpeningPage(page: number): boolean {
  return page <= 2;
}

/** Splits display text into words. The hizb mark (U+06DE) stays with the word after it. */
export function splitMushafWords(text: string): string[] {
  return text.match(/(\u06de\s)?\S+/g) ?? [];
}
