import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/text';
import { createStylesHook } from '../theme';

/** Figures side by side, each above its label. */
export function StatRow({
  stats,
  variant = 'heading',
}: {
  stats: { label: string; value: string }[];
  variant?: 'heading' | 'headline';
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant={variant} align="center">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  row: { flexDirection: hasLargeText ? 'column' : 'row', gap: 8 },
  stat: hasLargeText
    ? {
        flexDirection: 'row-reverse',
        flexWrap: 'wrap',
        justifyContent: 'center',
        alignItems: 'center',
        columnGap: 12,
      }
    : { flex: 1 },
}));
