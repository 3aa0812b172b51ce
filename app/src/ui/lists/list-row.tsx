import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Caret } from '../icons/caret';
import { Text } from '../text/text';
import { useTheme } from '../theme';
import { ROW_STYLE, RowContent, type RowContentProps } from './row-content';

interface ListRowProps extends RowContentProps {
  /** A short text at the end of the row, or below a large title. */
  value?: string;
  onPress?: () => void;
  /** The default is true for a pressable row without `trailing`. */
  hasCaret?: boolean;
  /** A control with its own press target. */
  trailing?: ReactNode;
}

export function ListRow({
  value,
  onPress,
  trailing,
  hasCaret = onPress !== undefined && trailing === undefined,
  ...contentProps
}: ListRowProps): ReactNode {
  const { hasLargeText } = useTheme();
  const valueText = value !== undefined && (
    <Text
      variant="caption"
      color="textSecondary"
      align={hasLargeText ? 'start' : 'end'}
      style={!hasLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      <RowContent {...contentProps}>{hasLargeText && valueText}</RowContent>
      {!hasLargeText && valueText}
      {hasCaret && <Caret />}
    </>
  );
  const style = [styles.row, trailing !== undefined && styles.besideTrailing];
  const row = onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
  if (trailing === undefined) return row;
  return (
    <View style={styles.container}>
      {row}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  row: ROW_STYLE,
  besideTrailing: { flex: 1 },
  value: { maxWidth: '45%' },
});
