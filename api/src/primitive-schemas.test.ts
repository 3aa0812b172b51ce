import * as v from 'valibot';

import { integerSchema, isoDateSchema, isoInstantSchema } from './primitive-schemas';

it.each([
  [Number.MAX_SAFE_INTEGER, true],
  [Number.MAX_SAFE_INTEGER + 1, false],
  [1.5, false],
])('integerSchema accepts %p: %p', (input, expected) => {
  expect(v.is(integerSchema, input)).toBe(expected);
});

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
])('isoDateSchema accepts %p: %p', (input, expected) => {
  expect(v.is(isoDateSchema, input)).toBe(expected);
});

it.each([
  ['2027-01-09T10:00:00Z', true],
  ['2027-01-09T10:00:00.000Z', true],
  ['2027-01-09T10:00:00+02:00', false],
  ['2027-02-30T10:00:00Z', false],
])('isoInstantSchema accepts %p: %p', (input, expected) => {
  expect(v.is(isoInstantSchema, input)).toBe(expected);
});
