import fc from 'fast-check';

import { applyOrder, moveId } from './order';

const idsArbitrary = fc.uniqueArray(fc.constantFrom(...'abcdefgh'), { minLength: 1 });

function sortIds(ids: string[], orderedIds: string[]) {
  return applyOrder(
    ids.map((id) => ({ id })),
    orderedIds,
  ).map(({ id }) => id);
}

it('keeps each item once for any stored order', () => {
  fc.assert(
    fc.property(idsArbitrary, fc.array(fc.constantFrom(...'abcxyz')), (ids, orderedIds) => {
      expect(sortIds(ids, orderedIds).sort()).toEqual([...ids].sort());
    }),
  );
});

it('puts items that the stored order does not list after the others', () => {
  expect(sortIds(['a', 'new', 'b', 'newer'], ['b', 'removed', 'a'])).toEqual(['b', 'a', 'new', 'newer']);
});

it('moves one ID to its index and keeps the order of the others', () => {
  fc.assert(
    fc.property(idsArbitrary, fc.nat(), fc.nat(), (ids, fromSeed, toSeed) => {
      const movedId = ids[fromSeed % ids.length]!;
      const toIndex = toSeed % ids.length;

      const movedIds = moveId(ids, movedId, toIndex);

      expect(movedIds.splice(toIndex, 1)).toEqual([movedId]);
      expect(movedIds).toEqual(ids.filter((id) => id !== movedId));
    }),
  );
});
