import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme';
import { Icon, type IconComponent } from './icon';

/** The duotone icon on a tinted square at the start of a list row. */
export function IconBadge({
  icon,
  isDestructive = false,
}: {
  icon: IconComponent;
  isDestructive?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isDestructive && styles.destructive]}>
      <Icon icon={icon} size={21} weight="duotone" color={isDestructive ? 'error' : 'primary'} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    width: 36,
    height: 36,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  destructive: { backgroundColor: colors.errorContainer },
}));
