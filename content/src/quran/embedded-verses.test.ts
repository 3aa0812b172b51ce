import { listAllAdhkar } from '../adhkar/catalog';
import { resolveDhikrText } from '../adhkar/resolve-text';
import { listCards } from '../cards/card-pools';
import { findEmbeddedVerse, getEmbeddedVerse } from './embedded-verses';
import { listAllBundledVerses } from './test/bundled-verses';

const isEmbedded = ({ surah, ayah }) => findEmbeddedVerse(surah, ayah) !== null;

it('has the same text as the surah files, in both encodings', () => {
  const expectedVerses = listAllBundledVerses().filter(isEmbedded);

  expect(expectedVerses.map(({ surah, ayah }) => getEmbeddedVerse(surah, ayah))).toEqual(expectedVerses);
});

it('has every verse of the adhkar catalog', () => {
  expect(() => listAllAdhkar().map(resolveDhikrText)).not.toThrow();
});

it.each(['verse', 'assorted'])('has every verse of the %s card pool', (poolId) => {
  expect(listCards(poolId).filter((card) => card.kind === 'verse' && !isEmbedded(card))).toEqual([]);
});

it('throws for a verse that is not embedded', () => {
  expect(() => getEmbeddedVerse(2, 282)).toThrow('received 2:282');
});
