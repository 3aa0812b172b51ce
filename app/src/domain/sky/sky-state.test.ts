import { calculatePrayerTimes } from '../prayer/calculate-prayer-times';
import { getDefaultPrayerSettings } from '../prayer/prayer-settings';
import { calculateMoonElongation, calculateSunAltitude } from './sky-state';

it('puts the sun 19.5° below the horizon at Cairo’s Fajr', () => {
  const cairo = { latitude: 30.06, longitude: 31.25, timeZone: 'Africa/Cairo' };
  const { fajr } = calculatePrayerTimes('2027-02-08', cairo, getDefaultPrayerSettings('EG'));

  expect(calculateSunAltitude(fajr, cairo)).toBeCloseTo(-19.5, 0);
});

it.each([
  ['solar', '2024-04-08T18:21Z', 1],
  ['lunar', '2025-09-07T18:09Z', -1],
])('aligns the moon with the sun at a %s eclipse', (_, instant, expectedCosine) => {
  expect(Math.cos((calculateMoonElongation(new Date(instant)) * Math.PI) / 180)).toBeCloseTo(
    expectedCosine,
    3,
  );
});
