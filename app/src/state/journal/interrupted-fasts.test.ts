import { createTestJournal } from '../../../test/create-test-journal';
import { decodeStoredValue } from '../../domain/storage/stored-format';
import { interruptedFastDatesAtom } from './interrupted-fasts';
import { pauseJournalAtom, resumeJournalAtom } from './journal-pause';
import { logJournalDayAtom } from './journal-records';
import { owedFastCountAtom, owedPrayerTotalAtom, pausedRamadanDatesAtom } from './make-up';
import { togglePrayerAtom, weekCountsAtom } from './prayer-log';
import { getRamadanTotalsAtom } from './ramadan-totals';

/** In February 2027, Ramadan starts on the 8th. In Cairo, Fajr is at about 05:10 and Maghrib at about 17:45. */
const toDate = (day) => `2027-02-${day}`;
const toTime = (dayAndTime) => `${toDate(dayAndTime)}:00+02:00`;

const FASTED_ON_15TH = { [toDate(15)]: { fast: 'fasted' } };

async function startPause(start, scenario = {}) {
  const app = await createTestJournal({ ...scenario, now: toTime(start) });
  app.store.set(pauseJournalAtom, { mutesAdhan: false });
  return app;
}

async function completePause(start, end, scenario = {}) {
  const app = await startPause(start, scenario);
  await app.openAppAt(toTime(end));
  app.store.set(resumeJournalAtom);
  return app;
}

describe.each([
  ['logged', FASTED_ON_15TH],
  ['not logged', {}],
])('with the fast of the 15th %s', (_state, days) => {
  it.each([
    ['15T03:00', '18T03:00', [15, 16, 17]],
    ['15T12:30', '18T03:00', [15, 16, 17]],
    ['15T21:00', '18T03:00', [16, 17]],
    ['16T00:30', '18T03:00', [16, 17]],
    ['15T12:30', '17T13:00', [15, 16, 17]],
    ['15T12:30', '17T21:00', [15, 16, 17]],
    ['15T03:00', '15T13:00', [15]],
    ['15T12:30', '15T21:00', [15]],
    ['15T02:00', '15T03:00', []],
    ['15T21:00', '16T03:00', []],
  ])('a pause from %s to %s offers the days %j', async (start, end, expectedDays) => {
    const { store } = await completePause(start, end, { days });

    expect(store.get(pausedRamadanDatesAtom)).toEqual(expectedDays.map(toDate));
  });
});

it.each([
  ['15T03:00', []],
  ['15T12:30', []],
  ['15T21:00', [{ name: 'fastCount', count: 1 }]],
  ['16T00:30', [{ name: 'fastCount', count: 1 }]],
])('with the fast of the 15th logged, a pause at %s leaves the totals %j', async (start, expectedTotals) => {
  const { store } = await startPause(start, { days: FASTED_ON_15TH });

  expect(store.get(getRamadanTotalsAtom(1448))).toEqual(expectedTotals);
});

it.each([
  ['04T03:00', 1],
  ['04T12:30', 1],
  ['04T21:00', 0],
])('with a make-up fast logged on the 4th, a pause at %s leaves %d owed', async (start, expectedCount) => {
  const { store } = await startPause(start, {
    days: { '2027-02-04': { fast: 'makeUp' } },
    storedValues: { journalStartingFastCount: 1 },
  });

  expect(store.get(owedFastCountAtom)).toBe(expectedCount);
});

it('removes the log of a voluntary fast that a pause interrupts', async () => {
  const { readDay } = await startPause('04T12:30', { days: { '2027-02-04': { fast: 'fasted' } } });

  expect(readDay('2027-02-04').fast).toBeUndefined();
});

it('keeps a day that was marked as not fasted before the pause', async () => {
  const { store } = await startPause('15T12:30', { days: { [toDate(15)]: { fast: 'owed' } } });

  expect(store.get(owedFastCountAtom)).toBe(1);
});

it('does not offer an interrupted fast that the user logs again', async () => {
  const { store } = await completePause('15T12:30', '15T12:31', { days: FASTED_ON_15TH });

  store.set(logJournalDayAtom, toDate(15), (day) => ({ ...day, fast: 'fasted' }));

  expect(store.get(pausedRamadanDatesAtom)).toEqual([]);
});

it('keeps the unanswered offer of an earlier pause', async () => {
  const { store, openAppAt } = await completePause('10T21:00', '11T13:00');
  await openAppAt(toTime('15T12:30'));
  store.set(pauseJournalAtom, { mutesAdhan: false });

  store.set(resumeJournalAtom);

  expect(store.get(pausedRamadanDatesAtom)).toEqual([11, 15].map(toDate));
});

describe('the prayers of a partly paused day', () => {
  const days = { [toDate(15)]: { prayers: { fajr: 'missed', dhuhr: 'onTime' } } };

  it('stay owed if they were missed before the pause', async () => {
    const { store } = await completePause('15T12:30', '18T13:00', { days });

    expect(store.get(owedPrayerTotalAtom)).toBe(1);
  });

  it('count in the week only if they are logged', async () => {
    const { store } = await completePause('15T12:30', '18T13:00', { days });

    expect(store.get(weekCountsAtom)).toEqual({ prayedCount: 1, dueCount: 2 });
  });

  it('include an Isha that is logged after resuming before Fajr', async () => {
    const { store } = await completePause('15T12:30', '18T03:00');

    store.set(togglePrayerAtom, { date: toDate(17), prayer: 'isha' });

    expect(store.get(weekCountsAtom)).toEqual({ prayedCount: 1, dueCount: 1 });
  });
});

it.each([
  ['2027-02-11', ['2027-02-11']],
  [null, []],
])('migrates %s of version 1 to %j', (value, expectedDates) => {
  const text = JSON.stringify({ version: 1, value });

  expect(decodeStoredValue(text, interruptedFastDatesAtom.definition.format)).toEqual({
    value: expectedDates,
    isValid: true,
  });
});
