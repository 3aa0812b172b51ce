import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { createStylesHook, useTheme } from '../theme';
import { BORDER_WIDTH, BUTTON_HEIGHT, CONTROL_RADIUS } from '../tokens/layout';
import { useInputStyle } from './use-input-style';

interface FieldInputProps extends TextInputProps {
  /** The accessible name. The caller draws the visible label. */
  label: string;
  isInvalid: boolean;
  ref?: Ref<TextInputInstance>;
}

/** The bordered input of a form field. */
export function FieldInput({
  label,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const inputStyle = useInputStyle();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        inputStyle,
        styles.input,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CONTROL_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
