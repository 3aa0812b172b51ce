import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { CONTROL_RADIUS } from '../tokens/layout';

export interface TimeStripItem {
  label: string;
  time: string;
  isHighlighted?: boolean;
}

/** A day's prayer times in one row. */
export function TimeStrip({
  items,
  isOnArtwork,
}: {
  items: TimeStripItem[];
  isOnArtwork?: boolean;
}): ReactNode {
  const styles = useStyles();
  const labelColor = isOnArtwork ? 'onArtworkSecondary' : 'textSecondary';
  const timeColor = isOnArtwork ? 'onArtwork' : 'text';
  return (
    <View style={styles.strip}>
      {items.map(({ label, time, isHighlighted }) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${time}`}
          style={[styles.item, isHighlighted && styles.highlighted]}
        >
          <Text variant="caption" color={isHighlighted ? 'accentText' : labelColor} align="center">
            {label}
          </Text>
          <Text weight="medium" scale={1.05} color={isHighlighted ? 'accentText' : timeColor} align="center">
            {time}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  item: {
    flexGrow: hasLargeText ? 0 : 1,
    minWidth: hasLargeText ? '33%' : '17%',
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
  },
  highlighted: { backgroundColor: colors.accentContainer },
}));
