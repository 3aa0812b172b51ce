/** The length limit splits a text that has no spaces. */
const WORD = /[^ \n\t]{1,24}/gu;

/** Returns the first `wordCount` words of `text` on one line, with an ellipsis if it has more. */
export function truncateWords(text: string, wordCount: number): string {
  const words = text.match(WORD) ?? [];
  return words.slice(0, wordCount).join(' ') + (words.length > wordCount ? '…' : '');
}
