import { minutesInDay } from 'date-fns/constants';

import { normalizeNumberInput } from '../input/parse-number-input';
import { parseTimeInput } from '../input/parse-time-input';

const LEADING_DATE = /^\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}[ T]/;
const FOOTNOTE_MARKS = /^['=]|["*†]/g;
/** Bengali tables write the visarga, which looks like a colon. */
const BENGALI_VISARGA = '\u0983';
const SECONDS = /^(\d{1,2}[:.]\d\d)[:.](\d\d)(?=$|\s*\p{L})/u;
/** A spreadsheet stores a time as a fraction of a day. */
const DAY_FRACTION = /^0[.,]\d{3,}$/;
/** A spreadsheet that takes 5.30 for a number saves it as 5.3. */
const TRUNCATED_MINUTES = /^\d{1,2}[.,][1-5]$/;

/**
 * Returns each minute of day that the cell can mean, with seconds as a fraction. Without `allowsBareDigits`,
 * "2027" is no time.
 */
export function parseTimeCell(cell: string, allowsBareDigits = false): number[] {
  const text = normalizeNumberInput(cell)
    .replace(BENGALI_VISARGA, ':')
    .replace(FOOTNOTE_MARKS, '')
    .replace(LEADING_DATE, '')
    .trim();
  if (/^\d*$/.test(text) && !allowsBareDigits) return [];
  if (DAY_FRACTION.test(text)) return [Math.round(Number(text.replace(',', '.')) * minutesInDay)];
  if (TRUNCATED_MINUTES.test(text)) return parseTimeInput(`${text}0`);
  const seconds = Number(SECONDS.exec(text)?.[2] ?? 0);
  return parseTimeInput(text.replace(SECONDS, '$1')).map((minute) => minute + seconds / 60);
}
