import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

/** The tallest and lowest marks of every mushaf font fit within this height. */
const BOX_HEIGHT_EM = 2.8;

/** The furthest that a glyph reaches beyond its word is 1.77 em, on page 548. */
const OVERHANG_EM = 1.8;

interface MushafTextProps {
  text: string;
  /** The space that the text takes in its line. */
  width: number;
  fontFamily: string;
  fontSize: number;
  color: string;
}

/**
 * Text whose size the page determines, so no text-size setting applies. Phones clip glyphs to the text's box, so
 * the box is wider than `width`, and a negative margin cancels the difference.
 */
export function MushafText({ text, width, fontFamily, fontSize, color }: MushafTextProps): ReactNode {
  const height = Math.ceil(fontSize * BOX_HEIGHT_EM);
  const overhang = fontSize * OVERHANG_EM;
  const box = { width: width + 2 * overhang, marginHorizontal: -overhang, height, lineHeight: height };
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={[styles.text, box, { fontFamily, fontSize, color }]}
    >
      {text}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 0, textAlign: 'center', writingDirection: 'rtl', pointerEvents: 'none' },
});
