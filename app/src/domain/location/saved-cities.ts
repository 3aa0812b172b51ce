import { hasSameCoordinates } from './coordinates';
import type { UserLocation } from './user-location';

const MAX_SAVED_CITY_COUNT = 20;

export function removeSavedCity(cities: UserLocation[], city: UserLocation): UserLocation[] {
  return cities.filter((savedCity) => !hasSameCoordinates(savedCity, city));
}

/** Puts `city` first. Past MAX_SAVED_CITY_COUNT, the least recently used city is dropped. */
export function addSavedCity(cities: UserLocation[], city: UserLocation): UserLocation[] {
  return [city, ...removeSavedCity(cities, city)].slice(0, MAX_SAVED_CITY_COUNT);
}

/** Returns `city` with the time zone that it has among the saved `cities`, which the user may have corrected. */
export function applySavedTimeZone(cities: UserLocation[], city: UserLocation): UserLocation {
  const { timeZone, followsDeviceTimeZone } =
    cities.find((savedCity) => hasSameCoordinates(savedCity, city)) ?? city;
  return { ...city, timeZone, followsDeviceTimeZone };
}
