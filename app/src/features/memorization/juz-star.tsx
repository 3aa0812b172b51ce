import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStarPath } from '../../ui/ornaments/star-path';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';

const SIZE = MIN_TARGET_SIZE;
const STAR_PATH = createStarPath(SIZE / 2, SIZE / 2, SIZE / 2);

/** The lower point of the star is too narrow to show less. */
const MIN_FILL_HEIGHT = 6;
const PARTIAL_FILL_OPACITY = 0.35;

function StarShape({ color, opacity }: { color: string; opacity?: number }): ReactNode {
  return (
    <Svg width={SIZE} height={SIZE} style={styles.shape}>
      <Path d={STAR_PATH} fill={color} fillOpacity={opacity} />
    </Svg>
  );
}

/** A star that is filled from below by `fraction`, from 0 to 1. */
export function JuzStar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isComplete = fraction === 1;
  const emptyColor = colorScheme === 'dark' ? colors.border : colors.surfaceVariant;
  return (
    <View style={styles.star}>
      <StarShape color={isComplete ? colors.primary : emptyColor} />
      {fraction > 0 && !isComplete && (
        <View style={[styles.shape, styles.fill, { height: Math.max(MIN_FILL_HEIGHT, fraction * SIZE) }]}>
          <StarShape color={colors.primary} opacity={PARTIAL_FILL_OPACITY} />
        </View>
      )}
      <Text variant="caption" weight="medium" color={isComplete ? 'onPrimary' : 'text'} scaling="none">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  star: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute', bottom: 0 },
  fill: { width: SIZE, overflow: 'hidden' },
});
