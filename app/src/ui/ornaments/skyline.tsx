import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../theme';
import { SUN_COLOR, type SkyName } from '../tokens/colors';

const WIDTH = 390;
const HEIGHT = 300;

/** The sun's center, the crescent's position and the silhouette's color in each period. */
const SCENES: Record<SkyName, { color: string; sun?: { x: number; y: number }; moon?: string }> = {
  fajr: { color: '#2B2447', moon: 'translate(330 108)' },
  sunrise: { color: '#27506F', sun: { x: 352, y: 206 } },
  dhuhr: { color: '#174A74', sun: { x: 336, y: 134 } },
  asr: { color: '#53384A', sun: { x: 262, y: 192 } },
  maghrib: { color: '#33203F', sun: { x: 222, y: 292 } },
  isha: { color: '#060C1A', moon: 'translate(330 96)' },
};

const CRESCENT_PATH = 'M14 0a18 18 0 1 0 17 26a15 15 0 0 1-17-26z';

const DISTANT_CITY_PATH =
  'M0 300v-42h22v-10h22v14h18v-8h20c0-9 7-12 13-17v-7h2v7c6 5 13 8 13 17h12v7h26v-11h24v8h14c0-7 5-9 9-13v-5h2v5c4 4 9 6 9 13h10v-6h26v8h149v40z';

/** Returns an onion dome of `radius` whose drum stands on the ground at `centerX`. */
function createDomePath(centerX: number, baseY: number, radius: number): string {
  const toLength = (ratio: number): number => ratio * radius;
  return [
    `M${centerX - radius} ${HEIGHT}V${baseY}`,
    `c${toLength(-0.3)} ${toLength(-0.8)} ${toLength(0.55)} ${toLength(-1.1)} ${radius - 1} ${toLength(-1.5)}`,
    `v${toLength(-0.35)}h2v${toLength(0.35)}`,
    `c${toLength(0.45)} ${toLength(0.4)} ${toLength(1.3) - 1} ${toLength(0.7)} ${radius - 1} ${toLength(1.5)}`,
    `V${HEIGHT}z`,
  ].join('');
}

function createMinaretPath(centerX: number): string {
  return `M${centerX - 4} ${HEIGHT}v-72h-2v-4h2.5v-20h-2v-4h2.5v-14l3-20l3 20v14h2.5v4h-2v20h2.5v4h-2v72z`;
}

const MOSQUE_PATH = [
  'M240 300v-46h136v46z',
  createDomePath(308, 250, 27),
  createDomePath(268, 254, 10),
  createDomePath(348, 254, 10),
  createMinaretPath(247),
  createMinaretPath(369),
].join('');

/** A mosque and the sun or crescent of a prayer period, along the bottom of its parent. */
export function Skyline({ name }: { name: SkyName }): ReactNode {
  const { isRightToLeft } = useTheme();
  const glowId = useId();
  const { color, sun, moon } = SCENES[name];
  return (
    <View aria-hidden style={[styles.skyline, isRightToLeft && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMaxYMax slice">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={SUN_COLOR} stopOpacity={0.55} />
            <Stop offset={1} stopColor={SUN_COLOR} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {sun && (
          <G>
            <Circle cx={sun.x} cy={sun.y} r={84} fill={`url(#${glowId})`} />
            <Circle cx={sun.x} cy={sun.y} r={25} fill={SUN_COLOR} />
          </G>
        )}
        {moon && <Path d={CRESCENT_PATH} transform={moon} fill={SUN_COLOR} />}
        <Path d={DISTANT_CITY_PATH} fill={color} opacity={0.35} />
        <Path d={`M0 270h${WIDTH}v30H0z`} fill={color} />
        <Path d={MOSQUE_PATH} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { position: 'absolute', bottom: 0, width: '100%', height: HEIGHT, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
