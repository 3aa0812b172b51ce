import { ARAB_COUNTRY_CODES } from '../../src/cities/arab-countries';
import { toCityKey } from '../../src/cities/city-key';
import additionalCities from './additional-cities.json';
import { readGeoNamesCities, readRecentCities, type GeoNamesCity, type RecentCity } from './read-geonames';

/** Also the population given to a city whose own is lower or unknown: GeoNames has 0 for Unaizah. */
const MIN_POPULATION = 2000;

/** Countries with many Muslims, where the towns of the newer extract are kept whatever their population. */
export const DETAILED_COUNTRY_CODES = new Set([
  ...ARAB_COUNTRY_CODES,
  ...'AF AL AZ BA BD BF BN GM GN ID IN IR KG KZ LK ML MV MY NE NG PK SG SL SN TD TJ TM TR UZ XK'.split(' '),
]);

/** In degrees of latitude: about 1 km for any two names, and 20 km for the same name. */
const DUPLICATE_DISTANCES = { anyName: 0.01, sameName: 0.18 };

const ADJACENT_CELL_OFFSETS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * 360 + column));

/** Returns the index of the one-degree grid cell of `city`. */
function getCellIndex({ latitude, longitude }: RecentCity): number {
  return Math.floor(latitude + 90) * 360 + Math.floor(longitude + 180);
}

function measureDegrees(first: RecentCity, second: RecentCity): number {
  const easting = (first.longitude - second.longitude) * Math.cos((first.latitude * Math.PI) / 180);
  return Math.sqrt((first.latitude - second.latitude) ** 2 + easting ** 2);
}

function findNearest(city: RecentCity, groups: (GeoNamesCity[] | undefined)[]): GeoNamesCity | undefined {
  let nearest: GeoNamesCity | undefined;
  let nearestDegrees = Infinity;
  for (const group of groups) {
    for (const candidate of group ?? []) {
      if (Math.abs(candidate.latitude - city.latitude) >= nearestDegrees) continue;
      const degrees = measureDegrees(city, candidate);
      if (degrees < nearestDegrees) [nearest, nearestDegrees] = [candidate, degrees];
    }
  }
  return nearest;
}

function groupCities<Key>(
  cities: GeoNamesCity[],
  getKey: (city: GeoNamesCity) => Key,
): Map<Key, GeoNamesCity[]> {
  const groups = new Map<Key, GeoNamesCity[]>();
  for (const city of cities) {
    const key = getKey(city);
    const group = groups.get(key) ?? [];
    group.push(city);
    groups.set(key, group);
  }
  return groups;
}

function isSameCity(recentCity: RecentCity, city: GeoNamesCity): boolean {
  const degrees = measureDegrees(recentCity, city);
  if (degrees < DUPLICATE_DISTANCES.anyName) return true;
  return (
    degrees < DUPLICATE_DISTANCES.sameName &&
    [city.name, ...city.alternateNames.split(',')].map(toCityKey).includes(toCityKey(recentCity.name))
  );
}

/**
 * Returns the cities to bundle, in descending order of population. A city that only the newer extract has takes
 * the elevation of the nearest known place, and the time zone of the nearest one in its country.
 */
export function selectCities(): GeoNamesCity[] {
  const knownCities = readGeoNamesCities();
  const detailedCities = knownCities.filter((city) => DETAILED_COUNTRY_CODES.has(city.countryCode));
  const citiesByCell = groupCities(knownCities, getCellIndex);
  const citiesByCountry = groupCities(detailedCities, (city) => city.countryCode);
  const citiesByName = groupCities(detailedCities, (city) => city.name);
  const selectedCities = new Set(
    knownCities.filter((city) => city.population >= MIN_POPULATION || Number.isFinite(city.seatLevel)),
  );

  for (const city of [...readRecentCities(), ...additionalCities]) {
    if (!DETAILED_COUNTRY_CODES.has(city.countryCode)) continue;
    const existingCity = citiesByName.get(city.name)?.find((other) => isSameCity(city, other));
    if (existingCity) {
      selectedCities.add(existingCity);
      continue;
    }

    const nearestCityInCountry = findNearest(city, [citiesByCountry.get(city.countryCode)]);
    if (nearestCityInCountry === undefined) throw new Error(`No city has countryCode "${city.countryCode}"`);
    if (isSameCity(city, nearestCityInCountry)) {
      nearestCityInCountry.alternateNames += `,${city.name}`;
      selectedCities.add(nearestCityInCountry);
      continue;
    }

    const cells = ADJACENT_CELL_OFFSETS.map((offset) => citiesByCell.get(getCellIndex(city) + offset));
    selectedCities.add({
      asciiName: city.name,
      alternateNames: '',
      seatLevel: Infinity,
      population: 0,
      elevationMeters: (findNearest(city, cells) ?? nearestCityInCountry).elevationMeters,
      timeZone: nearestCityInCountry.timeZone,
      ...city,
    });
  }

  const cities = [...selectedCities].sort((first, second) => second.population - first.population);
  for (const city of cities) city.population = Math.max(city.population, MIN_POPULATION);
  return cities;
}
