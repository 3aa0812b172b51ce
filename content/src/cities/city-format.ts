import type { CityRegion } from '../types/city';
import type { SortedIndex } from '../search/sorted-index';

export const CITY_FILE_IDS = {
  table: 'cities/table.json',
  searchIndex: 'cities/search-index.json',
  borders: 'cities/borders.json',
};

/** Coordinates are stored as integers, which are shorter and faster to parse. */
export const COORDINATE_SCALE = 10_000;

/** Parallel arrays, indexed by city in descending order of population. */
export interface CityTable {
  names: string[];
  /** By language, then by city index. */
  localizedNames: Record<string, Record<number, string>>;
  latitudes: number[];
  longitudes: number[];
  elevations: number[];
  populations: number[];
  regionIndexes: number[];
  /** In the order of their most populous city. */
  regions: CityRegion[];
}

/** Every key is a result of `toCityKey`. */
export interface CitySearchIndex {
  /** City indexes by displayed name. */
  names: SortedIndex<number>;
  /** City indexes by any other spelling. */
  aliases: SortedIndex<number>;
  /** Country codes by country name. */
  countries: SortedIndex<string>;
  /** Region indexes by province name, its abbreviation, and country code. */
  regions: SortedIndex<number>;
}

/** Alternating longitudes and latitudes, times COORDINATE_SCALE. The last vertex equals the first. */
export type BorderRing = number[];

export interface BorderPolygon {
  countryCode: string;
  /** The outline, followed by its holes. */
  rings: BorderRing[];
}
