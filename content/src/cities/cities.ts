import type { City } from '../types/city';
import { COORDINATE_SCALE, type CityRegion, type CityTable, type CountryNames } from './city-format';

export function loadCityTable(): CityTable {
  return require('../../generated/cities/table.json');
}

export function getCity(index: number): City {
  const table = loadCityTable();
  const name = table.names[index];
  const region = table.regions[table.regionIndexes[index] ?? -1];
  if (name === undefined || region === undefined) {
    throw new RangeError(`index must be from 0 to ${table.names.length - 1}, received ${index}`);
  }
  return {
    name,
    arabicName: table.arabicNames[index] || null,
    latitude: Number(table.latitudes[index]) / COORDINATE_SCALE,
    longitude: Number(table.longitudes[index]) / COORDINATE_SCALE,
    elevationMeters: Number(table.elevations[index]),
    ...region,
  };
}

export function loadCountryNames(): CountryNames {
  return require('../../generated/cities/countries.json');
}

export function getCountryName(countryCode: string, language: 'en' | 'ar'): string {
  return loadCountryNames()[countryCode]?.[language] ?? countryCode;
}

/** Returns the city with the smallest equirectangular distance to `latitude` and `longitude`. */
export function findNearestCity(latitude: number, longitude: number): City {
  const { latitudes, longitudes } = loadCityTable();
  const longitudeScale = Math.cos((latitude * Math.PI) / 180);
  let nearestIndex = 0;
  let nearestSquaredDistance = Infinity;
  for (let index = 0; index < latitudes.length; index++) {
    const northing = Number(latitudes[index]) / COORDINATE_SCALE - latitude;
    const longitudeDifference = Math.abs(Number(longitudes[index]) / COORDINATE_SCALE - longitude);
    const easting = Math.min(longitudeDifference, 360 - longitudeDifference) * longitudeScale;
    const squaredDistance = northing * northing + easting * easting;
    if (squaredDistance < nearestSquaredDistance) {
      nearestIndex = index;
      nearestSquaredDistance = squaredDistance;
    }
  }
  return getCity(nearestIndex);
}

/** Returns the most populous city of each time zone, in descending order of population. */
export function listTimeZoneCities(): City[] {
  const { regions, regionIndexes } = loadCityTable();
  const cityByTimeZone = new Map<string, City>();
  // Regions are numbered in the order of their most populous city.
  regions.forEach(({ timeZone }, regionIndex) => {
    if (!cityByTimeZone.has(timeZone))
      cityByTimeZone.set(timeZone, getCity(regionIndexes.indexOf(regionIndex)));
  });
  return [...cityByTimeZone.values()];
}

/** Returns the indexes of the `maxCount` most populous cities whose region satisfies `matchesRegion`. */
export function findRegionCityIndexes(
  matchesRegion: (region: CityRegion) => boolean,
  maxCount: number,
): number[] {
  const { regions, regionIndexes } = loadCityTable();
  const regionMatches = regions.map(matchesRegion);
  const cityIndexes: number[] = [];
  for (let index = 0; index < regionIndexes.length && cityIndexes.length < maxCount; index++) {
    if (regionMatches[Number(regionIndexes[index])]) cityIndexes.push(index);
  }
  return cityIndexes;
}

/** Returns the `maxCount` most populous cities of `timeZone`, which must be a current IANA name. */
export function listCitiesInTimeZone(timeZone: string, maxCount: number): City[] {
  return findRegionCityIndexes((region) => region.timeZone === timeZone, maxCount).map(getCity);
}
