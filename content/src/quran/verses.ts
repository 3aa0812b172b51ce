import { createCachedLoader, readJsonFile, type ContentReader } from '../files/content-reader';
import type { EditionText } from '../types/edition';
import type { ArabicVerse, VerseReference } from '../types/quran';
import { getNumberedItem } from './get-numbered-item';
import { toVerseIndex } from './positions';
import { SURAH_COUNT } from './quran-format';
import { DISPLAY_TEXT_FILE_ID, getSurahFileId, parseSurahFile, type SurahText } from './text-files';

const SURAH_LOADERS = Array.from({ length: SURAH_COUNT }, (_, index) =>
  createCachedLoader(async (reader) =>
    parseSurahFile(index + 1, await reader.readText(getSurahFileId(index + 1))),
  ),
);

/** Reads `surah` on the first call, and no other surah. */
export async function loadSurahText(surah: number, reader: ContentReader): Promise<SurahText> {
  return getNumberedItem(SURAH_LOADERS, surah, 'surah')(reader);
}

export async function getVerse(surah: number, ayah: number, reader: ContentReader): Promise<ArabicVerse> {
  return getNumberedItem((await loadSurahText(surah, reader)).verses, ayah, 'ayah');
}

/** Reads the display text of all verses as one file, for search results, which come from any surah. */
export function readDisplayText(reader: ContentReader): Promise<EditionText> {
  return readJsonFile(reader, DISPLAY_TEXT_FILE_ID);
}

/** Returns the verse of `reference` from `verses`, which must be consecutive and include it. */
export function selectVerse(verses: readonly ArabicVerse[], reference: VerseReference): ArabicVerse {
  const verse = verses[0] && verses[toVerseIndex(reference) - toVerseIndex(verses[0])];
  if (verse?.surah !== reference.surah || verse.ayah !== reference.ayah)
    throw new RangeError(`verses must include ${reference.surah}:${reference.ayah}`);
  return verse;
}
