import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import type { ColorName } from '../tokens/colors';
import { CONTROL_RADIUS, GAP } from '../tokens/layout';

const DOT_SIZE = 6;

export interface TimeStripItem {
  label: string;
  time: string;
  isHighlighted?: boolean;
  /** Marks the item in the primary color and with a dot, unless it `isHighlighted`. */
  isCurrent?: boolean;
  /** Tells a screen reader what the highlight or the dot means. */
  statusLabel?: string;
  /** A control after the time, with its own press target. */
  accessory?: ReactNode;
  /** A short text below the item, such as its date. */
  note?: string;
}

function getStatusColor({ isHighlighted, isCurrent }: TimeStripItem): ColorName | null {
  if (isHighlighted) return 'accentText';
  return isCurrent ? 'primary' : null;
}

function TimeStripCell({ item, isOnArtwork }: { item: TimeStripItem; isOnArtwork?: boolean }): ReactNode {
  const styles = useStyles();
  const { label, time, isHighlighted, isCurrent, statusLabel, accessory, note } = item;
  const statusColor = getStatusColor(item);
  const labelColor = statusColor ?? (isOnArtwork ? 'onArtworkSecondary' : 'textSecondary');
  const timeColor = statusColor ?? (isOnArtwork ? 'onArtwork' : 'text');
  return (
    <View style={[styles.item, isHighlighted && styles.highlighted]}>
      <View style={styles.content}>
        <View
          accessible
          aria-label={[`${label} ${time}`, statusLabel, note].filter(Boolean).join(', ')}
          style={styles.texts}
        >
          {isCurrent && !isHighlighted && <View style={styles.dot} />}
          <Text variant="caption" color={labelColor} style={styles.label}>
            {label}
          </Text>
          <Text weight="medium" scale={1.05} color={timeColor}>
            {time}
          </Text>
        </View>
        {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {note !== undefined && (
        <Text aria-hidden variant="label" color={labelColor}>
          {note}
        </Text>
      )}
    </View>
  );
}

/** A day's prayer times in one row, or one below another with large text. */
export function TimeStrip({
  items,
  isOnArtwork,
}: {
  items: TimeStripItem[];
  isOnArtwork?: boolean;
}): ReactNode {
  return (
    <View style={useStyles().strip}>
      {items.map((item) => (
        <TimeStripCell key={item.label} item={item} isOnArtwork={isOnArtwork} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  strip: hasLargeText ? {} : { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  item: hasLargeText
    ? { paddingHorizontal: GAP, paddingVertical: 2 }
    : { flexGrow: 1, minWidth: '17%', alignItems: 'center', paddingHorizontal: 1, paddingVertical: 6 },
  content: hasLargeText ? { flexDirection: 'row', alignItems: 'center', gap: 8 } : { alignItems: 'center' },
  texts: hasLargeText
    ? { flexGrow: 1, width: 0, flexDirection: 'row', alignItems: 'center', gap: 8 }
    : { alignItems: 'center' },
  accessory: hasLargeText ? { marginEnd: -8 } : { marginTop: -4, marginBottom: -6 },
  label: hasLargeText ? { flexGrow: 1, width: 0 } : {},
  // In the item's padding, so that it moves no text.
  dot: {
    position: 'absolute',
    ...(hasLargeText ? { start: -GAP } : { top: -DOT_SIZE }),
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.primary,
  },
  highlighted: { borderRadius: CONTROL_RADIUS, backgroundColor: colors.accentContainer },
}));
