import { arabicCatalog } from './ar/catalog';
import { englishCatalog } from './en/catalog';
import { createLocale, resolveLanguage } from './locale';

const english = createLocale({ language: 'en' });
const arabic = createLocale({ language: 'ar' });

function listMessages(catalog: object, keyPrefix = ''): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : listMessages(value, `${keyPrefix}${key}.`),
  );
}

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
  expect(resolveLanguage(['fr', 'ar', 'en'])).toBe('ar');
});

it('uses in each Arabic message only the variables of its English one', () => {
  const englishMessages = new Map(listMessages(englishCatalog));

  const mismatches = listMessages(arabicCatalog).filter(([key, message]) => {
    const englishMessage = englishMessages.get(key) ?? englishMessages.get(key.replace(/_[a-z]+$/, '_other'));
    return message.match(/{{(?!count)\w+}}/g)?.some((variable) => !englishMessage.includes(variable));
  });

  expect(mismatches).toEqual([]);
});
