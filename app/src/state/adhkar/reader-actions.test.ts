import { listAdhkar } from '@remembrance/content/adhkar/catalog';
import { CATEGORY_IDS, type CategoryId } from '@remembrance/content/types/adhkar';
import fc from 'fast-check';

import { createCounterValue, createEntryValues } from '../../../test/adhkar-fixtures';
import { createTestJournal } from '../../../test/create-test-journal';
import { createTestStore } from '../../../test/create-test-store';
import { ROUTINE_IDS } from '../../domain/adhkar/categories';
import { undoLastChangeAtom } from '../core/undo';
import { markAllDoneAtom, readCount } from './counts';
import { getProgressAtom, getProgressSummaryAtom } from './progress';
import { ADVANCE_DELAY_MS, markDoneAtom, tapDhikrAtom, undoCountAtom } from './reader-actions';
import { createReaderSession } from './reader-session';
import { readerSettingsAtom, selectScopeAtom } from './reader-settings';
import { getRemainingMinutesAtom } from './remaining-time';

const LONG_WAIT_MS = 15_000;

async function openReader(categoryId: CategoryId, { linkedId = undefined, storedValues = {} } = {}) {
  const { store, services } = await createTestStore({ storedValues });
  const session = createReaderSession(categoryId, linkedId);
  const getCurrentDhikr = () => store.get(session.currentDhikrAtom);
  return {
    store,
    services,
    getCurrentDhikr,
    listIds: () => store.get(session.adhkarAtom).map(({ id }) => id),
    listCounts: () => store.get(session.adhkarAtom).map((dhikr) => readCount(store.get, dhikr)),
    undoCount: () => store.set(undoCountAtom, session),
    markDone: () => store.set(markDoneAtom, session, getCurrentDhikr()),
    tapCounter(tapCount = 1, intervalMs = 0) {
      for (let index = 0; index < tapCount; index++) {
        if (getCurrentDhikr()) store.set(tapDhikrAtom, session, getCurrentDhikr());
        services.clock.advanceBy(intervalMs);
      }
    },
  };
}

function openEntries(repeatTargets: number[], linkedId?: string) {
  const storedValues = createEntryValues(repeatTargets.map((repeatTarget) => ({ repeatTarget })));
  return openReader('mine', { storedValues, linkedId });
}

describe('counting', () => {
  it('counts the next dhikr once there has been time to say it', async () => {
    const { tapCounter, listCounts } = await openEntries([1, 3]);

    tapCounter(2, 1500);

    expect(listCounts()).toEqual([1, 1]);
  });

  it('waits longer before it counts a longer dhikr', async () => {
    const { tapCounter, listCounts } = await openReader('morning');

    tapCounter(2, 3000);

    expect(listCounts().slice(0, 2)).toEqual([1, 0]);
  });

  it('plays a different haptic for a count, a finished dhikr and the end', async () => {
    const { services, tapCounter } = await openEntries([2, 1]);

    tapCounter(3, LONG_WAIT_MS);

    expect(services.haptics.playedPatterns).toEqual(['tap', 'success', 'completion']);
  });

  it('finishes one dhikr at a double tap on "done"', async () => {
    const { services, markDone, listCounts } = await openEntries([33, 33]);

    markDone();
    services.clock.advanceBy(300);
    markDone();

    expect(listCounts()).toEqual([33, 0]);
  });

  it('finishes every dhikr with the sum of the targets, from any starting one', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 5 }),
        fc.nat(),
        async (repeatTargets, startIndex) => {
          const reader = await openEntries(repeatTargets, `entry-${startIndex % repeatTargets.length}`);
          const tapCount = repeatTargets.reduce((sum, target) => sum + target);

          reader.tapCounter(tapCount, LONG_WAIT_MS);

          expect(reader.listCounts()).toEqual(repeatTargets);
        },
      ),
      { numRuns: 10 },
    ));
});

describe('undo', () => {
  it('returns to the finished dhikr with the count that it had before "done"', async () => {
    const { services, tapCounter, markDone, undoCount, listCounts, getCurrentDhikr } = await openEntries([
      33, 33,
    ]);
    tapCounter(5);
    markDone();
    services.clock.advanceBy(ADVANCE_DELAY_MS);

    undoCount();

    expect([getCurrentDhikr().id, listCounts()]).toEqual(['entry-0', [5, 0]]);
  });

  it('cancels the pending move to the next dhikr', async () => {
    const { services, tapCounter, undoCount, getCurrentDhikr } = await openEntries([1, 1]);
    tapCounter();

    undoCount();
    services.clock.advanceBy(LONG_WAIT_MS);

    expect(getCurrentDhikr().id).toBe('entry-0');
  });

  it('restores the counts from before "Mark all done"', async () => {
    const { store, tapCounter, listCounts } = await openEntries([33, 33]);
    tapCounter(5);
    store.set(markAllDoneAtom, 'mine');

    store.set(undoLastChangeAtom);

    expect(listCounts()).toEqual([5, 0]);
  });
});

describe('the essentials', () => {
  it.each(ROUTINE_IDS)('of %s take 4 to 6 minutes', async (routineId) => {
    const { store } = await openReader(routineId);

    store.set(selectScopeAtom, routineId, 'essentials');

    expect([4, 5, 6]).toContain(store.get(getRemainingMinutesAtom(routineId)));
  });

  it('share their progress with all adhkar', async () => {
    const { store } = await openReader('morning');
    store.set(selectScopeAtom, 'morning', 'essentials');
    store.set(markAllDoneAtom, 'morning');

    store.set(selectScopeAtom, 'morning', 'all');

    const doneCount = listAdhkar('morning').filter(({ isEssential }) => isEssential).length;
    expect(store.get(getProgressAtom('morning'))).toMatchObject({ doneCount, isComplete: false });
  });

  it('still list the dhikr of a link', async () => {
    const { store, getCurrentDhikr } = await openReader('morning', { linkedId: 'morning-hasbiyallah' });

    store.set(selectScopeAtom, 'morning', 'essentials');

    expect(getCurrentDhikr().id).toBe('morning-hasbiyallah');
  });
});

it('lists no disputed dhikr while the setting hides them', async () => {
  const { store, listIds } = await openReader('morning');

  store.set(readerSettingsAtom, { hidesDisputed: true });

  expect(listIds()).toEqual(listAdhkar('morning').flatMap(({ id, dispute }) => (dispute ? [] : id)));
});

it.each([false, true])(
  'summarizes the exact progress of each category (hidesDisputed: %s)',
  async (hidesDisputed) => {
    const storedValues = {
      ...createEntryValues([{}, {}]),
      ...createCounterValue('iftar', 1),
      'adhkarOverrides/sleep-al-mulk': { isDeleted: true },
    };
    const { store } = await createTestStore({ storedValues });
    store.set(selectScopeAtom, 'evening', 'essentials');
    store.set(readerSettingsAtom, { hidesDisputed });

    const summaries = CATEGORY_IDS.map((id) => store.get(getProgressSummaryAtom(id)));

    expect(summaries).toEqual(CATEGORY_IDS.map((id) => store.get(getProgressAtom(id))));
  },
);

describe('the journal', () => {
  async function finishSleepAdhkar() {
    const { store, readDay } = await createTestJournal();
    const session = createReaderSession('sleep');
    for (const dhikr of store.get(session.adhkarAtom)) store.set(markDoneAtom, session, dhikr);
    return { store, session, readDay };
  }

  it('records a finished routine', async () => {
    const { readDay } = await finishSleepAdhkar();

    expect(readDay().activities).toEqual(['sleep']);
  });

  it('drops a routine whose last count is undone', async () => {
    const { store, session, readDay } = await finishSleepAdhkar();

    store.set(undoCountAtom, session);

    expect(readDay().activities).toEqual([]);
  });
});
