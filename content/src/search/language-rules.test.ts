import fc from 'fast-check';

import { normalizeSearchText } from '../text/normalize';
import { splitWords } from './language-rules';

const ARABIC_BLOCK_END = 0x0700;

it('normalizes each Latin and Arabic character as normalizeSearchText does', () => {
  const characters = Array.from({ length: ARABIC_BLOCK_END }, (_, code) => String.fromCharCode(code));

  expect(characters.map((character) => splitWords(character).join(' '))).toEqual(
    characters.map(normalizeSearchText),
  );
});

it('normalizes Arabic words as normalizeSearchText does', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'ءآأؤإئابةلهوىي '), maxLength: 8 });
  fc.assert(
    fc.property(texts, (text) => {
      expect(splitWords(text).join(' ')).toBe(normalizeSearchText(text));
    }),
  );
});

it('returns no empty word for extra spaces', () => {
  expect(splitWords(' morning  dua ')).toEqual(['morning', 'dua']);
});
