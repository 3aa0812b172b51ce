import {
  COORDINATE_SCALE,
  toCityKey,
  type CityKeyBuckets,
  type CityRegion,
  type CitySearchIndex,
  type CityTable,
  type CountryNames,
} from '../../src/cities/city-format';
import { writeGeneratedJson } from '../files';
import { chooseArabicName } from './choose-arabic-name';
import displayNames from './display-names.json';
import { readGeoNamesCities, type GeoNamesCity } from './read-geonames';

const EXPECTED_CITY_COUNT = 26_415;

/** Latin aliases of smaller cities are mostly machine transliterations and would double the index. */
const MIN_POPULATION_FOR_LATIN_ALIASES = 100_000;

/** These tables are keyed by `getCityId`. */
const DISPLAY_NAMES: Record<'en' | 'ar', Record<string, string>> = displayNames;

/** Common spellings that GeoNames lacks. */
const ADDITIONAL_ALIASES: Record<string, string[]> = {
  'PS/Old City': ['Al Quds', 'Quds', 'Al Aqsa', 'بيت المقدس'],
  'SA/Al Hufūf': ['Al Ahsa', 'الأحساء'],
  'SA/Jizan': ['جيزان'],
  'SA/Medina': ['Medinah'],
  'TR/Istanbul': ['استانبول'],
};

/** GeoNames also lists this city as its eastern, western and old parts, which would make it appear twice. */
const DUPLICATE_CITY_ID = 'IL/Jerusalem';

/** All of Jerusalem keeps one clock. GeoNames gives these parts Asia/Hebron, whose DST dates differ. */
const TIME_ZONE_CORRECTIONS: Record<string, string> = {
  'PS/East Jerusalem': 'Asia/Jerusalem',
  'PS/Old City': 'Asia/Jerusalem',
};

interface NamedCity extends GeoNamesCity {
  arabicName: string;
  additionalAliases: string[];
}

function getCityId({ countryCode, name }: GeoNamesCity): string {
  return `${countryCode}/${name}`;
}

function applyCorrections(city: GeoNamesCity): NamedCity {
  const id = getCityId(city);
  return {
    ...city,
    name: DISPLAY_NAMES.en[id] ?? city.name,
    arabicName: DISPLAY_NAMES.ar[id] ?? chooseArabicName(city.name, city.alternateNames) ?? '',
    alternateNames: [city.name, ...city.alternateNames],
    additionalAliases: ADDITIONAL_ALIASES[id] ?? [],
    timeZone: TIME_ZONE_CORRECTIONS[id] ?? city.timeZone,
  };
}

function listNameKeys(city: NamedCity): string[] {
  return [city.name, city.arabicName].map(toCityKey);
}

function listAliasKeys(city: NamedCity): string[] {
  const nameSuffixes = [city.name, city.arabicName].flatMap((name) => {
    const words = name.split(/[ -]/);
    return words.map((_, index) => words.slice(index).join(' ').replace(/^ال/, ''));
  });
  const keyPattern =
    city.population >= MIN_POPULATION_FOR_LATIN_ALIASES ? /^[a-z\u0621-\u064a]+$/ : /^[\u0621-\u064a]+$/;
  const alternateKeys = city.alternateNames.map(toCityKey).filter((key) => keyPattern.test(key));
  const nameKeys = listNameKeys(city);
  return [...nameSuffixes.map(toCityKey), ...city.additionalAliases.map(toCityKey), ...alternateKeys].filter(
    (key) => !nameKeys.includes(key),
  );
}

function createBuckets(cities: NamedCity[], listKeys: (city: NamedCity) => string[]): CityKeyBuckets {
  const buckets: CityKeyBuckets = {};
  cities.forEach((city, cityIndex) => {
    for (const key of new Set(listKeys(city).filter(Boolean))) {
      buckets[key.charAt(0)] = `${buckets[key.charAt(0)] ?? ''}\n${key}\t${cityIndex}`;
    }
  });
  return buckets;
}

function createTable(cities: NamedCity[]): CityTable {
  const regionKeys = cities.map(({ countryCode, admin1Code, timeZone }) =>
    JSON.stringify({
      countryCode,
      stateCode: countryCode === 'US' ? admin1Code : null,
      timeZone,
    } satisfies CityRegion),
  );
  const distinctRegionKeys = [...new Set(regionKeys)];
  return {
    names: cities.map((city) => city.name),
    arabicNames: cities.map((city) => city.arabicName),
    latitudes: cities.map((city) => Math.round(city.latitude * COORDINATE_SCALE)),
    longitudes: cities.map((city) => Math.round(city.longitude * COORDINATE_SCALE)),
    elevations: cities.map((city) => city.elevationMeters),
    populations: cities.map((city) => city.population),
    regionIndexes: regionKeys.map((key) => distinctRegionKeys.indexOf(key)),
    regions: distinctRegionKeys.map((key): CityRegion => JSON.parse(key)),
  };
}

function createCountryNames(cities: NamedCity[]): CountryNames {
  const getName = (countryCode: string, language: string): string => {
    // The short CLDR names of these regions are the ones in common use.
    const style = ['PS', 'HK', 'MO'].includes(countryCode) ? 'short' : 'long';
    return new Intl.DisplayNames(language, { type: 'region', style }).of(countryCode) ?? countryCode;
  };
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  return Object.fromEntries(
    countryCodes.map((code) => [code, { en: getName(code, 'en'), ar: getName(code, 'ar') }]),
  );
}

export function buildCities(): void {
  const cities = readGeoNamesCities()
    .filter((city) => getCityId(city) !== DUPLICATE_CITY_ID)
    .map(applyCorrections);
  if (cities.length !== EXPECTED_CITY_COUNT) {
    throw new Error(`Expected ${EXPECTED_CITY_COUNT} cities, received ${cities.length}`);
  }
  const searchIndex: CitySearchIndex = {
    names: createBuckets(cities, listNameKeys),
    aliases: createBuckets(cities, listAliasKeys),
  };
  writeGeneratedJson('cities/table.json', createTable(cities));
  writeGeneratedJson('cities/search-index.json', searchIndex);
  writeGeneratedJson('cities/countries.json', createCountryNames(cities));
}
