import { calculatePrayerTimes } from './calculate-prayer-times';
import { getDefaultPrayerSettings, getMethod } from './prayer-settings';
import { getTimeOrigin } from './time-origin';

it.each([
  ['dhuhr', '2027-06-21', 52, 'NL', { kind: 'method' }],
  ['fajr', '2027-06-21', 52, 'NL', { kind: 'userRule' }],
  ['fajr', '2027-06-21', 52, 'DE', { kind: 'methodRule' }],
  ['maghrib', '2027-06-21', 70, 'FI', { kind: 'polar' }],
  ['isha', '2027-01-09', 21, 'SA', { kind: 'interval', minutes: 90 }],
  ['isha', '2027-02-20', 21, 'SA', { kind: 'ramadanInterval', minutes: 120 }],
  ['isha', '2027-02-20', 25, 'QA', { kind: 'interval', minutes: 90 }],
])('traces %s on %s at latitude %i in %s to %j', (name, date, latitude, countryCode, expected) => {
  const settings = getDefaultPrayerSettings(countryCode);
  const times = calculatePrayerTimes(date, { latitude, longitude: 0, timeZone: 'UTC' }, settings);

  expect(getTimeOrigin(name, times, getMethod(settings))).toEqual(expected);
});
