import type { Surah } from '../types/quran';
import { getNumberedItem } from './get-numbered-item';
import type { QuranMetadata } from './quran-format';

export function loadQuranMetadata(): QuranMetadata {
  return require('../../generated/quran/metadata.json');
}

export function listSurahs(): readonly Surah[] {
  return loadQuranMetadata().surahs;
}

export function getSurah(surah: number): Surah {
  return getNumberedItem(listSurahs(), surah, 'surah');
}

/** Whether a basmala precedes verse 1. It is verse 1 itself in Al-Fatihah, and At-Tawbah has none. */
export function hasOpeningBasmala(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}
