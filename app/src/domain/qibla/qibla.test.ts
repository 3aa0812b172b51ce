import { calculateQibla } from './qibla';

// Great-circle values calculated independently with unit vectors.
it.each([
  ['Jakarta', -6.2088, 106.8456, 295.152, 7920.14],
  ['Cairo', 30.0444, 31.2357, 136.137, 1287.22],
  ['New York', 40.7128, -74.006, 58.482, 10306.32],
])('returns the bearing and distance from %s', (_city, latitude, longitude, bearingDegrees, distanceKm) => {
  expect(calculateQibla({ latitude, longitude })).toMatchObject({
    bearingDegrees: expect.closeTo(bearingDegrees, 2),
    distanceKm: expect.closeTo(distanceKm, 1),
  });
});

it.each([
  ['the Kaaba', 21.4225, 39.8262],
  ['its antipode', -21.4225, -140.1738],
])('returns no bearing at %s', (_name, latitude, longitude) => {
  expect(calculateQibla({ latitude, longitude }).bearingDegrees).toBeNull();
});
