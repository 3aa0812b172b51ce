import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { toRadians } from '../../domain/geometry/angles';
import { useTheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { DIAL_RADIUS, DIAL_VIEW_BOX, DialFace, DialNeedle } from './dial-artwork';

const MAX_DIAL_SIZE = 400;
const ROTATION_TIMING = { duration: 300, easing: Easing.out(Easing.quad) };

interface CompassDialProps {
  headingDegrees: number;
  bearingDegrees: number;
  turnDegrees: number;
  isAligned: boolean;
  hasNeedle: boolean;
}

/** Returns the arc along the rim from the top of the dial through `turnDegrees`. */
function createTurnArcPath(turnDegrees: number): string {
  const endX = DIAL_RADIUS * Math.sin(toRadians(turnDegrees));
  const endY = -DIAL_RADIUS * Math.cos(toRadians(turnDegrees));
  return `M0 ${-DIAL_RADIUS}A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 ${turnDegrees > 0 ? 1 : 0} ${endX.toFixed(1)} ${endY.toFixed(1)}`;
}

export function CompassDial({
  headingDegrees,
  bearingDegrees,
  turnDegrees,
  isAligned,
  hasNeedle,
}: CompassDialProps): ReactNode {
  const { colors } = useTheme();
  const size = Math.min(useWindowDimensions().width - SCREEN_MARGIN / 2, MAX_DIAL_SIZE);
  const easedHeading = useDerivedValue(() => withTiming(headingDegrees, ROTATION_TIMING));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-easedHeading.get()).toFixed(1)}deg` }],
  }));
  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <Circle
          r={DIAL_RADIUS}
          fill={isAligned ? colors.primaryContainer : colors.surface}
          stroke={isAligned ? colors.primary : colors.border}
          strokeWidth={isAligned ? 3 : 1}
        />
        {!isAligned && turnDegrees !== 0 && (
          <Path
            d={createTurnArcPath(turnDegrees)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
        <Path d="M0 -199l8 13h-16z" fill={isAligned ? colors.primary : colors.text} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <DialFace size={size} heading={easedHeading} />
        {hasNeedle && (
          <DialNeedle
            size={size}
            heading={easedHeading}
            bearingDegrees={bearingDegrees}
            isAligned={isAligned}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignSelf: 'center', overflow: 'hidden' } });
