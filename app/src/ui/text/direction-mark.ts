const ARABIC_LETTER = /[\u0621-\u064a\u0671-\u06d3]/;
const LATIN_LETTER = /[a-z]/i;
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

/**
 * Android ignores `writingDirection` and takes a paragraph's direction from its first letter. Returns `text` with
 * the mark of `direction` first, if it has letters of both directions and starts with the other one.
 */
export function addDirectionMark(text: string, direction: 'ltr' | 'rtl'): string {
  const arabicIndex = text.search(ARABIC_LETTER);
  const latinIndex = text.search(LATIN_LETTER);
  if (arabicIndex === -1 || latinIndex === -1) return text;
  const firstDirection = arabicIndex < latinIndex ? 'rtl' : 'ltr';
  return firstDirection === direction ? text : DIRECTION_MARKS[direction] + text;
}
