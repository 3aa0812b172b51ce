import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useDoubleTapFilter } from './use-double-tap-filter';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Both taps of a double tap act, as a stepper needs. True by default for a switch or a checkbox. */
  isRepeatable?: boolean;
}

/** A Pressable with press feedback and the button role. */
export function Touchable({
  style,
  disabled,
  role = 'button',
  isRepeatable = role === 'switch' || role === 'checkbox',
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const handlePress = useDoubleTapFilter(onPress, { isRepeatable });
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
