import { getCountryName, listTimeZoneCities } from '@remembrance/content/cities/cities';
import type { CityDirectory } from '@remembrance/content/cities/match-city-name';
import { searchCityDirectory } from '@remembrance/content/cities/search-cities';
import { normalizeSearchText } from '@remembrance/content/text/normalize';

import { getUtcOffsetMinutes, listFixedOffsetZones } from '../../domain/calendar/time-zone';
import type { Locale } from '../../i18n/locale';

/** Such a query also matches cities by accident: "+3" finds Sector 3 of Bucharest. */
const OFFSET_QUERY = /\p{N}|^\s*(utc|gmt)/iu;

export interface TimeZoneOption {
  timeZone: string;
  title: string;
  /** Null for a fixed offset. */
  countryName: string | null;
  searchText: string;
}

/** Keeps the sign of an offset, which `normalizeSearchText` would remove. */
function toSearchText(text: string): string {
  return normalizeSearchText(
    text.replace(/\+\s*0?(?=\p{N})/gu, ' plus').replace(/[-−]\s*0?(?=\p{N})/gu, ' minus'),
  );
}

/** Returns each named zone, titled by its most populous city, followed by the fixed offsets. */
export function listTimeZoneOptions({ table }: CityDirectory, locale: Locale): TimeZoneOption[] {
  const namedZones = listTimeZoneCities(table).map((city) => ({
    timeZone: city.timeZone,
    title: locale.localize(city.name),
    countryName: getCountryName(city.countryCode, locale.language),
  }));
  const fixedZones = listFixedOffsetZones().map((timeZone) => ({
    timeZone,
    title: locale.formatUtcOffset(getUtcOffsetMinutes(new Date(0), timeZone)),
    countryName: null,
  }));
  return [...namedZones, ...fixedZones].map((zone) => ({
    ...zone,
    searchText: toSearchText(`${zone.title} ${zone.countryName ?? 'GMT'} ${zone.timeZone}`),
  }));
}

/** Returns the options that match `query`, or that are the zone of a city that matches it. */
export function filterTimeZoneOptions(
  directory: CityDirectory,
  options: TimeZoneOption[],
  query: string,
): TimeZoneOption[] {
  const words = toSearchText(query).split(' ');
  const cityTimeZone = OFFSET_QUERY.test(query)
    ? undefined
    : searchCityDirectory(directory, query)[0]?.timeZone;
  return options.filter(
    ({ timeZone, searchText }) =>
      timeZone === cityTimeZone || words.every((word) => searchText.includes(word)),
  );
}
