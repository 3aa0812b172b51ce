import type { MushafLine, TextLine } from '@remembrance/content/types/mushaf';

/** How the words of a font fill a line. */
export interface WordSpacing {
  /** The smallest gap between two words. */
  spaceWidthEm: number;
  medianLineWidthEm: number;
}

/** A page font has the print's own glyphs, which include their gaps and fill 15 to 16 em. */
export const PAGE_FONT_SPACING: WordSpacing = { spaceWidthEm: 0, medianLineWidthEm: 15.6 };

/** The printed lines are calligraphy, so in a text font they are from 9 to 22 em wide. */
export const TEXT_FONT_SPACING: WordSpacing = { spaceWidthEm: 0.22, medianLineWidthEm: 16.2 };

/** Each line is condensed or stretched within these limits, and its gaps take the remaining width. */
const MIN_LINE_SCALE = 0.86;
const MAX_LINE_SCALE = 1.12;

/** Widens the gaps of a centered line to about those of a justified one. */
const CENTERED_WIDTH_RATIO = 1.06;

/** Keeps the short lines of an opening page clear of the corners of its frame. */
const MIN_CENTERED_PAGE_WIDTH_EM = 14;

function calculateSpacedWidthEm({ widthEm, tokenCount }: TextLine, spacing: WordSpacing): number {
  return widthEm + spacing.spaceWidthEm * (tokenCount - 1);
}

/** Returns the width in em of a page that holds the longest of `lines`. */
export function calculatePageWidthEm(lines: MushafLine[], spacing: WordSpacing): number {
  const textLines = lines.filter((line) => line.kind === 'text');
  const widestEm = Math.max(...textLines.map((line) => calculateSpacedWidthEm(line, spacing)));
  if (textLines.every((line) => line.isCentered))
    return Math.max(MIN_CENTERED_PAGE_WIDTH_EM, widestEm * CENTERED_WIDTH_RATIO);
  return Math.max(spacing.medianLineWidthEm, widestEm * MIN_LINE_SCALE);
}

export interface LineMetrics {
  fontSize: number;
  lineWidth: number;
  lineHeight: number;
  spacing: WordSpacing;
}

export interface LineFit {
  /** The width over which the words are spread, before `scaleX`. */
  width: number;
  scaleX: number;
}

export function fitLine(line: TextLine, { fontSize, lineWidth, spacing }: LineMetrics): LineFit {
  const naturalWidth = calculateSpacedWidthEm(line, spacing) * fontSize;
  const scaleX = Math.min(lineWidth / naturalWidth, line.isCentered ? 1 : MAX_LINE_SCALE);
  const fullWidth = lineWidth / scaleX;
  const width = line.isCentered ? Math.min(naturalWidth * CENTERED_WIDTH_RATIO, fullWidth) : fullWidth;
  return { width, scaleX };
}
