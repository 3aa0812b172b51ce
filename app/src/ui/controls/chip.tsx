import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '../icons/icon';
import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE } from '../tokens/layout';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} size={18} color="accentText" />}
      <Text scale={0.94} color={isSelected ? 'accentText' : 'text'} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  label: { flexShrink: 1 },
}));
