import type { QuranSearchResult } from '@remembrance/content/quran/search-quran';
import type { RankedVerses } from '@remembrance/content/quran/search/ranked-verses';
import type { VerseReference } from '@remembrance/content/types/quran';

/** A list calls `verses.getMatch(verseIndex)` only when it renders the item. */
export type VerseItem =
  { kind: 'verse'; verse: VerseReference } | { kind: 'match'; verses: RankedVerses; verseIndex: number };

/** Returns the verses that the query names, then those that have its words. */
export function listVerseItems({ passage, verses }: QuranSearchResult): VerseItem[] {
  return [
    ...passage.map((verse) => ({ kind: 'verse', verse }) as const),
    ...verses.verseIndexes.map((verseIndex) => ({ kind: 'match', verses, verseIndex }) as const),
  ];
}
