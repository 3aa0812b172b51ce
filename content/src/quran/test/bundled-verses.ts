import { readFileSync } from 'node:fs';

import { getAssetPath } from '../../files/node-content-reader';
import type { ArabicVerse } from '../../types/quran';
import { getNumberedItem } from '../get-numbered-item';
import { listSurahs } from '../surahs';
import { getSurahFileId, joinSurahs, parseSurahFile, type SurahText } from '../text-files';

const textsBySurah: Record<number, SurahText> = {};

/** Reads synchronously, so that a test can use the text at module level. */
function getSurahText(surah: number): SurahText {
  return (textsBySurah[surah] ??= parseSurahFile(
    surah,
    readFileSync(getAssetPath(getSurahFileId(surah)), 'utf8'),
  ));
}

export function getWholeText(): SurahText {
  return joinSurahs(listSurahs().map(({ number }) => getSurahText(number)));
}

export function listBundledVerses(surah: number): ArabicVerse[] {
  return getSurahText(surah).verses;
}

export function listAllBundledVerses(): ArabicVerse[] {
  return getWholeText().verses;
}

export function getBundledVerse(surah: number, ayah: number): ArabicVerse {
  return getNumberedItem(listBundledVerses(surah), ayah, 'ayah');
}
