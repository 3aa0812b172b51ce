import { getMajorCity } from '@remembrance/content/cities/major-cities';

import { createScenarioServices } from '../../../../dev/scenario';
import { createAnnouncement } from '../../../test/create-test-calendar';
import { createTestStore } from '../../../test/create-test-store';
import { getDefaultPrayerSettings } from '../../domain/prayer/prayer-settings';
import { createAppStore } from '../create-app-store';
import { chooseCityAtom } from '../location/location';
import { hijriTodayAtom } from '../prayer/today';
import { prayerSettingsAtom } from '../settings/settings';
import { repositoryAtom } from '../storage/repository';
import { setMonthStartAtom } from './hijri-calendar';

const RAMADAN = { year: 1448, month: 9 };
/** 15 Ramadan by Umm al-Qura, and the 14th after a start on 9 February. */
const SCENARIO = { city: 'London', now: '2027-02-22T10:00:00Z' };

async function announceLateRamadan(prayerSettings = {}) {
  const { store } = await createTestStore({ ...SCENARIO, prayerSettings });
  store.set(setMonthStartAtom, RAMADAN, '2027-02-09');
  return { store, chooseCity: (cityName: string) => store.set(chooseCityAtom, getMajorCity(cityName)) };
}

describe('an announcement that was reported in London', () => {
  it.each([
    [['Leeds'], 14],
    [['Makkah'], 15],
    [['Makkah', 'London'], 14],
    [['Karachi', 'London'], 14],
  ])('after travel to %j gives the day %i', async (cityNames, expectedDay) => {
    const { store, chooseCity } = await announceLateRamadan();

    for (const cityName of cityNames) chooseCity(cityName);

    expect(store.get(hijriTodayAtom).day).toBe(expectedDay);
  });

  it('is not replaced by the announcement of another country', async () => {
    const { store, chooseCity } = await announceLateRamadan();
    chooseCity('Makkah');
    store.set(setMonthStartAtom, RAMADAN, '2027-02-08');

    chooseCity('London');

    expect(store.get(hijriTodayAtom).day).toBe(14);
  });

  it('applies abroad under a calendar that the user chose', async () => {
    const { store, chooseCity } = await announceLateRamadan({ hijriCalendarSource: 'user' });

    chooseCity('Makkah');

    expect(store.get(hijriTodayAtom).day).toBe(14);
  });
});

describe('version 2 settings', () => {
  const { foreignAnnouncements: _, ...value } = {
    ...getDefaultPrayerSettings('GB'),
    hijriAnnouncements: [createAnnouncement(9, '2027-02-09')],
  };

  function createUpgradedStore() {
    const services = createScenarioServices(SCENARIO);
    services.storage.entries.set('data/prayerSettings', JSON.stringify({ version: 2, value }));
    return createAppStore(services);
  }

  it('load whole', async () => {
    const store = await createUpgradedStore();

    expect(store.get(prayerSettingsAtom)).toMatchObject(value);
    expect(store.get(repositoryAtom).invalidTexts.size).toBe(0);
  });

  it('leave their announcement in the country of the upgrade', async () => {
    const store = await createUpgradedStore();

    store.set(chooseCityAtom, getMajorCity('Makkah'));

    expect(store.get(hijriTodayAtom).day).toBe(15);
  });
});
