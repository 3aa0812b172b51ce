import { toArabicIndicDigits } from '@remembrance/content/text/normalize';
import fc from 'fast-check';

import { parseIntegerInput, parseNumberInput } from './parse-number-input';

it.each([
  ['٣٣', 33],
  ['۳۳', 33],
  ['30,05', 30.05],
  ['٣٠٫٠٥', 30.05],
  ['−0.12', -0.12],
  ['\u200f +7 ', 7],
])('parses the number "%s" as %d', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});

it.each(['', 'abc', '1e3', '0x10', '1.2.3', '1,000', 'Infinity'])('rejects the number "%s"', (text) => {
  expect(parseNumberInput(text)).toBeNull();
});

it.each(['1000', '1,000', '1 000', '١٬٠٠٠'])('parses the integer "%s" as 1000', (text) => {
  expect(parseIntegerInput(text)).toBe(1000);
});

it.each(['1.5', '1,5', '1.000', ''])('rejects the integer "%s"', (text) => {
  expect(parseIntegerInput(text)).toBeNull();
});

it('parses any number the same with Arabic-Indic digits and a decimal comma', () => {
  fc.assert(
    fc.property(fc.integer({ min: -99_999, max: 99_999 }), (hundredths) => {
      expect(parseNumberInput(toArabicIndicDigits((hundredths / 100).toFixed(2).replace('.', ',')))).toBe(
        hundredths / 100,
      );
    }),
  );
});
