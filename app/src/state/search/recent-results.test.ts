import { createTestStore } from '../../../test/create-test-store';
import { listedRecentResultsAtom, recordResultAtom } from './recent-results';

async function openSurahs(surahs: number[]) {
  const { store } = await createTestStore();
  for (const surah of surahs) store.set(recordResultAtom, { kind: 'surah', surah });
  return store.get(listedRecentResultsAtom).map(({ surah }) => surah);
}

it('keeps the six latest results, newest first', async () => {
  expect(await openSurahs([1, 2, 3, 4, 5, 6, 7])).toEqual([7, 6, 5, 4, 3, 2]);
});

it('moves a result that is opened again to the top', async () => {
  expect(await openSurahs([1, 2, 1])).toEqual([1, 2]);
});

it('leaves out a deleted dhikr', async () => {
  const { store } = await createTestStore({
    storedValues: {
      searchRecentResults: [{ kind: 'dhikr', id: 'iftar' }],
      'adhkarOverrides/iftar': { isDeleted: true },
    },
  });

  expect(store.get(listedRecentResultsAtom)).toEqual([]);
});
