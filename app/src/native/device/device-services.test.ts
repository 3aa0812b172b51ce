import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import * as Location from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { shareAsync } from 'expo-sharing';
import { I18nManager, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { FakeLogger } from '../../../../dev/fakes/device/fake-outputs';
import { compass } from './compass';
import { createGeolocation, POSITION_TIMEOUT_MS } from './geolocation';
import { layoutDirection } from './layout-direction';
import { clock, deviceLocale } from './localization';
import { shareSheet } from './share-sheet';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/cache/image.png') }));
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), DeviceMotion: createSensor(), Magnetometer: createSensor() };
});
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 1, longitude: 2, altitude: 3 } })),
}));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('geolocation', () => {
  const geolocation = createGeolocation(new FakeLogger());
  const requestPosition = () => geolocation.getPosition({ canRequestPermission: true });

  it('returns the coordinates of a fix', async () => {
    expect(await requestPosition()).toEqual({ position: { latitude: 1, longitude: 2 } });
  });

  it('reports a missing permission without a dialog when canRequestPermission is false', async () => {
    expect(await geolocation.getPosition({ canRequestPermission: false })).toEqual({
      error: 'permissionDenied',
    });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports disabled services', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

    expect(await requestPosition()).toEqual({ error: 'servicesDisabled' });
  });

  it('reports a rejected fix as unavailable', async () => {
    Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('No provider'));

    expect(await requestPosition()).toEqual({ error: 'unavailable' });
  });

  it('times out when no fix arrives', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

    const result = requestPosition();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await result).toEqual({ error: 'timeout' });
  });
});

it.each([
  ['ios', -1],
  ['android', 1],
])('compass: points up out of a flat phone on %s, whose accelerometer reads z = %i', (platform, z) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  compass.subscribe(listener);

  Accelerometer.addListener.mock.calls[0][0]({ x: 0, y: 0, z });
  Magnetometer.addListener.mock.calls[0][0]({ x: 1, y: 2, z: 3 });

  expect(listener.mock.calls[0][0]).toMatchObject({ magneticField: { x: 1, y: 2, z: 3 }, up: { z: 1 } });
});

it('compass: reports the rotation of the display on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listener = jest.fn();
  compass.subscribe(listener);

  DeviceMotion.addListener.mock.calls[0][0]({ orientation: -90 });
  Magnetometer.addListener.mock.calls[0][0]({ x: 1, y: 2, z: 3 });

  expect(listener.mock.calls[0][0].displayRotationDegrees).toBe(-90);
});

it('storage: reads only the keys with the prefix', async () => {
  await AsyncStorage.multiSet([
    ['data/a', '1'],
    ['recovery/a', '2'],
  ]);

  expect(await storage.readEntries('data/')).toEqual([['data/a', '1']]);
});

it.each([
  [1, 0],
  [7, 6],
])('deviceLocale: converts firstWeekday %i to the weekday index %i', (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(deviceLocale.getFirstWeekday()).toBe(expectedIndex);
});

it('clock: replaces a zone name that Intl rejects with a fixed offset', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Factory/Unknown' }]);

  expect(clock.getTimeZone()).toMatch(/^UTC[+-]\d\d:\d\d$/);
});

describe('layoutDirection', () => {
  it('reloads when the direction differs from that of the runtime', async () => {
    await layoutDirection.reloadIfChanged(!I18nManager.isRTL, jest.fn());

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('does not reload when the direction is unchanged', async () => {
    await layoutDirection.reloadIfChanged(I18nManager.isRTL, jest.fn());

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

describe('shareSheet', () => {
  const OPTIONS = { fileName: 'card', size: { width: 1080, height: 1920 } };

  it.each([
    ['ios', 360],
    ['android', 1080],
  ])('requests a 1080-pixel image on %s with width %i', async (platform, width) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await shareSheet.shareViewImage({}, OPTIONS);

    expect(captureRef).toHaveBeenCalledWith({}, expect.objectContaining({ width }));
  });

  it('shares the captured path as a file URI', async () => {
    await shareSheet.shareViewImage({}, OPTIONS);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/image.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });
});
