import * as v from 'valibot';

import { getWeekday, type CivilDate } from '../calendar/civil-date';
import { getForbiddenFastCertainty, getRamadanCertainty } from '../calendar/day-certainty';
import type { HijriCalendar } from '../calendar/hijri';
import { getOccasionDay } from '../ramadan/occasions';
import { storedDateSchema } from '../storage/stored-date';
import type { FastStatus } from './journal-day';
import { FAST_REMINDERS, type FastReminder } from './journal-settings';

const WEEKDAY_REMINDERS: Partial<Record<number, FastReminder>> = { 1: 'monday', 4: 'thursday' };

/** The status that a planned fast takes when it is logged. "fasted" is a voluntary fast. */
export const PLANNED_FAST_KINDS = ['fasted', 'makeUp'] as const;

export const plannedFastSchema = v.object({ date: storedDateSchema, kind: v.picklist(PLANNED_FAST_KINDS) });

export type PlannedFast = v.InferOutput<typeof plannedFastSchema>;

/** "unannounced" means that an announcement could make the day a day of Ramadan, an Eid or a day of Tashriq. */
export type PlanRestriction = 'ramadan' | 'forbidden' | 'unannounced';

/** Returns why no voluntary or make-up fast can be planned on `date`, or null if one can. */
export function getPlanRestriction(date: CivilDate, hijriCalendar: HijriCalendar): PlanRestriction | null {
  const forbiddenCertainty = getForbiddenFastCertainty(date, hijriCalendar);
  const ramadanCertainty = getRamadanCertainty(date, hijriCalendar);
  if (forbiddenCertainty === 'yes') return 'forbidden';
  if (ramadanCertainty === 'yes') return 'ramadan';
  return forbiddenCertainty === 'no' && ramadanCertainty === 'no' ? null : 'unannounced';
}

/** Returns the statuses that the user can give to the fast of `date`. */
export function listFastChoices(date: CivilDate, hijriCalendar: HijriCalendar): readonly FastStatus[] {
  if (getRamadanCertainty(date, hijriCalendar) !== 'no') return ['fasted', 'owed'];
  return getForbiddenFastCertainty(date, hijriCalendar) === 'yes' ? [] : PLANNED_FAST_KINDS;
}

/** Returns the one of `enabledReminders` that announces a fast on `date`. */
export function findFastReminder(
  date: CivilDate,
  enabledReminders: FastReminder[],
  hijriCalendar: HijriCalendar,
): FastReminder | undefined {
  const candidates = [getOccasionDay(date, hijriCalendar)?.name, WEEKDAY_REMINDERS[getWeekday(date)]];
  const reminder = FAST_REMINDERS.find(
    (name) => enabledReminders.includes(name) && candidates.includes(name),
  );
  const restriction = getPlanRestriction(date, hijriCalendar);
  // An early announcement would make the expected Arafah an Eid. Its reminder then asks the user to check.
  return restriction === null || (restriction === 'unannounced' && reminder === 'arafah')
    ? reminder
    : undefined;
}
