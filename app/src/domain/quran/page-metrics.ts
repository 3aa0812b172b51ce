import type { MushafLine } from '@remembrance/content/types/mushaf';

import { clampNumber } from '../math/clamp-number';
import { calculatePageWidthEm, type LineMetrics, type WordSpacing } from './line-fit';

/** On each side of a mushaf page, in points. */
export const PAGE_MARGIN = 12;

/** Between two facing pages, in addition to their margins. */
export const GUTTER_WIDTH = 64;

/** Below this height the marks of adjacent lines touch. */
const MIN_LINE_HEIGHT_EM = 1.6;
const MAX_LINE_HEIGHT_EM = 2.3;

/** The two lines above a verse can be the banner and the basmala of its surah. */
const MAX_PRECEDING_LINE_COUNT = 2;
const MIN_VERSE_LINE_COUNT = 2;

/** No phone has this much room in both directions. */
const MIN_TABLET_SIDE = 500;

/** The width over the height of a whole page with its head and its number. */
const PAGE_ASPECT_RATIO = 0.61;

export interface Size {
  width: number;
  height: number;
}

function isTabletSize({ width, height }: Size): boolean {
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

/** A tablet in landscape shows two facing pages. */
export function countFacingPages(windowSize: Size): 1 | 2 {
  return isTabletSize(windowSize) && windowSize.width > windowSize.height ? 2 : 1;
}

/** Returns one page's share of the container's width, which a zoomed page can fill. */
export function calculateMaxPageWidth(containerSize: Size, facingPageCount: number): number {
  return (containerSize.width - GUTTER_WIDTH * (facingPageCount - 1)) / facingPageCount;
}

/** On a phone a page takes the full width, and scrolls if it must. A tablet shows whole pages. */
export function calculatePageWidth(containerSize: Size, facingPageCount: number): number {
  const fullWidth = calculateMaxPageWidth(containerSize, facingPageCount);
  return isTabletSize(containerSize)
    ? Math.min(fullWidth, containerSize.height * PAGE_ASPECT_RATIO)
    : fullWidth;
}

/** Returns the metrics at which `lines` fill `width`, and come as close to `height` as their marks allow. */
export function calculateLineMetrics(
  lines: MushafLine[],
  spacing: WordSpacing,
  { width, height }: Size,
): LineMetrics {
  const fontSize = width / calculatePageWidthEm(lines, spacing);
  const lineHeight = Math.max(height / lines.length, fontSize * MIN_LINE_HEIGHT_EM);
  return {
    fontSize,
    spacing,
    lineWidth: width,
    lineHeight: Math.min(lineHeight, fontSize * MAX_LINE_HEIGHT_EM),
  };
}

/** Returns `metrics` at a type size and a line height that also fit the page of `facingMetrics`. */
export function matchLineMetrics(metrics: LineMetrics, facingMetrics: LineMetrics): LineMetrics {
  return {
    ...metrics,
    fontSize: Math.min(metrics.fontSize, facingMetrics.fontSize),
    lineHeight: Math.min(metrics.lineHeight, facingMetrics.lineHeight),
  };
}

/** Returns the scroll offset that shows the line at `lineIndex`, below as many preceding lines as `height` allows. */
export function calculateLineOffset(lineIndex: number, lineHeight: number, height: number): number {
  const spareLineCount = Math.floor(height / lineHeight) - MIN_VERSE_LINE_COUNT;
  return Math.max(0, lineIndex - clampNumber(spareLineCount, 0, MAX_PRECEDING_LINE_COUNT)) * lineHeight;
}
