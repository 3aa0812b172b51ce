import { getMajorCity } from '@remembrance/content/cities/major-cities';

import { createBackupText } from '../../../test/backup-fixtures';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { getDefaultPrayerSettings } from '../../domain/prayer/prayer-settings';
import { restoreBackupAtom } from '../backup/restore';
import { loadBackupFileAtom } from '../backup/restore-sources';
import { replacedDefaultsAtom } from '../prayer/settings-upgrade';
import { prayerSettingsAtom } from '../settings/settings';
import { locationAtom } from './location';
import { savedCitiesAtom } from './travel';

const OLD_AMMAN = {
  mode: 'manual',
  latitude: 31.9552,
  longitude: 35.945,
  cityName: { en: 'Amman', ar: 'عمّان' },
  isCityCenter: true,
  countryCode: 'JO',
  timeZone: 'UTC+02:00',
  followsDeviceTimeZone: false,
};
const OLD_DAHAB = {
  mode: 'gps',
  latitude: 28.5,
  longitude: 34.51,
  cityName: { en: 'Aqaba', ar: 'العقبة' },
  isCityCenter: false,
  countryCode: 'JO',
  timeZone: 'Africa/Cairo',
  followsDeviceTimeZone: true,
};
const { elevationMeters: AMMAN_ELEVATION } = getMajorCity('Amman');

function createDahabStore(prayerSettings = getDefaultPrayerSettings('JO')) {
  return createTestStore({
    city: null,
    storedValues: { gpsLocation: OLD_DAHAB, prayerSettings },
    fakes: { geolocation: { error: 'servicesDisabled' } },
  });
}

it('adds the elevation to a stored city and keeps the rest', async () => {
  const { store } = await createTestStore({ storedValues: { manualLocation: OLD_AMMAN } });

  expect(store.get(locationAtom)).toMatchObject({ ...OLD_AMMAN, elevationMeters: AMMAN_ELEVATION });
});

it('adds the elevation to the saved cities', async () => {
  const { store } = await createTestStore({ storedValues: { savedCities: [OLD_AMMAN] } });

  expect(store.get(savedCitiesAtom)).toMatchObject([{ elevationMeters: AMMAN_ELEVATION }]);
});

it('adds the elevation to a restored city', async () => {
  const pickedText = createBackupText({ manualLocation: OLD_AMMAN });
  const { store } = await createTestStore({ isFirstLaunch: true, fakes: { backupFiles: { pickedText } } });

  await store.set(restoreBackupAtom, (await store.set(loadBackupFileAtom)).value);
  await flushPromises();

  expect(store.get(locationAtom).elevationMeters).toBe(AMMAN_ELEVATION);
});

it('keeps the name of a city that the list has moved', async () => {
  const cityName = { en: 'Madīnat Sittah Uktūbar', ar: 'السادس من أكتوبر' };
  const manualLocation = { ...OLD_AMMAN, latitude: 29.8167, longitude: 31.05, countryCode: 'EG', cityName };

  const { store } = await createTestStore({ storedValues: { manualLocation } });

  expect(store.get(locationAtom)).toEqual({ ...manualLocation, elevationMeters: expect.any(Number) });
});

it('corrects the country and name of a GPS position near a border', async () => {
  const { store } = await createDahabStore();

  expect(store.get(locationAtom)).toMatchObject({ countryCode: 'EG', cityName: { en: 'Dahab' } });
});

it("replaces the wrong country's default method, with a notice", async () => {
  const { store } = await createDahabStore();

  expect([store.get(replacedDefaultsAtom).method, store.get(prayerSettingsAtom).method]).toEqual([
    getDefaultPrayerSettings('JO').method,
    'Egyptian',
  ]);
});

it("keeps the user's own method when the country is corrected", async () => {
  const { store } = await createDahabStore({
    ...getDefaultPrayerSettings('JO'),
    method: 'ISNA',
    methodSource: 'user',
  });

  expect(store.get(prayerSettingsAtom).method).toBe('ISNA');
});

it('tries again on return to the foreground when the cities could not be read', async () => {
  const { store, services } = await createTestStore({
    storedValues: { manualLocation: OLD_AMMAN },
    fakes: { contentReader: { isUnreadable: true } },
  });

  services.contentReader.isUnreadable = false;
  services.appLifecycle.setForeground(true);
  await flushPromises();

  expect(store.get(locationAtom).elevationMeters).toBe(AMMAN_ELEVATION);
});
