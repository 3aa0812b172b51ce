import type { City } from '../types/city';
import { findRegionCityIndexes, getCity, getCountryName, loadCityTable } from './cities';
import { toCityKey, type CityKeyBuckets, type CitySearchIndex } from './city-format';
import { findCountryCodes, loadCountryKeys } from './country-keys';

const MAX_RESULT_COUNT = 30;
const MAX_COUNTRY_RESULT_COUNT = 20;
const MAX_QUERY_LENGTH = 100;
const EXACT_NAME_WEIGHT = 100;

/** A match scores its weight times the population, so "lon" ranks London above the town of Lon. */
interface MatchKind {
  source: keyof CitySearchIndex;
  terminator: string;
  weight: number;
}

/** Maps a city's index to the weight of its match. */
type Matches = Map<number, number>;

const EXACT_MATCH_KINDS: MatchKind[] = [
  { source: 'names', terminator: '\t', weight: EXACT_NAME_WEIGHT },
  { source: 'aliases', terminator: '\t', weight: 3 },
];

const ALL_MATCH_KINDS: MatchKind[] = [
  ...EXACT_MATCH_KINDS,
  { source: 'names', terminator: '', weight: 1 },
  { source: 'aliases', terminator: '', weight: 0.01 },
];

/** Returns the indexes of the most populous cities that have an entry starting with `prefix`. */
function findCityIndexes(buckets: CityKeyBuckets, prefix: string): Set<number> {
  const bucket = buckets[prefix.charAt(0)] ?? '';
  const pattern = `\n${prefix}`;
  const cityIndexes = new Set<number>();
  let position = bucket.indexOf(pattern);
  while (position !== -1 && cityIndexes.size < MAX_RESULT_COUNT) {
    const indexStart = bucket.indexOf('\t', position) + 1;
    cityIndexes.add(parseInt(bucket.slice(indexStart, indexStart + 6), 10));
    position = bucket.indexOf(pattern, indexStart);
  }
  return cityIndexes;
}

function matchName(name: string, matchKinds: MatchKind[]): Matches {
  const key = toCityKey(name);
  const searchIndex: CitySearchIndex = require('../../generated/cities/search-index.json');
  const matches: Matches = new Map();
  for (const { source, terminator, weight } of matchKinds) {
    for (const cityIndex of findCityIndexes(searchIndex[source], key + terminator)) {
      if (!matches.has(cityIndex)) matches.set(cityIndex, weight);
    }
  }
  return matches;
}

function matchCountries(countryCodes: string[]): Matches {
  if (countryCodes.length === 0) return new Map();
  const cityIndexes = findRegionCityIndexes(
    ({ countryCode }) => countryCodes.includes(countryCode),
    MAX_COUNTRY_RESULT_COUNT,
  );
  return new Map(cityIndexes.map((cityIndex) => [cityIndex, EXACT_NAME_WEIGHT]));
}

function rankMatches(matches: Matches): City[] {
  const { populations } = loadCityTable();
  return [...matches]
    .map(([cityIndex, weight]) => ({ cityIndex, score: weight * Number(populations[cityIndex]) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ cityIndex }) => getCity(cityIndex));
}

function filterByRegion(cities: City[], regionKey: string): City[] {
  if (regionKey === '') return cities;
  const countryCodes = findCountryCodes(regionKey);
  return cities.filter(
    ({ countryCode, stateCode }) =>
      countryCodes.includes(countryCode) ||
      [countryCode, stateCode].some((code) => code?.toLowerCase().startsWith(regionKey)),
  );
}

/** After a complete name, a region that matches none of its cities is ignored: "Houston, Texas". */
function searchByNameAndRegion(query: string): City[] {
  const words = query.trim().split(/[\s,،]+/);
  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount--) {
    const regionKey = toCityKey(words.slice(nameWordCount).join(''));
    const name = words.slice(0, nameWordCount).join(' ');
    const citiesInRegion = filterByRegion(rankMatches(matchName(name, ALL_MATCH_KINDS)), regionKey);
    if (citiesInRegion.length > 0) return citiesInRegion;
    const exactMatches = matchName(name, EXACT_MATCH_KINDS);
    if (exactMatches.size > 0) return rankMatches(exactMatches);
  }
  return [];
}

/**
 * Returns up to 30 cities for `query`, best match first. `query` is in Latin or Arabic script: the start of a
 * city's name, optionally followed by a country or state ("Tripoli, Lebanon"), or a country alone.
 */
export function searchCities(query: string): City[] {
  const key = query.length > MAX_QUERY_LENGTH ? '' : toCityKey(query);
  if (key === '') return [];

  const countryCode = loadCountryKeys().get(key);
  if (countryCode !== undefined) {
    // A city can share the name of a country: عمان is both Amman and Oman.
    const nameMatches = matchName(query, ALL_MATCH_KINDS);
    const cities = rankMatches(new Map([...nameMatches, ...matchCountries([countryCode])]));
    const isNamesake = (city: City): boolean =>
      city.countryCode === countryCode && city.name === `${getCountryName(countryCode, 'en')} City`;
    return [...cities.filter(isNamesake), ...cities.filter((city) => !isNamesake(city))];
  }
  const cities = searchByNameAndRegion(query);
  return cities.length > 0 ? cities : rankMatches(matchCountries(findCountryCodes(key)));
}
