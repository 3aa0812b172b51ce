import type { CityRegion } from '../../src/types/city';
import { chooseArabicName } from './choose-arabic-name';
import aliases from './names/aliases.json';
import ar from './names/ar.json';
import bn from './names/bn.json';
import en from './names/en.json';
import ur from './names/ur.json';
import { readProvinceNames, type GeoNamesCity } from './read-geonames';

/** Maps `<countryCode>/<GeoNames name>` to a value. */
type CityRecord<Value> = Record<string, Value>;

const ENGLISH_NAMES: CityRecord<string> = en;

/** The names in each language that does not use the Latin script. */
const LOCALIZED_NAMES: Record<string, CityRecord<string>> = { ar, ur, bn };

/** Common spellings that GeoNames lacks. */
const ADDITIONAL_ALIASES: CityRecord<string[]> = aliases;

const EXCLUDED_CITY_IDS = [
  // GeoNames also lists this city as its eastern, western and old parts, which would make it appear twice.
  'IL/Jerusalem',
  // GeoNames puts this city 18 km into the desert. additional-cities.json has it.
  'EG/Madīnat Sittah Uktūbar',
];

/** All of Jerusalem keeps one clock. GeoNames gives these parts Asia/Hebron, whose DST dates differ. */
const TIME_ZONE_CORRECTIONS: CityRecord<string> = {
  'PS/East Jerusalem': 'Asia/Jerusalem',
  'PS/Old City': 'Asia/Jerusalem',
};

export interface NamedCity {
  source: GeoNamesCity;
  name: string;
  localizedNames: Record<string, string>;
  additionalAliases: string[];
  region: CityRegion;
}

function getCityId({ countryCode, name }: GeoNamesCity): string {
  return `${countryCode}/${name}`;
}

function assertKnownIds(cities: GeoNamesCity[]): void {
  const records = [ENGLISH_NAMES, ADDITIONAL_ALIASES, ...Object.values(LOCALIZED_NAMES)];
  const unknownIds = new Set(records.flatMap(Object.keys));
  for (const city of cities) unknownIds.delete(getCityId(city));
  if (unknownIds.size > 0)
    throw new Error(`names/ has IDs of no bundled city: ${[...unknownIds].join(', ')}`);
}

function createLocalizedNames(city: GeoNamesCity, id: string): Record<string, string> {
  const arabicName = chooseArabicName(city.name, city.alternateNames.split(','));
  const names: Record<string, string> = arabicName === null ? {} : { ar: arabicName };
  for (const [language, namesById] of Object.entries(LOCALIZED_NAMES)) {
    const name = namesById[id];
    if (name !== undefined) names[language] = name;
  }
  return names;
}

/** Adds the displayed names and the region to each city. */
export function nameCities(cities: GeoNamesCity[]): NamedCity[] {
  assertKnownIds(cities);
  const provinceNames = readProvinceNames();
  return cities.flatMap((city) => {
    const id = getCityId(city);
    if (EXCLUDED_CITY_IDS.includes(id)) return [];
    const { countryCode, admin1Code } = city;
    return {
      source: city,
      name: ENGLISH_NAMES[id] ?? city.name,
      localizedNames: createLocalizedNames(city, id),
      additionalAliases: ADDITIONAL_ALIASES[id] ?? [],
      region: {
        countryCode,
        provinceName: provinceNames.get(`${countryCode}.${admin1Code}`) ?? null,
        stateCode: countryCode === 'US' ? admin1Code : null,
        timeZone: TIME_ZONE_CORRECTIONS[id] ?? city.timeZone,
      },
    };
  });
}
