import { calculateLineOffset, calculatePageWidth, countFacingPages, GUTTER_WIDTH } from './page-metrics';

it.each([
  ['a 320x568 phone with the plan bar and the player', { width: 320, height: 270 }],
  ['a large phone', { width: 430, height: 690 }],
  ['a rotated phone', { width: 750, height: 240 }],
])('gives the page the full width of %s', (_device, size) => {
  expect(calculatePageWidth(size, 1)).toBe(size.width);
});

it('narrows the page to fit the height of a tablet', () => {
  expect(calculatePageWidth({ width: 820, height: 1000 }, 1)).toBeCloseTo(610);
});

it('leaves room for the gutter between two pages that fill the width', () => {
  expect(2 * calculatePageWidth({ width: 900, height: 800 }, 2)).toBe(900 - GUTTER_WIDTH);
});

it.each([
  [844, 390, 1],
  [820, 1180, 1],
  [1180, 820, 2],
])('a %dx%d window shows %d facing pages', (width, height, expectedCount) => {
  expect(countFacingPages({ width, height })).toBe(expectedCount);
});

it.each([
  ['two lines above it in a tall view', 500, 400],
  ['no line above it on a rotated phone with the player', 190, 560],
])('scrolls to a line with %s', (_description, height, expectedOffset) => {
  expect(calculateLineOffset(7, 80, height)).toBe(expectedOffset);
});
