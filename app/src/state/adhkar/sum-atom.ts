import { atom, type Atom, type Getter } from 'jotai/vanilla';

const BRANCH_COUNT = 6;

type TermReader<Item> = (get: Getter, item: Item) => number;

function createSumTree<Item>(items: Item[], readTerm: TermReader<Item>): Atom<number> {
  if (items.length <= BRANCH_COUNT)
    return atom((get) => items.reduce((sum, item) => sum + readTerm(get, item), 0));
  const branchSize = Math.ceil(items.length / BRANCH_COUNT);
  const branchAtoms = Array.from({ length: BRANCH_COUNT }, (_, index) =>
    createSumTree(items.slice(index * branchSize, (index + 1) * branchSize), readTerm),
  );
  return atom((get) => branchAtoms.reduce((sum, branchAtom) => sum + get(branchAtom), 0));
}

/** Sums `readTerm` through a tree of atoms, so that a change to one term recomputes one path and not all. */
export function createSumAtom<Item>(
  listItems: (get: Getter) => Item[],
  readTerm: TermReader<Item>,
): Atom<number> {
  const treeAtom = atom((get) => createSumTree(listItems(get), readTerm));
  return atom((get) => get(get(treeAtom)));
}
