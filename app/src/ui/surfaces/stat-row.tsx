import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { GAP } from '../tokens/layout';

/** Figures, each above its label: side by side, or stacked with large text. */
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
  row: { flexDirection: hasLargeText ? 'column' : 'row', rowGap: GAP, columnGap: 8 },
  stat: hasLargeText ? {} : { flexGrow: 1, width: 0 },
}));
