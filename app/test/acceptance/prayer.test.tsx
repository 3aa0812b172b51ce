import { screen, within } from '@testing-library/react-native';

import storageFixture from '../released-formats/storage-v1.json';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../render-app';

const PRAYER_ROW = /^(Fajr|Sunrise|Dhuhr|Asr|Maghrib|Isha), \d/;

// The module cache lasts for the whole file, so this test comes first.
it('loads no city data at startup', async () => {
  const manualLocation = storageFixture['data/manualLocation'].value;

  await renderApp({ city: null, storedValues: { manualLocation } });

  expect(screen.getByRole('button', { name: 'Change location: Cairo' })).toBeOnTheScreen();
  expect(Object.keys(require.cache).filter((filePath) => filePath.includes('generated/cities'))).toEqual([]);
});

describe('first launch and settings', () => {
  it('shows six times and a countdown after an offline first launch with a manual city', async () => {
    await renderApp({ isFirstLaunch: true, fakes: { network: { isConnected: false } } });

    await pressButton('Continue');
    await enterText('Find a city', 'cairo');
    await pressButton(/^Cairo ?Egypt/);
    await pressButton('Continue');
    await openTab('Prayer');

    expect(screen.getAllByRole('button', { name: PRAYER_ROW })).toHaveLength(6);
    expect(screen.getByRole('timer', { name: 'Maghrib in 1 hour, 3 minutes' })).toBeOnTheScreen();
  });

  it('takes the method and the times from the position of the phone', async () => {
    const riyadh = { latitude: 24.6877, longitude: 46.7219 };
    await renderApp({
      isFirstLaunch: true,
      storedValues: { onboardingStep: 'complete' },
      link: 'prayer',
      deviceTimeZone: 'Asia/Riyadh',
      fakes: { geolocation: { position: riyadh } },
    });

    await pressButton('Choose location');
    await pressButton(/Use my location/);

    expect(screen.getByText('Umm al-Qura')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Asr, 3:0\d PM/ })).toBeOnTheScreen();
  });

  it('moves Asr later when the madhab changes to Hanafi under Umm al-Qura', async () => {
    await renderApp({ city: 'Riyadh', link: 'settings/prayer-times' });

    await pressByRole('radio', /^Hanafi/);
    await pressButton('Back');
    await openTab('Prayer');

    expect(screen.getByRole('button', { name: /^Asr, 3:4\d PM/ })).toBeOnTheScreen();
  });

  it('advances the Hijri date on Home by an offset of +1', async () => {
    await renderApp({ link: 'settings/hijri' });

    await pressButton('Increase: Adjust by days');
    await pressButton('Back');

    expect(screen.getByText('2 Sha‘ban 1448')).toBeOnTheScreen();
  });

  it('hides the Hijri date on Home when its visibility is off', async () => {
    await renderApp({ link: 'settings/hijri' });

    await pressByRole('switch', 'Show on Home');
    await pressButton('Back');

    expect(screen.getByText('Saturday, 9 January')).toBeOnTheScreen();
    expect(screen.queryByText(/Sha‘ban/)).toBeNull();
  });
});

describe('today', () => {
  it('uses the date of the city when the device is in another time zone', async () => {
    await renderApp({ city: 'Jakarta', deviceTimeZone: 'America/Los_Angeles', now: '2027-01-09T02:00:00Z' });

    expect(screen.getByText('Saturday, 9 January')).toBeOnTheScreen();
    expect(screen.getByText('Jakarta time (UTC+7)')).toBeOnTheScreen();
  });

  it('counts down to an Isha after midnight', async () => {
    await renderApp({ city: 'Reykjavik', now: '2027-06-22T00:20:00Z', link: 'prayer' });

    expect(
      screen.getByRole('button', { name: /^Isha, 12:53 AM, 21 June, Estimated, Next prayer/ }),
    ).toBeOnTheScreen();
  });

  it('moves to the next prayer at the minute that the current one starts', async () => {
    const { services } = await renderApp({ now: '2027-01-09T15:12:59Z' });

    await runAndSettle(() => services.clock.advanceBy(1000));

    expect(screen.getByRole('timer', { name: /^Isha in/ })).toBeOnTheScreen();
  });

  it('counts down to sunrise on Home during Fajr, and names the next prayer', async () => {
    await renderApp({ now: '2027-01-09T03:40:00Z' });

    expect(
      screen.getByRole('timer', {
        name: /^Fajr now · Sunrise in 1 hour, 12 minutes, 6:52 AM, Dhuhr at 12:0\d PM$/,
      }),
    ).toBeOnTheScreen();
  });

  it('keeps the hours in a countdown of less than an hour', async () => {
    await renderApp({ link: 'prayer', now: '2027-01-09T15:11:41Z' });

    expect(screen.getByRole('timer')).toHaveTextContent('Maghrib in0:00:19');
  });

  it('re-renders only the countdown on a tick', async () => {
    const { services } = await renderApp({ link: 'prayer' });
    // A host element receives a new props object each time its parent renders.
    const propsBefore = new Map(screen.getAllByText(/./).map((element) => [element, element.props]));

    await runAndSettle(() => services.clock.advanceBy(1000));

    // The navigator re-renders its tab bar once, on a real timer after its initial transition.
    const tabLabels = screen.getAllByRole('tab').map((tab) => within(tab).getByText(/./));
    const renderedTexts = screen
      .getAllByText(/./)
      .filter((element) => !tabLabels.includes(element) && element.props !== propsBefore.get(element));
    expect(renderedTexts.flatMap((element) => element.children).join('')).toBe('Maghrib in1:02:41');
  });

  it('changes the date at midnight', async () => {
    const { services } = await renderApp({ now: '2027-01-09T21:59:30Z' });

    await runAndSettle(() => services.clock.advanceBy(30_000));

    expect(screen.getByText('Sunday, 10 January')).toBeOnTheScreen();
  });

  it('shows the current date on return to the foreground', async () => {
    const { services } = await renderApp();

    services.clock.setNow('2027-01-12T08:00:00Z');
    await runAndSettle(() => services.appLifecycle.setForeground(true));

    expect(screen.getByText('Tuesday, 12 January')).toBeOnTheScreen();
  });

  it('shows the times of another day', async () => {
    await renderApp({ link: 'prayer' });

    await pressButton('Next day');

    expect(screen.getByRole('button', { name: /^Isha, 6:35 PM/ })).toBeOnTheScreen();
  });

  it('returns from another day to today on the next morning', async () => {
    const { services } = await renderApp({ link: 'prayer' });
    await pressButton('Next day');

    services.clock.setNow('2027-01-10T03:00:00Z');
    await runAndSettle(() => services.appLifecycle.setForeground(true));

    expect(screen.getByText('Today, 10 January')).toBeOnTheScreen();
  });

  it('labels the times of a polar night as estimated', async () => {
    await renderApp({ city: 'Tromso', now: '2027-12-21T18:00:00Z', link: 'prayer' });

    expect(screen.getByRole('button', { name: /^Maghrib, .*Estimated/ })).toBeOnTheScreen();
  });
});

describe('offsets', () => {
  it('keeps an offset after a relaunch', async () => {
    const { services } = await renderApp({ link: 'prayer' });
    await pressButton(/^Isha, 6:34 PM/);
    await pressButton('Increase: Adjust time');

    await relaunchApp(services, { link: 'prayer' });

    expect(screen.getByRole('button', { name: /^Isha, 6:35 PM/ })).toBeOnTheScreen();
  });

  it('explains an offset that is limited to keep two prayers in order', async () => {
    await renderApp({
      city: 'Jakarta',
      now: '2027-03-21T03:00:00Z',
      link: 'prayer',
      prayerSettings: { method: 'ISNA', offsets: { maghrib: 30, isha: -30 } },
    });

    await pressButton(/^Maghrib, /);

    expect(screen.getByText(/so that Maghrib and Isha stay in order/)).toBeOnTheScreen();
  });

  it('explains that Maghrib is not moved earlier in Ramadan', async () => {
    await renderApp({
      now: '2027-02-10T10:00:00Z',
      link: 'prayer',
      prayerSettings: { offsets: { maghrib: -10 } },
    });

    await pressButton(/^Maghrib, /);

    expect(screen.getByText(/In Ramadan, Maghrib is never moved earlier/)).toBeOnTheScreen();
  });
});

it('offers no high-latitude rule for a method that has its own', async () => {
  await renderApp({ city: 'London', link: 'settings/prayer-times' });

  expect(screen.queryByRole('radio', { name: /^A seventh of the night/ })).toBeNull();
});
