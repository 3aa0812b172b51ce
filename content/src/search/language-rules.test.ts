import { normalizeSearchText } from '../text/normalize';
import { splitWords } from './language-rules';

const ARABIC_BLOCK_END = 0x0700;

it('normalizes each Latin and Arabic character as normalizeSearchText does', () => {
  const characters = Array.from({ length: ARABIC_BLOCK_END }, (_, code) => String.fromCharCode(code));

  expect(characters.map((character) => splitWords(character).join(' '))).toEqual(
    characters.map(normalizeSearchText),
  );
});

it('returns no empty word for extra spaces', () => {
  expect(splitWords(' morning  dua ')).toEqual(['morning', 'dua']);
});
