import { LANGUAGES } from '@remembrance/content/types/language';

import { createLocale, resolveLanguage } from './locale';

const english = createLocale({ language: 'en' });
const arabic = createLocale({ language: 'ar' });

it.each([
  [1, 'دقيقة'],
  [2, 'دقيقتين'],
  [3, '٣ دقائق'],
  [11, '١١ دقيقة'],
])('selects the Arabic plural form of %i', (count, expected) => {
  expect(arabic.t('calendar.minuteCount', { count })).toBe(expected);
});

it('uses Western digits in Arabic when the setting asks for them', () => {
  expect(createLocale({ language: 'ar', digitStyle: 'western' }).formatMinuteOfDay(1032)).toBe('5:12\u00a0م');
});

it('converts the literal numbers of an Arabic message', () => {
  expect(arabic.t('settings.language.timeFormats.24')).toBe('٢٤ ساعة');
});

it('inserts user text without interpreting it', () => {
  expect(english.t('location.change', { city: '<b>{{city}} $t(common.back) $&' })).toBe(
    'Change location: <b>{{city}} $t(common.back) $&',
  );
});

it.each([
  [5, '12:05\u00a0AM'],
  [725, '12:05\u00a0PM'],
])('formats minute %i on a 12-hour clock as %s', (minuteOfDay, expected) => {
  expect(english.formatMinuteOfDay(minuteOfDay)).toBe(expected);
});

it('pads the hour on a 24-hour clock', () => {
  expect(createLocale({ language: 'en', uses24HourClock: true }).formatMinuteOfDay(5)).toBe('00:05');
});

it.each([
  [0, 'UTC'],
  [330, 'UTC+5:30'],
  [-180, 'UTC−3'],
])('formats a UTC offset of %i minutes as %s', (offsetMinutes, expected) => {
  expect(english.formatUtcOffset(offsetMinutes)).toBe(expected);
});

it('groups a number with Arabic separators', () => {
  expect(arabic.formatNumber(12408.5)).toBe('١٢٬٤٠٨٫٥');
});

it('resolves the first supported language of the device', () => {
  expect(resolveLanguage(['de', 'ar', 'en'])).toBe('ar');
});

it.each([
  ['MA', null, '12'],
  ['MA', 'native', '١٢'],
  ['EG', null, '١٢'],
] as const)(
  'writes Arabic numbers in %s with the digit style %s as %s',
  (countryCode, digitStyle, expected) => {
    expect(createLocale({ language: 'ar', countryCode, digitStyle }).formatNumber(12)).toBe(expected);
  },
);

it.each(LANGUAGES)('has twelve distinct short Hijri months in %s', (language) => {
  expect(new Set(createLocale({ language }).calendarNames.hijri.short).size).toBe(12);
});

it('puts the weekday after the date in Turkish', () => {
  expect(createLocale({ language: 'tr' }).formatWeekdayAndDate('2027-01-09')).toBe('9 Ocak Cumartesi');
});

it('separates hours and minutes with a point in Indonesian', () => {
  expect(createLocale({ language: 'id', uses24HourClock: true }).formatMinuteOfDay(1032)).toBe('17.12');
});
