import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import fc from 'fast-check';

import { addCivilDays } from '../calendar/civil-date';
import { getCivilDate } from '../calendar/local-time';
import { toFixedOffsetZone } from '../calendar/time-zone';
import { calculatePrayerTimes, createPrayerCalculator } from './calculate-prayer-times';
import { PRESET_METHOD_IDS } from './methods';
import { getDefaultPrayerSettings, HIGH_LATITUDE_RULES, MADHABS, NO_OFFSETS } from './prayer-settings';
import { mapPrayerTimeNames, PRAYER_TIME_NAMES } from './prayer-times';

const MAKKAH = { latitude: 21.426666, longitude: 39.831666, timeZone: 'Asia/Riyadh' };
const LONDON = { latitude: 51.5074, longitude: -0.1278, timeZone: 'Europe/London' };
const TROMSO = { latitude: 69.6492, longitude: 18.9553, timeZone: 'Europe/Oslo' };
const MWL = getDefaultPrayerSettings('');
const UMM_AL_QURA = getDefaultPrayerSettings('SA');
const RAMADAN_DATE = '2027-02-08';

const formatClock = (time: Date, timeZone: string) =>
  time.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
const calculateInMakkah = (date: string, offsets = {}, settings = {}) =>
  calculatePrayerTimes(date, MAKKAH, { ...UMM_AL_QURA, ...settings, offsets: { ...NO_OFFSETS, ...offsets } });

function expectOrderedThroughNextFajr(calculateTimes, date: string) {
  const sequence = [
    ...PRAYER_TIME_NAMES.map((name) => calculateTimes(date)[name]),
    calculateTimes(addCivilDays(date, 1)).fajr,
  ];
  const gaps = sequence.slice(1).map((time, index) => differenceInMinutes(time, sequence[index]));
  expect(Math.min(...gaps)).toBeGreaterThan(0);
}

describe('dates and time zones', () => {
  it('uses the new UTC offset on the day that DST starts', () => {
    expect(formatClock(calculatePrayerTimes('2027-03-28', LONDON, MWL).dhuhr, LONDON.timeZone)).toBe('13:07');
  });

  it('returns the requested date in a zone across the date line', () => {
    const kiritimati = { latitude: 1.8721, longitude: -157.4278, timeZone: 'Pacific/Kiritimati' };

    expect(getCivilDate(calculatePrayerTimes('2027-01-09', kiritimati, MWL).dhuhr, kiritimati.timeZone)).toBe(
      '2027-01-09',
    );
  });

  it.each(['2027-02-30', '9 January', ''])('rejects the date "%s"', (date) => {
    expect(() => calculatePrayerTimes(date, LONDON, MWL)).toThrow(/date must be a valid YYYY-MM-DD/);
  });

  it('rejects a latitude above 90', () => {
    expect(() => calculatePrayerTimes('2027-01-09', { ...LONDON, latitude: 91 }, MWL)).toThrow(/received 91/);
  });
});

describe('Ramadan', () => {
  it.each([
    ['2027-02-07', 95],
    ['2027-02-08', 125],
    ['2027-03-08', 125],
    ['2027-03-09', 95],
  ])('puts Umm al-Qura Isha with offset +5 on %s at Maghrib + %i minutes', (date, expectedMinutes) => {
    const { maghrib, isha } = calculateInMakkah(date, { isha: 5 });

    expect(differenceInMinutes(isha, maghrib)).toBe(expectedMinutes);
  });

  it('starts the longer Isha interval a day earlier with hijriOffset +1', () => {
    const { maghrib, isha } = calculateInMakkah('2027-02-07', {}, { hijriOffset: 1 });

    expect(differenceInMinutes(isha, maghrib)).toBe(120);
  });

  it('keeps suhoorEnd and imsak when Fajr moves later', () => {
    const { suhoorEnd, imsak } = calculateInMakkah(RAMADAN_DATE);

    expect(calculateInMakkah(RAMADAN_DATE, { fajr: 20 })).toMatchObject({ suhoorEnd, imsak });
  });

  it('moves suhoorEnd with a Fajr that moves earlier', () => {
    const times = calculateInMakkah(RAMADAN_DATE, { fajr: -5 });

    expect(times.suhoorEnd).toEqual(times.fajr);
  });

  it('ignores a negative Maghrib offset', () => {
    expect(calculateInMakkah(RAMADAN_DATE, { maghrib: -10 }).maghrib).toEqual(
      calculateInMakkah(RAMADAN_DATE).maghrib,
    );
  });

  it('applies a negative Maghrib offset outside Ramadan', () => {
    expect(
      differenceInMinutes(
        calculateInMakkah('2027-01-09', { maghrib: -10 }).maghrib,
        calculateInMakkah('2027-01-09').maghrib,
      ),
    ).toBe(-10);
  });
});

describe('high latitudes', () => {
  it('marks nothing as estimated on an ordinary day', () => {
    expect(calculatePrayerTimes('2027-01-09', LONDON, MWL).isEstimated).toBe(false);
  });

  it('marks Fajr and Isha as estimated when twilight lasts all night', () => {
    expect(calculatePrayerTimes('2027-06-21', LONDON, MWL).estimatedTimeNames).toEqual(['fajr', 'isha']);
  });

  it('marks every time but Dhuhr as estimated in polar day', () => {
    expect(calculatePrayerTimes('2027-06-21', TROMSO, MWL).estimatedTimeNames).toEqual([
      'fajr',
      'sunrise',
      'asr',
      'maghrib',
      'isha',
    ]);
  });

  it('uses the night portion where the hour-angle correction diverges', () => {
    const { isha } = calculatePrayerTimes('2027-07-14', { ...LONDON, latitude: 51.26, longitude: 0 }, MWL);

    expect(formatClock(isha, LONDON.timeZone)).toMatch(/^23:2[45]$/);
  });

  it.each(PRESET_METHOD_IDS)('orders the times of polar day and night with method %s', (method) => {
    const calculateTimes = createPrayerCalculator(TROMSO, { ...MWL, method });

    for (const date of ['2027-01-18', '2027-05-18', '2027-06-21', '2027-11-25', '2027-12-21'])
      expectOrderedThroughNextFajr(calculateTimes, date);
  });

  it('orders every day of a year in Tromsø', () => {
    const calculateTimes = createPrayerCalculator(TROMSO, MWL);

    for (let dayIndex = 0; dayIndex < 365; dayIndex++)
      expectOrderedThroughNextFajr(calculateTimes, addCivilDays('2027-01-01', dayIndex));
  });
});

describe('properties', () => {
  const generateDecimal = (min: number, max: number) =>
    fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100);
  const dates = fc
    .noBias(fc.integer({ min: 0, max: 18_000 }))
    .map((dayCount) => addCivilDays('2020-01-01', dayCount));
  const locations = fc
    .record({
      latitude: fc.oneof(generateDecimal(-90, 90), generateDecimal(45, 70), fc.constantFrom(-90, 0, 90)),
      longitude: fc.oneof(
        { arbitrary: generateDecimal(-180, 180), weight: 5 },
        fc.constantFrom(-180, -179.9, 179.9, 180),
      ),
      elevationMeters: fc.option(fc.integer({ min: -430, max: 5100 }), { nil: undefined }),
    })
    .map((position) => ({
      ...position,
      timeZone: toFixedOffsetZone(Math.round(position.longitude / 15) * 60),
    }));
  const settings = fc
    .record({
      method: fc.constantFrom(...PRESET_METHOD_IDS, 'Custom'),
      customAngles: fc.record({ fajr: generateDecimal(10, 21), isha: generateDecimal(10, 21) }),
      madhab: fc.constantFrom(...MADHABS),
      highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
      hijriOffset: fc.integer({ min: -2, max: 2 }),
      offsets: fc.oneof(
        fc.constant(NO_OFFSETS),
        fc.record(mapPrayerTimeNames(() => fc.integer({ min: -30, max: 30 }))),
      ),
    })
    .map((changes) => ({ ...MWL, ...changes }));

  it('returns valid times in strict order for any location, date and settings', () => {
    fc.assert(
      fc.property(locations, settings, dates, (location, prayerSettings, date) =>
        expectOrderedThroughNextFajr(createPrayerCalculator(location, prayerSettings), date),
      ),
      { numRuns: 1500 },
    );
  });

  it('never shortens a Ramadan fast by an offset', () => {
    fc.assert(
      fc.property(locations, settings, (location, prayerSettings) => {
        const adjusted = calculatePrayerTimes('2027-02-20', location, prayerSettings);
        const calculated = calculatePrayerTimes('2027-02-20', location, {
          ...prayerSettings,
          offsets: NO_OFFSETS,
        });

        expect(adjusted.suhoorEnd <= calculated.fajr && adjusted.maghrib >= calculated.maghrib).toBe(true);
      }),
    );
  });
});
