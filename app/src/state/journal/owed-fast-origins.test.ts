import { getMajorCity } from '@remembrance/content/cities/major-cities';

import { createAccount, createTestDevice } from '../../../test/create-test-device';
import { createTestJournal } from '../../../test/create-test-journal';
import { mergeBackupAtom } from '../backup/merge-backup';
import { loadCurrentBackupAtom } from '../backup/restore-sources';
import { setMonthStartAtom } from '../calendar/hijri-calendar';
import { chooseCityAtom } from '../location/location';
import { updatePrayerSettingsAtom } from '../settings/settings';
import { eraseJournalAtom } from './journal-lifecycle';
import { logJournalDayAtom } from './journal-records';
import { owedFastCountAtom } from './make-up';
import { owedFastOriginsAtom } from './owed-fast-origins';

const RAMADAN = { year: 1448, month: 9 };
const SHAWWAL = { year: 1448, month: 10 };

const SCENARIO = { city: 'London', now: '2027-03-10T10:00:00Z' };

function createActions(store) {
  return {
    store,
    logFast: (date: string, fast) => store.set(logJournalDayAtom, date, (day) => ({ ...day, fast })),
    announceStart: (month, date: string | null) => store.set(setMonthStartAtom, month, date),
    chooseCity: (cityName: string) => store.set(chooseCityAtom, getMajorCity(cityName)),
    getOwedCount: () => store.get(owedFastCountAtom),
  };
}

async function createJournal(scenario = {}) {
  const { store } = await createTestJournal({ ...SCENARIO, ...scenario });
  return createActions(store);
}

describe('a day marked as not fasted', () => {
  it.each([
    ['2027-03-09', SHAWWAL, '2027-03-09', 0],
    ['2027-03-09', SHAWWAL, '2027-03-10', 1],
    ['2027-03-08', SHAWWAL, '2027-03-09', 1],
    ['2027-02-07', RAMADAN, '2027-02-08', 0],
    ['2027-02-07', RAMADAN, '2027-02-07', 1],
    ['2027-02-08', RAMADAN, '2027-02-09', 0],
    ['2027-02-07', SHAWWAL, '2027-03-09', 1],
    ['2026-02-18', RAMADAN, '2027-02-09', 1],
  ])('on %s, with %j then announced for %s, counts as %i', async (date, month, startDate, expectedCount) => {
    const { logFast, announceStart, getOwedCount } = await createJournal();
    logFast(date, 'owed');

    announceStart(month, startDate);

    expect(getOwedCount()).toBe(expectedCount);
  });

  it('is owed again when the answer is corrected', async () => {
    const { logFast, announceStart, getOwedCount } = await createJournal();
    logFast('2027-03-09', 'owed');
    announceStart(SHAWWAL, '2027-03-09');

    announceStart(SHAWWAL, '2027-03-10');

    expect(getOwedCount()).toBe(1);
  });

  it.each(['Karachi', 'Cairo'])('in %s stays owed when London announces it as Eid', async (city) => {
    const { logFast, announceStart, chooseCity, getOwedCount } = await createJournal({ city });
    logFast('2027-03-09', 'owed');
    chooseCity('London');

    announceStart(SHAWWAL, '2027-03-09');

    expect(getOwedCount()).toBe(1);
  });

  it.each(['Karachi', 'Cairo'])('on the Eid of London stays exempt in %s', async (city) => {
    const { logFast, announceStart, chooseCity, getOwedCount } = await createJournal();
    logFast('2027-03-09', 'owed');
    announceStart(SHAWWAL, '2027-03-09');

    chooseCity(city);

    expect(getOwedCount()).toBe(0);
  });

  it.each([{ hijriOffset: -1 }, { hijriCalendarId: 'PK', hijriCalendarSource: 'user' }])(
    'stays owed when %j moves it out of Ramadan',
    async (changes) => {
      const { store, logFast, announceStart, getOwedCount } = await createJournal();
      announceStart(RAMADAN, '2027-02-07');
      logFast('2027-02-07', 'owed');

      store.set(updatePrayerSettingsAtom, changes);

      expect(getOwedCount()).toBe(1);
    },
  );

  it('is owed again when the answer is removed', async () => {
    const { logFast, announceStart, getOwedCount } = await createJournal();
    logFast('2027-03-09', 'owed');
    announceStart(SHAWWAL, '2027-03-09');

    announceStart(SHAWWAL, null);

    expect(getOwedCount()).toBe(1);
  });

  it('is owed again when the answer for Eid moves the start of Ramadan back to it', async () => {
    const { logFast, announceStart, getOwedCount } = await createJournal();
    logFast('2027-02-08', 'owed');
    announceStart(RAMADAN, '2027-02-09');

    announceStart(SHAWWAL, '2027-03-09');

    expect(getOwedCount()).toBe(1);
  });

  it('in Cairo stays owed when London announces it as Eid under a chosen calendar', async () => {
    const { store, logFast, announceStart, chooseCity, getOwedCount } = await createJournal({
      city: 'Cairo',
    });
    store.set(updatePrayerSettingsAtom, { hijriCalendarSource: 'user' });
    logFast('2027-03-09', 'owed');
    announceStart(SHAWWAL, '2027-03-10');
    chooseCity('London');

    announceStart(SHAWWAL, '2027-03-09');

    expect(getOwedCount()).toBe(1);
  });

  it('stays owed when an offset has moved it out of Ramadan and Eid is announced', async () => {
    const { store, logFast, announceStart, getOwedCount } = await createJournal();
    announceStart(RAMADAN, '2027-02-07');
    logFast('2027-02-07', 'owed');
    store.set(updatePrayerSettingsAtom, { hijriOffset: -1 });

    announceStart(SHAWWAL, '2027-03-09');

    expect(getOwedCount()).toBe(1);
  });

  it.each([-1, 1])('stays exempt under a later offset of %i', async (hijriOffset) => {
    const { store, logFast, announceStart, getOwedCount } = await createJournal();
    logFast('2027-03-09', 'owed');
    announceStart(SHAWWAL, '2027-03-09');

    store.set(updatePrayerSettingsAtom, { hijriOffset });

    expect(getOwedCount()).toBe(0);
  });

  it('is owed again when the answer is corrected under a later offset', async () => {
    const { store, logFast, announceStart, getOwedCount } = await createJournal();
    logFast('2027-03-09', 'owed');
    announceStart(SHAWWAL, '2027-03-09');
    store.set(updatePrayerSettingsAtom, { hijriOffset: -1 });

    announceStart(SHAWWAL, '2027-03-10');

    expect(getOwedCount()).toBe(1);
  });

  it.each([
    ['2027-03-09', 0],
    ['2027-03-10', 1],
  ])('on another phone with Eid on %s counts as %i after "Keep both"', async (eidDate, expectedCount) => {
    const account = createAccount();
    const firstDevice = await createTestDevice({ ...SCENARIO, account });
    const secondDevice = await createTestDevice({ ...SCENARIO, account });
    const { logFast, announceStart } = createActions(firstDevice.store);
    logFast('2027-03-08', 'fasted');
    await firstDevice.backUpNow();
    await secondDevice.restoreFrom(loadCurrentBackupAtom);
    logFast('2027-03-09', 'owed');
    announceStart(SHAWWAL, eidDate);
    await firstDevice.backUpNow();
    secondDevice.addEntry('Second phone');

    await secondDevice.store.set(mergeBackupAtom);

    expect(secondDevice.store.get(owedFastCountAtom)).toBe(expectedCount);
  });

  it('stays owed if its origin is unknown', async () => {
    const { announceStart, getOwedCount } = await createJournal({ days: { '2027-03-09': { fast: 'owed' } } });

    announceStart(SHAWWAL, '2027-03-09');

    expect(getOwedCount()).toBe(1);
  });
});

describe('the origin of an owed fast', () => {
  it('is removed with its mark', async () => {
    const { store, logFast } = await createJournal();
    logFast('2027-03-09', 'owed');

    logFast('2027-03-09', 'fasted');

    expect(store.get(owedFastOriginsAtom)).toEqual([]);
  });

  it('is erased with the journal', async () => {
    const { store, logFast } = await createJournal();
    logFast('2027-03-09', 'owed');

    store.set(eraseJournalAtom);

    expect(store.get(owedFastOriginsAtom)).toEqual([]);
  });
});
