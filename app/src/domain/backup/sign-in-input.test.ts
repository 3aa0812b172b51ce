import { applyCodeInput, normalizeCodeInput, normalizeEmailInput } from './sign-in-input';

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

it.each([
  ['a typed digit', '12', '123', '123'],
  ['the last typed digit', '4071826', '40718265', '40718265'],
  ['a deleted digit', '12', '1', '1'],
  ['a paste after two digits', '12', '124071 8265', '40718265'],
  ['a paste after its own first digits', '40', '4040718265', '40718265'],
  ['a paste before two digits', '12', '4071826512', '40718265'],
  ['an autofill of the whole field', '40', '40718265', '40718265'],
])('applies %s', (_description, previousCode, text, expectedCode) => {
  expect(applyCodeInput(previousCode, text, 8)).toBe(expectedCode);
});
