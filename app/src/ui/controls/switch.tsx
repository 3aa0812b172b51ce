import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme';
import { MIN_TARGET_SIZE, MOTION_DURATION_MS } from '../tokens/layout';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Content before the track that shares its press target. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Switch({ label, value, onChange, children, style }: SwitchProps): ReactNode {
  const { colors, isRightToLeft } = useTheme();
  const thumbOffset = value ? THUMB_TRAVEL * (isRightToLeft ? -1 : 1) : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.target, style]}
    >
      {children}
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.border }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.outline }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  track: { width: 50, height: 30, borderRadius: 15, padding: 4 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
