import * as v from 'valibot';

import {
  anyObjectSchema,
  finiteNumberSchema,
  integerSchema,
  isoDateSchema,
  isoInstantSchema,
  isoTimestampSchema,
  limitCodePoints,
} from './primitive-schemas';

it.each([
  [-1, true],
  [Number.MAX_SAFE_INTEGER, true],
  [Number.MAX_SAFE_INTEGER + 1, false],
  [1.5, false],
  ['1', false],
])('integerSchema accepts %p: %p', (input, expected) => {
  expect(v.is(integerSchema, input)).toBe(expected);
});

it.each([
  [-1.5, true],
  [Infinity, false],
  [NaN, false],
])('finiteNumberSchema accepts %p: %p', (input, expected) => {
  expect(v.is(finiteNumberSchema, input)).toBe(expected);
});

it.each([
  ['2028-02-29', true],
  ['2000-02-29', true],
  ['2100-02-29', false],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-1-9', false],
  ['2027-01-09T10:00:00Z', false],
])('isoDateSchema accepts %p: %p', (input, expected) => {
  expect(v.is(isoDateSchema, input)).toBe(expected);
});

it.each([
  ['2027-01-09T10:00:00Z', true],
  ['2027-01-09T10:00:00.1234567890Z', true],
  ['2027-01-09T10:00Z', false],
  ['2027-01-09T10:00:00', false],
  ['2027-01-09T10:00:00+02:00', false],
  ['2027-01-09 10:00:00Z', false],
  ['2027-01-09T24:00:00Z', false],
  ['2027-02-30T10:00:00Z', false],
  ['2027-13-01T10:00:00Z', false],
])('isoInstantSchema accepts %p: %p', (input, expected) => {
  expect(v.is(isoInstantSchema, input)).toBe(expected);
});

it.each([
  ['2027-01-09T00:30:00+02:00', true],
  ['2027-01-09T00:30:00+0200', false],
])('isoTimestampSchema accepts %p: %p', (input, expected) => {
  expect(v.is(isoTimestampSchema, input)).toBe(expected);
});

it('keeps the unknown fields of an object', () => {
  expect(v.parse(anyObjectSchema, { title: 'a' })).toEqual({ title: 'a' });
});

it('does not accept an array as an object', () => {
  expect(v.is(anyObjectSchema, [])).toBe(false);
});

it.each([
  ['ab', true],
  ['abc', false],
  ['𐐀𐐀', true],
  ['𐐀𐐀a', false],
])('limits %s to two code points: %s', (text, isValid) => {
  expect(v.is(v.pipe(v.string(), limitCodePoints(2)), text)).toBe(isValid);
});
