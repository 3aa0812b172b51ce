import { atom } from 'jotai/vanilla';

import {
  calculateProgress,
  createPlan,
  khatmahPlanSchema,
  recordPageRead,
  selectFurtherPlan,
  setReadPageCount,
  type KhatmahGoal,
} from '../../domain/khatmah/khatmah-plan';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { todayAtom } from '../prayer/today';
import { createStoredAtom } from '../storage/stored-atoms';

export const khatmahPlanAtom = createStoredAtom({
  key: 'khatmahPlan',
  version: 1,
  schema: khatmahPlanSchema.nullable(),
  defaultValue: null,
  isBackedUp: true,
  merge: selectFurtherPlan,
  summary: {
    icon: 'book',
    getLabel: (t) => t('backup.summary.items.khatmahPages'),
    countItems: (plan) => plan?.readPageCount ?? 0,
  },
});

export const khatmahProgressAtom = atom((get) => {
  const plan = get(khatmahPlanAtom);
  return plan && calculateProgress(plan, get(todayAtom), get(hijriCalendarAtom));
});

/** Whether a plan is in progress or was completed today. */
export const isKhatmahCurrentAtom = atom(
  (get) =>
    get(khatmahProgressAtom)?.isComplete === false || get(khatmahPlanAtom)?.progressDate === get(todayAtom),
);

export const startKhatmahAtom = atom(null, (get, set, goal: KhatmahGoal) =>
  set(khatmahPlanAtom, createPlan(goal, get(todayAtom))),
);

export const deleteKhatmahAtom = atom(null, (_get, set) => set(khatmahPlanAtom, null));

export const recordPageReadAtom = atom(null, (get, set, page: number) =>
  set(khatmahPlanAtom, (plan) => plan && recordPageRead(plan, page, get(todayAtom))),
);

export const setReadPageCountAtom = atom(null, (get, set, readPageCount: number) =>
  set(khatmahPlanAtom, (plan) => plan && setReadPageCount(plan, readPageCount, get(todayAtom))),
);
