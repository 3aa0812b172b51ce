import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconProps } from '../icons/icon';
import { MIN_TARGET_SIZE } from '../tokens/layout';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends IconProps, Pick<TouchableProps, 'isRepeatable'> {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  isRepeatable,
  style,
  size = 24,
  ...iconProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={[styles.button, style]}
    >
      <Icon size={size} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
