import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '../icons/icon';
import { Text, type TextProps } from '../text/text';
import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { BUTTON_HEIGHT } from '../tokens/layout';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  primaryOnArtwork: { background: 'onArtworkAccent', foreground: 'artworkPanel' },
  secondaryOnArtwork: { background: 'artworkOverlay', foreground: 'onArtwork' },
  plain: { background: null, foreground: 'primary' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps extends Pick<TextProps, 'scaling'>, Pick<TouchableProps, 'isRepeatable'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  isRepeatable,
  scaling,
  style,
}: ButtonProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      onPress={isBusy ? undefined : () => onPress()}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !hasLargeText && <Icon icon={icon} size={20} color={foreground} />
      )}
      <Text
        variant="headline"
        scale={0.95}
        scaling={scaling}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 22,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
