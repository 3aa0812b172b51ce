import { createPrayerCalculator } from './calculate-prayer-times';
import { getPrayerPeriod } from './prayer-period';
import { getDefaultPrayerSettings } from './prayer-settings';

const MAKKAH = { latitude: 21.4267, longitude: 39.8317, timeZone: 'Asia/Riyadh' };
const REYKJAVIK = { latitude: 64.1466, longitude: -21.9426, timeZone: 'Atlantic/Reykjavik' };

const getPeriodAt = (now: string, location = MAKKAH) =>
  getPrayerPeriod(
    new Date(now),
    location.timeZone,
    createPrayerCalculator(location, getDefaultPrayerSettings('')),
  );

it('returns the Fajr of the next date after Isha', () => {
  expect(getPeriodAt('2027-01-09T19:00Z').next).toMatchObject({ name: 'fajr', date: '2027-01-10' });
});

it('returns the Isha of the previous date when it follows midnight', () => {
  expect(getPeriodAt('2027-06-22T00:20Z', REYKJAVIK).next).toEqual({
    name: 'isha',
    date: '2027-06-21',
    time: new Date('2027-06-22T00:53Z'),
  });
});

it('keeps the previous date as the day of worship until Fajr', () => {
  expect(getPeriodAt('2027-01-10T01:00+03:00').previous.date).toBe('2027-01-09');
});

it('names the period after sunrise without making sunrise a prayer', () => {
  expect(getPeriodAt('2027-01-09T08:00+03:00')).toMatchObject({
    name: 'sunrise',
    previous: { name: 'fajr' },
    next: { name: 'dhuhr' },
  });
});

it.each([
  ['sunrise', '2027-01-09T08:00+03:00', '2027-01-09T07:00+03:00'],
  ['Isha', '2027-01-10T01:00+03:00', '2027-01-09T19:09+03:00'],
])('starts the period at %s', (_name, now, expectedStart) => {
  expect(getPeriodAt(now).start).toEqual(new Date(expectedStart));
});
