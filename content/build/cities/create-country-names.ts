import { LANGUAGES } from '../../src/types/language';

/** The short CLDR names of these regions are the ones in common use. */
const SHORT_NAME_CODES = ['PS', 'HK', 'MO'];

/** By country code, then by language. */
export type CountryNames = Record<string, Record<string, string>>;

/** Returns the names of the Unicode CLDR, as Node has them. */
export function createCountryNames(countryCodes: Set<string>): CountryNames {
  const countryNames: CountryNames = {};
  for (const language of LANGUAGES) {
    const longNames = new Intl.DisplayNames(language, { type: 'region' });
    const shortNames = new Intl.DisplayNames(language, { type: 'region', style: 'short' });
    for (const code of countryCodes) {
      const name = (SHORT_NAME_CODES.includes(code) ? shortNames : longNames).of(code) ?? code;
      countryNames[code] = { ...countryNames[code], [language]: name };
    }
  }
  return countryNames;
}
