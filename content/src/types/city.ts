import type { LocalizedText } from './language';

/** A first-level division, or its part in one time zone. */
export interface CityRegion {
  countryCode: string;
  /** In English. Null when GeoNames has none. */
  provinceName: string | null;
  /** The postal abbreviation of the state in the United States, otherwise null. */
  stateCode: string | null;
  timeZone: string;
}

export interface City extends CityRegion {
  /** `ar` is the Latin name when no Arabic spelling is known. */
  name: LocalizedText;
  latitude: number;
  longitude: number;
  /** Negative below sea level. */
  elevationMeters: number;
}

/** What the bundled cities and borders say about a position. */
export interface Place {
  /** Names the position. It can be across a border. */
  city: City;
  /** True when the position is far from `city`, or across a border from it. */
  isRemote: boolean;
  /** Chooses defaults. It is not a label, because some borders are disputed. */
  countryCode: string;
  elevationMeters: number;
}
