import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../text/text';
import { useTheme } from '../theme';
import { createStarPath } from './star-path';

const STAR_PATH = createStarPath(20, 20, 19);

/** A number inside the outlined star. */
export function StarBadge({ label, size = 40 }: { label: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 40 40" style={StyleSheet.absoluteFill}>
        <Path d={STAR_PATH} fill="none" stroke={colors.accent} strokeWidth={1.2} />
      </Svg>
      <Text variant="label" weight="medium" align="center" scale={size / 38} scaling="none">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
