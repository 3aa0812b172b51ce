import { createTestAlerts, isAdhan } from '../../../test/create-test-alerts';
import { getWidgetContent } from '../../domain/widgets/widget-snapshot';
import { refreshAppStore } from '../create-app-store';
import { readDeviceStateAtom } from '../core/device';
import { locateDeviceAtom } from '../location/location';
import { refreshWidgetsAfterTravel } from '../widgets/widgets-module';
import { alertProblemAtom } from './alert-status';

const NEXT_DAY = '2027-01-10T23:00:00Z';

/** Locates the phone in Cairo, then runs the background task in London's time zone, after Cairo's Isha. */
async function travelWithAppClosed({ usesGps = true } = {}) {
  const alerts = await createTestAlerts({ now: '2027-01-09T18:00:00Z' });
  if (usesGps) await alerts.store.set(locateDeviceAtom);
  alerts.appLifecycle.setForeground(false);
  alerts.clock.timeZone = 'Europe/London';
  await refreshAppStore(alerts.store, 'background');
  return alerts;
}

it('replaces the adhans of the previous city with one notification that says why', async () => {
  const { store, clock, deliverUntil } = await travelWithAppClosed();

  clock.setNow('2027-01-09T21:00:00Z');
  await refreshAppStore(store, 'background');

  expect(deliverUntil(NEXT_DAY)).toMatchObject([
    { title: 'The adhan is paused', body: expect.stringContaining('time zone has changed') },
  ]);
});

it('schedules the adhans of the new city once the app opens', async () => {
  const { geolocation, openAppAt, deliverUntil } = await travelWithAppClosed();

  geolocation.position = { latitude: 51.5085, longitude: -0.1257 };
  await openAppAt('2027-01-09T23:00:00Z');

  expect(deliverUntil(NEXT_DAY, 'Fajr')).toMatchObject([{ title: expect.stringContaining('5:52') }]);
});

it('reports the pause when the app opens without a fix', async () => {
  const { store, geolocation, openAppAt } = await travelWithAppClosed();

  geolocation.error = 'timeout';
  await openAppAt('2027-01-09T23:00:00Z');

  expect(store.get(alertProblemAtom)).toBe('pausedForTravel');
});

it('keeps the adhans of a city that the user chose', async () => {
  const { deliverUntil } = await travelWithAppClosed({ usesGps: false });

  expect(deliverUntil(NEXT_DAY).filter(isAdhan)).toHaveLength(5);
});

it.each(['NextPrayerWidget', 'PrayerTimesWidget'])(
  'shows no time of the previous city in %s',
  async (name) => {
    const { widgets, clock } = await travelWithAppClosed();

    expect(getWidgetContent(widgets.snapshot, name, clock.getNow()).kind).toBe('prompt');
  },
);

it("hides the previous city's times in the offline widget task too", async () => {
  const { store, widgets, clock } = await createTestAlerts();
  await store.set(locateDeviceAtom);
  clock.timeZone = 'Europe/London';
  store.set(readDeviceStateAtom);

  await refreshWidgetsAfterTravel(store);

  expect(getWidgetContent(widgets.snapshot, 'NextPrayerWidget', clock.getNow()).kind).toBe('prompt');
});

it('keeps the adhans when the phone renames its time zone', async () => {
  const { store, geolocation, appLifecycle, clock, deliverUntil } = await createTestAlerts({
    now: '2027-01-09T23:00:00Z',
    deviceTimeZone: 'Asia/Calcutta',
  });
  geolocation.position = { latitude: 19.07, longitude: 72.88 };
  await store.set(locateDeviceAtom);
  appLifecycle.setForeground(false);

  clock.timeZone = 'Asia/Kolkata';
  await refreshAppStore(store, 'background');

  expect(deliverUntil(NEXT_DAY).filter(isAdhan)).toHaveLength(5);
});
