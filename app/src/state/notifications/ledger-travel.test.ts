import { createTestAlerts, getCityLocation, isAdhan } from '../../../test/create-test-alerts';
import { locateDeviceAtom } from '../location/location';

/** Starts in `origin`, and opens the app in `destination` at `arrivalTime`. Returns the adhans of the next 12 hours. */
async function listAdhansAfterTravel({ origin, departureTime, destination, arrivalTime, usesGps = true }) {
  const alerts = await createTestAlerts({ city: origin, now: departureTime });
  alerts.geolocation.position = await getCityLocation(origin);
  if (usesGps) await alerts.runAction(locateDeviceAtom);
  alerts.appLifecycle.setForeground(false);

  const destinationLocation = await getCityLocation(destination);
  alerts.geolocation.position = destinationLocation;
  alerts.clock.timeZone = destinationLocation.timeZone;
  await alerts.openAppAt(arrivalTime);
  if (!usesGps) await alerts.chooseCity(destination);

  return alerts
    .deliverUntil(new Date(Date.parse(arrivalTime) + 12 * 3_600_000))
    .filter((notification) => isAdhan(notification) && notification.time > new Date(arrivalTime))
    .map(({ prayerReference }) => prayerReference.prayer);
}

it.each([true, false])(
  'sounds the remaining adhans of New York after a flight from London, with usesGps=%s',
  async (usesGps) => {
    const prayers = await listAdhansAfterTravel({
      origin: 'London',
      departureTime: '2027-02-15T09:00:00Z',
      destination: 'New York',
      arrivalTime: '2027-02-15T14:15:00-05:00',
      usesGps,
    });

    expect(prayers).toEqual(['asr', 'maghrib', 'isha']);
  },
);

it('sounds the adhans of a date again after a flight across the date line', async () => {
  const prayers = await listAdhansAfterTravel({
    origin: 'Sydney',
    departureTime: '2027-02-15T10:00:00+11:00',
    destination: 'Los Angeles',
    arrivalTime: '2027-02-15T08:00:00-08:00',
  });

  expect(prayers).toEqual(['dhuhr', 'asr', 'maghrib', 'isha']);
});

it('sounds Maghrib in Jeddah, half an hour after that of Riyadh', async () => {
  const prayers = await listAdhansAfterTravel({
    origin: 'Riyadh',
    departureTime: '2027-02-15T15:40:00+03:00',
    destination: 'Jeddah',
    arrivalTime: '2027-02-15T17:55:00+03:00',
  });

  expect(prayers).toContain('maghrib');
});

it('does not sound Maghrib in Alexandria, minutes after that of Cairo', async () => {
  const prayers = await listAdhansAfterTravel({
    origin: 'Cairo',
    departureTime: '2027-01-09T15:00:00+02:00',
    destination: 'Alexandria',
    arrivalTime: '2027-01-09T17:13:00+02:00',
  });

  expect(prayers).toEqual(['isha']);
});
