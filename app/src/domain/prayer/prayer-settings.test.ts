import { getDefaultPrayerSettings } from './prayer-settings';

it.each([
  ['SA', 'UmmAlQura', 'shafi'],
  ['PK', 'Karachi', 'hanafi'],
  [' us ', 'ISNA', 'shafi'],
  ['FR', 'MWL', 'shafi'],
])('defaults country "%s" to %s with madhab %s', (countryCode, method, madhab) => {
  expect(getDefaultPrayerSettings(countryCode)).toMatchObject({ method, madhab });
});
