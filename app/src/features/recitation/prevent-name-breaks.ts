/** The interface font has no non-breaking hyphen. */
const WORD_JOINER = '\u2060';

/** Keeps each compound name in `text` on one line: "Al-Husary", "عبد الصمد". */
export function preventNameBreaks(text: string): string {
  return text.replaceAll('-', `-${WORD_JOINER}`).replaceAll('عبد ', 'عبد\u00a0');
}
