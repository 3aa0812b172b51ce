import fc from 'fast-check';
import { z } from 'zod';

import { decodeStoredValue } from './stored-format';

const FORMAT = {
  version: 2,
  schema: z.object({
    name: z.string(),
    limits: z.object({ min: z.number(), max: z.number() }),
    ids: z.array(z.int()),
    counts: z.record(z.string(), z.int()),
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
    error: expect.any(z.ZodError),
  });
});

it('removes only the invalid array element', () => {
  expect(decodeValue({ ...VALUE, ids: [1, 'x', 2] }).value).toEqual(VALUE);
});

it('removes any number of invalid array elements in one pass', () => {
  const validateId = jest.fn((id) => id > 0);
  const format = { version: 1, schema: z.array(z.int().refine(validateId)), defaultValue: [] };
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
      expect(FORMAT.schema.safeParse(decodeValue({ ...VALUE, [key]: fieldValue }).value).success).toBe(true);
    }),
  );
});
