/** The advance widths of the interface fonts by class, rounded up. The first match applies. */
const CHARACTER_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  // Arabic and Bengali marks above or below a letter.
  [/[\u064b-\u065f]|\u0670|\u0981|\u09bc|[\u09c1-\u09c3]|\u09cd/, 0],
  // Bengali vowel signs beside a letter, then Bengali letters.
  [/[\u09be-\u09c8]/, 0.33],
  [/[\u0985-\u09b9]/, 0.78],
  [/[اأإآ]/, 0.3],
  [/[ijlıîï'‘’.,:;!\s]/, 0.3],
  [/[frt-]/, 0.42],
  [/[acszàâçş]/, 0.54],
  [/[mwMW]/, 0.93],
  [/[A-ZÀ-Þ]/, 0.75],
];
const DEFAULT_CHARACTER_WIDTH_EM = 0.63;

/** A line can break after a space or a hyphen. */
const WORD_PATTERN = /[^ \n-]+-?/g;

/** A longer run of characters is an address or an identifier, which may break anywhere. */
const MAX_WORD_LENGTH = 24;

const estimateCharacterWidthEm = (character: string): number =>
  CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH_EM;

/** Returns the width of `text` on one line in the interface font, as a multiple of the font size. */
export function estimateTextWidthEm(text: string): number {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0);
}

export function estimateWidestWordEm(text: string): number {
  const words = (text.match(WORD_PATTERN) ?? []).filter((word) => word.length <= MAX_WORD_LENGTH);
  return words.reduce((maxWidth, word) => Math.max(maxWidth, estimateTextWidthEm(word)), 0);
}
