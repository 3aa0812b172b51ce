import { getCountryName } from '@remembrance/content/cities/cities';
import type { City } from '@remembrance/content/types/city';

import type { Coordinates } from '../../domain/location/coordinates';
import type { Locale } from '../../i18n/locale';

/** Returns the country of `city`, and what else distinguishes it from its namesakes among `cities`. */
export function formatCityRegion(city: City, cities: City[], locale: Locale): string {
  const { language, localize, formatDetails } = locale;
  const namesakes = cities.filter(
    (other) =>
      other !== city &&
      other.countryCode === city.countryCode &&
      localize(other.name) === localize(city.name),
  );
  const details = [getCountryName(city.countryCode, language)];
  const province = city.stateCode ?? (namesakes.length > 0 ? city.provinceName : null);
  if (province !== null) details.push(province);
  if (namesakes.some((other) => other.provinceName === city.provinceName)) {
    details.push(formatCoordinates(city, locale));
  }
  return formatDetails(details);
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
