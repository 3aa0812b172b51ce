import type { ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';

import { ARABIC_TEXT_VARIANTS } from '../tokens/typography';
import { useTextStyle, type TextProps } from './text';

export interface ArabicTextProps extends Omit<TextProps, 'variant' | 'weight' | 'direction'> {
  /** "quran" is for the Uthmani display text only: its font draws punctuation as discs. */
  variant?: keyof typeof ARABIC_TEXT_VARIANTS;
}

/** Stacked vowel marks reach outside the line box, where a text view clips. This enlarges the view only. */
export function createOverhangStyle({ fontSize = 0 }: TextStyle): TextStyle {
  const overhang = Math.ceil(fontSize * 0.25);
  return { paddingVertical: overhang, marginVertical: -overhang };
}

/** Vowelled Arabic, right to left in either interface language. */
export function ArabicText({
  variant = 'dhikr',
  color,
  align,
  scale,
  scaling,
  style,
  ...props
}: ArabicTextProps): ReactNode {
  const textStyle = useTextStyle(ARABIC_TEXT_VARIANTS[variant], {
    color,
    align,
    direction: 'rtl',
    scale,
    scaling,
  });
  const overhangStyle = props.numberOfLines === undefined && createOverhangStyle(textStyle);
  return (
    <NativeText
      allowFontScaling={false}
      accessibilityLanguage="ar"
      style={[textStyle, overhangStyle, style]}
      {...props}
    />
  );
}
