import type { UserLocation } from '../domain/location/user-location';
import type { Locale } from './locale';

/** Returns "Dahab" or "Near Dahab", for a label. A sentence takes `location.cityName` instead. */
export function formatLocationName(
  location: UserLocation,
  { t, localize }: Pick<Locale, 't' | 'localize'>,
): string {
  const city = localize(location.cityName);
  return location.isRemote ? t('location.near', { city }) : city;
}
