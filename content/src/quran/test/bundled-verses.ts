import { readFileSync } from 'node:fs';

import { getAssetPath } from '../../files/node-content-reader';
import type { ArabicVerse } from '../../types/quran';
import { getNumberedItem } from '../get-numbered-item';
import { parseBundledLayout } from '../mushaf-pages';
import { listSurahs } from '../surahs';
import { getSurahFileId, PAGE_LAYOUTS_FILE_ID, parseSurahFile } from '../text-files';

const versesBySurah: Record<number, ArabicVerse[]> = {};

const readAsset = (fileId: string) => readFileSync(getAssetPath(fileId), 'utf8');

/** Reads synchronously, so that a test can use the text at module level. */
export function listBundledVerses(surah: number): ArabicVerse[] {
  return (versesBySurah[surah] ??= parseSurahFile(surah, readAsset(getSurahFileId(surah))));
}

export function listAllBundledVerses(): ArabicVerse[] {
  return listSurahs().flatMap(({ number }) => listBundledVerses(number));
}

export function getBundledVerse(surah: number, ayah: number): ArabicVerse {
  return getNumberedItem(listBundledVerses(surah), ayah, 'ayah');
}

export function getBundledLayout() {
  return parseBundledLayout(readAsset(PAGE_LAYOUTS_FILE_ID));
}
