import { loadCountryNames } from './cities';
import { toCityKey } from './city-format';

/** Names in common use that differ from the displayed ones. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'Emirates', 'الإمارات'],
  GB: ['UK', 'Britain', 'بريطانيا'],
  SA: ['KSA', 'Saudi', 'السعودية'],
  SY: ['سورية'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'أمريكا'],
};

let countryCodeByKey: Map<string, string> | undefined;

/** Maps the search key of each English, Arabic and common name of a country to its code. */
export function loadCountryKeys(): Map<string, string> {
  countryCodeByKey ??= new Map(
    Object.entries(loadCountryNames()).flatMap(([countryCode, { en, ar }]) =>
      [en, ar, ...(COUNTRY_ALIASES[countryCode] ?? [])].map(
        (name) => [toCityKey(name), countryCode] as const,
      ),
    ),
  );
  return countryCodeByKey;
}

/** Returns the codes of the countries that have a name whose key starts with `prefix`. */
export function findCountryCodes(prefix: string): string[] {
  return [...loadCountryKeys()]
    .filter(([key]) => key.startsWith(prefix))
    .map(([, countryCode]) => countryCode);
}
