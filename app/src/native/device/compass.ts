import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Vector } from '../../domain/qibla/heading';
import type { Compass } from '../../services/device-services';

const UPDATE_INTERVAL_MS = 100;

/** Reads the raw sensors, because the heading of expo-location requires the location permission. */
export const compass: Compass = {
  // iOS reports how the device is held, not how the display is rotated, and nothing while it lies flat.
  reportsDisplayRotation: Platform.OS === 'android',
  isAvailable: async () => (await Magnetometer.isAvailableAsync()) && Accelerometer.isAvailableAsync(),
  subscribe(listener) {
    // At rest and face up, the accelerometer reads z = -1 on iOS and z = +1 on Android.
    const sign = Platform.OS === 'ios' ? -1 : 1;
    let up: Vector = { x: 0, y: 0, z: 1 };
    let displayRotationDegrees = 0;
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(({ x, y, z }) => {
        up = { x: sign * x, y: sign * y, z: sign * z };
      }),
      Magnetometer.addListener(({ x, y, z }) =>
        listener({ magneticField: { x, y, z }, up, displayRotationDegrees }),
      ),
    ];
    if (Platform.OS === 'android') {
      DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
      subscriptions.push(
        DeviceMotion.addListener(({ orientation }) => {
          displayRotationDegrees = orientation;
        }),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
