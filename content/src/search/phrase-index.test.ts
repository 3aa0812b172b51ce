import fc from 'fast-check';

import { createPhraseIndex, findConsonants } from './phrase-index';

const MIN_KEY_LENGTH = 5;
const texts = fc.string({
  unit: fc.constantFrom('b', 'f', 'k'),
  minLength: 20,
  maxLength: 40,
  size: 'medium',
});

it('finds the same documents as a scan while a phrase is typed and deleted', () => {
  fc.assert(
    fc.property(fc.array(texts, { minLength: 10 }), (documents) => {
      const index = createPhraseIndex(documents);
      const phrase = index.consonantKeys[0] ?? '';
      const typedKeys = [...phrase].map((_, offset) => phrase.slice(0, offset + 1)).slice(MIN_KEY_LENGTH - 1);
      const keys = [...typedKeys, ...typedKeys.toReversed()];

      expect(keys.map((key) => findConsonants(index, key))).toEqual(
        keys.map((key) =>
          index.consonantKeys.flatMap((text, documentIndex) => (text.includes(key) ? [documentIndex] : [])),
        ),
      );
    }),
  );
});
