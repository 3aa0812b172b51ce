import fc from 'fast-check';

import { nodeContentReader } from '../files/node-content-reader';
import {
  getAdjacentVerse,
  getJuzNumber,
  getPageNumber,
  isSajdaVerse,
  toVerseIndex,
  toVerseReference,
} from './positions';
import { getBundledVerse, listAllBundledVerses, listBundledVerses } from './test/bundled-verses';
import { getVerse, readDisplayText, selectVerse } from './verses';

const ALL_VERSES = listAllBundledVerses();

it('has 6,236 verses', () => {
  expect(ALL_VERSES).toHaveLength(6236);
});

it('starts no verse with the basmala but 1:1', () => {
  const basmala = getBundledVerse(1, 1);

  expect(ALL_VERSES.filter((verse) => verse.text.startsWith(basmala.text))).toEqual([basmala]);
});

it('has the same display text in the whole file and in the surah files', async () => {
  expect(await readDisplayText(nodeContentReader)).toEqual(ALL_VERSES.map(({ text }) => text));
});

it('reads one file, once, for two verses of a surah', async () => {
  const reader = { ...nodeContentReader, readText: jest.fn(nodeContentReader.readText) };

  await getVerse(67, 1, reader);
  await getVerse(67, 30, reader);

  expect(reader.readText.mock.calls).toEqual([['quran/surahs/67.json']]);
});

it('selects a verse from consecutive surahs', () => {
  const verses = [112, 113, 114].flatMap(listBundledVerses);

  expect(selectVerse(verses, { surah: 114, ayah: 2 })).toBe(getBundledVerse(114, 2));
});

it.each([
  [111, 5],
  [112, 5],
  [114, 1],
])('refuses to select %d:%d from surahs 112 and 113', (surah, ayah) => {
  expect(() => selectVerse([112, 113].flatMap(listBundledVerses), { surah, ayah })).toThrow(RangeError);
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
])('rejects %d:%d with an error that names %s', async (surah, ayah, parameterName) => {
  await expect(getVerse(surah, ayah, nodeContentReader)).rejects.toThrow(
    `${parameterName} must be an integer`,
  );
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
