import { z } from 'zod';

import type { CivilDate } from '../calendar/civil-date';
import type { PrayerOccurrence } from '../prayer/prayer-period';
import type { CategoryId } from './categories';

export const counterSchema = z.object({
  /** The result of `getPeriodKey` at the last tap. In any other period the count is 0. */
  periodKey: z.string(),
  count: z.int().positive(),
});

export type Counter = z.infer<typeof counterSchema>;

/**
 * Returns a key that changes when the counters of `categoryId` start again: at each prayer, at Fajr or at
 * midnight. `lastPrayer` is null without a location.
 */
export function getPeriodKey(
  categoryId: CategoryId,
  today: CivilDate,
  lastPrayer: Pick<PrayerOccurrence, 'name' | 'date'> | null,
): string {
  if (lastPrayer === null) return today;
  if (categoryId === 'after-prayer') return `${lastPrayer.date}/${lastPrayer.name}`;
  return categoryId === 'evening' || categoryId === 'sleep' ? lastPrayer.date : today;
}

/** Returns the count in the period `periodKey`. An edit can lower `repeatTarget` below the stored count. */
export function getCurrentCount(counter: Counter, periodKey: string, repeatTarget: number): number {
  return counter.periodKey === periodKey ? Math.min(counter.count, repeatTarget) : 0;
}
