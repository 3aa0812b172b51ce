import fc from 'fast-check';

import { createCorrectionIndex, findCorrections } from './correction-index';
import { findCorrectedRanges, findPrefixRange, listCorrectedValues } from './sorted-index';

const LETTERS = ['a', 'b', 'c'];
const words = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 1, maxLength: 5 });
const sortedKeys = fc.array(words, { minLength: 20, maxLength: 60 }).map((keys) => keys.sort());

function listSingleEdits(word: string): string[] {
  return [...word].flatMap((letter, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    return [
      head + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...LETTERS.flatMap((other) => [head + other + tail, head + other + letter + tail]),
    ];
  });
}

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

it('finds the same corrections with and without a correction index', () => {
  fc.assert(
    fc.property(sortedKeys, words, (keys, word) => {
      const index = { keys, values: keys };

      expect(new Set(findCorrections(createCorrectionIndex(index), word))).toEqual(
        new Set(listCorrectedValues(index, word)),
      );
    }),
  );
});
