import { getMajorCity } from '@remembrance/content/cities/major-cities';

import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { getDefaultPrayerSettings } from '../../domain/prayer/prayer-settings';
import { onboardingStepAtom, prayerSettingsAtom } from '../settings/settings';
import {
  chooseCityAtom,
  isPositionStaleAtom,
  locateDeviceAtom,
  locationAtom,
  setTimeZoneAtom,
} from './location';
import { methodOfferAtom } from './method-offer';
import { savedCitiesAtom } from './travel';

const CAIRO = { latitude: 30.0561, longitude: 31.2394 };
const JEDDAH = { latitude: 21.49, longitude: 39.19 };
const NEW_YORK = { latitude: 40.71, longitude: -74.01 };
const CHICAGO = { latitude: 41.85, longitude: -87.65 };

function chooseCity(store, name: string) {
  store.set(chooseCityAtom, getMajorCity(name));
}

async function createGpsStore(firstPosition = CAIRO) {
  const { store, services } = await createTestStore({
    isFirstLaunch: true,
    fakes: { geolocation: { position: firstPosition } },
  });
  await store.set(locateDeviceAtom);
  store.set(onboardingStepAtom, 'complete');
  const reopenAt = async (position) => {
    services.geolocation.position = position;
    services.appLifecycle.setForeground(true);
    await flushPromises();
  };
  return { store, services, reopenAt };
}

it('keeps the location after a move of 4 km', async () => {
  const { store, reopenAt } = await createGpsStore();

  await reopenAt({ ...CAIRO, latitude: CAIRO.latitude + 0.036 });

  expect(store.get(locationAtom)).toMatchObject(CAIRO);
});

it('follows a move of 6 km', async () => {
  const { store, reopenAt } = await createGpsStore();
  const position = { ...CAIRO, latitude: CAIRO.latitude + 0.054 };

  await reopenAt(position);

  expect(store.get(locationAtom)).toMatchObject(position);
});

it('requests no permission on return to the foreground', async () => {
  const { services, reopenAt } = await createGpsStore();

  await reopenAt(JEDDAH);

  expect(services.geolocation.permissionRequestCount).toBe(1);
});

it('follows the time zone of the device in GPS mode', async () => {
  const { store, services, reopenAt } = await createGpsStore();

  services.clock.timeZone = 'Asia/Riyadh';
  await reopenAt(CAIRO);

  expect(store.get(locationAtom).timeZone).toBe('Asia/Riyadh');
});

it('keeps a chosen time zone after a move within the country', async () => {
  const { store, reopenAt } = await createGpsStore();
  store.set(setTimeZoneAtom, 'UTC+03:00');

  await reopenAt({ latitude: 31.2, longitude: 29.92 });

  expect(store.get(locationAtom).timeZone).toBe('UTC+03:00');
});

it('offers the method of a new country without applying it', async () => {
  const { store, reopenAt } = await createGpsStore();

  await reopenAt(JEDDAH);

  expect([store.get(prayerSettingsAtom).method, store.get(methodOfferAtom).settings.method]).toEqual([
    'Egyptian',
    'UmmAlQura',
  ]);
});

it('saves no GPS position among the saved cities', async () => {
  const { store, reopenAt } = await createGpsStore();

  await reopenAt(JEDDAH);

  expect(store.get(savedCitiesAtom)).toEqual([]);
});

it('keeps a city that is chosen while a GPS fix is pending', async () => {
  const { store } = await createTestStore();

  const locating = store.set(locateDeviceAtom);
  chooseCity(store, 'Rabat');
  await locating;

  expect(store.get(locationAtom).cityName.en).toBe('Rabat');
});

it.each([
  ['Dahab', 28.5, 34.51, 'EG'],
  ['Hatta', 24.8, 56.12, 'AE'],
  ['Haql', 29.29, 34.94, 'SA'],
])(
  'gives a GPS position in the border town of %s the method of its country',
  async (_, latitude, longitude, countryCode) => {
    const { store } = await createGpsStore({ latitude, longitude });

    expect(store.get(prayerSettingsAtom).method).toBe(getDefaultPrayerSettings(countryCode).method);
  },
);

it('gives a GPS position the elevation of its city', async () => {
  const { store } = await createGpsStore({ latitude: -6.9, longitude: 107.62 });

  expect(store.get(locationAtom).elevationMeters).toBe(getMajorCity('Bandung').elevationMeters);
});

it('reports the position as unavailable when the cities cannot be read', async () => {
  const { store } = await createTestStore({ fakes: { contentReader: { isUnreadable: true } } });

  await expect(store.set(locateDeviceAtom)).resolves.toBe('unavailable');
});

it('reads no city file at launch', async () => {
  const { services } = await createTestStore();

  expect(services.contentReader.readFileIds.filter((fileId) => fileId.startsWith('cities/'))).toEqual([]);
});

it('keeps the corrected time zone of a city that is chosen again', async () => {
  const { store } = await createTestStore({ city: 'Casablanca' });
  store.set(setTimeZoneAtom, 'UTC+01:00');
  chooseCity(store, 'Cairo');

  chooseCity(store, 'Casablanca');

  expect(store.get(locationAtom).timeZone).toBe('UTC+01:00');
});

describe('a failed GPS fix', () => {
  it.each([
    { error: 'permissionDenied', deviceTimeZone: 'Africa/Cairo', isStale: true },
    { error: 'servicesDisabled', deviceTimeZone: 'Asia/Riyadh', isStale: true },
    { error: 'servicesDisabled', deviceTimeZone: 'Africa/Cairo', isStale: false },
  ])('with $error in $deviceTimeZone gives isStale=$isStale', async ({ error, deviceTimeZone, isStale }) => {
    const { store, services, reopenAt } = await createGpsStore();

    services.geolocation.error = error;
    services.clock.timeZone = deviceTimeZone;
    await reopenAt(JEDDAH);

    expect(store.get(isPositionStaleAtom)).toBe(isStale);
  });

  it('is reported on return from another time zone of the same country', async () => {
    const { store, services, reopenAt } = await createGpsStore();
    services.clock.timeZone = 'America/New_York';
    await reopenAt(NEW_YORK);
    services.clock.timeZone = 'America/Chicago';
    await reopenAt(CHICAGO);

    services.geolocation.error = 'timeout';
    services.clock.timeZone = 'America/New_York';
    await reopenAt(NEW_YORK);

    expect(store.get(isPositionStaleAtom)).toBe(true);
  });

  it('is not reported once a fix has confirmed the position in the new time zone', async () => {
    const { store, services, reopenAt } = await createGpsStore();
    await reopenAt(JEDDAH);
    services.clock.timeZone = 'Asia/Riyadh';
    await reopenAt(JEDDAH);

    services.geolocation.error = 'timeout';
    await reopenAt(JEDDAH);

    expect(store.get(isPositionStaleAtom)).toBe(false);
  });

  it('is not reported after a city is chosen', async () => {
    const { store, services, reopenAt } = await createGpsStore();
    services.geolocation.error = 'permissionDenied';
    await reopenAt(JEDDAH);

    chooseCity(store, 'Jeddah');

    expect(store.get(isPositionStaleAtom)).toBe(false);
  });
});
