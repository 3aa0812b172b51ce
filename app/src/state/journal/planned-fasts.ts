import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { addCivilDays, type CivilDate } from '../../domain/calendar/civil-date';
import { getPlanRestriction, plannedFastSchema, type PlannedFast } from '../../domain/journal/fast-rules';
import { mergeListsById } from '../../domain/storage/merge-lists';
import { requestNotificationPermissionAtom } from '../alerts/alert-permissions';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { todayAtom } from '../prayer/today';
import { createStoredAtom } from '../storage/stored-atoms';
import { isJournalEnabledAtom } from './journal-settings';

export const storedPlannedFastsAtom = createStoredAtom<PlannedFast[]>({
  key: 'journalPlannedFasts',
  version: 1,
  schema: v.array(plannedFastSchema),
  defaultValue: [],
  isBackedUp: true,
  merge: (local, remote, base) => mergeListsById(local, remote, ({ date }) => date, base),
});

/** Leaves out a plan whose date a later announcement has made an Eid, a day of Tashriq or a day of Ramadan. */
export const plannedFastsAtom = atom((get) =>
  get(storedPlannedFastsAtom).filter(
    ({ date }) => get(isJournalEnabledAtom) && getPlanRestriction(date, get(hijriCalendarAtom)) === null,
  ),
);

export const plannedFastDatesAtom = atom((get) => get(plannedFastsAtom).map(({ date }) => date));

/** Does nothing on a date with a `PlanRestriction`. Also discards the plans of past days. */
export const planFastAtom = atom(null, (get, set, plan: PlannedFast) => {
  if (getPlanRestriction(plan.date, get(hijriCalendarAtom)) !== null) return;
  // Yesterday's Maghrib can be after midnight.
  const yesterday = addCivilDays(get(todayAtom), -1);
  set(storedPlannedFastsAtom, (plans) => [
    ...plans.filter(({ date }) => date >= yesterday && date !== plan.date),
    plan,
  ]);
  void set(requestNotificationPermissionAtom);
});

export const cancelPlannedFastAtom = atom(null, (_get, set, date: CivilDate) =>
  set(storedPlannedFastsAtom, (plans) => plans.filter((plan) => plan.date !== date)),
);
