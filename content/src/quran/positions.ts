import { findLowerBound } from '../search/sorted-index';
import type { Pagination } from '../types/mushaf';
import type { VerseReference } from '../types/quran';
import { getNumberedItem } from './get-numbered-item';
import { QUARTERS_PER_HIZB, VERSE_COUNT } from './quran-format';
import { listSurahs, loadQuranMetadata } from './surahs';

/** Returns the one-based number of the section that contains `verseIndex`. */
function findSectionNumber(startIndexes: number[], verseIndex: number): number {
  return findLowerBound(startIndexes, verseIndex + 1);
}

export function isValidReference({ surah, ayah }: VerseReference): boolean {
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= (listSurahs()[surah - 1]?.verseCount ?? 0);
}

/** Here and below, `pagination` defaults to the Madinah mushaf. */
export function isValidPage(page: number, pagination: Pagination = loadQuranMetadata()): boolean {
  return page >= 1 && page <= pagination.pageStartIndexes.length;
}

/** Returns the zero-based position of the verse in the whole Quran. */
export function toVerseIndex({ surah, ayah }: VerseReference): number {
  return getNumberedItem(loadQuranMetadata().surahStartIndexes, surah, 'surah') + ayah - 1;
}

export function toVerseReference(verseIndex: number): VerseReference {
  const surah = findSectionNumber(loadQuranMetadata().surahStartIndexes, verseIndex);
  return { surah, ayah: verseIndex - toVerseIndex({ surah, ayah: 1 }) + 1 };
}

/** Returns the next or previous verse, across surahs, or null at either end of the Quran. */
export function getAdjacentVerse(reference: VerseReference, offset: 1 | -1): VerseReference | null {
  const verseIndex = toVerseIndex(reference) + offset;
  return verseIndex >= 0 && verseIndex < VERSE_COUNT ? toVerseReference(verseIndex) : null;
}

export function getPageNumber(
  reference: VerseReference,
  pagination: Pagination = loadQuranMetadata(),
): number {
  return findSectionNumber(pagination.pageStartIndexes, toVerseIndex(reference));
}

export function getJuzNumber(reference: VerseReference): number {
  return findSectionNumber(loadQuranMetadata().juzStartIndexes, toVerseIndex(reference));
}

export function getPageStart(page: number, pagination: Pagination = loadQuranMetadata()): VerseReference {
  return toVerseReference(getNumberedItem(pagination.pageStartIndexes, page, 'page'));
}

export function getJuzStart(juz: number): VerseReference {
  return toVerseReference(getNumberedItem(loadQuranMetadata().juzStartIndexes, juz, 'juz'));
}

/** Returns the hizb quarter of the verse, from 1 to 240. */
export function getQuarterNumber(reference: VerseReference): number {
  return findSectionNumber(loadQuranMetadata().quarterStartIndexes, toVerseIndex(reference));
}

export function getQuarterStart(quarter: number): VerseReference {
  return toVerseReference(getNumberedItem(loadQuranMetadata().quarterStartIndexes, quarter, 'quarter'));
}

/** Returns the hizb quarter that starts on `page`, or null. */
export function findPageQuarter(page: number, { pageStartIndexes }: Pagination): number | null {
  const quarterIndex = loadQuranMetadata().quarterStartIndexes.findIndex(
    (verseIndex) => findSectionNumber(pageStartIndexes, verseIndex) === page,
  );
  return quarterIndex === -1 ? null : quarterIndex + 1;
}

/** Returns the hizb of `quarter`, and the number of that hizb's quarters that precede it. */
export function toHizbPosition(quarter: number): { hizb: number; quarterOffset: number } {
  return { hizb: Math.ceil(quarter / QUARTERS_PER_HIZB), quarterOffset: (quarter - 1) % QUARTERS_PER_HIZB };
}

export function isSajdaVerse(reference: VerseReference): boolean {
  return loadQuranMetadata().sajdaIndexes.includes(toVerseIndex(reference));
}
