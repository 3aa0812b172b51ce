import fc from 'fast-check';

import {
  createDictionaryFile,
  findCorrectedValues,
  findExactValues,
  findPrefixValues,
  toDictionary,
} from './dictionary';
import { listSingleEdits, sortedKeys, words } from './test/arbitrary-keys';

const createDictionary = (keys: string[]) =>
  toDictionary(createDictionaryFile(keys.map((key) => [key, key])));
const longWords = fc.string({
  unit: fc.constantFrom('a', 'b', 'c'),
  minLength: 4,
  maxLength: 12,
  size: 'medium',
});

it('finds the same values for a key as a scan', () => {
  fc.assert(
    fc.property(sortedKeys, words, (keys, word) => {
      expect(findExactValues(createDictionary(keys), word)).toEqual(keys.filter((key) => key === word));
    }),
  );
});

it('finds the same values for a prefix as a scan', () => {
  fc.assert(
    fc.property(sortedKeys, words, (keys, prefix) => {
      expect(findPrefixValues(createDictionary(keys), prefix)).toEqual(
        keys.filter((key) => key.startsWith(prefix)),
      );
    }),
  );
});

it('finds every key that is one typing error from a word', () => {
  fc.assert(
    fc.property(longWords, (word) => {
      const keys = [...listSingleEdits(word), `${word}a`];

      expect(findCorrectedValues(createDictionary(keys), word).sort()).toEqual(keys.sort());
    }),
  );
});

it('finds no key that is two typing errors from a word', () => {
  fc.assert(
    fc.property(longWords, (word) => {
      const edits = new Set([...listSingleEdits(word), `${word}a`, `${word}b`, `${word}c`]);
      const keys = [...edits].flatMap(listSingleEdits).filter((key) => !edits.has(key));

      expect(findCorrectedValues(createDictionary(keys), word)).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

it('orders corrections by the offset of the error', () => {
  expect(findCorrectedValues(createDictionary(['raid', 'rein', 'vain']), 'rain')).toEqual([
    'vain',
    'rein',
    'raid',
  ]);
});

it('does not correct a word of three letters', () => {
  expect(findCorrectedValues(createDictionary(['rain']), 'ran')).toEqual([]);
});
