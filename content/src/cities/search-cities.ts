import { createCachedLoader, readJsonFile, type ContentReader } from '../files/content-reader';
import type { City } from '../types/city';
import { findRegionCityIndexes, getCity, getCountryCode, loadCityTable } from './cities';
import { CITY_FILE_IDS, type CitySearchIndex, type CityTable } from './city-format';
import { toCityWords } from './city-key';
import {
  matchMisspelledNames,
  matchNames,
  MAX_RESULT_COUNT,
  WEIGHTS,
  type CityDirectory,
  type Matches,
  type NameQuery,
} from './match-city-name';
import { findPrefixRange, type SortedIndex } from '../search/sorted-index';

const MAX_QUERY_LENGTH = 100;
const MAX_COUNTRY_RESULT_COUNT = 20;
/** A query is taken as typed correctly when it matches this many cities, or one of this population. */
const CONCLUSIVE_MATCH = { count: 5, population: 100_000 };

export const loadCityDirectory = createCachedLoader(async (reader): Promise<CityDirectory> => {
  const [table, searchIndex] = await Promise.all([
    loadCityTable(reader),
    readJsonFile<CitySearchIndex>(reader, CITY_FILE_IDS.searchIndex),
  ]);
  return { table, searchIndex };
});

/** Returns the values of `key`, or else those of the keys that start with it. */
function lookUpValues<Value>(
  index: SortedIndex<Value>,
  key: string,
): { values: Set<Value>; isExact: boolean } {
  const { start, exactEnd, end } = findPrefixRange(index.keys, key);
  const isExact = exactEnd > start;
  return { values: new Set(index.values.slice(start, isExact ? exactEnd : end)), isExact };
}

/** Returns `words` as one name, and as a name followed by each suffix that starts a country or a province. */
function listNameQueries({ table, searchIndex }: CityDirectory, words: string[]): NameQuery[] {
  const nameQueries: NameQuery[] = [{ words, allowsPrefix: true, isInRegion: () => true }];
  for (let nameLength = words.length - 1; nameLength > 0; nameLength--) {
    const qualifier = words.slice(nameLength).join('');
    const countries = lookUpValues(searchIndex.countries, qualifier);
    const { start, end } = findPrefixRange(searchIndex.regions.keys, qualifier);
    const regionIndexes = new Set(searchIndex.regions.values.slice(start, end));
    if (countries.values.size === 0 && regionIndexes.size === 0) continue;
    nameQueries.push({
      words: words.slice(0, nameLength),
      allowsPrefix: countries.isExact,
      isInRegion: (cityIndex) =>
        regionIndexes.has(table.regionIndexes[cityIndex] ?? -1) ||
        countries.values.has(getCountryCode(table, cityIndex)),
    });
  }
  return nameQueries;
}

/** Matches the longest complete name at the start of `words`, as in "Dearborn, Wayne County, USA". */
function matchLeadingName(searchIndex: CitySearchIndex, { words, isInRegion }: NameQuery): Matches {
  for (let nameLength = words.length - 1; nameLength > 0; nameLength--) {
    const nameQuery = { words: words.slice(0, nameLength), allowsPrefix: false, isInRegion };
    const matches = matchNames(searchIndex, [nameQuery]);
    if (matches.size > 0) return matches;
  }
  return new Map();
}

function matchCountries(table: CityTable, countryCodes: Set<string>, nameMatches: Matches): Matches {
  const cityIndexes = findRegionCityIndexes(
    table,
    ({ countryCode }) => countryCodes.has(countryCode),
    MAX_COUNTRY_RESULT_COUNT,
  );
  const { exact } = WEIGHTS.names;
  // A city that has the name of its country, such as Kuwait City, precedes the larger ones.
  return new Map(cityIndexes.map((index) => [index, nameMatches.get(index) === exact ? exact ** 2 : exact]));
}

/** Returns the city indexes of `matches`, best first. */
function rankMatches({ populations }: CityTable, matches: Matches): number[] {
  return Array.from(matches, ([index, weight]) => ({ index, score: weight * (populations[index] ?? 0) }))
    .sort((first, second) => second.score - first.score)
    .map(({ index }) => index);
}

function findCityIndexes(directory: CityDirectory, words: string[]): number[] {
  const { table, searchIndex } = directory;
  const nameQueries = listNameQueries(directory, words);
  const matches = matchNames(searchIndex, nameQueries);

  const countries = lookUpValues(searchIndex.countries, words.join(''));
  const hasFewMatches = matches.size < CONCLUSIVE_MATCH.count;
  const isCountryPrefix =
    countries.values.size > 0 && hasFewMatches && Math.max(...matches.values()) <= WEIGHTS.names.prefix;
  if (countries.isExact || isCountryPrefix) {
    // A city can share the name of another country: عمان is both Amman and Oman.
    return rankMatches(table, new Map([...matches, ...matchCountries(table, countries.values, matches)]));
  }

  const cityIndexes = rankMatches(table, matches);
  const largestCityIndex = Math.min(...cityIndexes);
  const largestPopulation = table.populations[largestCityIndex] ?? 0;
  if (hasFewMatches && largestPopulation < CONCLUSIVE_MATCH.population) {
    const corrections = matchMisspelledNames(searchIndex, nameQueries, { isStrict: matches.size > 0 });
    cityIndexes.push(...rankMatches(table, corrections).filter((index) => index < largestCityIndex));
  }
  if (cityIndexes.length > 0) return cityIndexes;

  // A complete country name still applies, to exclude cities of the same name in other countries.
  const nameQuery = nameQueries.findLast(({ allowsPrefix }) => allowsPrefix);
  return nameQuery ? rankMatches(table, matchLeadingName(searchIndex, nameQuery)) : [];
}

/**
 * Returns up to 30 cities for `query`, best match first. `query` is the start of a city's name in any script,
 * optionally followed by a country or province ("Tripoli, Lebanon"), or a country alone. Cities that match with one
 * typing error follow those that match as typed.
 */
export function searchCityDirectory(directory: CityDirectory, query: string): City[] {
  const words = query.length > MAX_QUERY_LENGTH ? [] : toCityWords(query).filter(Boolean);
  if (words.length === 0) return [];
  return findCityIndexes(directory, words)
    .slice(0, MAX_RESULT_COUNT)
    .map((index) => getCity(directory.table, index));
}

/** Loads the cities on the first call, and returns the result of `searchCityDirectory`. */
export async function searchCities(query: string, reader: ContentReader): Promise<City[]> {
  return searchCityDirectory(await loadCityDirectory(reader), query);
}
