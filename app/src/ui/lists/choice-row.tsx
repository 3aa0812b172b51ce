import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Icon } from '../icons/icon';
import { useTheme } from '../theme';
import { GAP, MIN_TARGET_SIZE } from '../tokens/layout';
import { ROW_STYLE, RowContent, type RowContentProps } from './row-content';

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
  /** A control with its own press target, such as a preview button. */
  leading?: ReactNode;
}

export function ChoiceMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon icon={CheckCircleIcon} size={24} weight="fill" color="primary" />
  ) : (
    <Icon icon={CircleIcon} size={24} weight="light" color="outline" />
  );
}

/** One of several exclusive options. */
export function ChoiceRow({ isSelected, onSelect, leading, ...contentProps }: ChoiceRowProps): ReactNode {
  // With large text, both controls go below the title, which needs the whole width.
  const isStacked = useTheme().hasLargeText && Boolean(leading);
  return (
    <View style={styles.container}>
      {isStacked ? <View style={[styles.stackedControl, styles.stackedLeading]}>{leading}</View> : leading}
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect()}
        style={[styles.row, isStacked && styles.stackedRow]}
      >
        <RowContent {...contentProps} />
        <View style={isStacked && [styles.stackedControl, styles.stackedCheck]}>
          <ChoiceMark isSelected={isSelected} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  row: { ...ROW_STYLE, flex: 1 },
  stackedRow: { paddingBottom: MIN_TARGET_SIZE + GAP + 6 },
  stackedControl: { position: 'absolute', bottom: GAP, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  stackedLeading: { start: 0, zIndex: 1 },
  stackedCheck: { end: 0 },
});
