const ARABIC_LETTER = /[\u0621-\u064a\u0671-\u06d3]/;
/** Latin, Cyrillic, Devanagari and Bengali. */
const LEFT_TO_RIGHT_LETTER = /[a-z\u00c0-\u024f\u0400-\u04ff\u0904-\u0939\u0985-\u09b9]/i;
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

/**
 * Android ignores `writingDirection` and takes a paragraph's direction from its first letter. Returns `text` with
 * the mark of `direction` first, if it has letters of both directions and starts with the other one.
 */
export function addDirectionMark(text: string, direction: 'ltr' | 'rtl'): string {
  const arabicIndex = text.search(ARABIC_LETTER);
  const leftToRightIndex = text.search(LEFT_TO_RIGHT_LETTER);
  if (arabicIndex === -1 || leftToRightIndex === -1) return text;
  const firstDirection = arabicIndex < leftToRightIndex ? 'rtl' : 'ltr';
  return firstDirection === direction ? text : DIRECTION_MARKS[direction] + text;
}
