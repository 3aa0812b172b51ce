import type { TextStyle } from 'react-native';

import { useTheme } from '../theme';

const INPUT_FONT_SIZE = 16;

/** Returns the text style of a TextInput. Unlike Text, an input aligns by physical side. */
export function useInputStyle(maxEnlargedFontSize = Infinity): TextStyle {
  const { colors, textScale, isRightToLeft, fontFamilies } = useTheme();
  return {
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: Math.min(INPUT_FONT_SIZE * textScale, Math.max(INPUT_FONT_SIZE, maxEnlargedFontSize)),
    textAlign: isRightToLeft ? 'right' : 'left',
    outlineWidth: 0,
    outlineStyle: 'solid',
  };
}
