import { toVerseReference } from '@remembrance/content/quran/positions';

import { countVerses, createKhatmahPlan } from '../../../test/create-khatmah-plan';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { playSurahAtom } from '../recitation/playback-actions';
import { khatmahProgressAtom } from './khatmah';
import { discardHeardPagesAtom, markPageReadAtom, recordPageReadAtom } from './khatmah-actions';

const createStoreWithPlan = (readPageCount, fields = {}) =>
  createTestStore({ storedValues: { khatmahPlan: createKhatmahPlan(readPageCount, fields) } });

describe('a plan of version 1', () => {
  async function readMigratedProgress(readPageCount) {
    const { goal, startDate, progressDate } = createKhatmahPlan(0);
    const value = { goal, startDate, progressDate, readPageCount, dayStartPageCount: 0 };
    const entries = new Map([['data/khatmahPlan', JSON.stringify({ version: 1, value })]]);
    const { store } = await createTestStore({ fakes: { storage: { entries } } });
    return store.get(khatmahProgressAtom);
  }

  it.each([0, 50, 604])('keeps its count of %d pages', async (readPageCount) => {
    expect(await readMigratedProgress(readPageCount)).toMatchObject({ readPageCount });
  });

  it.each([120, 121, 531, 596])(
    'continues on the page after its last whole page, from %d pages',
    async (pageCount) => {
      const { readPageCount, nextPage } = await readMigratedProgress(pageCount);

      expect(nextPage).toBe(readPageCount + 1);
    },
  );

  it('does not count page 120 while its last verse is unread', async () => {
    expect(await readMigratedProgress(120)).toMatchObject({ readPageCount: 119, nextPage: 120 });
  });

  it('continues at 5:77, which moved from page 121 to page 120', async () => {
    const { readVerseCount } = await readMigratedProgress(120);

    expect(toVerseReference(readVerseCount)).toEqual({ surah: 5, ayah: 77 });
  });
});

it('ignores a page that is not the next unread page', async () => {
  const { store } = await createStoreWithPlan(0);

  store.set(recordPageReadAtom, 42);

  expect(store.get(khatmahProgressAtom)).toMatchObject({ readPageCount: 0, heardPageCount: 0 });
});

it('marks the last page of a portion only up to its break', async () => {
  const { store } = await createStoreWithPlan(120, {
    goal: { kind: 'dailyJuz' },
    dayStartVerseCount: countVerses(101),
  });

  store.set(markPageReadAtom, 121);

  expect(toVerseReference(store.get(khatmahProgressAtom).readVerseCount)).toEqual({ surah: 5, ayah: 82 });
});

it('offers a page that is recited while no reader is open', async () => {
  const { store, services } = await createStoreWithPlan(0);
  store.set(playSurahAtom, 1, 1);
  await flushPromises();

  services.clock.advanceBy(71_000);
  await flushPromises();

  expect(store.get(khatmahProgressAtom)).toMatchObject({ readPageCount: 0, heardPageCount: 1 });
});

it('counts none of the heard pages after the offer is declined', async () => {
  const { store } = await createStoreWithPlan(0, { heardVerseCount: countVerses(3) });

  store.set(discardHeardPagesAtom);

  expect(store.get(khatmahProgressAtom)).toMatchObject({ readPageCount: 0, heardPageCount: 0 });
});
