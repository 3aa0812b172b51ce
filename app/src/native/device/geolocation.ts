import * as Location from 'expo-location';

import type { Geolocation, Logger, PositionResult } from '../../services/device-services';

/** getCurrentPositionAsync has no timeout. A satellite fix without a network can take this long. */
export const POSITION_TIMEOUT_MS = 30_000;

function waitForPosition(): Promise<PositionResult> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => resolve({ error: 'timeout' }), POSITION_TIMEOUT_MS);
    // Balanced accuracy on Android uses the network only, which fails offline.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .finally(() => clearTimeout(timeoutId))
      .then(({ coords: { latitude, longitude } }) => resolve({ position: { latitude, longitude } }), reject);
  });
}

export function createGeolocation(logger: Logger): Geolocation {
  return {
    async getPosition({ canRequestPermission }) {
      try {
        // iOS reports a denied permission while services are off, so services are checked first.
        if (!(await Location.hasServicesEnabledAsync())) return { error: 'servicesDisabled' };
        const permission = canRequestPermission
          ? await Location.requestForegroundPermissionsAsync()
          : await Location.getForegroundPermissionsAsync();
        return permission.granted ? await waitForPosition() : { error: 'permissionDenied' };
      } catch (error) {
        logger.logWarning('getPosition failed', error);
        return { error: 'unavailable' };
      }
    },
  };
}
