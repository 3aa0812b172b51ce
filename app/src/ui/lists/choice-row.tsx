import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Icon } from '../icons/icon';
import { ROW_STYLE, RowContent, type RowContentProps } from './row-content';

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
  /** A control with its own press target, such as a preview button. */
  leading?: ReactNode;
}

/** One of several exclusive options. */
export function ChoiceRow({ isSelected, onSelect, leading, ...contentProps }: ChoiceRowProps): ReactNode {
  return (
    <View style={styles.container}>
      {leading}
      <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()} style={styles.row}>
        <RowContent {...contentProps} />
        {isSelected ? (
          <Icon icon={CheckCircleIcon} size={24} weight="fill" color="primary" />
        ) : (
          <Icon icon={CircleIcon} size={24} weight="light" color="outline" />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  row: { ...ROW_STYLE, flex: 1 },
});
