import type { TextStyle } from 'react-native';

import { useTheme } from '../theme';

const INPUT_FONT_SIZE = 16;

/** Returns the text style of a TextInput. Unlike Text, an input aligns by physical side. */
export function useInputStyle(): TextStyle {
  const { colors, textScale, isRightToLeft, fontFamilies } = useTheme();
  return {
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: INPUT_FONT_SIZE * textScale,
    textAlign: isRightToLeft ? 'right' : 'left',
    outlineWidth: 0,
    outlineStyle: 'solid',
  };
}
