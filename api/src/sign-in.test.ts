import * as v from 'valibot';

import { emailSchema } from './sign-in';

it.each([
  ["o'brien@example.com", true],
  ['user@xn--mgbh0fb.com', true],
  ['first..last@example.com', false],
  ['user@example', false],
])('emailSchema accepts %p: %p', (input, expected) => {
  expect(v.is(emailSchema, input)).toBe(expected);
});
