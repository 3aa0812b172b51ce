import type { CitySearchIndex } from '../../src/cities/city-format';
import { listShortCityKeys, toCityKey, toCityWords } from '../../src/cities/city-key';
import { createSortedIndex, type SortedIndex } from '../../src/search/sorted-index';
import type { CityRegion } from '../../src/types/city';
import { ARABIC_LETTER } from './choose-arabic-name';
import type { CountryNames } from './create-country-names';
import type { NamedCity } from './name-cities';
import { DETAILED_COUNTRY_CODES } from './select-cities';

/** The alternate names of smaller cities are mostly machine transliterations and would double the index. */
const MIN_POPULATION_FOR_ALL_SCRIPTS = 100_000;
const MIN_POPULATION_FOR_ARABIC_SCRIPT = 15_000;

const CYRILLIC_LETTER = /[\u0400-\u04ff]/;
const CYRILLIC_COUNTRY_CODES = new Set(['BG', 'BY', 'ME', 'MK', 'MN', 'RS', 'RU', 'UA']);

const GENERIC_PROVINCE_WORD =
  / (Province|Governorate|Region|State|District|Division|Oblast|County|Department)$/;

/** Names in common use that differ from the displayed ones. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'Emirates', 'الإمارات'],
  BA: ['Bosnia', 'Bosnia and Herzegovina', 'البوسنة'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  DE: ['Deutschland'],
  // Postal addresses in Western Sahara end with these.
  EH: ['Morocco', 'Maroc', 'المغرب'],
  GB: ['UK', 'Britain', 'Great Britain', 'بريطانيا'],
  NL: ['Holland', 'Nederland'],
  RU: ['Россия'],
  SA: ['KSA', 'Saudi', 'السعودية'],
  SY: ['سورية'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America', 'أمريكا'],
};

function indexItems<Item, Value>(
  items: Item[],
  listKeys: (item: Item) => string[],
  getValue: (item: Item, index: number) => Value,
): SortedIndex<Value> {
  const entries = items.flatMap((item, index) =>
    [...new Set(listKeys(item))]
      .filter((key) => key !== '')
      .map((key): [string, Value] => [key, getValue(item, index)]),
  );
  return createSortedIndex(entries);
}

function listAlternateNames({ source }: NamedCity): string[] {
  const { population, seatLevel, countryCode } = source;
  const names = source.alternateNames.split(',');
  if (population >= MIN_POPULATION_FOR_ALL_SCRIPTS || seatLevel === 0) return names;
  if (DETAILED_COUNTRY_CODES.has(countryCode)) return names;
  return names.filter(
    (name) =>
      (population >= MIN_POPULATION_FOR_ARABIC_SCRIPT && ARABIC_LETTER.test(name)) ||
      (CYRILLIC_COUNTRY_CODES.has(countryCode) && CYRILLIC_LETTER.test(name)),
  );
}

function listProvinceNames({ provinceName }: CityRegion): string[] {
  return provinceName === null ? [] : [provinceName.replace(GENERIC_PROVINCE_WORD, '')];
}

function listCityKeys(city: NamedCity): { nameKeys: string[]; aliasKeys: string[] } {
  const { source, name, localizedNames, additionalAliases, region } = city;
  const wordLists = [name, ...Object.values(localizedNames)].map(toCityWords);
  const nameKeys = wordLists.flatMap((words) => [words.join(''), ...listShortCityKeys(words)]);
  const suffixKeys = wordLists.flatMap((words) =>
    words.slice(1).flatMap((_, index) => listShortCityKeys(words.slice(index + 1))),
  );
  const otherNames = new Set([
    source.name,
    source.asciiName,
    ...additionalAliases,
    ...listAlternateNames(city),
    // People often call a seat by the name of its province: Hatay for Antakya.
    ...(source.seatLevel === 1 ? listProvinceNames(region) : []),
  ]);
  otherNames.delete(name);
  const aliasKeys = [...suffixKeys, ...[...otherNames].map(toCityKey)];
  return { nameKeys, aliasKeys: aliasKeys.filter((key) => !nameKeys.includes(key)) };
}

function listRegionKeys({ countryCode, provinceName, stateCode }: CityRegion): string[] {
  const words = toCityWords(provinceName ?? '');
  const initials = words.length > 1 ? words.map((word) => word.charAt(0)).join('') : '';
  return [words.join(''), stateCode?.toLowerCase() ?? initials, countryCode.toLowerCase()];
}

export function createSearchIndex(
  cities: NamedCity[],
  regions: CityRegion[],
  countryNames: CountryNames,
): CitySearchIndex {
  const cityKeys = cities.map(listCityKeys);
  const getIndex = (_item: unknown, index: number): number => index;
  return {
    names: indexItems(cityKeys, ({ nameKeys }) => nameKeys, getIndex),
    aliases: indexItems(cityKeys, ({ aliasKeys }) => aliasKeys, getIndex),
    regions: indexItems(regions, listRegionKeys, getIndex),
    countries: indexItems(
      Object.entries(countryNames),
      ([code, names]) => [...Object.values(names), ...(COUNTRY_ALIASES[code] ?? [])].map(toCityKey),
      ([code]) => code,
    ),
  };
}
