import { getNumberedItem } from './get-numbered-item';
import type { EditionName } from './quran-format';

type SurahLoaders = (() => string[])[];

const EDITION_LOADERS: Record<EditionName, () => SurahLoaders> = {
  display: () => require('../../generated/quran/display/loaders.js'),
  standard: () => require('../../generated/quran/standard/loaders.js'),
  translation: () => require('../../generated/quran/translation/loaders.js'),
  transliteration: () => require('../../generated/quran/transliteration/loaders.js'),
  muyassar: () => require('../../generated/quran/muyassar/loaders.js'),
  jalalayn: () => require('../../generated/quran/jalalayn/loaders.js'),
};

/** Loads the entries of `surah` in `edition`, and no other surah. */
export function loadSurahEntries(edition: EditionName, surah: number): readonly string[] {
  return getNumberedItem(EDITION_LOADERS[edition](), surah, 'surah')();
}

export function getEditionEntry(edition: EditionName, surah: number, ayah: number): string {
  return getNumberedItem(loadSurahEntries(edition, surah), ayah, 'ayah');
}
