import { searchCities } from '@remembrance/content/cities/search-cities';

import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { createCityLocation } from '../../domain/location/user-location';
import { prayerSettingsAtom } from '../settings/settings';
import { locateDeviceAtom, locationAtom, setLocationAtom, setTimeZoneAtom } from './location';
import { methodOfferAtom, savedCitiesAtom } from './travel';

const CAIRO = { latitude: 30.0561, longitude: 31.2394 };
const JEDDAH = { latitude: 21.49, longitude: 39.19 };

async function createGpsStore() {
  const { store, services } = await createTestStore({
    city: null,
    fakes: { geolocation: { position: CAIRO } },
  });
  await store.set(locateDeviceAtom);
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
  store.set(setLocationAtom, createCityLocation(searchCities('Rabat')[0]));
  await locating;

  expect(store.get(locationAtom).cityName.en).toBe('Rabat');
});
