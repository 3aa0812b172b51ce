import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceMark } from '../lists/choice-row';
import { createStylesHook } from '../theme';
import { BORDER_WIDTH, CONTROL_RADIUS } from '../tokens/layout';
import { Touchable } from './touchable';

interface ChoiceTileProps {
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

/** One of the exclusive options of a ChoiceGrid. */
export function ChoiceTile({ isSelected, onSelect, children }: ChoiceTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.label}>{children}</View>
      <ChoiceMark isSelected={isSelected} />
    </Touchable>
  );
}

/** ChoiceTiles in two columns, or in one with large text. */
export function ChoiceGrid({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().grid}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
  tile: {
    width: hasLargeText ? '100%' : '48.8%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: CONTROL_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flex: 1, alignItems: 'flex-start' },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
