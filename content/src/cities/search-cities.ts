import type { City } from '../types/city';
import { getCity, getCountryName, loadCityTable } from './cities';
import { toCityKey, type CityKeyBuckets, type CitySearchIndex } from './city-format';

const MAX_RESULT_COUNT = 30;
const MAX_QUERY_LENGTH = 100;

/** A match scores its weight times the population, so "lon" ranks London above the town of Lon. */
interface MatchKind {
  source: keyof CitySearchIndex;
  terminator: string;
  weight: number;
}

const EXACT_MATCH_KINDS: MatchKind[] = [
  { source: 'names', terminator: '\t', weight: 100 },
  { source: 'aliases', terminator: '\t', weight: 3 },
];

const ALL_MATCH_KINDS: MatchKind[] = [
  ...EXACT_MATCH_KINDS,
  { source: 'names', terminator: '', weight: 1 },
  { source: 'aliases', terminator: '', weight: 0.01 },
];

/** These countries share many city names with others, so their common abbreviation must select them. */
const COUNTRY_ABBREVIATIONS: Record<string, string> = { GB: 'UK', US: 'USA' };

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

function searchByName(name: string, matchKinds: MatchKind[]): City[] {
  const key = toCityKey(name);
  if (key === '') return [];
  const searchIndex: CitySearchIndex = require('../../generated/cities/search-index.json');
  const { populations } = loadCityTable();
  const scores = new Map<number, number>();
  for (const { source, terminator, weight } of matchKinds) {
    for (const cityIndex of findCityIndexes(searchIndex[source], key + terminator)) {
      if (!scores.has(cityIndex)) scores.set(cityIndex, weight * Number(populations[cityIndex]));
    }
  }
  return [...scores]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_RESULT_COUNT)
    .map(([cityIndex]) => getCity(cityIndex));
}

function isInRegion({ countryCode, stateCode }: City, regionKey: string): boolean {
  const regionNames = [
    countryCode,
    COUNTRY_ABBREVIATIONS[countryCode] ?? '',
    stateCode ?? '',
    getCountryName(countryCode, 'en'),
    getCountryName(countryCode, 'ar'),
  ];
  return regionNames.some((regionName) => toCityKey(regionName).startsWith(regionKey));
}

/**
 * Returns up to 30 cities for `query`, best match first. `query` is the start of a name in Latin or
 * Arabic script, optionally followed by a country or state: "Tripoli, Lebanon". After a complete name, a
 * region that matches none of its cities is ignored: "Houston, Texas".
 */
export function searchCities(query: string): City[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const words = query.trim().split(/[\s,،]+/);
  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount--) {
    const regionKey = toCityKey(words.slice(nameWordCount).join(''));
    const name = words.slice(0, nameWordCount).join(' ');
    const cities = searchByName(name, ALL_MATCH_KINDS);
    const matches = regionKey === '' ? cities : cities.filter((city) => isInRegion(city, regionKey));
    if (matches.length > 0) return matches;
    const exactMatches = searchByName(name, EXACT_MATCH_KINDS);
    if (exactMatches.length > 0) return exactMatches;
  }
  return [];
}
