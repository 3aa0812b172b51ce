import type { Verse } from '../types/quran';
import { getEditionEntry } from './editions';
import { getSurah } from './surahs';

export function getVerse(surah: number, ayah: number): Verse {
  return { surah, ayah, text: getEditionEntry('display', surah, ayah) };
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
  return getEditionEntry('standard', surah, ayah);
}

/** Returns the Saheeh International translation. */
export function getTranslation(surah: number, ayah: number): string {
  return getEditionEntry('translation', surah, ayah);
}

export function getTransliteration(surah: number, ayah: number): string {
  return getEditionEntry('transliteration', surah, ayah);
}
