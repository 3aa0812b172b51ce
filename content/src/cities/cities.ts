import { createCachedLoader, readJsonFile } from '../files/content-reader';
import { localizeText } from '../text/localize-text';
import type { City, CityRegion } from '../types/city';
import type { Language, LocalizedText } from '../types/language';
import { CITY_FILE_IDS, COORDINATE_SCALE, type CityTable } from './city-format';

export const loadCityTable = createCachedLoader((reader) =>
  readJsonFile<CityTable>(reader, CITY_FILE_IDS.table),
);

export function getCity(table: CityTable, index: number): City {
  const latinName = table.names[index];
  const region = table.regions[table.regionIndexes[index] ?? -1];
  if (latinName === undefined || region === undefined) {
    throw new RangeError(`index must be from 0 to ${table.names.length - 1}, received ${index}`);
  }
  const name: LocalizedText = { en: latinName, ar: latinName };
  for (const language of Object.keys(table.localizedNames)) {
    const localizedName = table.localizedNames[language]?.[index];
    if (localizedName !== undefined) name[language] = localizedName;
  }
  return {
    name,
    latitude: Number(table.latitudes[index]) / COORDINATE_SCALE,
    longitude: Number(table.longitudes[index]) / COORDINATE_SCALE,
    elevationMeters: Number(table.elevations[index]),
    ...region,
  };
}

export function getCountryCode({ regions, regionIndexes }: CityTable, cityIndex: number): string {
  return regions[regionIndexes[cityIndex] ?? -1]?.countryCode ?? '';
}

export function getCountryName(countryCode: string, language: Language): string {
  const countryNames: Record<string, LocalizedText> = require('../../generated/cities/countries.json');
  const name = countryNames[countryCode];
  return name === undefined ? countryCode : localizeText(name, language);
}

/** Returns the most populous city of each time zone, in descending order of population. */
export function listTimeZoneCities(table: CityTable): City[] {
  const cityByTimeZone = new Map<string, City>();
  table.regions.forEach(({ timeZone }, regionIndex) => {
    if (!cityByTimeZone.has(timeZone))
      cityByTimeZone.set(timeZone, getCity(table, table.regionIndexes.indexOf(regionIndex)));
  });
  return [...cityByTimeZone.values()];
}

/** Returns the indexes of the `maxCount` most populous cities whose region satisfies `matchesRegion`. */
export function findRegionCityIndexes(
  { regions, regionIndexes }: CityTable,
  matchesRegion: (region: CityRegion) => boolean,
  maxCount: number,
): number[] {
  const regionMatches = regions.map(matchesRegion);
  const cityIndexes: number[] = [];
  for (let index = 0; index < regionIndexes.length && cityIndexes.length < maxCount; index++) {
    if (regionMatches[Number(regionIndexes[index])]) cityIndexes.push(index);
  }
  return cityIndexes;
}

/** Returns the `maxCount` most populous cities of `timeZone`, which must be a current IANA name. */
export function listCitiesInTimeZone(table: CityTable, timeZone: string, maxCount: number): City[] {
  const cityIndexes = findRegionCityIndexes(table, (region) => region.timeZone === timeZone, maxCount);
  return cityIndexes.map((index) => getCity(table, index));
}
