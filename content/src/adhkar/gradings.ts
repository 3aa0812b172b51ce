import type { Dhikr, DhikrSource, Grade, Grading } from '../types/adhkar';

/** Returns every known grade of `source`. Loads the graders' table on the first call. */
export function listGradings(source: DhikrSource): Grading[] {
  if (source.collection === 'hisn-al-muslim') return source.gradings ?? [];
  const gradingsBySource: Record<string, Grading[]> = require('../../adhkar/sources/other-gradings.json');
  const { collection, number, grade, grader } = source;
  return [{ grade, grader }, ...(gradingsBySource[`${collection}:${number}`] ?? [])];
}

/** Returns the source to cite where there is room for one: the first hadith, or else Hisn al-Muslim. */
export function findPrimarySource({ sources }: Dhikr): DhikrSource | null {
  return sources.find(({ collection }) => collection !== 'hisn-al-muslim') ?? sources[0] ?? null;
}

/** Returns the one-word verdict on `dhikr`, or null if its sources state no grade. */
export function getOverallGrade(dhikr: Dhikr): Grade | 'quran' | 'disputed' | null {
  if (dhikr.dispute !== undefined) return 'disputed';
  if (dhikr.kind === 'quran') return 'quran';
  const source = findPrimarySource(dhikr);
  return (source?.collection === 'hisn-al-muslim' ? source.gradings?.[0] : source)?.grade ?? null;
}
