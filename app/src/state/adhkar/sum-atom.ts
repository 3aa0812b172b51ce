import { atom, type Atom, type Getter } from 'jotai/vanilla';

import { sumBy } from '../../domain/math/statistics';

const BRANCH_COUNT = 6;

type TermReader<Item> = (get: Getter, item: Item) => number;

function createSumTree<Item>(items: Item[], readTerm: TermReader<Item>): Atom<number> {
  if (items.length <= BRANCH_COUNT) return atom((get) => sumBy(items, (item) => readTerm(get, item)));
  const branchSize = Math.ceil(items.length / BRANCH_COUNT);
  const branchAtoms = Array.from({ length: BRANCH_COUNT }, (_, index) =>
    createSumTree(items.slice(index * branchSize, (index + 1) * branchSize), readTerm),
  );
  return atom((get) => sumBy(branchAtoms, (branchAtom) => get(branchAtom)));
}

/** Sums `readTerm` through a tree of atoms, so that a change to one term recomputes one path and not all. */
export function createSumAtom<Item>(
  listItems: (get: Getter) => Item[],
  readTerm: TermReader<Item>,
): Atom<number> {
  const treeAtom = atom((get) => createSumTree(listItems(get), readTerm));
  return atom((get) => get(get(treeAtom)));
}
