import { toVerseIndex } from '@remembrance/content/quran/positions';
import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';
import { getSurah, loadQuranMetadata } from '@remembrance/content/quran/surahs';
import type { Pagination } from '@remembrance/content/types/mushaf';

import { countPages } from '../../domain/khatmah/portion-end';
import type { VerseSpan } from '../../domain/memorization/memorized-spans';
import type { Passage } from '../../domain/recitation/passage-sequence';
import { createDivisions } from '../khatmah/quran-divisions';

export function getPassageSpan({ surah, firstAyah, lastAyah }: Passage): VerseSpan {
  return {
    start: toVerseIndex({ surah, ayah: firstAyah }),
    end: toVerseIndex({ surah, ayah: lastAyah }) + 1,
  };
}

export function getSurahSpan(surah: number): VerseSpan {
  return getPassageSpan({ surah, firstAyah: 1, lastAyah: getSurah(surah).verseCount });
}

export function getJuzSpan(juz: number): VerseSpan {
  const [start = 0, end = VERSE_COUNT] = loadQuranMetadata().juzStartIndexes.slice(juz - 1, juz + 1);
  return { start, end };
}

/** Returns the number of pages, with a fraction, that `spans` fill. */
export function measurePages(spans: VerseSpan[], pagination: Pagination): number {
  const { pageBoundaries } = createDivisions(pagination);
  return spans.reduce(
    (total, { start, end }) => total + countPages(end, pageBoundaries) - countPages(start, pageBoundaries),
    0,
  );
}
