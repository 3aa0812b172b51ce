import type { CitySearchIndex, CityTable } from './city-format';
import { listShortCityKeys } from './city-key';
import { findCorrectedRanges, findPrefixRange, type PrefixRange } from '../search/sorted-index';

export const MAX_RESULT_COUNT = 30;

/** A match scores its weight times the population, so "lon" ranks London above the town of Lon. */
export const WEIGHTS = {
  names: { exact: 100, prefix: 1 },
  aliases: { exact: 5, prefix: 0.01 },
};

/** Shorter texts are one typing error away from too many names. */
const MIN_CORRECTED_NAME_LENGTH = 4;
const MIN_CORRECTED_PREFIX_LENGTH = 6;

export interface CityDirectory {
  table: CityTable;
  searchIndex: CitySearchIndex;
}

/** One reading of a query: the words of a name, and the regions that the remaining words select. */
export interface NameQuery {
  words: string[];
  allowsPrefix: boolean;
  isInRegion: (cityIndex: number) => boolean;
}

/** Maps a city's index to the weight of its match. */
export type Matches = Map<number, number>;

/** Returns the smallest distinct `cityIndexes` from `start` to `end`, which are the most populous cities. */
function selectLargestCities(
  cityIndexes: number[],
  start: number,
  end: number,
  { isInRegion }: NameQuery,
): number[] {
  const selectedIndexes: number[] = [];
  let limit = Infinity;
  for (let entryIndex = start; entryIndex < end; entryIndex++) {
    const cityIndex = cityIndexes[entryIndex] ?? limit;
    if (cityIndex >= limit || !isInRegion(cityIndex) || selectedIndexes.includes(cityIndex)) continue;
    selectedIndexes.splice(selectedIndexes.findLastIndex((other) => other < cityIndex) + 1, 0, cityIndex);
    if (selectedIndexes.length > MAX_RESULT_COUNT) limit = selectedIndexes.pop() ?? limit;
  }
  return selectedIndexes;
}

function collectMatches(
  searchIndex: CitySearchIndex,
  nameQueries: NameQuery[],
  findRanges: (source: keyof typeof WEIGHTS, words: string[]) => PrefixRange[],
): Matches {
  const matches: Matches = new Map();
  const addMatches = (cityIndexes: number[], weight: number): void =>
    cityIndexes.forEach((cityIndex) => matches.set(cityIndex, Math.max(weight, matches.get(cityIndex) ?? 0)));

  for (const nameQuery of nameQueries) {
    for (const source of ['names', 'aliases'] as const) {
      const { values } = searchIndex[source];
      const { exact, prefix } = WEIGHTS[source];
      for (const { start, exactEnd, end } of findRanges(source, nameQuery.words)) {
        addMatches(selectLargestCities(values, start, exactEnd, nameQuery), exact);
        if (nameQuery.allowsPrefix) addMatches(selectLargestCities(values, exactEnd, end, nameQuery), prefix);
      }
    }
  }
  return matches;
}

/** Matches each name as typed. If none matches, each is tried without its article or generic word. */
export function matchNames(searchIndex: CitySearchIndex, nameQueries: NameQuery[]): Matches {
  const matchKeys = (listKeys: (words: string[]) => string[]): Matches =>
    collectMatches(searchIndex, nameQueries, (source, words) =>
      listKeys(words).map((key) => findPrefixRange(searchIndex[source].keys, key)),
    );
  const matches = matchKeys((words) => [words.join('')]);
  return matches.size > 0 ? matches : matchKeys(listShortCityKeys);
}

/** Matches each name with one typing error. With `isStrict`, only a whole displayed name matches. */
export function matchMisspelledNames(
  searchIndex: CitySearchIndex,
  nameQueries: NameQuery[],
  { isStrict }: { isStrict: boolean },
): Matches {
  return collectMatches(searchIndex, nameQueries, (source, words) => {
    const key = words.join('');
    if (key.length < MIN_CORRECTED_NAME_LENGTH || (isStrict && source === 'aliases')) return [];
    const ranges = findCorrectedRanges(searchIndex[source].keys, key);
    const allowsPrefix = !isStrict && key.length >= MIN_CORRECTED_PREFIX_LENGTH;
    return allowsPrefix ? ranges : ranges.map((range) => ({ ...range, end: range.exactEnd }));
  });
}
