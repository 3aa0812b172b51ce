import { readBundledLayout } from '@remembrance/content/quran/mushaf-pages';
import { getPageStart, toVerseReference } from '@remembrance/content/quran/positions';
import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';
import { loadSurahVerses, readDisplayText, selectVerse } from '@remembrance/content/quran/verses';
import type { Pagination } from '@remembrance/content/types/mushaf';
import type { ArabicVerse, VerseReference } from '@remembrance/content/types/quran';

import { createAtomFamily } from '../core/atom-family';
import { createContentAtom } from '../core/content-atom';
import { combineResourceAtoms, type ResourceAtom } from '../core/resource-atom';

export const getSurahVersesAtom = createAtomFamily((surah: number) =>
  createContentAtom(`surah=${surah}`, (reader) => loadSurahVerses(surah, reader)),
);

/** The display text of all verses, so that a search result does not wait for its surah. */
export const displayTextAtom = createContentAtom('the display text', readDisplayText);

export const bundledLayoutAtom = createContentAtom('the page layouts', readBundledLayout);

/** Creates an atom of the verse of each of `references`, which loads only their surahs. */
export function createVersesAtom(references: readonly VerseReference[]): ResourceAtom<ArabicVerse[]> {
  return combineResourceAtoms(
    references.map(({ surah }) => getSurahVersesAtom(surah)),
    (...surahs) => references.map((reference, index) => selectVerse(surahs[index] ?? [], reference)),
  );
}

/** Creates an atom of all verses of the surahs that are on `page`. */
export function createPageSurahsAtom(page: number, pagination: Pagination): ResourceAtom<ArabicVerse[]> {
  const firstSurah = getPageStart(page, pagination).surah;
  const lastSurah = toVerseReference((pagination.pageStartIndexes[page] ?? VERSE_COUNT) - 1).surah;
  const surahAtoms = Array.from({ length: lastSurah - firstSurah + 1 }, (_, index) =>
    getSurahVersesAtom(firstSurah + index),
  );
  return combineResourceAtoms(surahAtoms, (...surahs) => surahs.flat());
}
