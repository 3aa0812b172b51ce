import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './chip';
import { TextField, type TextFieldProps } from './text-field';

interface CountFieldProps extends Pick<TextFieldProps, 'label' | 'error' | 'ref'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Common values, each entered with one tap. */
  presets: string[];
}

/** A whole-number field above a row of common values. */
export function CountField({ presets, ...fieldProps }: CountFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <TextField inputMode="numeric" selectTextOnFocus {...fieldProps} />
      <View style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            isSelected={preset === fieldProps.value}
            onPress={() => fieldProps.onChangeText(preset)}
            style={styles.preset}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  preset: { flexGrow: 1, minWidth: 52, paddingHorizontal: 8 },
});
