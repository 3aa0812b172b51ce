import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';
import { loadQuranMetadata } from '@remembrance/content/quran/surahs';
import { PAGE_COUNT } from '@remembrance/content/types/quran';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { khatmahPlanSchema, selectFurtherPlan, type KhatmahPlan } from '../../domain/khatmah/khatmah-plan';
import { calculateProgress, type KhatmahContext } from '../../domain/khatmah/khatmah-progress';
import { countPages } from '../../domain/khatmah/portion-end';
import { integerSchema } from '../../domain/storage/primitive-schemas';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { todayAtom } from '../prayer/today';
import { paginationAtom } from '../quran/loaded-mushaf';
import { createStoredAtom } from '../storage/stored-atoms';
import { createDivisions, getPageRange } from './quran-divisions';

const pageCountSchema = v.pipe(integerSchema, v.minValue(0), v.maxValue(PAGE_COUNT));
const version1Schema = v.nullable(
  v.looseObject({ readPageCount: pageCountSchema, dayStartPageCount: pageCountSchema }),
);

/** Version 1 counted pages of the 1405 AH print. The same verses stay read, though 56 are now on another page. */
function migratePlan(value: unknown): unknown {
  const plan = v.parse(version1Schema, value);
  const pagination = { pageStartIndexes: loadQuranMetadata().pageStartIndexes1405 };
  return (
    plan && {
      ...plan,
      readVerseCount: getPageRange(plan.readPageCount, pagination).end,
      dayStartVerseCount: getPageRange(plan.dayStartPageCount, pagination).end,
      heardVerseCount: 0,
      extendedEndDate: null,
    }
  );
}

function isSuccessor(plan: KhatmahPlan | null, previousPlan: KhatmahPlan | null): boolean {
  return (
    plan !== null && previousPlan?.readVerseCount === VERSE_COUNT && plan.startDate > previousPlan.startDate
  );
}

/** A plan that began after a finished one replaces it. Otherwise the plan with more progress is kept. */
function mergePlans(localPlan: KhatmahPlan | null, remotePlan: KhatmahPlan | null): KhatmahPlan | null {
  if (isSuccessor(localPlan, remotePlan)) return localPlan;
  return isSuccessor(remotePlan, localPlan) ? remotePlan : selectFurtherPlan(localPlan, remotePlan);
}

export const khatmahPlanAtom = createStoredAtom({
  key: 'khatmahPlan',
  version: 2,
  schema: v.nullable(
    v.pipe(
      khatmahPlanSchema,
      v.check(
        (plan) => Math.max(plan.readVerseCount, plan.dayStartVerseCount, plan.heardVerseCount) <= VERSE_COUNT,
      ),
    ),
  ),
  defaultValue: null,
  migrate: migratePlan,
  isBackedUp: true,
  merge: mergePlans,
  summary: {
    icon: 'book',
    getLabel: (t) => t('backup.summary.items.khatmahPages'),
    countItems: (plan) => Math.floor(countPages(plan?.readVerseCount ?? 0, createDivisions().pageBoundaries)),
  },
});

export const khatmahContextAtom = atom((get): KhatmahContext => ({
  today: get(todayAtom),
  hijriCalendar: get(hijriCalendarAtom),
  divisions: createDivisions(get(paginationAtom)),
}));

export const khatmahProgressAtom = atom((get) => {
  const plan = get(khatmahPlanAtom);
  return plan && calculateProgress(plan, get(khatmahContextAtom));
});

/** Whether a plan is in progress or was completed today. */
export const isKhatmahCurrentAtom = atom(
  (get) =>
    get(khatmahProgressAtom)?.isComplete === false || get(khatmahPlanAtom)?.progressDate === get(todayAtom),
);
