import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { createPrayerCalculator } from '../../../app/src/domain/prayer/calculate-prayer-times';
import { getDefaultPrayerSettings } from '../../../app/src/domain/prayer/prayer-settings';
import { PRAYER_TIME_NAMES, type PrayerLocation } from '../../../app/src/domain/prayer/prayer-times';
import { calculatePercentWithin, type Comparison } from './comparisons';
import { readReferenceDirectory } from './reference-timetables';

const MIN_EXACT_PERCENT = 88;
const MIN_WITHIN_1_MINUTE_PERCENT = 99.8;
const MAX_EARLY_MAGHRIB_PERCENT = 1;

export interface AuthorityCity {
  name: string;
  countryCode: string;
  location: PrayerLocation;
  /** The date, then the six times in minutes from its 00:00 UTC; null where the authority prints none. */
  days: [string, ...(number | null)[]][];
}

export function readAuthorityCities(): AuthorityCity[] {
  return readReferenceDirectory<{ countryCode: string; cities: AuthorityCity[] }>('authority-times').flatMap(
    ({ countryCode, cities }) => cities.map((city) => ({ ...city, countryCode })),
  );
}

/** Pakistan's table prints the zenith in place of Dhuhr, which begins a minute later. */
export function replaceZenithWithDhuhr(city: AuthorityCity): AuthorityCity {
  if (city.countryCode !== 'PK') return city;
  const dhuhrIndex = PRAYER_TIME_NAMES.indexOf('dhuhr');
  return {
    ...city,
    days: city.days.map(([date, ...minutes]) => [
      date,
      ...minutes.map((minute, index) => (minute !== null && index === dhuhrIndex ? minute + 1 : minute)),
    ]),
  };
}

/** Returns one list of comparisons for each day of `city`, under its country's default settings. */
function compareCityDays({ name: source, countryCode, location, days }: AuthorityCity): Comparison[][] {
  const calculateTimes = createPrayerCalculator(location, getDefaultPrayerSettings(countryCode));
  return days.map(([date, ...expectedMinutes]) =>
    PRAYER_TIME_NAMES.flatMap((name, index) => {
      const expectedMinute = expectedMinutes[index];
      if (typeof expectedMinute !== 'number') return [];
      const errorMinutes = differenceInMinutes(calculateTimes(date)[name], new Date(date)) - expectedMinute;
      return { source, date, name, errorMinutes };
    }),
  );
}

function shortensFastBy2Minutes({ name, errorMinutes }: Comparison): boolean {
  return (name === 'maghrib' && errorMinutes <= -2) || (name === 'fajr' && errorMinutes >= 2);
}

export function measureAgreement(
  cities: AuthorityCity[],
): Record<
  'exact-percent' | 'within-1-minute-percent' | 'early-maghrib-percent' | 'shortened-fast-days',
  number
> {
  const days = cities.flatMap(compareCityDays);
  const comparisons = days.flat();
  const earlyMaghribs = comparisons.filter(
    ({ name, errorMinutes }) => name === 'maghrib' && errorMinutes < 0,
  );
  return {
    'exact-percent': calculatePercentWithin(comparisons, 0),
    'within-1-minute-percent': calculatePercentWithin(comparisons, 1),
    'early-maghrib-percent': (100 * earlyMaghribs.length) / days.length,
    'shortened-fast-days': days.filter((day) => day.some(shortensFastBy2Minutes)).length,
  };
}

export function formatFigures(figures: Record<string, number>): string[] {
  return Object.entries(figures).map(([name, value]) => `${name}: ${Number(value.toFixed(2))}`);
}

/** Prints the agreement with the authorities' times, in all and per country, and returns the missed targets. */
export function verifyAuthorityTimes(): string[] {
  const printedCities = readAuthorityCities();
  const cities = printedCities.map(replaceZenithWithDhuhr);
  const figures = measureAgreement(cities);
  console.log(`authority-cities: ${cities.length}`);
  for (const figure of formatFigures(figures)) console.log(`authority-${figure}`);
  console.log(
    `authority-exact-with-zenith-as-dhuhr: ${measureAgreement(printedCities)['exact-percent'].toFixed(2)}`,
  );
  for (const countryCode of new Set(cities.map((city) => city.countryCode))) {
    const countryFigures = measureAgreement(cities.filter((city) => city.countryCode === countryCode));
    console.log(`  ${countryCode} ${formatFigures(countryFigures).join(', ')}`);
  }
  return [
    figures['exact-percent'] < MIN_EXACT_PERCENT && `authority-exact-percent is below ${MIN_EXACT_PERCENT}`,
    figures['within-1-minute-percent'] < MIN_WITHIN_1_MINUTE_PERCENT &&
      `authority-within-1-minute-percent is below ${MIN_WITHIN_1_MINUTE_PERCENT}`,
    figures['early-maghrib-percent'] > MAX_EARLY_MAGHRIB_PERCENT &&
      `authority-early-maghrib-percent is above ${MAX_EARLY_MAGHRIB_PERCENT}`,
    figures['shortened-fast-days'] > 0 && 'authority-shortened-fast-days is above 0',
  ].filter((failure) => failure !== false);
}
