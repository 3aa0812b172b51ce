import type { ReactNode } from 'react';

import { Touchable } from '../controls/touchable';
import { Icon, type IconComponent } from '../icons/icon';
import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { useCardStyle } from './card';

/** A shortcut that shares a wrapping row with others: four to a row, or two with large text. */
export function Tile({
  icon,
  label,
  onPress,
}: {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}): ReactNode {
  const cardStyle = useCardStyle();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[cardStyle, styles.tile]}>
      <Icon icon={icon} size={26} weight="duotone" color="primary" />
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  tile: {
    flexGrow: 1,
    width: hasLargeText ? '40%' : 0,
    alignItems: 'center',
    gap: 3,
    borderRadius: 18,
    paddingHorizontal: 4,
    paddingVertical: 10,
  },
}));
