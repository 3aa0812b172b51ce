import { addCivilDays, toEpochDay, type CivilDate } from '../calendar/civil-date';
import { clampNumber } from '../math/clamp-number';
import { clipSpans, spliceSpans, type MemorizedSpan, type VerseSpan } from './memorized-spans';

export const RATINGS = ['hard', 'good', 'easy'] as const;
export type Rating = (typeof RATINGS)[number];

/** The longest is a month, in which a juz a day completes the Quran. */
const INTERVAL_DAY_COUNTS = [1, 3, 7, 14, 21, 30];
const MAX_INTERVAL_DAY_COUNT = Math.max(...INTERVAL_DAY_COUNTS);

export const MAX_DAILY_PAGE_COUNT = 100;
const SUGGESTED_CYCLE_DAY_COUNT = 20;
const SUGGESTED_PAGE_COUNT = { min: 3, max: 20 };

/** The verse index at which each page and each surah starts. */
export interface RevisionBoundaries {
  pageStartIndexes: number[];
  surahStartIndexes: number[];
}

export interface RevisionContext extends RevisionBoundaries {
  today: CivilDate;
  dailyPageCount: number;
}

export function suggestDailyPageCount(memorizedPageCount: number): number {
  const pageCount = Math.ceil(memorizedPageCount / SUGGESTED_CYCLE_DAY_COUNT);
  return clampNumber(pageCount, SUGGESTED_PAGE_COUNT.min, SUGGESTED_PAGE_COUNT.max);
}

/** Counts each page that has a verse of the span. */
export function countSpannedPages({ start, end }: VerseSpan, pageStartIndexes: number[]): number {
  return 1 + pageStartIndexes.filter((verseIndex) => verseIndex > start && verseIndex < end).length;
}

function compareUrgency(first: MemorizedSpan, second: MemorizedSpan): number {
  return (
    Number(second.hasPriority) - Number(first.hasPriority) ||
    toEpochDay(first.dueDate) - toEpochDay(second.dueDate) ||
    first.start - second.start
  );
}

/** Returns the end of `pageCount` pages from `start`, less a surah that only begins on the last of them. */
function findPageLimit(start: number, pageCount: number, boundaries: RevisionBoundaries): number {
  const { pageStartIndexes, surahStartIndexes } = boundaries;
  const lastPageIndex = pageStartIndexes.findLastIndex((verseIndex) => verseIndex <= start) + pageCount - 1;
  const [lastPageStart = 0, lastPageEnd] = pageStartIndexes.slice(lastPageIndex, lastPageIndex + 2);
  if (lastPageEnd === undefined) return Infinity;
  const lastSurahStart = surahStartIndexes.findLast((verseIndex) => verseIndex <= lastPageEnd) ?? 0;
  return lastSurahStart > Math.max(start, lastPageStart) ? lastSurahStart : lastPageEnd;
}

/**
 * Returns the consecutive due verses from the most urgent span, within the daily pages, or null if none is due.
 * Overdue verses wait for their turn, so missed days never lengthen a revision.
 */
export function planRevision(spans: MemorizedSpan[], context: RevisionContext): VerseSpan | null {
  const dueSpans = spans.filter(({ dueDate }) => dueDate <= context.today);
  const [firstSpan] = [...dueSpans].sort(compareUrgency);
  if (firstSpan === undefined) return null;
  const { start } = firstSpan;
  const dueEnd = dueSpans.reduce((end, span) => (span.start === end ? span.end : end), start);
  return { start, end: Math.min(dueEnd, findPageLimit(start, context.dailyPageCount, context)) };
}

function getIntervalDayCount({ dueDate, revisedDate }: MemorizedSpan): number {
  return revisedDate === null ? 1 : toEpochDay(dueDate) - toEpochDay(revisedDate);
}

/** From the shortest interval within `revisedSpan`, "good" takes the next one and "easy" the one after it. */
export function calculateNextInterval(
  spans: MemorizedSpan[],
  revisedSpan: VerseSpan,
  rating: Rating,
): number {
  if (rating === 'hard') return 1;
  const dayCount = Math.min(...clipSpans(spans, revisedSpan).map(getIntervalDayCount));
  const longerDayCounts = INTERVAL_DAY_COUNTS.filter((candidate) => candidate > dayCount);
  return longerDayCounts[rating === 'good' ? 0 : 1] ?? MAX_INTERVAL_DAY_COUNT;
}

/** Schedules `revisedSpan`, whose verses must all be memorized, to return as one passage. */
export function rateRevision(
  spans: MemorizedSpan[],
  revisedSpan: VerseSpan,
  rating: Rating,
  today: CivilDate,
): MemorizedSpan[] {
  const dueDate = addCivilDays(today, calculateNextInterval(spans, revisedSpan, rating));
  // Never twice in a row: a passage that stays hard would otherwise exclude all the others.
  const hasPriority = rating === 'hard' && !clipSpans(spans, revisedSpan).some((span) => span.hasPriority);
  const { start, end } = revisedSpan;
  return spliceSpans(spans, revisedSpan, [{ start, end, dueDate, revisedDate: today, hasPriority }]);
}
