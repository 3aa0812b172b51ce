import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { toRadians } from '../../domain/geometry/angles';
import { useLocale } from '../../state/settings/locale';
import { KaabaIcon } from '../../ui/icons/kaaba-icon';
import { createStarPath } from '../../ui/ornaments/star-path';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { BASE_COLORS } from '../../ui/tokens/colors';

const VIEW_BOX_SIZE = 400;
const KAABA_SIZE = 30;
export const DIAL_VIEW_BOX = '-200 -200 400 400';
export const DIAL_RADIUS = 172;

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const MARKER_DISTANCE = DIAL_RADIUS - 10;

function createTicksPath(stepDegrees: number, length: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const angle = toRadians(index * stepDegrees);
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(DIAL_RADIUS - 7)}L${formatPoint(DIAL_RADIUS - 7 - length)}`;
  }).join('');
}

interface DialLayerProps {
  size: number;
  /** The heading in degrees. The dial is rotated by its negation. */
  heading: DerivedValue<number>;
}

/** Places `children` upright at `distance` view box units from the center, in the direction `degrees`. */
function RadialItem({
  size,
  heading,
  degrees,
  distance,
  children,
}: DialLayerProps & { degrees: number; distance: number; children: ReactNode }): ReactNode {
  const transform = [
    { rotate: `${degrees.toFixed(2)}deg` },
    { translateY: (-distance * size) / VIEW_BOX_SIZE },
  ];
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(heading.get() - degrees).toFixed(1)}deg` }],
  }));
  return (
    <View style={[styles.layer, { transform }]}>
      <Animated.View style={uprightStyle}>{children}</Animated.View>
    </View>
  );
}

export const DialFace = memo(function DialFace({ size, heading }: DialLayerProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <Path d={createTicksPath(5, 5)} stroke={colors.outline} strokeOpacity={0.7} />
        <Path d={createTicksPath(30, 12)} stroke={colors.textSecondary} strokeWidth={1.5} />
        <Path
          d={createStarPath(0, 0, 104) + createStarPath(0, 0, 78, 0.54)}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.35}
        />
      </Svg>
      {/* SVG text does not join Arabic letters on a phone. */}
      {CARDINAL_POINTS.map((point, index) => (
        <RadialItem key={point} size={size} heading={heading} degrees={index * 90} distance={123}>
          <Text
            weight="medium"
            color={point === 'north' ? 'error' : 'textSecondary'}
            scale={size / VIEW_BOX_SIZE}
            scaling="none"
          >
            {t(`qibla.cardinalPoints.${point}`)}
          </Text>
        </RadialItem>
      ))}
    </>
  );
});

export const DialNeedle = memo(function DialNeedle({
  size,
  heading,
  bearingDegrees,
  isAligned,
}: DialLayerProps & {
  bearingDegrees: number;
  isAligned: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const color = isAligned ? colors.primary : colors.accent;
  return (
    <>
      <View style={[styles.layer, { transform: [{ rotate: `${bearingDegrees.toFixed(2)}deg` }] }]}>
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
          <Path d="M0 46l-12-46h24z" fill={colors.outline} opacity={0.5} />
          <Path d="M0 -136l12 136h-24z" fill={color} />
          <Circle r={9} fill={colors.background} stroke={color} strokeWidth={3} />
          <Circle
            cy={-MARKER_DISTANCE}
            r={22}
            fill={colors.onArtworkAccent}
            stroke={color}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <RadialItem size={size} heading={heading} degrees={bearingDegrees} distance={MARKER_DISTANCE}>
        <KaabaIcon size={(KAABA_SIZE * size) / VIEW_BOX_SIZE} color={BASE_COLORS.light.text} />
      </RadialItem>
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
