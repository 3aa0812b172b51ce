import fc from 'fast-check';

import {
  getAdjacentVerse,
  getJuzNumber,
  getPageNumber,
  isSajdaVerse,
  toVerseIndex,
  toVerseReference,
} from './positions';
import { listSurahs } from './surahs';
import { getBasmala, getVerse, listVerses } from './verses';

const ALL_VERSES = listSurahs().flatMap((surah) => listVerses(surah.number));

it('has 6,236 verses', () => {
  expect(ALL_VERSES).toHaveLength(6236);
});

it('starts no verse with the basmala but 1:1', () => {
  expect(ALL_VERSES.filter((verse) => verse.text.startsWith(getBasmala()))).toEqual([getVerse(1, 1)]);
});

it('marks as sajda verses exactly those that have the sajda sign', () => {
  expect(ALL_VERSES.filter(isSajdaVerse)).toEqual(ALL_VERSES.filter((verse) => verse.text.includes('۩')));
});

it.each([
  [0, 1, 'surah'],
  [115, 1, 'surah'],
  [1.5, 1, 'surah'],
  [2, 0, 'ayah'],
  [2, 287, 'ayah'],
  [2, 1.5, 'ayah'],
])('rejects %d:%d with an error that names %s', (surah, ayah, parameterName) => {
  expect(() => getVerse(surah, ayah)).toThrow(`${parameterName} must be an integer`);
});

it('converts between a verse index and its reference', () => {
  fc.assert(
    fc.property(fc.nat(6235), (verseIndex) => {
      expect(ALL_VERSES[verseIndex]).toMatchObject(toVerseReference(verseIndex));
      expect(toVerseIndex(ALL_VERSES[verseIndex])).toBe(verseIndex);
    }),
  );
});

it.each([
  [1, 1, 1, 1],
  [2, 141, 1, 21],
  [2, 142, 2, 22],
  [2, 255, 3, 42],
  [114, 6, 30, 604],
])('puts %d:%d in juz %d on page %d', (surah, ayah, juz, page) => {
  expect([getJuzNumber({ surah, ayah }), getPageNumber({ surah, ayah })]).toEqual([juz, page]);
});

it('steps from the last verse of a surah to the next surah', () => {
  expect(getAdjacentVerse({ surah: 1, ayah: 7 }, 1)).toEqual({ surah: 2, ayah: 1 });
});

it('has no verse after the last', () => {
  expect(getAdjacentVerse({ surah: 114, ayah: 6 }, 1)).toBeNull();
});
