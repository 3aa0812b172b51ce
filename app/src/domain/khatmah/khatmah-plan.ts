import { PAGE_COUNT } from '@remembrance/content/types/quran';
import { z } from 'zod';

import { addCivilDays, toEpochDay, type CivilDate } from '../calendar/civil-date';
import { fromHijriDate, RAMADAN, type HijriCalendar } from '../calendar/hijri';
import { getRamadanMonth } from '../ramadan/ramadan-month';
import { storedDateSchema } from '../storage/stored-date';

/** One page a day. */
export const MAX_KHATMAH_DAY_COUNT = PAGE_COUNT;

const pageCountSchema = z.int().min(0).max(PAGE_COUNT);

export const khatmahGoalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('days'), dayCount: z.int().min(1).max(MAX_KHATMAH_DAY_COUNT) }),
  z.object({ kind: z.literal('ramadan'), hijriYear: z.int().min(1400).max(1600) }),
]);

export const khatmahPlanSchema = z.object({
  goal: khatmahGoalSchema,
  startDate: storedDateSchema,
  /** Pages 1 to `readPageCount` are read. */
  readPageCount: pageCountSchema,
  /** The date of the last change to `readPageCount`. */
  progressDate: storedDateSchema,
  /** `readPageCount` at the start of `progressDate`. It keeps that day's portion fixed while it is read. */
  dayStartPageCount: pageCountSchema,
});

export type KhatmahGoal = z.infer<typeof khatmahGoalSchema>;
export type KhatmahPlan = z.infer<typeof khatmahPlanSchema>;

export interface KhatmahProgress {
  readPageCount: number;
  nextPage: number;
  isComplete: boolean;
  endDate: CivilDate;
  /** Includes today. */
  remainingDayCount: number;
  /** The goal's date has passed, so `endDate` follows from the plan's original pace. */
  isExtended: boolean;
  portion: { firstPage: number; lastPage: number; pageCount: number; unreadPageCount: number };
}

/** Returns the goal of the current Ramadan or, after it, of the next. */
export function createRamadanGoal(today: CivilDate, hijriCalendar: HijriCalendar): KhatmahGoal {
  return { kind: 'ramadan', hijriYear: getRamadanMonth(today, hijriCalendar).month.year };
}

export function createPlan(goal: KhatmahGoal, today: CivilDate): KhatmahPlan {
  return { goal, startDate: today, readPageCount: 0, progressDate: today, dayStartPageCount: 0 };
}

/** Returns the plan with more pages read, or `firstPlan` if they are level. */
export function selectFurtherPlan(
  firstPlan: KhatmahPlan | null,
  secondPlan: KhatmahPlan | null,
): KhatmahPlan | null {
  if (firstPlan === null || secondPlan === null) return firstPlan ?? secondPlan;
  return secondPlan.readPageCount > firstPlan.readPageCount ? secondPlan : firstPlan;
}

/** Counts both `firstDate` and `lastDate`, and returns at least 1. */
export function countDays(firstDate: CivilDate, lastDate: CivilDate): number {
  return Math.max(1, toEpochDay(lastDate) - toEpochDay(firstDate) + 1);
}

function getGoalDate({ goal, startDate }: KhatmahPlan, hijriCalendar: HijriCalendar): CivilDate {
  if (goal.kind === 'days') return addCivilDays(startDate, goal.dayCount - 1);
  return addCivilDays(fromHijriDate({ year: goal.hijriYear, month: RAMADAN + 1, day: 1 }, hijriCalendar), -1);
}

function countPagesBefore(plan: KhatmahPlan, today: CivilDate): number {
  return today > plan.progressDate ? plan.readPageCount : plan.dayStartPageCount;
}

export function setReadPageCount(plan: KhatmahPlan, readPageCount: number, today: CivilDate): KhatmahPlan {
  const dayStartPageCount = Math.min(countPagesBefore(plan, today), readPageCount);
  return { ...plan, readPageCount, progressDate: today, dayStartPageCount };
}

/** Marks `page` as read if it is the next unread page. Any other page leaves `plan` unchanged. */
export function recordPageRead(plan: KhatmahPlan, page: number, today: CivilDate): KhatmahPlan {
  return page === plan.readPageCount + 1 ? setReadPageCount(plan, page, today) : plan;
}

/** Spreads the pages that were unread at the start of `today` evenly over the remaining days. */
export function calculateProgress(
  plan: KhatmahPlan,
  today: CivilDate,
  hijriCalendar: HijriCalendar,
): KhatmahProgress {
  const { readPageCount, startDate } = plan;
  const previousPageCount = countPagesBefore(plan, today);
  const remainingPageCount = PAGE_COUNT - previousPageCount;
  const goalDate = getGoalDate(plan, hijriCalendar);
  const isExtended = today > goalDate;
  const remainingDayCount = isExtended
    ? Math.max(1, Math.ceil((remainingPageCount * countDays(startDate, goalDate)) / PAGE_COUNT))
    : countDays(today, goalDate);
  const pageCount = Math.ceil(remainingPageCount / remainingDayCount);
  const lastPage = previousPageCount + pageCount;
  return {
    readPageCount,
    nextPage: Math.min(readPageCount + 1, PAGE_COUNT),
    isComplete: readPageCount === PAGE_COUNT,
    endDate: addCivilDays(today, remainingDayCount - 1),
    remainingDayCount,
    isExtended,
    portion: {
      firstPage: previousPageCount + 1,
      lastPage,
      pageCount,
      unreadPageCount: Math.max(0, lastPage - readPageCount),
    },
  };
}
