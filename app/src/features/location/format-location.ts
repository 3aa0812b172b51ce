import { getCountryName } from '@remembrance/content/cities/cities';
import type { City } from '@remembrance/content/types/city';

import type { Coordinates } from '../../domain/location/coordinates';
import { createCityLocation } from '../../domain/location/user-location';
import type { Locale } from '../../i18n/locale';

export function formatCityName(city: City, { localize }: Locale): string {
  return localize(createCityLocation(city).cityName);
}

export function formatCityRegion(
  { countryCode, stateCode }: City,
  { language, formatDetails }: Locale,
): string {
  const countryName = getCountryName(countryCode, language);
  return stateCode === null ? countryName : formatDetails([countryName, stateCode]);
}

export function formatCoordinates(
  { latitude, longitude }: Coordinates,
  { t, formatDetails }: Locale,
): string {
  return formatDetails([
    t(`location.coordinates.${latitude < 0 ? 'south' : 'north'}`, { degrees: Math.abs(latitude) }),
    t(`location.coordinates.${longitude < 0 ? 'west' : 'east'}`, { degrees: Math.abs(longitude) }),
  ]);
}
