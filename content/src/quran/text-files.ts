import type { ArabicVerse } from '../types/quran';

export const DISPLAY_TEXT_FILE_ID = 'quran/display-text.json';

/** One verse in a generated file. */
export type VerseEncodings = [text: string, standardText: string];

/** It has what both the verse list and the mushaf need, so that a switch between them reads nothing. */
export interface SurahFile {
  verses: VerseEncodings[];
  /** By page number, the elements of `MushafLayout.pages` for the Madinah pages whose first verse is in the surah. */
  pageLayouts: Record<number, string>;
}

export interface SurahText extends Omit<SurahFile, 'verses'> {
  verses: ArabicVerse[];
}

export function getSurahFileId(surah: number): string {
  return `quran/surahs/${surah}.json`;
}

export function parseSurahFile(surah: number, json: string): SurahText {
  const { verses, pageLayouts }: SurahFile = JSON.parse(json);
  return {
    verses: verses.map(([text, standardText], index) => ({ surah, ayah: index + 1, text, standardText })),
    pageLayouts,
  };
}

/** `surahs` must be consecutive and in order. */
export function joinSurahs(surahs: SurahText[]): SurahText {
  return {
    verses: surahs.flatMap(({ verses }) => verses),
    pageLayouts: Object.assign({}, ...surahs.map(({ pageLayouts }) => pageLayouts)),
  };
}
