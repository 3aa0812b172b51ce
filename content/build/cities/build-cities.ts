import { getCity } from '../../src/cities/cities';
import { CITY_FILE_IDS, COORDINATE_SCALE, type CityTable } from '../../src/cities/city-format';
import { toCityKey } from '../../src/cities/city-key';
import type { City, CityRegion } from '../../src/types/city';
import { writeAsset } from '../assets';
import { writeGeneratedJson } from '../files';
import { ValuePool } from '../value-pool';
import { createBorders } from './create-borders';
import { createCountryNames } from './create-country-names';
import { createSearchIndex } from './create-search-index';
import { nameCities, type NamedCity } from './name-cities';
import { selectCities } from './select-cities';

/** The minimum population of a major city, for a capital, the seat of a province, and any other city. */
const MAJOR_CITY_POPULATIONS = [0, 30_000, 200_000];

function createTable(cities: NamedCity[]): CityTable {
  const regions = new ValuePool<CityRegion>();
  const localizedNames: CityTable['localizedNames'] = {};
  cities.forEach((city, index) => {
    for (const [language, name] of Object.entries(city.localizedNames)) {
      (localizedNames[language] ??= {})[index] = name;
    }
  });
  return {
    names: cities.map(({ name }) => name),
    localizedNames,
    latitudes: cities.map(({ source }) => Math.round(source.latitude * COORDINATE_SCALE)),
    longitudes: cities.map(({ source }) => Math.round(source.longitude * COORDINATE_SCALE)),
    elevations: cities.map(({ source }) => source.elevationMeters),
    populations: cities.map(({ source }) => source.population),
    regionIndexes: cities.map(({ region }) => regions.addValue(region)),
    regions: regions.values,
  };
}

function createMajorCities(cities: NamedCity[], table: CityTable): Record<string, City> {
  const majorCities: Record<string, City> = {};
  cities.forEach(({ name, source: { population, seatLevel } }, index) => {
    const minPopulation = MAJOR_CITY_POPULATIONS[Math.min(seatLevel, 2)] ?? Infinity;
    if (population >= minPopulation) majorCities[toCityKey(name)] ??= getCity(table, index);
  });
  return majorCities;
}

export function buildCities(): void {
  const cities = nameCities(selectCities());
  const table = createTable(cities);
  const countryCodes = new Set(table.regions.map(({ countryCode }) => countryCode));
  const countryNames = createCountryNames(countryCodes);
  writeAsset(CITY_FILE_IDS.table, JSON.stringify(table));
  writeAsset(
    CITY_FILE_IDS.searchIndex,
    JSON.stringify(createSearchIndex(cities, table.regions, countryNames)),
  );
  writeAsset(CITY_FILE_IDS.borders, JSON.stringify(createBorders(countryCodes)));
  writeGeneratedJson('cities/countries.json', countryNames);
  writeGeneratedJson('cities/major-cities.json', createMajorCities(cities, table));
}
