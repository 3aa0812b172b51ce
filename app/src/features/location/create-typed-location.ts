import lookUpTimeZone from '@photostructure/tz-lookup';
import { getCountryCode } from '@remembrance/content/cities/cities';
import type { CityTable } from '@remembrance/content/cities/city-format';
import { findNearestCity, findPlace, type Geography } from '@remembrance/content/cities/find-place';
import type { City, Place } from '@remembrance/content/types/city';

import type { Coordinates } from '../../domain/location/coordinates';
import { createCoordinatesLocation, type UserLocation } from '../../domain/location/user-location';

export interface TypedLocation {
  location: UserLocation;
  /** The city that names `location`. */
  city: City;
}

/** tz-lookup is imprecise near borders, so a city's zone replaces its answer in a city, or if that is foreign. */
function findTimeZone(
  table: CityTable,
  position: Coordinates,
  { city, isRemote, countryCode }: Place,
): string {
  if (!isRemote) return city.timeZone;
  const timeZone = lookUpTimeZone(position.latitude, position.longitude);
  const zoneRegions = table.regions.filter((region) => region.timeZone === timeZone);
  const isForeign =
    zoneRegions.length > 0 && zoneRegions.every((region) => region.countryCode !== countryCode);
  if (!isForeign) return timeZone;
  return findNearestCity(table, position, (index) => getCountryCode(table, index) === countryCode).city
    .timeZone;
}

export function createTypedLocation(geography: Geography, position: Coordinates): TypedLocation {
  const place = findPlace(geography, position);
  const timeZone = findTimeZone(geography.table, position, place);
  return { location: createCoordinatesLocation(position, place, timeZone), city: place.city };
}
