/** Vowel marks and Quranic signs, which take no width. */
const COMBINING_MARKS = /[\u0640\u064b-\u065f\u0670\u06d6-\u06ed]/g;

/** "La", "ilaha" and "illa": an excerpt that ends on one of them reverses the meaning of its sentence. */
const NEGATION_WORD = /^[وف]?(ل[اآ]|إله|إل[اآ])$/;

/**
 * Returns the opening words of `text` within `maxLength` characters, not counting combining marks, with an
 * ellipsis if it has more. The result exceeds `maxLength` only where no earlier word can end it.
 */
export function truncateExcerpt(text: string, maxLength: number): string {
  const words = text.split(' ');
  let length = -1;
  let wordCount = 0;
  for (const [index, word] of words.entries()) {
    const letters = word.replace(COMBINING_MARKS, '');
    length += letters.length + 1;
    if (length > maxLength && wordCount > 0)
      return `${words.slice(0, wordCount).join(' ').replace(/،$/, '')}…`;
    if (!NEGATION_WORD.test(letters)) wordCount = index + 1;
  }
  return text;
}
