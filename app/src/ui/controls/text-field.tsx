import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { Text } from '../text/text';
import { createStylesHook, useTheme } from '../theme';
import { BORDER_WIDTH, BUTTON_HEIGHT, CONTROL_RADIUS } from '../tokens/layout';
import { useInputStyle } from './use-input-style';

/** Digits with a minus sign and separators, which the numeric keypads of iOS lack. */
export const PUNCTUATION_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  error?: string;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const inputStyle = useInputStyle();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="medium" color="textSecondary" style={styles.inset}>
        {label}
      </Text>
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
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {message !== undefined && (
        <Text
          variant="caption"
          role={error === undefined ? undefined : 'alert'}
          color={error === undefined ? 'textSecondary' : 'error'}
          style={styles.inset}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: 4 },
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
