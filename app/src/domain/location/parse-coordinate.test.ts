import fc from 'fast-check';

import { parseCoordinate, splitCoordinatePair } from './parse-coordinate';

it.each([
  ['30,05', 'latitude', 30.05],
  ['21,422', 'latitude', 21.422],
  ['33.87° S', 'latitude', -33.87],
  ['−0.12', 'longitude', -0.12],
  ['٠٫١٢ غرب', 'longitude', -0.12],
  ['٢٤٫٧١° شمالًا', 'latitude', 24.71],
  [`24°42'49"N`, 'latitude', 24.7136],
  ['24° 42′ 49″ N', 'latitude', 24.7136],
  ['24º42’49.0”', 'latitude', 24.7136],
  ['N 24 42.817', 'latitude', 24.7136],
  [`0°7'39"W`, 'longitude', -0.1275],
  [`-0°7'39"`, 'longitude', -0.1275],
])('parses %s as the %s %d', (text, axis, expectedValue) => {
  expect(parseCoordinate(text, axis).value).toBeCloseTo(expectedValue, 4);
});

it.each([
  [' ', 'empty'],
  ['abc', 'notANumber'],
  ['31 E', 'notANumber'],
  ['-5 S', 'notANumber'],
  ['N 5 S', 'notANumber'],
  [`24°60'N`, 'notANumber'],
  [`24.5°30'N`, 'notANumber'],
  ['24 46', 'notANumber'],
  ['91', 'outOfRange'],
  [`90°0'1"N`, 'outOfRange'],
])('rejects the latitude "%s" as %s', (text, error) => {
  expect(parseCoordinate(text, 'latitude')).toEqual({ error });
});

describe('splitCoordinatePair', () => {
  it.each([
    ['24.7136, 46.6753', '24.7136', '46.6753'],
    ['(24.7136,46.6753)', '24.7136', '46.6753'],
    ['24,7136, 46,6753', '24,7136', '46,6753'],
    ['٢٤٫٧١، ٤٦٫٦٧', '24.71', '46.67'],
    ['33.59\n-7.61', '33.59', '-7.61'],
    [`24°42'49.0"N 46°40'31.1"E`, `24°42'49.0"N`, `46°40'31.1"E`],
    ['24° 42′ 49″ N, 46° 40′ 31″ E', "24° 42' 49'' N", "46° 40' 31'' E"],
    ['24.7136° N 46.6753° E', '24.7136° N', '46.6753° E'],
    ['46.67E 24.71N', '24.71N', '46.67E'],
    ['124.7, 46.6', '124.7', '46.6'],
    ['geo:-6.2,106.8?z=3', '-6.2', '106.8'],
    ['https://maps.apple.com/?ll=33.59%2C-7.61', '33.59', '-7.61'],
    ['https://www.google.com/maps/place/A/@24.9,46.1,9z/data=!3d24.7136!4d46.6753', '24.7136', '46.6753'],
  ])('splits %s', (text, latitude, longitude) => {
    expect(splitCoordinatePair(text)).toEqual({ latitude, longitude });
  });

  it.each(['', '24,71', '24° 42′ 49″ N', '24,7,46', '24N, 46S', 'Riyadh, Saudi Arabia'])(
    'does not split "%s"',
    (text) => {
      expect(splitCoordinatePair(text)).toBeNull();
    },
  );

  it('splits any two decimal coordinates', () => {
    const createDegrees = (limit: number) =>
      fc.double({ min: -limit, max: limit, noNaN: true }).map((degrees) => degrees.toFixed(4));
    const separators = fc.constantFrom(', ', ',', ' ', '; ');
    fc.assert(
      fc.property(createDegrees(90), separators, createDegrees(180), (latitude, separator, longitude) => {
        expect(splitCoordinatePair(latitude + separator + longitude)).toEqual({ latitude, longitude });
      }),
    );
  });
});
