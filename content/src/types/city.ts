export interface City {
  name: string;
  /** Null when GeoNames has no Arabic spelling of `name`. */
  arabicName: string | null;
  countryCode: string;
  /** The postal abbreviation of the state for a city in the United States, otherwise null. */
  stateCode: string | null;
  latitude: number;
  longitude: number;
  /** Metres above sea level; negative below it. */
  elevationMeters: number;
  timeZone: string;
}
