import { createTestStore } from '../../../test/create-test-store';
import { earlierVersesAtom, lastReadVerseAtom, recordPositionAtom } from './recent-positions';

const toVerse = (surah) => ({ surah, ayah: 1 });

it.each([
  ['a reading goes first', { hasMoved: true }, [9, 2, 3]],
  ['a verse that was only opened displaces none', {}, [2, 3, 4]],
  ['a verse that was only opened from a shortcut displaces none', { isShortcut: true }, [2, 3, 4]],
  ['a reading from a shortcut goes second', { hasMoved: true, isShortcut: true }, [2, 9, 3]],
  ['a reading replaces its own position', { hasMoved: true, replacedVerse: toVerse(3) }, [9, 2, 4]],
  ['opening the page of a position changes none', { verse: { surah: 3, ayah: 2 } }, [2, 3, 4]],
])('with positions in surahs 2, 3 and 4, %s', async (_behavior, fields, expectedSurahs) => {
  const storedValues = { quranLastReadVerse: toVerse(2), quranEarlierVerses: [3, 4].map(toVerse) };
  const { store } = await createTestStore({ storedValues });

  store.set(recordPositionAtom, {
    verse: toVerse(9),
    replacedVerse: null,
    hasMoved: false,
    isShortcut: false,
    ...fields,
  });

  expect([store.get(lastReadVerseAtom), ...store.get(earlierVersesAtom)]).toEqual(
    expectedSurahs.map(toVerse),
  );
});

it('adds a verse that was only opened last while there are fewer than three positions', async () => {
  const storedValues = { quranLastReadVerse: toVerse(2), quranEarlierVerses: [toVerse(3)] };
  const { store } = await createTestStore({ storedValues });

  store.set(recordPositionAtom, {
    verse: toVerse(9),
    replacedVerse: null,
    hasMoved: false,
    isShortcut: false,
  });

  expect(store.get(earlierVersesAtom)).toEqual([3, 9].map(toVerse));
});
