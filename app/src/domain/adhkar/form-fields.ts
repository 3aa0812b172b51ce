import * as v from 'valibot';

import { parseIntegerInput } from '../input/parse-number-input';
import { integerSchema } from '../storage/primitive-schemas';

export const TARGET_RANGE = { min: 1, max: 9999 };

export const targetSchema = v.pipe(integerSchema, v.minValue(TARGET_RANGE.min), v.maxValue(TARGET_RANGE.max));

export type TextError = 'empty' | 'tooLong';

const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Cc}]/u;

/** Returns the repeat target that `input` spells, or null if it is not an integer in TARGET_RANGE. */
export function parseTarget(input: string): number | null {
  const target = parseIntegerInput(input);
  return v.is(targetSchema, target) ? target : null;
}

/** Returns the number of code points in `input` without its surrounding white space, which is not stored. */
export function countCharacters(input: string): number {
  return [...input.trim()].length;
}

export function findTextError(input: string, maxLength: number): TextError | null {
  if (!VISIBLE_CHARACTER.test(input)) return 'empty';
  return countCharacters(input) > maxLength ? 'tooLong' : null;
}
