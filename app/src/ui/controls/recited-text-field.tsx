import type { ReactNode } from 'react';

import { createStylesHook } from '../theme';
import { ARABIC_TEXT_VARIANTS, FONT_FAMILIES } from '../tokens/typography';
import { TextField, type TextFieldProps } from './text-field';

interface RecitedTextFieldProps extends Omit<TextFieldProps, 'multiline' | 'style'> {
  /** The direction of `value`. An empty field follows the layout. */
  direction: 'ltr' | 'rtl';
}

/** A multiline field that shows Arabic in the reader's font, with room for its vowel marks. */
export function RecitedTextField({ direction, ...fieldProps }: RecitedTextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <TextField
      multiline
      style={[styles.input, fieldProps.value !== '' && styles[direction]]}
      {...fieldProps}
    />
  );
}

const useStyles = createStylesHook(({ textScale }) => {
  const { fontSize, maxScale } = ARABIC_TEXT_VARIANTS.dhikr;
  const arabicFontSize = Math.min(22 * textScale, fontSize * maxScale);
  return {
    // A long text scrolls inside the field, which keeps the caret above the keyboard.
    input: { minHeight: 136, maxHeight: 200 },
    ltr: { textAlign: 'left' },
    rtl: {
      textAlign: 'right',
      fontFamily: FONT_FAMILIES.amiri,
      fontSize: arabicFontSize,
      lineHeight: arabicFontSize * 2,
    },
  };
});
