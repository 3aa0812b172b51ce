import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import * as v from 'valibot';

import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import type { PrayerOccurrence } from '../prayer/prayer-period';
import { integerSchema, isoInstantSchema } from '../storage/primitive-schemas';
import { CLOCK_DAWN_HOUR } from './suggestion';

/** Shorter than the interval from Maghrib to Isha. */
const IDLE_TIMEOUT_MINUTES = 45;

export const counterSchema = v.object({
  /** Identifies the period of the last tap. In any other period the count is 0. */
  periodKey: v.string(),
  count: v.pipe(integerSchema, v.minValue(1)),
});

export type Counter = v.InferOutput<typeof counterSchema>;

export const counterActivitySchema = v.object({ periodKey: v.string(), countedAt: isoInstantSchema });

/** The period and the minute of the last tap in a category. */
export type CounterActivity = v.InferOutput<typeof counterActivitySchema>;

/** Returns a period key that changes at each prayer. */
export function getPrayerPeriodKey({ date, name }: Pick<PrayerOccurrence, 'name' | 'date'>): string {
  return `${date}/${name}`;
}

/** Returns a period key that changes IDLE_TIMEOUT_MINUTES after the last tap. */
export function getActivityPeriodKey(activity: CounterActivity | null, now: Date): string {
  return activity !== null && differenceInMinutes(now, activity.countedAt) < IDLE_TIMEOUT_MINUTES
    ? activity.periodKey
    : now.toISOString();
}

/** Returns a period key that changes at CLOCK_DAWN_HOUR. */
export function getNightPeriodKey(today: CivilDate, minuteOfDay: number): string {
  return minuteOfDay < CLOCK_DAWN_HOUR * 60 ? addCivilDays(today, -1) : today;
}

/** Returns the count in the period `periodKey`. An edit can lower `repeatTarget` below the stored count. */
export function getCurrentCount(counter: Counter, periodKey: string, repeatTarget: number): number {
  return counter.periodKey === periodKey ? Math.min(counter.count, repeatTarget) : 0;
}
