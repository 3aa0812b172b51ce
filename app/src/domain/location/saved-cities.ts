import type { UserLocation } from './user-location';

const MAX_SAVED_CITY_COUNT = 20;

function hasSameCoordinates(first: UserLocation, second: UserLocation): boolean {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}

export function removeSavedCity(cities: UserLocation[], city: UserLocation): UserLocation[] {
  return cities.filter((savedCity) => !hasSameCoordinates(savedCity, city));
}

/** Puts `city` first. Past MAX_SAVED_CITY_COUNT, the least recently used city is dropped. */
export function addSavedCity(cities: UserLocation[], city: UserLocation): UserLocation[] {
  return [city, ...removeSavedCity(cities, city)].slice(0, MAX_SAVED_CITY_COUNT);
}
