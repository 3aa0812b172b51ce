import fc from 'fast-check';

import { findCorrectedRanges, findPrefixRange } from './sorted-index';
import { listSingleEdits, sortedKeys, words } from './test/arbitrary-keys';

it('finds the same keys for a prefix as a scan', () => {
  fc.assert(
    fc.property(sortedKeys, words, (keys, prefix) => {
      const { start, exactEnd, end } = findPrefixRange(keys, prefix);

      expect([keys.slice(start, exactEnd), keys.slice(start, end)]).toEqual([
        keys.filter((key) => key === prefix),
        keys.filter((key) => key.startsWith(prefix)),
      ]);
    }),
  );
});

it('finds the same keys for a typing error as a scan for every edit', () => {
  fc.assert(
    fc.property(sortedKeys, words, (keys, word) => {
      const foundKeys = findCorrectedRanges(keys, word).flatMap(({ start, end }) => keys.slice(start, end));

      const expectedKeys = keys.filter((key) => listSingleEdits(word).some((edit) => key.startsWith(edit)));
      expect(new Set(foundKeys)).toEqual(new Set(expectedKeys));
    }),
  );
});
