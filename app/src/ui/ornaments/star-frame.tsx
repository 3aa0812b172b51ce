import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconComponent } from '../icons/icon';
import { useTheme } from '../theme';
import { createStarPath } from './star-path';

const OUTLINE_PATH = createStarPath(80, 80, 79);
const FILL_PATH = createStarPath(80, 80, 65);

/** An icon inside the double star: the illustration of empty, error and completion states. */
export function StarFrame({ icon, size = 160 }: { icon: IconComponent; size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 160 160" style={StyleSheet.absoluteFill}>
        <Path d={OUTLINE_PATH} fill="none" stroke={colors.accent} strokeOpacity={0.55} />
        <Path d={FILL_PATH} fill={colors.accentContainer} />
      </Svg>
      <Icon icon={icon} size={size * 0.3} weight="duotone" color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
