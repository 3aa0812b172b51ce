import type { ArabicVerse } from '../types/quran';

export const DISPLAY_TEXT_FILE_ID = 'quran/display-text.json';
export const PAGE_LAYOUTS_FILE_ID = 'quran/page-layouts.json';

/** One verse in a generated file. */
export type VerseEncodings = [text: string, standardText: string];

/** The file has the `VerseEncodings` of each verse of `surah`. */
export function getSurahFileId(surah: number): string {
  return `quran/surahs/${surah}.json`;
}

export function parseSurahFile(surah: number, json: string): ArabicVerse[] {
  const entries: VerseEncodings[] = JSON.parse(json);
  return entries.map(([text, standardText], index) => ({ surah, ayah: index + 1, text, standardText }));
}
