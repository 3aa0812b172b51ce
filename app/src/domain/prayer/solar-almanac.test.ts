import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { toEpochDay } from '../calendar/civil-date';
import { resolveMethod } from './method-parameters';
import { PRESET_METHOD_IDS, PRESET_METHODS } from './methods';
import { getDefaultPrayerSettings, getMethod, MADHABS } from './prayer-settings';
import { PRAYER_TIME_NAMES } from './prayer-times';
import { createSolarAlmanac } from './solar-almanac';
import { calculateSolarDay } from './solar-day';

const TOLERANCE_MS = 2000;

const generateDecimal = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100);

const epochDays = fc.noBias(fc.integer({ min: toEpochDay('2020-01-01'), max: toEpochDay('2070-01-01') }));
const locations = fc.record({
  latitude: fc.oneof(generateDecimal(-90, 90), generateDecimal(35, 70), generateDecimal(-24, 24)),
  longitude: fc.oneof(
    { arbitrary: generateDecimal(-180, 180), weight: 3 },
    fc.constantFrom(-180, -179.9, 179.9, 180),
  ),
  elevationMeters: fc.integer({ min: 0, max: 5100 }),
  timeZone: fc.constant('UTC'),
});
const methods = fc
  .record({
    method: fc.constantFrom(...PRESET_METHOD_IDS, 'Custom'),
    customAngles: fc.record({ fajr: generateDecimal(10, 21), isha: generateDecimal(10, 21) }),
  })
  .map((changes) => getMethod({ ...getDefaultPrayerSettings(''), ...changes }));
const cases = fc
  .record({ location: locations, method: methods, madhab: fc.constantFrom(...MADHABS), epochDay: epochDays })
  .map((input) => ({ ...input, method: resolveMethod(input.method, input.location) }));

function calculateMaxErrorMs({ location, method, madhab, epochDay }) {
  const actual = createSolarAlmanac(location, method, madhab)(epochDay).events;
  const expected = calculateSolarDay(epochDay, location, method, madhab).events;
  // An Isha at a fixed interval has no solar event.
  const names = PRAYER_TIME_NAMES.filter((name) => name !== 'isha' || 'angle' in method.isha);
  return Math.max(...names.map((name) => Math.abs(actual[name] - expected[name])));
}

it('is within 2 seconds of the daily calculation for any location, date and method', () => {
  fc.assert(
    fc.property(cases, (input) => {
      expect(calculateMaxErrorMs(input)).toBeLessThanOrEqual(TOLERANCE_MS);
    }),
    { numRuns: 3000 },
  );
});

it.each([
  { latitude: 21.43, date: '2027-05-28' },
  { latitude: 23.42, date: '2027-06-20' },
])('keeps Asr exact when the sun passes the zenith at latitude $latitude', ({ latitude, date }) => {
  const location = { latitude, longitude: 39.83, timeZone: 'UTC' };

  expect(
    calculateMaxErrorMs({
      location,
      method: PRESET_METHODS.MWL,
      madhab: 'shafi',
      epochDay: toEpochDay(date),
    }),
  ).toBe(0);
});

it('returns the same day whichever day was requested before', () => {
  fc.assert(
    fc.property(
      cases,
      fc.integer({ min: -40, max: 40 }),
      ({ location, method, madhab, epochDay }, dayOffset) => {
        const getSolarDay = createSolarAlmanac(location, method, madhab);
        getSolarDay(epochDay + dayOffset);

        expect(getSolarDay(epochDay)).toEqual(createSolarAlmanac(location, method, madhab)(epochDay));
      },
    ),
  );
});

it('moves sunrise and sunset by less than an hour a day, which the night limits rely on', () => {
  fc.assert(
    fc.property(cases, generateDecimal(60, 90), ({ location, method, madhab, epochDay }, latitude) => {
      const getSolarDay = createSolarAlmanac({ ...location, latitude }, method, madhab);
      const shiftsMs = ['sunrise', 'maghrib'].map((name) =>
        Math.abs(
          getSolarDay(epochDay + 1).events[name] - getSolarDay(epochDay).events[name] - millisecondsInDay,
        ),
      );

      expect(Math.max(...shiftsMs)).toBeLessThan(millisecondsInHour);
    }),
    { numRuns: 500 },
  );
});
