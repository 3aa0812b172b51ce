import { listAdhkar } from '@remembrance/content/adhkar/catalog';
import fc from 'fast-check';

import type { Scenario } from '../../../../dev/scenario';
import { createCounterValue, createDoneValues, createEntryValues } from '../../../test/adhkar-fixtures';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { decrementCountAtom, incrementCountAtom, readCount } from './counts';
import { getProgressAtom } from './progress';
import { getDhikrAtom } from './resolved-adhkar';
import { suggestedCategoryIdAtom } from './suggestion';

/** In Cairo on 9 and 10 January 2027, Fajr is at 05:20, Asr at about 14:53 and Maghrib at about 17:12. */
const toCairoInstant = (dayAndTime: string) => `2027-01-${dayAndTime}:00+02:00`;

async function createCounter(dhikrId: string, scenario: Scenario = {}) {
  const { store, services } = await createTestStore(scenario);
  const dhikr = store.get(getDhikrAtom(dhikrId))!;
  return {
    services,
    getCount: () => readCount(store.get, dhikr),
    tapCard(tapCount = 1) {
      for (let index = 0; index < tapCount; index++) store.set(incrementCountAtom, dhikr);
    },
  };
}

describe('the day of worship', () => {
  it.each([
    ['sleep-subhanallah', 'Cairo'],
    ['sleep-subhanallah', null],
    ['after-prayer-subhanallah', null],
  ])('continues %s from 20 at 23:59 with 21 at 00:01 (city: %s)', async (dhikrId, city) => {
    const { services, tapCard, getCount } = await createCounter(dhikrId, {
      city,
      now: toCairoInstant('09T23:59'),
    });
    tapCard(20);

    services.clock.advanceBy(120_000);
    tapCard();

    expect(getCount()).toBe(21);
  });

  it.each([
    ['evening-no-harm', '09T18:00', '10T05:19', 1, 'Cairo'],
    ['evening-no-harm', '09T18:00', '10T05:21', 0, 'Cairo'],
    ['sleep-subhanallah', '10T01:00', '10T05:21', 0, 'Cairo'],
    ['after-prayer-subhanallah', '09T15:10', '09T17:11', 1, 'Cairo'],
    ['after-prayer-subhanallah', '09T15:10', '09T17:14', 0, 'Cairo'],
    ['after-prayer-subhanallah', '09T06:00', '09T08:00', 1, 'Cairo'],
    ['after-prayer-subhanallah', '09T23:59', '10T00:01', 1, 'Cairo'],
    ['morning-no-harm', '09T00:00', '09T23:59', 1, 'Cairo'],
    ['morning-no-harm', '09T23:59', '10T00:00', 0, 'Cairo'],
    ['sleep-subhanallah', '09T23:59', '10T03:59', 1, null],
    ['sleep-subhanallah', '09T23:59', '10T04:00', 0, null],
    ['after-prayer-subhanallah', '09T05:10', '09T05:54', 1, null],
    ['after-prayer-subhanallah', '09T05:10', '09T05:55', 0, null],
  ])(
    'a tap on %s at %s leaves at %s a count of %i (city: %s)',
    async (dhikrId, tapTime, readTime, expected, city) => {
      const { services, tapCard, getCount } = await createCounter(dhikrId, {
        now: toCairoInstant(tapTime),
        city,
      });
      tapCard();

      services.clock.setNow(toCairoInstant(readTime));
      services.appLifecycle.setForeground(true);

      expect(getCount()).toBe(expected);
    },
  );
});

describe('counter records', () => {
  it('deletes those of an earlier period at launch', async () => {
    const storedValues = {
      ...createCounterValue('morning-no-harm', 2, '2027-01-08'),
      ...createCounterValue('evening-no-harm', 2),
    };

    const { services } = await createTestStore({ storedValues });

    const counterKeys = [...services.storage.entries.keys()].filter((key) => key.includes('adhkarCounters'));
    expect(counterKeys).toEqual(['data/adhkarCounters/evening-no-harm']);
  });

  it('writes only the record of the tapped dhikr', async () => {
    const { services, tapCard } = await createCounter('morning-no-harm');
    const changedKeys: string[] = [];
    services.storage.changes.subscribe((key) => changedKeys.push(key));

    tapCard();
    await flushPromises();

    expect(changedKeys).toEqual(['data/adhkarCounters/morning-no-harm']);
  });

  it('limits a stored count to a target that was lowered', async () => {
    const storedValues = {
      ...createCounterValue('sleep-subhanallah', 20),
      'adhkarOverrides/sleep-subhanallah': { repeatTarget: 10 },
    };

    const { getCount } = await createCounter('sleep-subhanallah', { storedValues });

    expect(getCount()).toBe(10);
  });
});

it('keeps the progress equal to the number of finished entries through any taps and undos', async () => {
  const entryCount = 43;
  const { store } = await createTestStore({ storedValues: createEntryValues(Array(entryCount).fill({})) });
  const doneIndexes = new Set<number>();
  store.sub(getProgressAtom('mine'), () => undefined);

  fc.assert(
    fc.property(fc.nat(entryCount - 1), fc.boolean(), (index, isTap) => {
      const dhikr = store.get(getDhikrAtom(`entry-${index}`))!;
      if (isTap) {
        store.set(incrementCountAtom, dhikr);
        doneIndexes.add(index);
      } else {
        store.set(decrementCountAtom, dhikr);
        doneIndexes.delete(index);
      }

      expect(store.get(getProgressAtom('mine')).doneCount).toBe(doneIndexes.size);
    }),
  );
});

it.each([
  ['06:00', 0],
  ['13:00', 2],
  ['17:30', 1],
])('at %s leaves %i adhkar of other prayers out of the after-prayer progress', async (time, omittedCount) => {
  const { store } = await createTestStore({ now: toCairoInstant(`09T${time}`) });

  const { totalCount } = store.get(getProgressAtom('after-prayer'));

  expect(totalCount).toBe(listAdhkar('after-prayer').length - omittedCount);
});

it.each([
  ['06:00', 3, 'Cairo'],
  ['13:00', 1, 'Cairo'],
  ['17:30', 3, 'Cairo'],
  ['22:00', 1, 'Cairo'],
  ['13:00', 1, null],
])('at %s gives each of the three Quls a repeatTarget of %i (city: %s)', async (time, expected, city) => {
  const { store } = await createTestStore({ now: toCairoInstant(`09T${time}`), city });

  const repeatTargets = ['al-ikhlas', 'al-falaq', 'an-nas'].map(
    (name) => store.get(getDhikrAtom(`after-prayer-${name}`)).repeatTarget,
  );

  expect(repeatTargets).toEqual([expected, expected, expected]);
});

describe('the suggested category', () => {
  it.each([
    ['04:40', 'waking', 'Cairo'],
    ['05:30', 'after-prayer', 'Cairo'],
    ['08:00', 'morning', 'Cairo'],
    ['13:30', 'praise', 'Cairo'],
    ['16:09', 'evening', 'Cairo'],
    ['01:00', 'sleep', 'Cairo'],
    ['08:00', 'morning', null],
    ['17:00', 'evening', null],
    ['01:00', 'sleep', null],
  ])('at %s is %s (city: %s)', async (time, expected, city) => {
    const { store } = await createTestStore({ now: toCairoInstant(`09T${time}`), city });

    expect(store.get(suggestedCategoryIdAtom)).toBe(expected);
  });

  it('changes to morning once the adhkar after Fajr are done', async () => {
    const storedValues = createDoneValues('after-prayer', { periodKey: '2027-01-09/fajr' });

    const { store } = await createTestStore({ now: toCairoInstant('09T05:30'), storedValues });

    expect(store.get(suggestedCategoryIdAtom)).toBe('morning');
  });
});
