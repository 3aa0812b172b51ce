import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from '../reduced-motion';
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

/** Returns a value that starts at `target` and animates to each later `target`. */
function useAnimatedTarget(target: number): Animated.Value {
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const [value] = useState(() => new Animated.Value(target));
  const previousTargetRef = useRef(target);
  useEffect(() => {
    if (target === previousTargetRef.current) return;
    previousTargetRef.current = target;
    Animated.timing(value, { toValue: target, duration, useNativeDriver: true }).start();
  }, [value, target, duration]);
  return value;
}

export function Switch({ label, value, onChange, children, style }: SwitchProps): ReactNode {
  const { colors, isRightToLeft } = useTheme();
  const translateX = useAnimatedTarget(value ? THUMB_TRAVEL * (isRightToLeft ? -1 : 1) : 0);
  const thumbStyle = {
    backgroundColor: value ? colors.onPrimary : colors.outline,
    transform: [{ translateX }],
  };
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
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  track: { width: 50, height: 30, borderRadius: 15, padding: 4 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
