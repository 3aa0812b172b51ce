import type { MushafLine } from '@remembrance/content/types/quran';

import { calculatePageFontSize } from '../../domain/quran/line-fit';

/** Below this height the marks of adjacent lines touch. */
const MIN_LINE_HEIGHT_EM = 1.55;
const MAX_LINE_HEIGHT_EM = 2.4;

/** A page that needs smaller text to fit the available height scrolls instead. */
const MIN_FONT_SIZE = 12;

export interface LineMetrics {
  fontSize: number;
  lineWidth: number;
  lineHeight: number;
}

/** Returns the largest metrics at which all of `lines` fit within `width` and `height`. */
export function calculateLineMetrics(lines: MushafLine[], width: number, height: number): LineMetrics {
  const availableLineHeight = height / lines.length;
  const fontSizeForWidth = calculatePageFontSize(lines, width);
  const fontSizeForHeight = Math.max(availableLineHeight / MIN_LINE_HEIGHT_EM, MIN_FONT_SIZE);
  const fontSize = Math.min(fontSizeForWidth, fontSizeForHeight);
  return {
    fontSize,
    lineWidth: (width * fontSize) / fontSizeForWidth,
    lineHeight: Math.min(
      Math.max(availableLineHeight, fontSize * MIN_LINE_HEIGHT_EM),
      fontSize * MAX_LINE_HEIGHT_EM,
    ),
  };
}
