import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { pressButton, renderApp, runAndSettle } from '../render-app';

describe('Qibla', () => {
  it('gives the turn from true north for a manual city without the location permission', async () => {
    await renderApp({
      link: 'qibla',
      fakes: { geolocation: { error: 'permissionDenied' }, compass: { magneticHeading: 161 } },
    });

    expect(screen.getByText('Turn left 30°')).toBeOnTheScreen();
  });

  it('plays one haptic while the phone stays aligned', async () => {
    const { services } = await renderApp({ link: 'qibla' });

    await runAndSettle(() => [131, 132, 130].forEach((heading) => services.compass.setHeading(heading)));

    expect(services.haptics.playedPatterns).toEqual(['success']);
  });

  it('announces alignment to a screen reader', async () => {
    const { services } = await renderApp({ link: 'qibla' });

    await runAndSettle(() => services.compass.setHeading(131));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Facing the Qibla');
  });

  it('stops the sensors when the screen closes', async () => {
    const { services } = await renderApp({ link: 'qibla' });

    await pressButton('Back');

    expect(services.compass.samples.listenerCount).toBe(0);
  });

  it('shows a static bearing without a compass', async () => {
    await renderApp({ link: 'qibla', fakes: { compass: { hasSensor: false } } });

    expect(screen.getByText('136° from north')).toBeOnTheScreen();
  });

  it('says so after a move of less than 5 km to the Kaaba', async () => {
    const { services } = await renderApp({
      link: 'location',
      fakes: { geolocation: { position: { latitude: 21.4405, longitude: 39.8262 } } },
    });
    await pressButton(/Use my location/);

    services.geolocation.position = { latitude: 21.4226, longitude: 39.8263 };
    await pressButton('Qibla');

    expect(screen.getByText('You are at the Kaaba')).toBeOnTheScreen();
  });

  it('shows no direction in Makkah without a current GPS fix', async () => {
    const { services } = await renderApp({
      link: 'location',
      fakes: { geolocation: { position: { latitude: 21.4405, longitude: 39.8262 } } },
    });
    await pressButton(/Use my location/);

    services.geolocation.error = 'timeout';
    await pressButton('Qibla');

    expect(screen.getByText('You are close to the Kaaba')).toBeOnTheScreen();
  });

  it('asks about the city after the location permission is revoked', async () => {
    const { services } = await renderApp({ link: 'location' });
    await pressButton(/Use my location/);

    services.geolocation.error = 'permissionDenied';
    await pressButton('Qibla');

    expect(screen.getByText('Are you still in Cairo?')).toBeOnTheScreen();
  });
});

describe('Qibla in landscape, where the heading excludes the display’s rotation', () => {
  const portraitWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...portraitWindow, width: 1180, height: 820 } }));
  afterAll(() => Dimensions.set({ window: portraitWindow }));

  it('asks for an upright screen instead of giving a direction', async () => {
    await renderApp({ link: 'qibla', fakes: { compass: { reportsDisplayRotation: false } } });

    expect(screen.getByText('Turn the screen upright')).toBeOnTheScreen();
  });
});
