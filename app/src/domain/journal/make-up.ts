import * as v from 'valibot';

import type { CivilDate } from '../calendar/civil-date';
import { PRAYER_NAMES, type PrayerName } from '../prayer/prayer-times';
import { mergeFields } from '../storage/merge-values';
import { integerSchema, nonArraySchema } from '../storage/primitive-schemas';
import { isFasted, type JournalDay } from './journal-day';

/** Each is about 80 years. */
export const MAX_STARTING_PRAYER_COUNT = 30_000;
export const MAX_STARTING_FAST_COUNT = 2500;

/** The prayers from before the journal. Two counts, so that a merge does not bring back those made up. */
const prayerBalanceSchema = v.object({
  startingCount: v.pipe(integerSchema, v.minValue(0)),
  madeUpCount: v.pipe(integerSchema, v.minValue(0)),
});

export const prayerBalancesSchema = v.pipe(
  nonArraySchema,
  v.record(v.picklist(PRAYER_NAMES), prayerBalanceSchema),
);

export type PrayerBalance = v.InferOutput<typeof prayerBalanceSchema>;
export type PrayerBalances = v.InferOutput<typeof prayerBalancesSchema>;

export function getPrayerBalance(balances: PrayerBalances, prayer: PrayerName): PrayerBalance {
  return balances[prayer] ?? { startingCount: 0, madeUpCount: 0 };
}

export function countRemaining({ startingCount, madeUpCount }: PrayerBalance): number {
  return Math.max(0, startingCount - madeUpCount);
}

/** A count that both sides have changed takes the larger value. */
export function mergePrayerBalances(
  local: PrayerBalances,
  remote: PrayerBalances,
  base: PrayerBalances = {},
): PrayerBalances {
  const mergeBalance = (prayer: PrayerName): PrayerBalance =>
    mergeFields(
      getPrayerBalance(local, prayer),
      getPrayerBalance(remote, prayer),
      getPrayerBalance(base, prayer),
      Math.max,
    );
  return Object.fromEntries(PRAYER_NAMES.map((prayer) => [prayer, mergeBalance(prayer)]));
}

export function listMissedDates(days: JournalDay[], prayer: PrayerName): CivilDate[] {
  return days.filter((day) => !day.isPaused && day.prayers[prayer] === 'missed').map(({ date }) => date);
}

/**
 * `days` are in date order, because a make-up fast settles only a day before it. A paused day is owed once the user
 * has marked it, and settles none. A day in `exemptDates` is not owed, although it is marked.
 */
export function countOwedFasts(days: JournalDay[], startingCount: number, exemptDates: CivilDate[]): number {
  return days.reduce((count, { date, fast, isPaused }) => {
    if (fast === 'owed') return exemptDates.includes(date) ? count : count + 1;
    return fast === 'makeUp' && !isPaused ? Math.max(0, count - 1) : count;
  }, startingCount);
}

/** Returns, in order, the paused dates and `interruptedDates` whose fast is neither counted nor marked. */
export function listUnansweredFastDates(days: JournalDay[], interruptedDates: CivilDate[]): CivilDate[] {
  const dates = new Set(interruptedDates);
  for (const { date, fast, isPaused } of days) {
    const isAnswered = isFasted(fast) ? !isPaused : fast !== undefined;
    if (isAnswered) dates.delete(date);
    else if (isPaused) dates.add(date);
  }
  return [...dates].sort();
}
