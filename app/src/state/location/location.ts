import { findPlace, loadGeography } from '@remembrance/content/cities/find-place';
import type { City } from '@remembrance/content/types/city';
import { atom, type Getter } from 'jotai/vanilla';
import * as v from 'valibot';

import { isSameTimeZone } from '../../domain/calendar/time-zone';
import type { Coordinates } from '../../domain/location/coordinates';
import { addSavedCity, applySavedTimeZone } from '../../domain/location/saved-cities';
import {
  createCityLocation,
  createGpsLocation,
  exceedsRecalculationDistance,
  userLocationSchema,
  type UserLocation,
} from '../../domain/location/user-location';
import type { PositionError, PositionResult } from '../../services/device-services';
import { deviceTimeZoneAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { createStoredAtom } from '../storage/stored-atoms';
import { switchPlaceSettingsAtom } from './place-settings';
import { savedCitiesAtom } from './travel';

export type { PositionError };

const LOCATION_FORMAT = { version: 1, schema: v.nullable(userLocationSchema), defaultValue: null };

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
  isDeviceOnly: true,
});

/** The result of the latest GPS request. Its position can be up to 5 km from `gpsLocationAtom`. */
export const latestFixAtom = atom<PositionResult | null>(null);

/** True in GPS mode from a change of the device's time zone until the next fix. */
export const hasLeftTimeZoneAtom = atom((get) => {
  const location = get(gpsLocationAtom);
  return (
    location?.followsDeviceTimeZone === true && !isSameTimeZone(location.timeZone, get(deviceTimeZoneAtom))
  );
});

/** True when GPS mode has lost its permission, or has no fix although the device's time zone has changed. */
export const isPositionStaleAtom = atom((get) => {
  const location = get(gpsLocationAtom);
  const error = get(latestFixAtom)?.error;
  if (location === null || error === undefined) return false;
  return error === 'permissionDenied' || !isSameTimeZone(location.timeZone, get(deviceTimeZoneAtom));
});

/** The location of the prayer times, or null until the user sets one. */
export const locationAtom = atom((get): UserLocation | null => {
  const location = get(gpsLocationAtom) ?? get(manualLocationAtom);
  return location?.followsDeviceTimeZone ? { ...location, timeZone: get(deviceTimeZoneAtom) } : location;
});

/** Sets the location, and with it the prayer settings of its place. */
export const setLocationAtom = atom(null, (get, set, location: UserLocation) => {
  set(switchPlaceSettingsAtom, get(locationAtom), location);
  if (location.mode === 'manual') set(savedCitiesAtom, (cities) => addSavedCity(cities, location));
  set(gpsLocationAtom, location.mode === 'gps' ? location : null);
  set(manualLocationAtom, location.mode === 'manual' ? location : null);
});

export const chooseCityAtom = atom(null, (get, set, city: City) =>
  set(setLocationAtom, applySavedTimeZone(get(savedCitiesAtom), createCityLocation(city))),
);

/** Resolves to null when the bundled cities cannot be read. */
async function resolveGpsLocation(get: Getter, position: Coordinates): Promise<UserLocation | null> {
  const { contentReader, logger } = get(servicesAtom);
  try {
    const place = findPlace(await loadGeography(contentReader), position);
    return createGpsLocation(position, place, get(deviceTimeZoneAtom));
  } catch (error) {
    logger.logError('loadGeography failed for a GPS fix', error);
    return null;
  }
}

/** Sets the location from GPS, requesting the permission if needed. Resolves to the error, or null. */
export const locateDeviceAtom = atom(null, async (get, set): Promise<PositionError | null> => {
  const manualLocation = get(manualLocationAtom);
  const fix = await get(servicesAtom).geolocation.getPosition({ canRequestPermission: true });
  set(latestFixAtom, fix);
  const { position, error } = fix;
  if (error) return error;
  const location = await resolveGpsLocation(get, position);
  if (location === null) return 'unavailable';
  // A city chosen while the fix was pending takes precedence.
  if (get(manualLocationAtom) === manualLocation) set(setLocationAtom, location);
  return null;
});

/** In GPS mode, reads the position without a dialog and follows a move of over 5 km or a new time zone. */
export const refreshPositionAtom = atom(null, async (get, set) => {
  if (get(gpsLocationAtom) === null) return;
  const fix = await get(servicesAtom).geolocation.getPosition({ canRequestPermission: false });
  set(latestFixAtom, fix);
  const { position } = fix;
  const previousLocation = get(gpsLocationAtom);
  if (position === undefined || previousLocation === null) return;

  if (!get(hasLeftTimeZoneAtom) && !exceedsRecalculationDistance(previousLocation, position)) return;

  const location = await resolveGpsLocation(get, position);
  if (location === null || get(gpsLocationAtom) !== previousLocation) return;
  const { countryCode, timeZone, followsDeviceTimeZone } = previousLocation;
  // A time zone that the user chose applies until the country changes.
  const keepsTimeZone = !followsDeviceTimeZone && countryCode === location.countryCode;
  set(setLocationAtom, keepsTimeZone ? { ...location, timeZone, followsDeviceTimeZone } : location);
});

/** Sets the location's time zone. Null follows the device's. */
export const setTimeZoneAtom = atom(null, (get, set, timeZone: string | null) => {
  const location = get(locationAtom);
  if (location === null) return;
  set(setLocationAtom, {
    ...location,
    timeZone: timeZone ?? get(deviceTimeZoneAtom),
    followsDeviceTimeZone: timeZone === null,
  });
});
