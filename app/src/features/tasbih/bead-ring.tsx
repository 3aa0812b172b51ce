import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { BEAD_COUNT } from '../../domain/tasbih/tally';
import { useTheme } from '../../ui/theme';

const VIEW_BOX = { width: 320, height: 360 };
const CENTER = VIEW_BOX.width / 2;
const RING_RADIUS = 145;
const BEAD_RADIUS = 10.5;
const CURRENT_BEAD_RADIUS = 14;
const TASSEL_PATH = 'M160 291c10 11 9 19 3 30l8 36h-22l8-36c-6-11-7-19 3-30z';

/** Clockwise from the tassel, which takes the position at the bottom. */
const BEAD_CENTERS = Array.from({ length: BEAD_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * (index + 1)) / (BEAD_COUNT + 1);
  return { cx: CENTER - RING_RADIUS * Math.sin(angle), cy: CENTER + RING_RADIUS * Math.cos(angle) };
});

interface BeadProps {
  center: { cx: number; cy: number };
  isCounted: boolean;
  isCurrent: boolean;
  highlightId: string;
}

const Bead = memo(function Bead({ center, isCounted, isCurrent, highlightId }: BeadProps): ReactNode {
  const { colors, wallpaper } = useTheme();
  const uncountedColor = wallpaper ? colors.outline : colors.border;
  const radius = isCurrent ? CURRENT_BEAD_RADIUS : BEAD_RADIUS;
  return (
    <>
      <Circle {...center} r={radius} fill={isCounted ? colors.accent : uncountedColor} />
      {isCounted && <Circle {...center} r={radius} fill={`url(#${highlightId})`} />}
    </>
  );
});

interface BeadRingProps {
  width: number;
  countedBeadCount: number;
  /** Centered inside the ring. */
  children: ReactNode;
}

export function BeadRing({ width, countedBeadCount, children }: BeadRingProps): ReactNode {
  const { colors } = useTheme();
  const highlightId = useId();
  const height = (width * VIEW_BOX.height) / VIEW_BOX.width;
  return (
    <View style={{ width, height }}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={highlightId} cx="35%" cy="30%" fx="35%" fy="30%" r="60%">
            <Stop offset={0} stopColor={colors.onArtwork} stopOpacity={0.65} />
            <Stop offset={1} stopColor={colors.onArtwork} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={CENTER} cy={CENTER} r={RING_RADIUS} fill="none" stroke={colors.border} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS - 31}
          fill={countedBeadCount === BEAD_COUNT ? colors.accentContainer : colors.surface}
        />
        <Path d={TASSEL_PATH} fill={colors.primary} />
        {BEAD_CENTERS.map((center, index) => (
          <Bead
            key={index}
            center={center}
            isCounted={index < countedBeadCount}
            isCurrent={index === countedBeadCount - 1}
            highlightId={highlightId}
          />
        ))}
      </Svg>
      <View style={[styles.content, { height: width }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', justifyContent: 'center' } });
