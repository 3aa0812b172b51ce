import { calculatePageWidth, countFacingPages } from './page-metrics';

it.each([
  ['a 320x568 phone with the plan bar and the player', { width: 320, height: 270 }],
  ['a large phone', { width: 430, height: 690 }],
  ['a rotated phone', { width: 750, height: 240 }],
])('gives the page the full width of %s', (_device, size) => {
  expect(calculatePageWidth(size, 1)).toBe(size.width);
});

it('narrows the page to fit the height of a tablet', () => {
  expect(calculatePageWidth({ width: 820, height: 1000 }, 1)).toBeCloseTo(580);
});

it.each([
  [844, 390, 1],
  [820, 1180, 1],
  [1180, 820, 2],
])('a %dx%d window shows %d facing pages', (width, height, expectedCount) => {
  expect(countFacingPages({ width, height })).toBe(expectedCount);
});
