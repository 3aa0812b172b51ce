import { findCategoryId } from '@remembrance/content/adhkar/catalog';
import { ENTRY_COUNTS } from '@remembrance/content/adhkar/entry-counts';
import { PERSONAL_CATEGORY_ID, type CategoryId } from '@remembrance/content/types/adhkar';
import { atom } from 'jotai/vanilla';

import { createAtomFamily } from '../core/atom-family';
import { isDhikrDone } from './counts';
import { getDueAdhkarAtom } from './listed-adhkar';
import { getScopeAtom, hidesDisputedAtom } from './reader-settings';
import { counters, overrides, personalEntries } from './records';
import { createSumAtom } from './sum-atom';

export interface CategoryProgress {
  doneCount: number;
  totalCount: number;
  /** From 0 to 1. */
  fraction: number;
  isComplete: boolean;
}

function createProgress(doneCount: number, totalCount: number): CategoryProgress {
  const fraction = totalCount === 0 ? 0 : doneCount / totalCount;
  return { doneCount, totalCount, fraction, isComplete: fraction === 1 };
}

export const getProgressAtom = createAtomFamily((categoryId: CategoryId) => {
  const adhkarAtom = getDueAdhkarAtom(categoryId);
  const doneCountAtom = createSumAtom(
    (get) => get(adhkarAtom),
    (get, dhikr) => Number(isDhikrDone(get, dhikr)),
  );
  return atom((get) => createProgress(get(doneCountAtom), get(adhkarAtom).length));
});

/** The categories that have a counter or an override. */
const modifiedCategoryIdsAtom = atom((get) => {
  const dhikrIds = [...get(counters.idsAtom), ...get(overrides.idsAtom)];
  return new Set(dhikrIds.map((id): CategoryId => findCategoryId(id) ?? PERSONAL_CATEGORY_ID));
});

/** Has the value of `getProgressAtom`, and loads a category only if its entry count does not determine it. */
export const getProgressSummaryAtom = createAtomFamily((categoryId: CategoryId) => {
  const needsEntriesAtom = atom(
    (get) =>
      categoryId === 'after-prayer' ||
      get(hidesDisputedAtom) ||
      get(getScopeAtom(categoryId)) !== 'all' ||
      get(modifiedCategoryIdsAtom).has(categoryId),
  );
  return atom((get) => {
    if (get(needsEntriesAtom)) return get(getProgressAtom(categoryId));
    const isPersonal = categoryId === PERSONAL_CATEGORY_ID;
    return createProgress(0, isPersonal ? get(personalEntries.idsAtom).length : ENTRY_COUNTS[categoryId]);
  });
});
