import { clampNumber } from '../math/clamp-number';

/** The position within a verse is an estimate, so one line alone would often be the wrong one. */
const PREFERRED_MIN_ARABIC_LINE_COUNT = 2;

export interface TextLines {
  lineCount: number;
  lineHeight: number;
}

/** Divides `height` between a verse and its translation in proportion, in whole lines and at least one each. */
export function countVisibleLines(
  height: number,
  arabic: TextLines,
  translation: TextLines,
): { arabic: number; translation: number } {
  const fullHeight = arabic.lineCount * arabic.lineHeight + translation.lineCount * translation.lineHeight;
  if (fullHeight <= height) return { arabic: arabic.lineCount, translation: translation.lineCount };

  const proportionalCount = Math.round((arabic.lineCount * height) / fullHeight);
  const minTranslationHeight = translation.lineCount > 0 ? translation.lineHeight : 0;
  const maxCount = Math.min(
    arabic.lineCount,
    Math.floor((height - minTranslationHeight) / arabic.lineHeight),
  );
  const arabicCount = Math.max(
    1,
    Math.min(Math.max(proportionalCount, PREFERRED_MIN_ARABIC_LINE_COUNT), maxCount),
  );
  const translationCount = Math.floor((height - arabicCount * arabic.lineHeight) / translation.lineHeight);
  return { arabic: arabicCount, translation: Math.min(Math.max(translationCount, 1), translation.lineCount) };
}

interface ScrollHeights {
  viewportHeight: number;
  contentHeight: number;
  lineHeight: number;
}

/** Returns the scroll offset, in whole lines, that centers the point at `progress` (0 to 1) of a text. */
export function calculateFollowOffset(
  progress: number,
  { viewportHeight, contentHeight, lineHeight }: ScrollHeights,
): number {
  if (viewportHeight === 0 || contentHeight <= viewportHeight) return 0;
  const centeredOffset = progress * contentHeight - viewportHeight / 2;
  return clampNumber(Math.round(centeredOffset / lineHeight) * lineHeight, 0, contentHeight - viewportHeight);
}
