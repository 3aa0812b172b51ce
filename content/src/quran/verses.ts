import type { Verse } from '../types/quran';
import { getNumberedItem } from './get-numbered-item';
import { getSurah } from './surahs';

const SURAH_LOADERS: Record<'display' | 'standard', () => (() => string[])[]> = {
  display: () => require('../../generated/quran/display/loaders.js'),
  standard: () => require('../../generated/quran/standard/loaders.js'),
};

/** Loads `surah` in `encoding`, and no other surah. */
function getVerseText(encoding: keyof typeof SURAH_LOADERS, surah: number, ayah: number): string {
  const loadSurah = getNumberedItem(SURAH_LOADERS[encoding](), surah, 'surah');
  return getNumberedItem(loadSurah(), ayah, 'ayah');
}

export function getVerse(surah: number, ayah: number): Verse {
  return { surah, ayah, text: getVerseText('display', surah, ayah) };
}

/** Returns the verses of `surah` from `firstAyah` to `lastAyah`, inclusive. */
export function listVerses(surah: number, firstAyah = 1, lastAyah = getSurah(surah).verseCount): Verse[] {
  return Array.from({ length: lastAyah - firstAyah + 1 }, (_, index) => getVerse(surah, firstAyah + index));
}

/** Returns the basmala in the display encoding. */
export function getBasmala(): string {
  return getVerse(1, 1).text;
}

/** Returns the verse in standard Unicode, for any font: sharing, copying, notifications and widgets. */
export function getStandardText(surah: number, ayah: number): string {
  return getVerseText('standard', surah, ayah);
}
