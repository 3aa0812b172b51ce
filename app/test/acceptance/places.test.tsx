import { screen } from '@testing-library/react-native';

import { getDefaultPrayerSettings, NO_OFFSETS } from '../../src/domain/prayer/prayer-settings';
import { prayerSettingsAtom } from '../../src/state/settings/settings';
import { enterText, pressButton, renderApp } from '../render-app';

it('fills both fields from a pasted pair of coordinates', async () => {
  await renderApp({ link: 'location/coordinates' });

  await enterText('Longitude', '24.7136, 46.6753');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('24.7136');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('46.6753');
});

it('accepts a pair that is typed key by key into the first field', async () => {
  await renderApp({ link: 'location/coordinates' });

  for (const text of ['24.7', '24.7,', '24.7,4', '24.7,46', '24.7,46.', '24.7,46.7'])
    await enterText('Latitude', text);
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Change location: Riyadh' })).toBeOnTheScreen();
});

it('calls a position far from any town "Near" the nearest one', async () => {
  await renderApp({
    link: 'location',
    fakes: { geolocation: { position: { latitude: 28.9, longitude: 25.5 } } },
  });

  await pressButton(/Use my location/);

  expect(screen.getByRole('button', { name: 'Change location: Near Siwa Oasis' })).toBeOnTheScreen();
});

it('distinguishes cities of the same name by their province', async () => {
  await renderApp({ link: 'location' });

  await enterText('Find a city', 'Aurangabad');

  expect(screen.getByText('India · Bihar')).toBeOnTheScreen();
});

it('searches after a retry when the cities could not be read', async () => {
  const { services } = await renderApp({ link: 'location' });
  services.contentReader.isUnreadable = true;
  await enterText('Find a city', 'Dahab');
  services.contentReader.isUnreadable = false;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^Dahab ?Egypt/ })).toBeOnTheScreen();
});

it.each([
  ['Use here', 7],
  ['Not here', 0],
])('answers the question about a restored place with "%s"', async (label, expectedOffset) => {
  const settings = { ...getDefaultPrayerSettings('EG'), offsets: { ...NO_OFFSETS, isha: 7 } };
  const savedPlaces = [{ id: 'restored', departureState: { settings, isOfferPending: false } }];
  const { loadStore } = await renderApp({ storedValues: { savedPlaces } });

  await pressButton(label);

  expect((await loadStore()).get(prayerSettingsAtom).offsets.isha).toBe(expectedOffset);
  expect(screen.queryByText('Are these settings for Cairo?')).toBeNull();
});
