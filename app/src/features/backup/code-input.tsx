import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { applyCodeInput } from '../../domain/backup/sign-in-input';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { BORDER_WIDTH, BUTTON_HEIGHT, GAP } from '../../ui/tokens/layout';

const CELL_GAP = 5;

interface CodeInputProps {
  label: string;
  code: string;
  codeLength: number;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One cell per digit, under a single invisible input, so that paste, autofill and screen readers work. */
export function CodeInput({ label, code, codeLength, isInvalid, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const cells = Array.from({ length: codeLength }, (_, index) => (
    <View
      key={index}
      style={[
        styles.cell,
        isFocused && index === code.length && styles.activeCell,
        isInvalid && styles.invalidCell,
      ]}
    >
      <Text variant="heading" align="center">
        {code[index]}
      </Text>
    </View>
  ));
  return (
    <View>
      <View aria-hidden style={styles.groups}>
        <View style={styles.group}>{cells.slice(0, codeLength / 2)}</View>
        <View style={styles.group}>{cells.slice(codeLength / 2)}</View>
      </View>
      {/* No maxLength: it would cut a pasted code that contains spaces. */}
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={(text) => onChange(applyCodeInput(code, text, codeLength))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        keyboardAppearance={colorScheme}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  groups: {
    flexDirection: hasLargeText ? 'column' : 'row',
    direction: 'ltr',
    columnGap: GAP,
    rowGap: CELL_GAP,
  },
  group: { ...(!hasLargeText && { flexGrow: 1, width: 0 }), flexDirection: 'row', gap: CELL_GAP },
  cell: {
    flex: 1,
    height: BUTTON_HEIGHT,
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS hides a fully transparent view from touches and VoiceOver. The small font keeps the caret after the last digit.
  input: { opacity: 0.1, color: colors.surface, fontSize: 1 },
}));
