import { createLocale } from '../../i18n/locale';
import { formatPrayerName, formatSalahName, formatSalahNameOnDate } from './format-prayer-name';

const FRIDAY = '2027-01-08';
const { t } = createLocale({ language: 'tr' });

it('names the time of Fajr İmsak in Turkish', () => {
  expect(formatPrayerName('fajr', FRIDAY, t)).toBe('İmsak');
});

it('names the Fajr prayer Sabah in Turkish', () => {
  expect(formatSalahName('fajr', t)).toBe('Sabah');
});

it('names the Dhuhr prayer of a Friday Cuma in Turkish', () => {
  expect(formatSalahNameOnDate('dhuhr', FRIDAY, t)).toBe('Cuma');
});
