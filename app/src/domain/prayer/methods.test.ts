import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { addCivilDays } from '../calendar/civil-date';
import { calculatePrayerTimes, createPrayerCalculator } from './calculate-prayer-times';
import { PRESET_METHOD_IDS } from './methods';
import { getDefaultPrayerSettings } from './prayer-settings';
import { PRAYER_TIME_NAMES } from './prayer-times';
import publishedSamples from './test/published-samples.json';

const AMSTERDAM = { latitude: 52.374, longitude: 4.8897, timeZone: 'Europe/Amsterdam' };
const AMMAN = { latitude: 31.9552, longitude: 35.945, timeZone: 'Asia/Amman' };
const LULEA = { latitude: 65.5842, longitude: 22.1547, timeZone: 'Europe/Stockholm' };
const VOLGOGRAD = { latitude: 48.7194, longitude: 44.5018, timeZone: 'Europe/Volgograd' };

const getSampleSettings = ({ countryCode, settings }) => ({
  ...getDefaultPrayerSettings(countryCode),
  ...settings,
});
const formatClock = (time: Date, timeZone: string) =>
  time.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
const parseClock = (clock: string) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

/** `expectedClocks` has the six local times, with "-" for one that the source does not give. */
function listMismatches(times, timeZone: string, expectedClocks: string, toleranceMinutes = 0) {
  return expectedClocks
    .split(' ')
    .map((expected, index) => ({ expected, actual: formatClock(times[PRAYER_TIME_NAMES[index]], timeZone) }))
    .filter(({ expected }) => expected !== '-')
    .filter(
      ({ expected, actual }) => !(Math.abs(parseClock(actual) - parseClock(expected)) <= toleranceMinutes),
    );
}

describe.each(publishedSamples)('$source', (sample) => {
  it.each(Object.entries(sample.days))('gives on %s the times %s', (date, expectedClocks) => {
    const times = calculatePrayerTimes(date, sample.location, getSampleSettings(sample));

    expect(listMismatches(times, sample.location.timeZone, expectedClocks, sample.toleranceMinutes)).toEqual(
      [],
    );
  });
});

it('has samples for every method', () => {
  const sampledMethods = publishedSamples.map((sample) => getSampleSettings(sample).method);

  expect(new Set(sampledMethods)).toEqual(new Set(PRESET_METHOD_IDS));
});

it('keeps the Dhuhr of Karachi a minute after the zenith', () => {
  const location = { latitude: 24.8608, longitude: 67.0104, timeZone: 'Asia/Karachi' };
  const getDhuhr = (countryCode) =>
    calculatePrayerTimes('2027-01-09', location, getDefaultPrayerSettings(countryCode)).dhuhr;

  // Egypt's Dhuhr is the zenith.
  expect(differenceInMinutes(getDhuhr('PK'), getDhuhr('EG'))).toBe(1);
});

it('puts the Maghrib of Amman at the minute of its zone', () => {
  const { maghrib } = calculatePrayerTimes(
    '2027-02-08',
    { ...AMMAN, elevationMeters: 757 },
    getDefaultPrayerSettings('JO'),
  );

  // Calculated at the zone's point and horizon in MihrabHQ/mihrab-methods: 32.017° N, 35.832° E, 1.24° lower.
  expect(formatClock(maghrib, AMMAN.timeZone)).toBe('18:23');
});

describe('elevation', () => {
  const getMaghrib = (countryCode: string, elevationMeters?: number) =>
    calculatePrayerTimes('2027-02-08', { ...AMMAN, elevationMeters }, getDefaultPrayerSettings(countryCode))
      .maghrib;

  it('counts as 0 below sea level', () => {
    expect(getMaghrib('JO', -400)).toEqual(getMaghrib('JO', 0));
  });

  it('is that of the plateau when it is unknown in Jordan', () => {
    expect(getMaghrib('JO')).toEqual(getMaghrib('JO', 800));
  });

  it('has no effect on a method that ignores it', () => {
    expect(getMaghrib('SA', 2000)).toEqual(getMaghrib('SA', 0));
  });
});

describe('Diyanet in Europe', () => {
  it.each(['DE', 'TR'])(
    'gives the published summer times of Amsterdam with the method of %s',
    (countryCode) => {
      const times = calculatePrayerTimes('2021-06-13', AMSTERDAM, getDefaultPrayerSettings(countryCode));

      expect(listMismatches(times, AMSTERDAM.timeZone, '03:47 - - - - 23:24', 2)).toEqual([]);
    },
  );

  it.each([
    ['2027-12-21', 300],
    ['2027-06-21', 1140],
  ])('limits the day of %s in Luleå to %i minutes', (date, expectedMinutes) => {
    const { sunrise, maghrib } = calculatePrayerTimes(date, LULEA, getDefaultPrayerSettings('SE'));

    expect(differenceInMinutes(maghrib, sunrise)).toBe(expectedMinutes);
  });

  it.each([52.4, -52.4])('moves Fajr by at most 5 minutes a day at latitude %d', (latitude) => {
    const calculateTimes = createPrayerCalculator({ ...AMSTERDAM, latitude }, getDefaultPrayerSettings('DE'));
    const getFajr = (dayIndex: number) => calculateTimes(addCivilDays('2027-01-01', dayIndex)).fajr;

    const steps = Array.from(
      { length: 365 },
      (_, index) => differenceInMinutes(getFajr(index + 1), getFajr(index)) - 1440,
    );

    expect(Math.max(...steps.map(Math.abs))).toBeLessThanOrEqual(5);
  });

  it('ignores the high-latitude rule of the user', () => {
    const settings = getDefaultPrayerSettings('DE');

    expect(
      calculatePrayerTimes('2027-06-13', AMSTERDAM, { ...settings, highLatitudeRule: 'seventh' }),
    ).toEqual(calculatePrayerTimes('2027-06-13', AMSTERDAM, settings));
  });
});

it('takes the earlier Fajr in Russia when the sun misses 18° by less than 0.02°', () => {
  const { fajr } = calculatePrayerTimes('2026-06-28', VOLGOGRAD, getDefaultPrayerSettings('RU'));

  expect(formatClock(fajr, VOLGOGRAD.timeZone)).toMatch(/^00:0/);
});
