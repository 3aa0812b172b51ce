import { normalizeNumberInput, parseNumberInput } from '../input/parse-number-input';
import type { Coordinates } from './coordinates';

const AXES = {
  latitude: { limit: 90, pattern: /^(.*?)\s*°?\s*(?:(n|شمال)|(s|جنوب))?$/i },
  longitude: { limit: 180, pattern: /^(.*?)\s*°?\s*(?:(e|شرق)|(w|غرب))?$/i },
};

export type CoordinateError = 'empty' | 'notANumber' | 'outOfRange';
export type CoordinateResult =
  { value: number; error?: undefined } | { value?: undefined; error: CoordinateError };

/** Parses typed decimal degrees with a sign or a hemisphere: "-0.12", "30,05", "0.12° W". */
export function parseCoordinate(text: string, axis: keyof Coordinates): CoordinateResult {
  const normalizedText = normalizeNumberInput(text);
  if (normalizedText === '') return { error: 'empty' };

  const { limit, pattern } = AXES[axis];
  const [, numberText = '', positiveHemisphere, negativeHemisphere] = pattern.exec(normalizedText) ?? [];
  // No coordinate reaches 1,000, so a comma is always a decimal separator.
  const value = parseNumberInput(numberText.replace(',', '.'));
  const hasHemisphere = Boolean(positiveHemisphere ?? negativeHemisphere);
  if (value === null || (value < 0 && hasHemisphere)) return { error: 'notANumber' };
  if (Math.abs(value) > limit) return { error: 'outOfRange' };
  return { value: negativeHemisphere ? -value : value };
}
