import type { JSX } from 'react';
import { SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import type { WidgetColors } from '../../ui/tokens/widget-colors';
import { FONT_FAMILIES } from '../../ui/tokens/typography';

export interface LayoutProps<Content> {
  content: Content;
  colors: WidgetColors;
  /** Multiplies every length, so that a layout follows the size that the user gave the widget. */
  scale: number;
  isRightToLeft: boolean;
}

interface FittedTextProps {
  text: string;
  color: HexColor;
  maxFontSize: number;
  font?: 'regular' | 'medium' | 'amiri';
  align?: 'left' | 'center' | 'right';
  /** The default is the parent's height. */
  height?: number;
  maxLines?: number;
}

/** Readex Pro lacks these, and the letters of two fonts do not join, so the system's font draws such a text. */
const URDU_LETTERS = /[\u0679-\u06d3]/;

/** Text that shrinks to fit its box. Android shrinks text only in a box whose size does not depend on it. */
export function FittedText({
  text,
  color,
  maxFontSize,
  font = 'regular',
  align = 'center',
  height,
  maxLines,
}: FittedTextProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      style={{
        width: 'match_parent',
        height: height ?? 'match_parent',
        color,
        fontFamily: font !== 'amiri' && URDU_LETTERS.test(text) ? undefined : FONT_FAMILIES[font],
        fontSize: maxFontSize,
        textAlign: align,
        adjustsFontSizeToFit: true,
      }}
    />
  );
}

/** The height of a line of Readex Pro with Android's font padding, relative to the font size. */
const LINE_HEIGHT_RATIO = 1.65;

export function TextLine(props: Omit<FittedTextProps, 'height' | 'maxLines'>): JSX.Element {
  return <FittedText {...props} height={props.maxFontSize * LINE_HEIGHT_RATIO} maxLines={1} />;
}

export function StarDivider({ color, scale }: { color: HexColor; scale: number }): JSX.Element {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="80" height="14" viewBox="-40 -7 80 14" fill="${color}">
    <path d="M-40 -0.5h29v1h-29zM11 -0.5h29v1h-29z" opacity="0.5"/>
    <rect x="-3.5" y="-3.5" width="7" height="7"/>
    <rect x="-3.5" y="-3.5" width="7" height="7" transform="rotate(45)"/>
  </svg>`;
  return <SvgWidget svg={svg} style={{ width: 80 * scale, height: 14 * scale }} />;
}
