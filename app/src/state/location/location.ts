import { findNearestCity } from '@remembrance/content/cities/cities';
import { atom } from 'jotai/vanilla';

import type { Coordinates } from '../../domain/location/coordinates';
import {
  createGpsLocation,
  exceedsRecalculationDistance,
  userLocationSchema,
  type UserLocation,
} from '../../domain/location/user-location';
import { getDefaultPrayerSettings } from '../../domain/prayer/prayer-settings';
import type { PositionError } from '../../services/device-services';
import { deviceTimeZoneAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import {
  INITIAL_PRAYER_SETTINGS,
  onboardingStepAtom,
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';
import { recordMoveAtom } from './travel';

export type { PositionError };

const LOCATION_FORMAT = { version: 1, schema: userLocationSchema.nullable(), defaultValue: null };

export const manualLocationAtom = createStoredAtom({
  ...LOCATION_FORMAT,
  key: 'manualLocation',
  isBackedUp: true,
});

/** Stored apart from `manualLocationAtom` because a GPS position never leaves the device. */
export const gpsLocationAtom = createStoredAtom({
  ...LOCATION_FORMAT,
  key: 'gpsLocation',
  isBackedUp: false,
});

/** The latest GPS fix, which can be up to 5 km from the location of the prayer times. */
export const latestPositionAtom = atom<Coordinates | null>(null);

/** The location of the prayer times, or null until the user sets one. */
export const locationAtom = atom((get): UserLocation | null => {
  const location = get(gpsLocationAtom) ?? get(manualLocationAtom);
  return location?.followsDeviceTimeZone ? { ...location, timeZone: get(deviceTimeZoneAtom) } : location;
});

const storeLocationAtom = atom(null, (get, set, location: UserLocation) => {
  set(recordMoveAtom, get(locationAtom), location);
  set(gpsLocationAtom, location.mode === 'gps' ? location : null);
  set(manualLocationAtom, location.mode === 'manual' ? location : null);
});

/** Sets the location. The first location also sets the method and madhab of its country. */
export const setLocationAtom = atom(null, (get, set, location: UserLocation) => {
  const { method, madhab } = get(prayerSettingsAtom);
  const hasInitialMethod =
    method === INITIAL_PRAYER_SETTINGS.method && madhab === INITIAL_PRAYER_SETTINGS.madhab;
  if (get(onboardingStepAtom) === 'location' || (get(locationAtom) === null && hasInitialMethod)) {
    const countryDefaults = getDefaultPrayerSettings(location.countryCode);
    set(updatePrayerSettingsAtom, { method: countryDefaults.method, madhab: countryDefaults.madhab });
  }
  set(storeLocationAtom, location);
});

/** Sets the location from GPS, requesting the permission if needed. Resolves to the error, or null. */
export const locateDeviceAtom = atom(null, async (get, set): Promise<PositionError | null> => {
  const manualLocation = get(manualLocationAtom);
  const { position, error } = await get(servicesAtom).geolocation.getPosition({ canRequestPermission: true });
  if (error) return error;
  set(latestPositionAtom, position);
  // A city chosen while the fix was pending takes precedence.
  if (get(manualLocationAtom) === manualLocation) {
    set(
      setLocationAtom,
      createGpsLocation(
        position,
        findNearestCity(position.latitude, position.longitude),
        get(deviceTimeZoneAtom),
      ),
    );
  }
  return null;
});

/** In GPS mode, reads the position without a dialog and follows a move of more than 5 km. */
export const refreshPositionAtom = atom(null, async (get, set) => {
  if (get(gpsLocationAtom) === null) return;
  const { position } = await get(servicesAtom).geolocation.getPosition({ canRequestPermission: false });
  const previousLocation = get(gpsLocationAtom);
  if (position === undefined || previousLocation === null) return;

  set(latestPositionAtom, position);
  if (!exceedsRecalculationDistance(previousLocation, position)) return;

  const location = createGpsLocation(
    position,
    findNearestCity(position.latitude, position.longitude),
    get(deviceTimeZoneAtom),
  );
  const { countryCode, timeZone, followsDeviceTimeZone } = previousLocation;
  // A time zone that the user chose applies until the country changes.
  set(
    storeLocationAtom,
    countryCode === location.countryCode ? { ...location, timeZone, followsDeviceTimeZone } : location,
  );
});

/** Sets the location's time zone. Null follows the device's. */
export const setTimeZoneAtom = atom(null, (get, set, timeZone: string | null) => {
  const location = get(locationAtom);
  if (location === null) return;
  set(storeLocationAtom, {
    ...location,
    timeZone: timeZone ?? get(deviceTimeZoneAtom),
    followsDeviceTimeZone: timeZone === null,
  });
});
