import { memoizeFunction } from '../../domain/cache/memoize';

/** Returns a function that creates one atom per key and reuses it. Use it for a bounded set of keys. */
export function createAtomFamily<Key extends string | number, FamilyAtom>(
  createAtom: (key: Key) => FamilyAtom,
): (key: Key) => FamilyAtom {
  return memoizeFunction(createAtom);
}
