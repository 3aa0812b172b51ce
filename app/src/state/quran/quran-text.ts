import { getPageStart, toVerseReference } from '@remembrance/content/quran/positions';
import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';
import { joinSurahs, type SurahText } from '@remembrance/content/quran/text-files';
import { loadSurahText, readDisplayText, selectVerse } from '@remembrance/content/quran/verses';
import type { Pagination } from '@remembrance/content/types/mushaf';
import type { ArabicVerse, VerseReference } from '@remembrance/content/types/quran';

import { createAtomFamily } from '../core/atom-family';
import { createContentAtom } from '../core/content-atom';
import { combineResourceAtoms, type ResourceAtom } from '../core/resource-atom';

const getSurahTextAtom = createAtomFamily((surah: number) =>
  createContentAtom(`surah=${surah}`, (reader) => loadSurahText(surah, reader)),
);

export const getSurahVersesAtom = createAtomFamily((surah: number) =>
  combineResourceAtoms([getSurahTextAtom(surah)], ({ verses }) => verses),
);

/** The display text of all verses, so that a search result does not wait for its surah. */
export const displayTextAtom = createContentAtom('the display text', readDisplayText);

/** Creates an atom of the verse of each of `references`, which loads only their surahs. */
export function createVersesAtom(references: readonly VerseReference[]): ResourceAtom<ArabicVerse[]> {
  return combineResourceAtoms(
    references.map(({ surah }) => getSurahVersesAtom(surah)),
    (...surahs) => references.map((reference, index) => selectVerse(surahs[index] ?? [], reference)),
  );
}

/** Creates an atom of the whole text of the surahs that are on `page`. */
export function createPageSurahsAtom(page: number, pagination: Pagination): ResourceAtom<SurahText> {
  const firstSurah = getPageStart(page, pagination).surah;
  const lastSurah = toVerseReference((pagination.pageStartIndexes[page] ?? VERSE_COUNT) - 1).surah;
  const surahAtoms = Array.from({ length: lastSurah - firstSurah + 1 }, (_, index) =>
    getSurahTextAtom(firstSurah + index),
  );
  return combineResourceAtoms(surahAtoms, (...surahs) => joinSurahs(surahs));
}
