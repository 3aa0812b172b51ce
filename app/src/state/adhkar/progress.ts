import { atom, type Atom, type Getter } from 'jotai/vanilla';

import type { CategoryId } from '../../domain/adhkar/categories';
import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { createAtomFamily } from '../core/atom-family';
import { isDhikrDone } from './counts';
import { lastPrayerNameAtom } from './last-prayer';
import { getCategoryAdhkarAtom } from './resolved-adhkar';

const BRANCH_COUNT = 6;

export interface CategoryProgress {
  doneCount: number;
  totalCount: number;
  /** From 0 to 1. */
  fraction: number;
  isComplete: boolean;
}

/** False for an after-prayer dhikr of other prayers than the last one. */
function isDhikrDue(get: Getter, { categoryId, original }: ResolvedDhikr): boolean {
  if (categoryId !== 'after-prayer' || original?.prayers === undefined) return true;
  const prayerName = get(lastPrayerNameAtom);
  return prayerName === null || original.prayers.some((name) => name === prayerName);
}

/** The adhkar that make up the progress of a category. */
export const getDueAdhkarAtom = createAtomFamily((categoryId: CategoryId) =>
  atom((get) => get(getCategoryAdhkarAtom(categoryId)).filter((dhikr) => isDhikrDue(get, dhikr))),
);

/** Counts through a tree of atoms, so that a tap recomputes one path and not all of `adhkar`. */
function createDoneCountAtom(adhkar: ResolvedDhikr[]): Atom<number> {
  if (adhkar.length <= BRANCH_COUNT)
    return atom((get) => adhkar.filter((dhikr) => isDhikrDone(get, dhikr)).length);
  const branchSize = Math.ceil(adhkar.length / BRANCH_COUNT);
  const branchAtoms = Array.from({ length: BRANCH_COUNT }, (_, index) =>
    createDoneCountAtom(adhkar.slice(index * branchSize, (index + 1) * branchSize)),
  );
  return atom((get) => branchAtoms.reduce((sum, branchAtom) => sum + get(branchAtom), 0));
}

export const getProgressAtom = createAtomFamily((categoryId: CategoryId) => {
  const adhkarAtom = getDueAdhkarAtom(categoryId);
  const treeAtom = atom((get) => createDoneCountAtom(get(adhkarAtom)));
  return atom((get): CategoryProgress => {
    const doneCount = get(get(treeAtom));
    const totalCount = get(adhkarAtom).length;
    const fraction = totalCount === 0 ? 0 : doneCount / totalCount;
    return { doneCount, totalCount, fraction, isComplete: fraction === 1 };
  });
});

/** Returns the index of the first due and unfinished dhikr at or after `startIndex`, or -1. */
export function findUnfinishedIndex(get: Getter, adhkar: ResolvedDhikr[], startIndex: number): number {
  return adhkar.findIndex(
    (dhikr, index) => index >= startIndex && isDhikrDue(get, dhikr) && !isDhikrDone(get, dhikr),
  );
}
