import { useState, type ReactNode } from 'react';
import type { LayoutChangeEvent, TextProps, TextStyle } from 'react-native';

import { MIN_FONT_SIZE } from '../tokens/typography';
import { estimateWidestWordEm } from './text-width';

interface WordFit extends Pick<TextProps, 'onLayout'> {
  fittedStyle: TextStyle;
}

/**
 * Limits the growth of an enlarged text so that its widest word fits a line, instead of breaking between two
 * letters. The font size stays at or above `normalFontSize`. Pass `onLayout` to the text.
 */
export function useWordFit(text: ReactNode, textStyle: TextStyle, normalFontSize: number): WordFit {
  /** Null while the line is wide enough for the requested font size. */
  const [limitingWidth, setLimitingWidth] = useState<number | null>(null);
  const { fontSize: requestedFontSize = 0, lineHeight: requestedLineHeight = 0 } = textStyle;
  const minFontSize = Math.max(normalFontSize, MIN_FONT_SIZE);
  if (typeof text !== 'string' || requestedFontSize <= minFontSize) return { fittedStyle: textStyle };

  const maxFontSize = limitingWidth === null ? Infinity : limitingWidth / estimateWidestWordEm(text);
  const fontSize = Math.max(minFontSize, Math.min(requestedFontSize, Math.floor(maxFontSize)));
  const lineHeight = Math.round((requestedLineHeight * fontSize) / requestedFontSize);

  const measureLineWidth = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // Only a wrapped text is as wide as the space that it has.
    const isWrapped = Math.round(layout.height / lineHeight) > text.split('\n').length;
    if (!isWrapped) return;
    setLimitingWidth(layout.width < estimateWidestWordEm(text) * requestedFontSize ? layout.width : null);
  };
  return { fittedStyle: { ...textStyle, fontSize, lineHeight }, onLayout: measureLineWidth };
}
