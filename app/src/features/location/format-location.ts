import { getCountryName } from '@remembrance/content/cities/cities';
import { toCityKey } from '@remembrance/content/cities/city-key';
import type { City } from '@remembrance/content/types/city';

import type { Coordinates } from '../../domain/location/coordinates';
import type { Locale } from '../../i18n/locale';

/** Returns the country of each city, and what else distinguishes it from `cities` of the same name. */
export function formatCityRegions(cities: City[], locale: Locale): string[] {
  const { language, localize, formatDetails } = locale;
  const keys = cities.map(({ countryCode, name }) => countryCode + toCityKey(localize(name)));
  return cities.map((city, index) => {
    const sameNameCities = cities.filter(
      (other, otherIndex) => other !== city && keys[otherIndex] === keys[index],
    );
    const details = [getCountryName(city.countryCode, language)];
    const isProvinceDistinctive = sameNameCities.some((other) => other.provinceName !== city.provinceName);
    const province = city.stateCode ?? (isProvinceDistinctive ? city.provinceName : null);
    if (province !== null) details.push(province);
    if (sameNameCities.some((other) => other.provinceName === city.provinceName)) {
      details.push(formatCoordinates(city, locale));
    }
    return formatDetails(details);
  });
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
