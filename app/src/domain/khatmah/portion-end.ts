/** A boundary is the number of verses that precede a section. */
export interface QuranDivisions {
  /** These two lists also have the end of the Quran. */
  pageBoundaries: number[];
  juzBoundaries: number[];
  /** The boundaries at which a portion may end, grouped from the most natural kind to the least. */
  breakGroups: number[][];
}

/** A shorter portion is whole pages. */
const MIN_ADJUSTED_PAGE_COUNT = 2;

/** A break may change the length of a portion by this share, up to MAX_ADJUSTMENT_PAGES. */
const MAX_ADJUSTMENT_RATIO = 0.2;
const MAX_ADJUSTMENT_PAGES = 2;

/** A shorter remainder of a juz is read together with the next juz. */
const MIN_JUZ_PORTION_PAGES = 5;

/** Returns the number of pages, with a fraction, that the first `verseCount` verses fill. */
export function countPages(verseCount: number, pageBoundaries: number[]): number {
  const pageIndex = pageBoundaries.findLastIndex((boundary) => boundary <= verseCount);
  const [start = 0, end = Infinity] = pageBoundaries.slice(pageIndex, pageIndex + 2);
  return pageIndex + (verseCount - start) / (end - start);
}

/** Returns the natural break that is about `pageCount` pages after `start`, or else the end of a page. */
export function findPortionEnd(
  start: number,
  pageCount: number,
  { pageBoundaries, breakGroups }: QuranDivisions,
): number {
  const targetPages = countPages(start, pageBoundaries) + pageCount;
  const lastPage = Math.min(Math.ceil(targetPages), pageBoundaries.length - 1);
  const pageEnd = Number(pageBoundaries[lastPage]);
  if (pageCount < MIN_ADJUSTED_PAGE_COUNT || pageEnd === pageBoundaries.at(-1)) return pageEnd;

  const maxDistance = Math.min(pageCount * MAX_ADJUSTMENT_RATIO, MAX_ADJUSTMENT_PAGES);
  const minBoundary = pageBoundaries[Math.floor(targetPages - maxDistance)] ?? 0;
  const maxBoundary = pageBoundaries[Math.ceil(targetPages + maxDistance)] ?? Infinity;
  const calculateDistance = (boundary: number): number =>
    Math.abs(countPages(boundary, pageBoundaries) - targetPages);
  const [naturalBreak] = breakGroups.flatMap((boundaries) =>
    boundaries
      .filter(
        (boundary) =>
          boundary >= minBoundary && boundary <= maxBoundary && calculateDistance(boundary) <= maxDistance,
      )
      .sort((first, second) => calculateDistance(first) - calculateDistance(second)),
  );
  return naturalBreak ?? pageEnd;
}

/** Returns the end of each remaining portion of a plan that reads one juz a day from `start`. */
export function listJuzPortionEnds(
  start: number,
  { pageBoundaries, juzBoundaries }: QuranDivisions,
): number[] {
  const minPages = countPages(start, pageBoundaries) + MIN_JUZ_PORTION_PAGES;
  return juzBoundaries.filter(
    (boundary) => boundary === juzBoundaries.at(-1) || countPages(boundary, pageBoundaries) >= minPages,
  );
}
