import { normalizeCodeInput, normalizeEmailInput } from './sign-in-input';

it.each([
  '0471 8265',
  ' 0471-8265\n',
  '٠٤٧١ ٨٢٦٥',
  '۰۴۷۱۸۲۶۵',
  '\u200f04718265',
  'Code: 04718265, for 10 minutes',
])('reads the code in %j', (text) => {
  expect(normalizeCodeInput(text, 8)).toBe('04718265');
});

it.each([
  ' Name7@Example.com ',
  '\u200fname7@example.com\u200e',
  'name٧@example.com',
  'name7＠example.com\u00a0',
])('reads the address in %j', (text) => {
  expect(normalizeEmailInput(text)).toBe('name7@example.com');
});
