import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';
import { loadQuranMetadata } from '@remembrance/content/quran/surahs';
import type { Pagination } from '@remembrance/content/types/mushaf';

import type { PageRange } from '../../domain/khatmah/khatmah-plan';
import type { QuranDivisions } from '../../domain/khatmah/portion-end';

export function createDivisions({ pageStartIndexes }: Pagination = loadQuranMetadata()): QuranDivisions {
  const { juzStartIndexes, surahStartIndexes, quarterStartIndexes, rukuStartIndexes } = loadQuranMetadata();
  return {
    pageBoundaries: [...pageStartIndexes, VERSE_COUNT],
    juzBoundaries: [...juzStartIndexes, VERSE_COUNT],
    breakGroups: [juzStartIndexes, surahStartIndexes, quarterStartIndexes, rukuStartIndexes],
  };
}

export function getPageRange(page: number, { pageStartIndexes }: Pagination): PageRange {
  return { start: pageStartIndexes[page - 1] ?? 0, end: pageStartIndexes[page] ?? VERSE_COUNT };
}
