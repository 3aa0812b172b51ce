import { toVerseReference } from './positions';
import { getTafsirEntry } from './tafsir';

it.each([
  [14, 1],
  [14, 2],
  [38, 1],
  [38, 2],
])('replaces the truncated al-Muyassar entry at %d:%d', (surah, ayah) => {
  expect(getTafsirEntry('muyassar', surah, ayah).tafsirId).toBe('jalalayn');
});

it.each([
  [11, 59],
  [29, 18],
  [20, 35],
  [23, 98],
  [55, 25],
  [92, 7],
  [92, 10],
])('replaces the defective al-Jalalayn entry at %d:%d', (surah, ayah) => {
  expect(getTafsirEntry('jalalayn', surah, ayah).tafsirId).toBe('muyassar');
});

it.each(['muyassar', 'jalalayn'])('returns a commentary for every verse when %s is preferred', (tafsirId) => {
  const references = Array.from({ length: 6236 }, (_, index) => toVerseReference(index));

  expect(references.filter(({ surah, ayah }) => getTafsirEntry(tafsirId, surah, ayah).text === '')).toEqual(
    [],
  );
});

it.each([56, 57, 58])('gives the verse range of the commentary that 44:%d shares', (ayah) => {
  expect(getTafsirEntry('muyassar', 44, ayah)).toMatchObject({ firstAyah: 56, lastAyah: 58 });
});
