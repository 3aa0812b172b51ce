import { addCivilDays, toEpochDay, type CivilDate } from '../calendar/civil-date';
import { fromHijriDate, RAMADAN, type HijriCalendar } from '../calendar/hijri';
import { countVersesBefore, type KhatmahPlan } from './khatmah-plan';
import { countPages, findPortionEnd, listJuzPortionEnds, type QuranDivisions } from './portion-end';

/** Above this multiple of its original pace, a plan offers an extension. */
const MAX_PACE_RATIO = 1.5;

export interface KhatmahContext {
  today: CivilDate;
  hijriCalendar: HijriCalendar;
  divisions: QuranDivisions;
}

interface Schedule {
  /** The value of `readVerseCount` at the end of today's portion. */
  portionEnd: number;
  /** Includes today. */
  remainingDayCount: number;
  /** The goal's date has passed, so the plan continues at its original pace. */
  isExtended: boolean;
  /** For a user who is far behind, the end date at the original pace. */
  offeredEndDate: CivilDate | null;
}

/** Its pages are those of `KhatmahContext.divisions`. */
export interface KhatmahProgress extends Schedule {
  readVerseCount: number;
  /** Excludes a partly read page, which is `nextPage`. */
  readPageCount: number;
  totalPageCount: number;
  nextPage: number;
  /** The pages from `nextPage` on that were heard, and that the user may count. */
  heardPageCount: number;
  isComplete: boolean;
  endDate: CivilDate;
  portion: { firstPage: number; lastPage: number; pageCount: number; unreadPageCount: number };
}

/** Counts both `firstDate` and `lastDate`, and returns at least 1. */
export function countDays(firstDate: CivilDate, lastDate: CivilDate): number {
  return Math.max(1, toEpochDay(lastDate) - toEpochDay(firstDate) + 1);
}

/** Returns null for a goal that has no date. */
function getGoalDate({ goal, startDate }: KhatmahPlan, hijriCalendar: HijriCalendar): CivilDate | null {
  if (goal.kind === 'dailyJuz') return null;
  if (goal.kind === 'days') return addCivilDays(startDate, goal.dayCount - 1);
  return addCivilDays(fromHijriDate({ year: goal.hijriYear, month: RAMADAN + 1, day: 1 }, hijriCalendar), -1);
}

/** Spreads the pages that were unread at the start of `today` evenly over the remaining days. */
function calculateSchedule(plan: KhatmahPlan, { today, hijriCalendar, divisions }: KhatmahContext): Schedule {
  const start = countVersesBefore(plan, today);
  const goalDate = getGoalDate(plan, hijriCalendar);
  if (goalDate === null) {
    const portionEnds = listJuzPortionEnds(start, divisions);
    return {
      portionEnd: Math.min(...portionEnds),
      remainingDayCount: portionEnds.length,
      isExtended: false,
      offeredEndDate: null,
    };
  }

  const totalPageCount = divisions.pageBoundaries.length - 1;
  const remainingPageCount = totalPageCount - countPages(start, divisions.pageBoundaries);
  const originalPaceDayCount = Math.max(
    1,
    Math.ceil((remainingPageCount * countDays(plan.startDate, goalDate)) / totalPageCount),
  );
  const endDate = plan.extendedEndDate ?? goalDate;
  const isExtended = today > endDate;
  const remainingDayCount = isExtended ? originalPaceDayCount : countDays(today, endDate);
  const pace = remainingPageCount / remainingDayCount;
  const isFarBehind = pace > (MAX_PACE_RATIO * totalPageCount) / countDays(plan.startDate, goalDate);
  return {
    portionEnd: findPortionEnd(start, pace, divisions),
    remainingDayCount,
    isExtended,
    offeredEndDate: isFarBehind ? addCivilDays(today, originalPaceDayCount - 1) : null,
  };
}

export function calculateProgress(plan: KhatmahPlan, context: KhatmahContext): KhatmahProgress {
  const { readVerseCount } = plan;
  const { pageBoundaries } = context.divisions;
  const schedule = calculateSchedule(plan, context);
  const totalPageCount = pageBoundaries.length - 1;
  const getPageAfter = (verseCount: number): number =>
    Math.min(Math.floor(countPages(verseCount, pageBoundaries)) + 1, totalPageCount);
  const getPageBefore = (verseCount: number): number => Math.ceil(countPages(verseCount, pageBoundaries));
  const nextPage = getPageAfter(readVerseCount);
  const countPagesUpTo = (verseCount: number): number =>
    verseCount > readVerseCount ? getPageBefore(verseCount) - nextPage + 1 : 0;

  const isComplete = readVerseCount === pageBoundaries.at(-1);
  const firstPage = getPageAfter(countVersesBefore(plan, context.today));
  const lastPage = getPageBefore(schedule.portionEnd);
  return {
    ...schedule,
    readVerseCount,
    readPageCount: Math.floor(countPages(readVerseCount, pageBoundaries)),
    totalPageCount,
    nextPage,
    heardPageCount: countPagesUpTo(plan.heardVerseCount),
    isComplete,
    endDate: addCivilDays(context.today, schedule.remainingDayCount - 1),
    portion: {
      firstPage,
      lastPage,
      pageCount: lastPage - firstPage + 1,
      unreadPageCount: countPagesUpTo(schedule.portionEnd),
    },
  };
}
