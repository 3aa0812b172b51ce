import { PAGE_COUNT } from '@remembrance/content/types/quran';
import * as v from 'valibot';

import type { CivilDate } from '../calendar/civil-date';
import type { HijriCalendar } from '../calendar/hijri';
import { getRamadanMonth } from '../ramadan/ramadan-month';
import { integerSchema } from '../storage/primitive-schemas';
import { storedDateSchema } from '../storage/stored-date';

/** One page a day. */
export const MAX_KHATMAH_DAY_COUNT = PAGE_COUNT;

const verseCountSchema = v.pipe(integerSchema, v.minValue(0));

export const khatmahGoalSchema = v.variant('kind', [
  v.object({
    kind: v.literal('days'),
    dayCount: v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_KHATMAH_DAY_COUNT)),
  }),
  v.object({
    kind: v.literal('ramadan'),
    hijriYear: v.pipe(integerSchema, v.minValue(1400), v.maxValue(1600)),
  }),
  v.object({ kind: v.literal('dailyJuz') }),
]);

/** Progress is counted in verses from the start of the Quran, so it holds in every mushaf. */
export const khatmahPlanSchema = v.object({
  goal: khatmahGoalSchema,
  startDate: storedDateSchema,
  readVerseCount: verseCountSchema,
  /** The date of the last change to `readVerseCount`. */
  progressDate: storedDateSchema,
  /** `readVerseCount` at the start of `progressDate`. It keeps that day's portion fixed while it is read. */
  dayStartVerseCount: verseCountSchema,
  /** How far a recitation went on from `readVerseCount` with no page on screen. The user may count it. */
  heardVerseCount: verseCountSchema,
  /** Replaces the goal's date once the user has extended the plan. */
  extendedEndDate: v.nullable(storedDateSchema),
});

export type KhatmahGoal = v.InferOutput<typeof khatmahGoalSchema>;
export type KhatmahPlan = v.InferOutput<typeof khatmahPlanSchema>;

/** The verses of one page, as verse indexes. `end` is exclusive. */
export interface PageRange {
  start: number;
  end: number;
}

/** Returns the goal of the current Ramadan or, after it, of the next. */
export function createRamadanGoal(today: CivilDate, hijriCalendar: HijriCalendar): KhatmahGoal {
  return { kind: 'ramadan', hijriYear: getRamadanMonth(today, hijriCalendar).month.year };
}

export function createPlan(goal: KhatmahGoal, today: CivilDate): KhatmahPlan {
  return {
    goal,
    startDate: today,
    readVerseCount: 0,
    progressDate: today,
    dayStartVerseCount: 0,
    heardVerseCount: 0,
    extendedEndDate: null,
  };
}

/** Returns the plan with more verses read, or `firstPlan` if they are level. */
export function selectFurtherPlan(
  firstPlan: KhatmahPlan | null,
  secondPlan: KhatmahPlan | null,
): KhatmahPlan | null {
  if (firstPlan === null || secondPlan === null) return firstPlan ?? secondPlan;
  return secondPlan.readVerseCount > firstPlan.readVerseCount ? secondPlan : firstPlan;
}

export function countVersesBefore(plan: KhatmahPlan, today: CivilDate): number {
  return today > plan.progressDate ? plan.readVerseCount : plan.dayStartVerseCount;
}

export function setReadVerseCount(plan: KhatmahPlan, readVerseCount: number, today: CivilDate): KhatmahPlan {
  return {
    ...plan,
    readVerseCount,
    progressDate: today,
    dayStartVerseCount: Math.min(countVersesBefore(plan, today), readVerseCount),
    heardVerseCount: readVerseCount < plan.readVerseCount ? 0 : plan.heardVerseCount,
  };
}

function containsVerse({ start, end }: PageRange, verseIndex: number): boolean {
  return verseIndex >= start && verseIndex < end;
}

/** Adds `page` to the pages that the user may count, if it follows them or has the next unread verse. */
export function recordPageHeard(plan: KhatmahPlan, page: PageRange): KhatmahPlan {
  const nextVerseIndex = Math.max(plan.readVerseCount, plan.heardVerseCount);
  return containsVerse(page, nextVerseIndex) ? { ...plan, heardVerseCount: page.end } : plan;
}

/** Counts `page` if it has the next unread verse. After pages that were only heard, it joins those instead. */
export function recordPageRead(plan: KhatmahPlan, page: PageRange, today: CivilDate): KhatmahPlan {
  return containsVerse(page, plan.readVerseCount)
    ? setReadVerseCount(plan, page.end, today)
    : recordPageHeard(plan, page);
}
