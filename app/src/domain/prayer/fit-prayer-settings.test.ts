import { getMajorCity } from '@remembrance/content/cities/major-cities';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { toInstant } from '../calendar/local-time';
import { calculatePrayerTimes } from './calculate-prayer-times';
import { listRegionalMethods } from './country-methods';
import { fitPrayerSettings } from './fit-prayer-settings';
import { getDefaultPrayerSettings, MADHABS, NO_OFFSETS } from './prayer-settings';
import { mapPrayerTimeNames, PRAYER_NAMES } from './prayer-times';

const PARIS = { latitude: 48.85, longitude: 2.35, timeZone: 'Europe/Paris', countryCode: 'FR' };
const MADRID = { latitude: 40.42, longitude: -3.7, timeZone: 'Europe/Madrid', countryCode: 'ES' };
const STOCKHOLM = { latitude: 59.33, longitude: 18.07, timeZone: 'Europe/Stockholm', countryCode: 'SE' };
const DATE = '2027-01-09';
const MWL = getDefaultPrayerSettings('FR');

function calculateMosqueTimes(changes = {}, date = DATE) {
  const times = calculatePrayerTimes(date, PARIS, { ...MWL, ...changes });
  return Object.fromEntries(PRAYER_NAMES.map((name) => [name, times[name]]));
}

const CURRENT = calculateMosqueTimes();
const fitTimes = (mosqueTimes, request = {}) =>
  fitPrayerSettings({
    date: DATE,
    location: PARIS,
    currentSettings: MWL,
    mosqueTimes,
    confirmedNames: [],
    ...request,
  });

it('finds the method and madhab that need no offsets', () => {
  const { settings } = fitTimes(calculateMosqueTimes({ method: 'DiyanetEurope', madhab: 'hanafi' }));

  expect(settings).toMatchObject({ method: 'DiyanetEurope', madhab: 'hanafi', offsets: NO_OFFSETS });
});

it('prefers the method of the country on a tie', () => {
  // The default custom angles equal those of MWL.
  expect(fitTimes(CURRENT, { currentSettings: { ...MWL, method: 'Custom' } }).settings.method).toBe('MWL');
});

it('adopts a method that needs offsets when it wins by a clear margin', () => {
  const offsets = { ...NO_OFFSETS, dhuhr: 4, asr: 4 };
  const mosqueTimes = calculateMosqueTimes({ method: 'France12', offsets });

  expect(fitTimes(mosqueTimes, { confirmedNames: ['fajr'] }).settings).toMatchObject({
    method: 'France12',
    offsets,
  });
});

it('keeps the times that were not entered', () => {
  const dhuhr = addMinutes(CURRENT.dhuhr, 4);

  expect(calculateMosqueTimes(fitTimes({ dhuhr }).settings)).toEqual({ ...CURRENT, dhuhr });
});

it('accepts a Fajr that is 5 minutes later without confirmation', () => {
  const fajr = addMinutes(CURRENT.fajr, 5);

  expect(calculateMosqueTimes(fitTimes({ fajr }).settings).fajr).toEqual(fajr);
});

it.each([
  ['fajr', 6],
  ['maghrib', -1],
])('leaves an unconfirmed %s that differs by %i minutes unchanged', (name, minutes) => {
  const result = fitTimes({ ...CURRENT, [name]: addMinutes(CURRENT[name], minutes) });

  expect(result.fastShortenings).toEqual([{ name, minutes: Math.abs(minutes) }]);
  expect(calculateMosqueTimes(result.settings)).toEqual(CURRENT);
});

it('adopts a method with a later Fajr once Fajr is confirmed', () => {
  expect(
    fitTimes(calculateMosqueTimes({ method: 'France15' }), { confirmedNames: ['fajr'] }).settings.method,
  ).toBe('France15');
});

it('does not delay the Fajr of another season to match Isha', () => {
  const { settings } = fitTimes({ isha: addMinutes(calculateMosqueTimes({ method: 'ISNA' }).isha, -25) });

  const summerDelayMs =
    calculateMosqueTimes(settings, '2027-05-11').fajr - calculateMosqueTimes({}, '2027-05-11').fajr;
  expect(summerDelayMs).toBeLessThanOrEqual(5 * 60_000);
});

it('does not delay the suhoor of another season to match an unconfirmed Fajr', () => {
  const date = '2027-06-20';
  const { fajr, isha } = calculatePrayerTimes(date, STOCKHOLM, MWL);
  const getWinterSuhoorEnd = (settings) => calculatePrayerTimes('2028-02-10', STOCKHOLM, settings).suhoorEnd;

  const { settings } = fitTimes(
    { fajr: addMinutes(fajr, 5), isha: addMinutes(isha, -10) },
    { date, location: STOCKHOLM },
  );

  expect(getWinterSuhoorEnd(settings) - getWinterSuhoorEnd(MWL)).toBeLessThanOrEqual(5 * 60_000);
});

it('adopts a method with a later Fajr in another season when it matches all five times', () => {
  const mosqueTimes = calculatePrayerTimes(DATE, MADRID, { ...MWL, method: 'MoonsightingCommittee' });

  const { settings } = fitTimes(mosqueTimes, { location: MADRID });

  expect(settings.method).toBe('MoonsightingCommittee');
});

it('keeps the end of suhoor when Fajr is not entered', () => {
  const currentSettings = { ...MWL, method: 'ISNA' };
  const before = calculatePrayerTimes(DATE, PARIS, currentSettings);

  const { settings } = fitTimes(
    {
      dhuhr: addMinutes(before.dhuhr, 15),
      asr: addMinutes(before.asr, 15),
      maghrib: addMinutes(before.maghrib, 7),
      isha: addMinutes(before.isha, 15),
    },
    { currentSettings },
  );

  expect(calculatePrayerTimes(DATE, PARIS, settings).suhoorEnd).toEqual(before.suhoorEnd);
});

it('keeps the Maghrib of Ramadan when only Dhuhr and Asr differ', () => {
  const ramadanDate = '2027-02-20';

  const { settings } = fitTimes({ dhuhr: addMinutes(CURRENT.dhuhr, 4), asr: addMinutes(CURRENT.asr, 4) });

  expect(calculateMosqueTimes(settings, ramadanDate).maghrib).toEqual(
    calculateMosqueTimes({}, ramadanDate).maghrib,
  );
});

it('names a time that no method explains and fits the others', () => {
  const asr = addMinutes(CURRENT.asr, 3);

  const result = fitTimes({ dhuhr: addMinutes(CURRENT.dhuhr, 60), asr });

  expect(result.unexplainedNames).toEqual(['dhuhr']);
  expect(calculateMosqueTimes(result.settings)).toEqual({ ...CURRENT, asr });
});

it('does not move Maghrib before sunset in Ramadan, even when confirmed', () => {
  const date = '2027-02-20';
  const maghrib = addMinutes(calculateMosqueTimes({}, date).maghrib, -3);

  expect(fitTimes({ maghrib }, { date, confirmedNames: ['maghrib'] }).unexplainedNames).toEqual(['maghrib']);
});

it('reproduces the times of any method, madhab and offsets', () => {
  const settings = fc.record({
    method: fc.constantFrom(...listRegionalMethods('FR')),
    madhab: fc.constantFrom(...MADHABS),
    offsets: fc.record(mapPrayerTimeNames(() => fc.integer({ min: -20, max: 20 }))),
  });
  fc.assert(
    fc.property(settings, (changes) => {
      const mosqueTimes = calculateMosqueTimes(changes);

      expect(calculateMosqueTimes(fitTimes(mosqueTimes, { confirmedNames: PRAYER_NAMES }).settings)).toEqual(
        mosqueTimes,
      );
    }),
    { numRuns: 25 },
  );
});

describe('with the defaults of a city', () => {
  function fitInCity(cityName: string, date: string, clockTimes: Record<string, string>, currentSettings?) {
    const location = getMajorCity(cityName);
    const entries = Object.entries(clockTimes).map(([name, text]) => [
      name,
      toInstant(date, Number(text.slice(0, 2)) * 60 + Number(text.slice(3)), location.timeZone),
    ]);
    return fitTimes(Object.fromEntries(entries), {
      date,
      location,
      currentSettings: currentSettings ?? getDefaultPrayerSettings(location.countryCode),
    });
  }

  it('measures a shorter fast from the current Fajr', () => {
    const { settings } = fitInCity('New York City', '2027-02-17', { fajr: '05:15' });

    const { fastShortenings } = fitInCity('New York City', '2027-02-17', { fajr: '05:35' }, settings);

    expect(fastShortenings).toEqual([{ name: 'fajr', minutes: 20 }]);
  });

  it('fits Isha alone with an offset', () => {
    const { settings } = fitInCity('Cairo', DATE, { isha: '18:44' });

    expect(settings).toMatchObject({ method: 'Egyptian', offsets: { ...NO_OFFSETS, isha: 10 } });
  });

  it('keeps the current method when another needs only 2 minutes less of offsets', () => {
    const clockTimes = { fajr: '06:20', dhuhr: '12:14', asr: '13:56', maghrib: '16:17', isha: '17:55' };

    expect(fitInCity('London', '2027-01-11', clockTimes).settings.method).toBe('MoonsightingCommittee');
  });

  it('keeps the only method of a country', () => {
    const clockTimes = { fajr: '06:54', dhuhr: '13:16', asr: '15:39', maghrib: '18:01', isha: '19:34' };

    expect(fitInCity('Istanbul', DATE, clockTimes)).toMatchObject({
      settings: { method: 'Turkey' },
      fastShortenings: [],
      unexplainedNames: [],
    });
  });
});
