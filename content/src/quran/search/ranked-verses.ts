import type { VerseMatch, VerseReference } from '../../types/quran';
import { toVerseIndex } from '../positions';

/** The matches in one text. `verseIndexes` are best first, with repetitions. */
export type SourceMatches = Pick<VerseMatch, 'editionId' | 'listRanges'> & { verseIndexes: number[] };

/** A common word is in thousands of verses, so a list calls `getMatch` only for the rows that it shows. */
export interface RankedVerses {
  /** Best first. */
  verseIndexes: number[];
  getMatch: (verseIndex: number) => VerseMatch;
}

/** Lists each verse once, as a match of the first of `sources` that has it. `references` are by verse index. */
export function mergeSources(sources: SourceMatches[], references: VerseReference[]): RankedVerses {
  const allIndexes = sources.reduce<number[]>(
    (indexes, { verseIndexes }) => indexes.concat(verseIndexes),
    [],
  );
  return {
    verseIndexes: [...new Set(allIndexes)],
    getMatch(verseIndex) {
      const source = sources.find(({ verseIndexes }) => verseIndexes.includes(verseIndex));
      const reference = references[verseIndex];
      if (!source || !reference) throw new RangeError(`verseIndex must be a match, received ${verseIndex}`);
      const { editionId, listRanges } = source;
      return { surah: reference.surah, ayah: reference.ayah, editionId, listRanges };
    },
  };
}

export const NO_VERSES = mergeSources([], []);

export function excludeVerses(
  { verseIndexes, getMatch }: RankedVerses,
  verses: VerseReference[],
): RankedVerses {
  const excludedIndexes = verses.map(toVerseIndex);
  return {
    verseIndexes: verseIndexes.filter((verseIndex) => !excludedIndexes.includes(verseIndex)),
    getMatch,
  };
}

/** Returns the first `count` matches, or all. */
export function listMatches({ verseIndexes, getMatch }: RankedVerses, count?: number): VerseMatch[] {
  return verseIndexes.slice(0, count).map(getMatch);
}
