import type { ReactNode } from 'react';

import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { CONTROL_RADIUS } from '../../ui/tokens/layout';

interface OptionButtonProps {
  icon: IconComponent;
  title: string;
  /** Replaces the title and highlights the button while the option differs from its default. */
  value?: string;
  onPress: () => void;
}

/** Opens one setting of the full player. */
export function OptionButton({ icon, title, value, onPress }: OptionButtonProps): ReactNode {
  const styles = useStyles();
  const isSet = value !== undefined;
  return (
    <Touchable
      aria-label={isSet ? `${title}: ${value}` : title}
      onPress={() => onPress()}
      style={[styles.button, isSet && styles.highlighted]}
    >
      <Icon icon={icon} size={24} color={isSet ? 'onArtworkAccent' : 'onArtwork'} />
      <Text variant="caption" color={isSet ? 'onArtworkAccent' : 'onArtworkSecondary'} align="center">
        {value ?? title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  button: {
    flexGrow: 1,
    // Large titles keep their own widths, and their row wraps if it must.
    width: hasLargeText ? undefined : 0,
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 4,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
  },
  highlighted: { backgroundColor: colors.artworkOverlay },
}));
