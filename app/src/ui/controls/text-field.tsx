import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { Text } from '../text/text';
import { FieldInput } from './field-input';

/** Digits with a minus sign and separators, which the numeric keypads of iOS lack. */
export const PUNCTUATION_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  error?: string;
  ref?: Ref<TextInputInstance>;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactNode {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="medium" color="textSecondary" style={styles.inset}>
        {label}
      </Text>
      <FieldInput label={label} isInvalid={error !== undefined} {...inputProps} />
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

const styles = StyleSheet.create({ field: { gap: 6 }, inset: { paddingHorizontal: 4 } });
