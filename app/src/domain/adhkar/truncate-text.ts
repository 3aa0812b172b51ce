/** The length limit splits a text that has no spaces. A no-break space stays inside its word. */
const WORD = /[^ \n\r\t]{1,40}/gu;

/** Vowel marks and Quranic signs, which take no width. */
const COMBINING_MARKS = /[\u0640\u064b-\u065f\u0670\u06d6-\u06ed]/g;

/** "La ilaha illa" and "no god but": an excerpt that ends on one of these words reverses its sentence. */
const NEGATION_WORD = /^([وف]?(ل[اآ]|[اإ]له|[اإ]ل[اآ])|no|god|deity|but|except)$/i;

/**
 * Returns the opening words of `text` on one line, within `maxLength` characters apart from combining marks,
 * with an ellipsis if it has more. The result exceeds `maxLength` only where no earlier word can end it.
 */
export function truncateText(text: string, maxLength: number): string {
  const words = text.match(WORD) ?? [];
  let length = -1;
  let wordCount = 0;
  for (const [index, word] of words.entries()) {
    const letters = word.replace(COMBINING_MARKS, '');
    length += letters.length + 1;
    if (length > maxLength && wordCount > 0)
      return `${words
        .slice(0, wordCount)
        .join(' ')
        .replace(/[،,;.]$/, '')}…`;
    if (!NEGATION_WORD.test(letters)) wordCount = index + 1;
  }
  return words.join(' ');
}
