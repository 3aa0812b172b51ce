/** The advance widths of the interface font by class, rounded up. The first match applies. */
const CHARACTER_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[\u064b-\u065f\u0670]/, 0],
  [/[ijlıîï'‘’.,:;!\u00a0\u202f]/, 0.3],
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

/** Returns the width of the widest word of `text` in the interface font, as a multiple of the font size. */
export function estimateWidestWordEm(text: string): number {
  const words = (text.match(WORD_PATTERN) ?? []).filter((word) => word.length <= MAX_WORD_LENGTH);
  return words
    .map((word) => [...word].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0))
    .reduce((maxWidth, width) => Math.max(maxWidth, width), 0);
}
