import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { CONTROL_RADIUS, GAP } from '../tokens/layout';

export interface TimeStripItem {
  label: string;
  time: string;
  isHighlighted?: boolean;
  /** Tells a screen reader what the highlight means. */
  statusLabel?: string;
  /** A control after the time, with its own press target. */
  accessory?: ReactNode;
}

/** A day's prayer times in one row, or one below another with large text. */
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
      {items.map(({ label, time, isHighlighted, statusLabel, accessory }) => (
        <View key={label} style={[styles.item, isHighlighted && styles.highlighted]}>
          <View
            accessible
            aria-label={[`${label} ${time}`, statusLabel].filter(Boolean).join(', ')}
            style={styles.texts}
          >
            <Text variant="caption" color={isHighlighted ? 'accentText' : labelColor} style={styles.label}>
              {label}
            </Text>
            <Text weight="medium" scale={1.05} color={isHighlighted ? 'accentText' : timeColor}>
              {time}
            </Text>
          </View>
          {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  strip: hasLargeText ? {} : { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  item: hasLargeText
    ? { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GAP, paddingVertical: 2 }
    : { flexGrow: 1, minWidth: '17%', alignItems: 'center', paddingHorizontal: 1, paddingVertical: 6 },
  texts: hasLargeText
    ? { flexGrow: 1, width: 0, flexDirection: 'row', alignItems: 'center', gap: 8 }
    : { alignItems: 'center' },
  accessory: hasLargeText ? { marginEnd: -8 } : { marginTop: -4, marginBottom: -6 },
  label: hasLargeText ? { flexGrow: 1, width: 0 } : {},
  highlighted: { borderRadius: CONTROL_RADIUS, backgroundColor: colors.accentContainer },
}));
