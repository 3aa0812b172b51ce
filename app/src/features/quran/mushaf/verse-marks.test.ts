import { findFirstHiddenIndex } from './verse-marks';

const HIDDEN_WORDS = { firstWord: { surah: 67, ayah: 4, wordIndex: 3 }, lastVerse: { surah: 68, ayah: 2 } };

it.each([
  [67, 3, Infinity],
  [67, 4, 3],
  [68, 2, 0],
  [68, 3, Infinity],
])('hides %d:%d from word index %d', (surah, ayah, expectedIndex) => {
  expect(findFirstHiddenIndex({ surah, ayah }, HIDDEN_WORDS)).toBe(expectedIndex);
});
