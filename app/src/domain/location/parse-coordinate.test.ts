import { parseCoordinate } from './parse-coordinate';

it.each([
  ['30,05', 'latitude', 30.05],
  ['21,422', 'latitude', 21.422],
  ['33.87° S', 'latitude', -33.87],
  ['−0.12', 'longitude', -0.12],
  ['٠٫١٢ غرب', 'longitude', -0.12],
])('parses "%s" as the %s %d', (text, axis, value) => {
  expect(parseCoordinate(text, axis)).toEqual({ value });
});

it.each([
  [' ', 'empty'],
  ['abc', 'notANumber'],
  ['31 E', 'notANumber'],
  ['-5 S', 'notANumber'],
  ['91', 'outOfRange'],
])('rejects the latitude "%s" as %s', (text, error) => {
  expect(parseCoordinate(text, 'latitude')).toEqual({ error });
});
