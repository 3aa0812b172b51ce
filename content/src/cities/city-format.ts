import { normalizeSearchText } from '../text/normalize';

/** Coordinates are stored as integers, which take half the space of doubles in Hermes bytecode. */
export const COORDINATE_SCALE = 10_000;

/** Parallel arrays, indexed by city in descending order of population. */
export interface CityTable {
  names: string[];
  arabicNames: string[];
  latitudes: number[];
  longitudes: number[];
  elevations: number[];
  populations: number[];
  regionIndexes: number[];
  regions: CityRegion[];
}

export interface CityRegion {
  countryCode: string;
  stateCode: string | null;
  timeZone: string;
}

/**
 * Maps the first character of a key to its entries, concatenated in descending order of population.
 * Each entry is `\n<key>\t<city index>`.
 */
export type CityKeyBuckets = Record<string, string>;

export interface CitySearchIndex {
  names: CityKeyBuckets;
  aliases: CityKeyBuckets;
}

export type CountryNames = Record<string, { en: string; ar: string }>;

/** Returns the index key of `name`. It has no spaces, so "Abu Dhabi" equals "abudhabi". */
export function toCityKey(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}
