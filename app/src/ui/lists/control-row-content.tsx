import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';
import { GAP } from '../tokens/layout';
import { ROW_STYLE, RowContent, type RowContentProps } from './row-content';

export const CONTROL_ROW_STYLE: ViewStyle = {
  ...ROW_STYLE,
  flexWrap: 'wrap',
  alignContent: 'center',
  rowGap: 6,
};

interface ControlRowContentProps extends RowContentProps {
  /** The control wraps when less than this is left. By default it wraps with large text. */
  minWidth?: number;
}

/** The start of a CONTROL_ROW_STYLE row, whose control can wrap below it. */
export function ControlRowContent({ minWidth, ...contentProps }: ControlRowContentProps): ReactNode {
  const { hasLargeText } = useTheme();
  return (
    <View style={[styles.content, { width: minWidth ?? (hasLargeText ? '100%' : 0) }]}>
      <RowContent {...contentProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: GAP },
});
