/** The length limit splits a text that has no spaces. A no-break space stays inside its word. */
const WORD = /[^ \n\r\t]{1,40}/gu;

/** Vowel marks and Quranic signs, which take no width. */
const COMBINING_MARKS = /[\u0640\u064b-\u065f\u0670\u06d6-\u06ed]/g;

const PUNCTUATION = /[,;:.!?"“”«»()،؛؟]/g;
const CLAUSE_END = /[,;.!?،؛؟]$/;

/** A negation that an exception word completes: "la ilaha illa Allah", "none forgives sins but You". */
const NEGATION_WORD = /^([وف]?(ل[اآ]|أل[اآ]|ما)|la|no|none|nothing)$/i;
const EXCEPTION_WORD = /^([اإ]ل[اآ]|غير[كه]|illa\S*|ghayruk\S*|but|except|other|than)$/i;

function toLetters(word: string): string {
  return word.replace(COMBINING_MARKS, '').replace(PUNCTUATION, '');
}

/** Returns the indexes from each negation to its exception word. Ending on one reverses the sentence. */
function findNegatedIndexes(words: string[]): Set<number> {
  const negatedIndexes = new Set<number>();
  let negationIndex: number | null = null;
  for (const [index, word] of words.entries()) {
    const letters = toLetters(word);
    if (NEGATION_WORD.test(letters)) negationIndex ??= index;
    if (EXCEPTION_WORD.test(letters)) {
      for (let spanIndex = negationIndex ?? index; spanIndex <= index; spanIndex++)
        negatedIndexes.add(spanIndex);
      negationIndex = null;
    }
    if (CLAUSE_END.test(word)) negationIndex = null;
  }
  return negatedIndexes;
}

/**
 * Returns the opening words of `text` on one line, within `maxLength` characters apart from combining marks,
 * with an ellipsis if it has more. The result exceeds `maxLength` only where no earlier word can end it.
 */
export function truncateText(text: string, maxLength: number): string {
  const words = text.match(WORD) ?? [];
  const negatedIndexes = findNegatedIndexes(words);
  let length = -1;
  let wordCount = 0;
  for (const [index, word] of words.entries()) {
    length += word.replace(COMBINING_MARKS, '').length + 1;
    if (length > maxLength && wordCount > 0) {
      const excerpt = words.slice(0, wordCount).join(' ');
      return `${excerpt.replace(CLAUSE_END, '')}…`;
    }
    if (!negatedIndexes.has(index)) wordCount = index + 1;
  }
  return words.join(' ');
}
