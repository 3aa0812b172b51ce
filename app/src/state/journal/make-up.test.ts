import { createTestJournal } from '../../../test/create-test-journal';
import { mergePrayerBalances } from '../../domain/journal/make-up';
import { undoLastChangeAtom } from '../core/undo';
import {
  getOwedPrayerCountAtom,
  makeUpPrayerAtom,
  owedFastCountAtom,
  owedPrayerTotalAtom,
  setPrayerBalanceAtom,
} from './make-up';

const MISSED_FAJR = { prayers: { fajr: 'missed' } };
const fajrCountAtom = getOwedPrayerCountAtom('fajr');

describe('prayers to make up', () => {
  it('never include a prayer that is not logged', async () => {
    const { store } = await createTestJournal({ days: { '2026-12-01': { prayers: { asr: 'onTime' } } } });

    expect(store.get(owedPrayerTotalAtom)).toBe(0);
  });

  it('are the missed prayers plus the starting balance', async () => {
    const { store } = await createTestJournal({ days: { '2026-12-01': MISSED_FAJR } });

    store.set(setPrayerBalanceAtom, 'fajr', 40);

    expect(store.get(fajrCountAtom)).toBe(41);
  });

  it('are made up from the oldest missed day', async () => {
    const { store, readDay } = await createTestJournal({
      days: { '2026-12-01': MISSED_FAJR, '2027-01-02': MISSED_FAJR },
    });

    store.set(makeUpPrayerAtom, 'fajr');

    expect([readDay('2026-12-01').prayers.fajr, readDay('2027-01-02').prayers.fajr]).toEqual([
      'madeUp',
      'missed',
    ]);
  });

  const OWED_FAJR_SCENARIOS = [
    ['a missed day', { days: { '2026-12-01': MISSED_FAJR } }],
    [
      'the starting balance',
      { storedValues: { journalPrayerBalances: { fajr: { startingCount: 1, madeUpCount: 0 } } } },
    ],
  ];

  it.each(OWED_FAJR_SCENARIOS)('decrease when one from %s is made up', async (_source, scenario) => {
    const { store } = await createTestJournal(scenario);
    store.set(makeUpPrayerAtom, 'fajr');

    expect(store.get(fajrCountAtom)).toBe(0);
  });

  it.each(OWED_FAJR_SCENARIOS)('return with Undo after one from %s is made up', async (_source, scenario) => {
    const { store } = await createTestJournal(scenario);
    store.set(makeUpPrayerAtom, 'fajr');

    store.set(undoLastChangeAtom);

    expect(store.get(fajrCountAtom)).toBe(1);
  });

  it('take a new starting balance in full after an earlier one was made up', async () => {
    const journalPrayerBalances = { fajr: { startingCount: 10, madeUpCount: 10 } };
    const { store } = await createTestJournal({ storedValues: { journalPrayerBalances } });

    store.set(setPrayerBalanceAtom, 'fajr', 5);

    expect(store.get(fajrCountAtom)).toBe(5);
  });

  it('stay made up after a merge with an older balance', () => {
    const newerBalance = { startingCount: 40, madeUpCount: 12 };

    expect(
      mergePrayerBalances({ fajr: { ...newerBalance, madeUpCount: 3 } }, { fajr: newerBalance }).fajr,
    ).toEqual(newerBalance);
  });
});

it.each([
  ['a day not fasted', 0, { '2026-02-20': { fast: 'owed' } }, 1],
  ['a later make-up fast', 0, { '2026-02-20': { fast: 'owed' }, '2026-06-01': { fast: 'makeUp' } }, 0],
  ['a later voluntary fast', 0, { '2026-02-20': { fast: 'owed' }, '2026-06-01': { fast: 'fasted' } }, 1],
  ['an earlier make-up fast', 0, { '2026-01-05': { fast: 'makeUp' }, '2026-02-20': { fast: 'owed' } }, 1],
  ['a starting balance', 7, { '2026-06-01': { fast: 'makeUp' } }, 6],
])(
  'counts the fasts to make up with %s',
  async (_description, journalStartingFastCount, days, expectedCount) => {
    const { store } = await createTestJournal({ days, storedValues: { journalStartingFastCount } });

    expect(store.get(owedFastCountAtom)).toBe(expectedCount);
  },
);
