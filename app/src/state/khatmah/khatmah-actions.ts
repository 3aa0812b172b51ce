import { atom } from 'jotai/vanilla';

import {
  createPlan,
  recordPageHeard,
  recordPageRead,
  setReadVerseCount,
  type KhatmahGoal,
} from '../../domain/khatmah/khatmah-plan';
import { pushUndoAtom } from '../core/undo';
import { recordJournalPageAtom } from '../journal/record-activity';
import { todayAtom } from '../prayer/today';
import { paginationAtom } from '../quran/loaded-mushaf';
import { localeAtom } from '../settings/locale';
import { khatmahPlanAtom, khatmahProgressAtom } from './khatmah';
import { getPageRange } from './quran-divisions';

export const startKhatmahAtom = atom(null, (get, set, goal: KhatmahGoal) =>
  set(khatmahPlanAtom, createPlan(goal, get(todayAtom))),
);

export const deleteKhatmahAtom = atom(null, (_get, set) => set(khatmahPlanAtom, null));

export const recordPageReadAtom = atom(null, (get, set, page: number) => {
  set(
    khatmahPlanAtom,
    (plan) => plan && recordPageRead(plan, getPageRange(page, get(paginationAtom)), get(todayAtom)),
  );
  set(recordJournalPageAtom, page);
});

export const recordPageHeardAtom = atom(null, (get, set, page: number) =>
  set(khatmahPlanAtom, (plan) => plan && recordPageHeard(plan, getPageRange(page, get(paginationAtom)))),
);

/** Counts `page`, or only its part up to the end of today's portion. Returns the index of the verse that follows. */
export const markPageReadAtom = atom(null, (get, set, page: number): number => {
  const progress = get(khatmahProgressAtom);
  const { start, end: pageEnd } = getPageRange(page, get(paginationAtom));
  const end = progress?.portion.unreadPageCount ? Math.min(pageEnd, progress.portionEnd) : pageEnd;
  set(khatmahPlanAtom, (plan) => plan && recordPageRead(plan, { start, end }, get(todayAtom)));
  set(recordJournalPageAtom, page);
  return end;
});

/** Sets the progress directly, and offers to undo that. */
export const setReadVerseCountAtom = atom(null, (get, set, readVerseCount: number) => {
  const plan = get(khatmahPlanAtom);
  if (plan === null || plan.readVerseCount === readVerseCount) return;
  set(khatmahPlanAtom, setReadVerseCount(plan, readVerseCount, get(todayAtom)));
  set(pushUndoAtom, {
    message: get(localeAtom).t('khatmah.progressSaved'),
    undoChange: () => set(khatmahPlanAtom, plan),
  });
});

export const setLastReadPageAtom = atom(null, (get, set, page: number) =>
  set(setReadVerseCountAtom, getPageRange(page, get(paginationAtom)).end),
);

export const countHeardPagesAtom = atom(null, (get, set) => {
  const plan = get(khatmahPlanAtom);
  if (plan) set(setReadVerseCountAtom, Math.max(plan.readVerseCount, plan.heardVerseCount));
});

export const discardHeardPagesAtom = atom(null, (_get, set) =>
  set(khatmahPlanAtom, (plan) => plan && { ...plan, heardVerseCount: 0 }),
);

export const extendKhatmahAtom = atom(null, (_get, set, extendedEndDate: string) =>
  set(khatmahPlanAtom, (plan) => plan && { ...plan, extendedEndDate }),
);
