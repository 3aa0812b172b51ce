import { BUNDLED_INTERVAL } from '@remembrance/content/time-zones/time-zone-rules';
import fc from 'fast-check';
import moment from 'moment-timezone';

import {
  getUtcOffsetMinutes,
  isSupportedTimeZone,
  listFixedOffsetZones,
  setDeviceTimeZone,
  toCurrentTimeZoneName,
} from './time-zone';

/** Makes Intl apply the rules of `substitute` to `timeZone`, as a phone with outdated zone data does. */
function substituteZoneData(timeZone: string, substitute: string) {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(
          locale,
          options.timeZone === timeZone ? { ...options, timeZone: substitute } : options,
        ),
    );
}

afterEach(() => {
  jest.restoreAllMocks();
  setDeviceTimeZone('UTC');
});

describe('on a phone with outdated zone data', () => {
  it.each([
    { timeZone: 'Africa/Casablanca', outdatedRules: 'Etc/GMT-1', date: '2027-01-09', expectedOffset: 0 },
    { timeZone: 'Africa/Cairo', outdatedRules: 'Etc/GMT-2', date: '2027-07-01', expectedOffset: 180 },
    { timeZone: 'America/Vancouver', outdatedRules: 'Etc/GMT+8', date: '2027-01-09', expectedOffset: -420 },
  ])(
    'gives another zone, $timeZone, its current offset',
    ({ timeZone, outdatedRules, date, expectedOffset }) => {
      substituteZoneData(timeZone, outdatedRules);
      setDeviceTimeZone('Europe/Paris');

      expect(getUtcOffsetMinutes(new Date(date), timeZone)).toBe(expectedOffset);
    },
  );

  it("gives the phone's own zone the offset of the phone's clock", () => {
    substituteZoneData('Africa/Cairo', 'Etc/GMT-2');
    setDeviceTimeZone('Africa/Cairo');

    expect(getUtcOffsetMinutes(new Date('2027-07-01'), 'Africa/Cairo')).toBe(120);
  });

  it("recognizes the phone's own zone by its former name", () => {
    substituteZoneData('Europe/Kiev', 'Etc/GMT-2');
    setDeviceTimeZone('Europe/Kiev');

    expect(getUtcOffsetMinutes(new Date('2027-07-01'), 'Europe/Kyiv')).toBe(120);
  });
});

it("uses the bundled rules when Intl rejects the name of the phone's zone", () => {
  substituteZoneData('Asia/Kolkata', 'Unknown/Name');
  setDeviceTimeZone('Asia/Kolkata');

  expect(getUtcOffsetMinutes(new Date('2027-01-09'), 'Asia/Kolkata')).toBe(330);
});

it('uses the bundled rules whatever the wording of the rejection', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Asia/Kolkata') throw new Error('Invalid name');
    return new DateTimeFormat(locale, options);
  });
  setDeviceTimeZone('Asia/Kolkata');

  expect(getUtcOffsetMinutes(new Date('2027-01-09'), 'Asia/Kolkata')).toBe(330);
});

it('throws an Intl failure that is not about the zone', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new Error('Locale data is missing');
  });
  setDeviceTimeZone('Asia/Kolkata');

  expect(() => isSupportedTimeZone('Asia/Kolkata')).toThrow('Locale data is missing');
});

it('equals the IANA database for any zone and bundled instant', () => {
  const timestamps = fc.integer({ min: BUNDLED_INTERVAL.start, max: BUNDLED_INTERVAL.end - 1 });
  fc.assert(
    fc.property(fc.constantFrom(...moment.tz.names()), timestamps, (timeZone, timestamp) => {
      const expectedOffset = moment.tz(timestamp, timeZone).utcOffset();

      expect(getUtcOffsetMinutes(new Date(timestamp), timeZone)).toBeCloseTo(expectedOffset);
    }),
  );
});

it.each([
  ['2027-03-28T00:59:59.999Z', 0],
  ['2027-03-28T01:00:00.000Z', 60],
  ['2015-07-01T00:00:00.000Z', 60],
  ['2060-07-01T00:00:00.000Z', 60],
])('gives London at %s the offset %d', (instant, expectedOffset) => {
  expect(getUtcOffsetMinutes(new Date(instant), 'Europe/London')).toBe(expectedOffset);
});

it('supports every listed fixed offset', () => {
  expect(listFixedOffsetZones().filter((timeZone) => !isSupportedTimeZone(timeZone))).toEqual([]);
});

it.each(['Mars/Olympus', 'constructor', ''])('does not support the name "%s"', (timeZone) => {
  expect(isSupportedTimeZone(timeZone)).toBe(false);
});

it.each([
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Europe/Kyiv', 'Europe/Kyiv'],
  ['America/Denver', 'America/Denver'],
])('gives %s the current name %s', (timeZone, expectedName) => {
  expect(toCurrentTimeZoneName(timeZone)).toBe(expectedName);
});
