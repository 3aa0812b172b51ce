import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { createStarPath } from './star-path';

/** At this size, the default ratio looks like a dot. */
const INNER_RADIUS_RATIO = 0.62;
const STAR_PATH = createStarPath(60, 7, 7, INNER_RADIUS_RATIO);

export function StarDivider({ color = 'accent' }: { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.divider}>
      <Svg width={120} height={14}>
        <Path d="M0 7h48M72 7h48" stroke={colors[color]} strokeOpacity={0.5} />
        <Path d={STAR_PATH} fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ divider: { alignSelf: 'center' } });
