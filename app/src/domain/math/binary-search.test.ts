import { findFirstIndex } from './binary-search';

it.each([0, 1, 4, 6])('finds the first match at index %i', (expectedIndex) => {
  expect(findFirstIndex(7, (index) => index >= expectedIndex)).toBe(expectedIndex);
});

it.each([0, 7])('returns the length %i when no index matches', (length) => {
  expect(findFirstIndex(length, () => false)).toBe(length);
});
