import { getDhikr, listAllAdhkar } from '@remembrance/content/adhkar/catalog';

import { verifyPhrases } from './verify-phrases';

const dhikr = getDhikr('morning-no-harm');
const [first, second, third] = dhikr.phrases;

it('accepts every hadith entry of the catalog', () => {
  const hadithEntries = listAllAdhkar().filter(({ kind }) => kind === 'hadith');

  expect(hadithEntries.flatMap(verifyPhrases)).toEqual([]);
});

it('rejects reordered phrases', () => {
  expect(verifyPhrases({ ...dhikr, phrases: [second, first, third] })).toEqual([
    'phrases do not join to text',
  ]);
});

it('rejects the transliteration of another phrase', () => {
  const phrases = [{ ...first, transliteration: second.transliteration }, second, third];

  expect(verifyPhrases({ ...dhikr, phrases })).toEqual([expect.stringContaining('consonants')]);
});

it('rejects meanings that outnumber the phrases', () => {
  expect(verifyPhrases({ ...dhikr, text: first.text, phrases: [first] })).toContain(
    'expected 1 meanings in en, received 3',
  );
});
