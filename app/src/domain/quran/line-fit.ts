import type { MushafLine, TextLine } from '@remembrance/content/types/quran';

/** On each side of a mushaf page, in points. */
export const PAGE_MARGIN = 12;

/** The width of a space in the Quran font, and the smallest gap between two words. */
export const SPACE_WIDTH_EM = 0.22;

/**
 * The printed lines are calligraphy, so in the font they are from 9 to 22 em wide. Each line is condensed or
 * stretched within these limits, and its gaps take the remaining width.
 */
const MIN_LINE_SCALE = 0.86;
const MAX_LINE_SCALE = 1.12;
const MEDIAN_LINE_WIDTH_EM = 16.2;

/** Widens the gaps of a centered line to about those of a justified one. */
const CENTERED_WIDTH_RATIO = 1.06;

function calculateSpacedWidthEm({ widthEm, tokenCount }: TextLine): number {
  return widthEm + SPACE_WIDTH_EM * (tokenCount - 1);
}

/** Returns the font size at which the longest of `lines` fits `pageWidth`. */
export function calculatePageFontSize(lines: MushafLine[], pageWidth: number): number {
  const widestEm = Math.max(...lines.filter((line) => line.kind === 'text').map(calculateSpacedWidthEm));
  return pageWidth / Math.max(MEDIAN_LINE_WIDTH_EM, widestEm * MIN_LINE_SCALE);
}

export interface LineFit {
  /** The width over which the words are spread, before `scaleX`. */
  width: number;
  scaleX: number;
}

export function fitLine(line: TextLine, fontSize: number, pageWidth: number): LineFit {
  const naturalWidth = calculateSpacedWidthEm(line) * fontSize;
  const scaleX = Math.min(pageWidth / naturalWidth, line.isCentered ? 1 : MAX_LINE_SCALE);
  const fullWidth = pageWidth / scaleX;
  const width = line.isCentered ? Math.min(naturalWidth * CENTERED_WIDTH_RATIO, fullWidth) : fullWidth;
  return { width, scaleX };
}
