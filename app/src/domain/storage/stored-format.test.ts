import fc from 'fast-check';
import * as v from 'valibot';

import { finiteNumberSchema, integerSchema, nonArraySchema } from './primitive-schemas';
import { decodeStoredValue } from './stored-format';

const FORMAT = {
  version: 2,
  schema: v.object({
    name: v.string(),
    limits: v.object({ min: finiteNumberSchema, max: finiteNumberSchema }),
    ids: v.array(integerSchema),
    counts: v.pipe(nonArraySchema, v.record(v.string(), integerSchema)),
  }),
  defaultValue: { name: '', limits: { min: 0, max: 9 }, ids: [], counts: {} },
  migrate: ({ title, ...fields }) => ({ ...fields, name: title }),
};
const VALUE = { name: 'a', limits: { min: 1, max: 2 }, ids: [1, 2], counts: { a: 1 } };

const decodeValue = (value, version = 2) => decodeStoredValue(JSON.stringify({ version, value }), FORMAT);

it('returns a valid value intact', () => {
  expect(decodeValue(VALUE)).toEqual({ value: VALUE, isValid: true });
});

it('resets only the invalid field', () => {
  expect(decodeValue({ ...VALUE, limits: { min: 1, max: 'x' } })).toEqual({
    value: { ...VALUE, limits: { min: 1, max: 9 } },
    isValid: false,
    error: expect.objectContaining({ message: expect.stringContaining('limits.max') }),
  });
});

it('resets only the field that has an array in place of an object', () => {
  expect(decodeValue({ ...VALUE, limits: [1, 2] }).value).toEqual({ ...VALUE, limits: { min: 0, max: 9 } });
});

it('resets a strict object that has an unknown key', () => {
  const schema = v.object({ name: v.string(), limits: v.strictObject({ min: v.number() }) });
  const format = { version: 1, schema, defaultValue: { name: '', limits: { min: 0 } } };
  const text = JSON.stringify({ version: 1, value: { name: 'a', limits: { min: 1, step: 2 } } });

  expect(decodeStoredValue(text, format).value).toEqual({ name: 'a', limits: { min: 0 } });
});

it('removes an invalid record entry whose key is a member of Object.prototype', () => {
  expect(decodeValue({ ...VALUE, counts: { a: 1, toString: null } }).value).toEqual(VALUE);
});

it('removes only the invalid array element', () => {
  expect(decodeValue({ ...VALUE, ids: [1, 'x', 2] }).value).toEqual(VALUE);
});

it('removes any number of invalid array elements in one pass', () => {
  const validateId = jest.fn((id) => id > 0);
  const format = {
    version: 1,
    schema: v.array(v.pipe(integerSchema, v.check(validateId))),
    defaultValue: [],
  };
  const ids = Array.from({ length: 200 }, (_, index) => index % 2);

  decodeStoredValue(JSON.stringify({ version: 1, value: ids }), format);

  expect(validateId.mock.calls.length).toBeLessThan(2 * ids.length);
});

it('removes only the invalid record entry', () => {
  expect(decodeValue({ ...VALUE, counts: { a: 1, b: null } }).value).toEqual(VALUE);
});

it('migrates a lower version', () => {
  expect(decodeValue({ ...VALUE, name: undefined, title: 'a' }, 1)).toEqual({ value: VALUE, isValid: true });
});

it('does not interpret a higher version', () => {
  expect(decodeValue(VALUE, 3)).toEqual({
    value: FORMAT.defaultValue,
    isValid: false,
    error: expect.any(RangeError),
  });
});

it('returns a valid value for any JSON in any field', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(VALUE)), fc.jsonValue(), (key, fieldValue) => {
      expect(v.is(FORMAT.schema, decodeValue({ ...VALUE, [key]: fieldValue }).value)).toBe(true);
    }),
  );
});
