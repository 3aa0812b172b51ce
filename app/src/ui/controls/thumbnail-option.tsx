import { Image, type ImageSource } from 'expo-image';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../icons/icon';
import { createStylesHook } from '../theme';
import { BORDER_WIDTH, CONTROL_RADIUS } from '../tokens/layout';
import { Touchable } from './touchable';

const RING_WIDTH = 2;

interface ThumbnailOptionProps {
  label: string;
  source?: ImageSource | number;
  isSelected: boolean;
  onSelect: () => void;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
  /** The content of an option that has no `source`. */
  children?: ReactNode;
}

/** One of several exclusive pictures. */
export function ThumbnailOption({
  label,
  source,
  isSelected,
  onSelect,
  style,
  children,
}: ThumbnailOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.ring, isSelected && styles.selectedRing, style]}
    >
      <View aria-hidden style={styles.thumbnail}>
        {source === undefined ? children : <Image source={source} style={StyleSheet.absoluteFill} />}
        {isSelected && (
          <View style={styles.badge}>
            <Icon icon={CheckIcon} size={12} weight="bold" color="onPrimary" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: CONTROL_RADIUS + RING_WIDTH,
  },
  selectedRing: { borderColor: colors.primary },
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderRadius: CONTROL_RADIUS - RING_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  badge: {
    position: 'absolute',
    bottom: 4,
    end: 4,
    padding: 3,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
