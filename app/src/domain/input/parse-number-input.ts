import { normalizeDigits } from '@remembrance/content/text/normalize';

const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER = /^[+-]?[1-9]\d{0,2}([,٬ ]\d{3})+$/;

/** Returns `text` with ASCII digits, signs and separators, and without directional marks. */
export function normalizeNumberInput(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[−‐–—-]\s*/g, '-')
    .replaceAll('٫', '.')
    .replaceAll('،', ',')
    .trim();
}

/**
 * Parses a typed number with a decimal point or comma. Returns null when `text` is not a number or is
 * ambiguous: "1,000" is 1 in French and 1000 in English.
 */
export function parseNumberInput(text: string): number | null {
  const normalizedText = normalizeNumberInput(text);
  if (!DECIMAL_NUMBER.test(normalizedText) || GROUPED_INTEGER.test(normalizedText)) return null;
  const value = Number(normalizedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Parses a typed integer with optional digit grouping. Returns null for any other `text`. */
export function parseIntegerInput(text: string): number | null {
  const normalizedText = normalizeNumberInput(text);
  const digits = GROUPED_INTEGER.test(normalizedText) ? normalizedText.replace(/[,٬ ]/g, '') : normalizedText;
  return /^[+-]?\d{1,15}$/.test(digits) ? Number(digits) : null;
}
