import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useSkyLayout } from '../screen/content-width';
import { useTheme } from '../theme';
import { SUN_COLOR, type SkyName } from '../tokens/colors';

const WIDTH = 390;
const HEIGHT = 300;

const HORIZON_Y = 262;
/** The distance from the horizon of a sun at the zenith. */
const ZENITH_HEIGHT = 160;
const MOON = { x: 308, y: 160, radius: 17 };

/** The silhouette's color in each period, with the sun's position and usual altitude in degrees by day. */
const SCENES: Record<SkyName, { color: string; sun?: { x: number; altitude: number } }> = {
  fajr: { color: '#2B2447' },
  sunrise: { color: '#27506F', sun: { x: 350, altitude: 20 } },
  dhuhr: { color: '#174A74', sun: { x: 336, altitude: 53 } },
  asr: { color: '#53384A', sun: { x: 346, altitude: 26 } },
  maghrib: { color: '#33203F', sun: { x: 222, altitude: -11 } },
  isha: { color: '#060C1A' },
};

/** Around the mosque, where no header has text. */
const STAR_PATH = 'M236 176h.1M262 150h.1M274 196h.1M338 188h.1M352 144h.1M378 166h.1M222 214h.1M384 206h.1';

/** Returns the lit part of the moon: the limb on its lit side, then back along the terminator. */
function createMoonPath(elongation: number): string {
  const { x, y, radius } = MOON;
  const cosine = Math.cos((elongation * Math.PI) / 180);
  const isRightLit = elongation < 180;
  const isGibbous = cosine < 0;
  const limb = `A${radius} ${radius} 0 0 ${Number(isRightLit)} ${x} ${y + radius}`;
  const terminator = `A${(radius * Math.abs(cosine)).toFixed(2)} ${radius} 0 0 ${Number(isRightLit === isGibbous)} ${x} ${y - radius}`;
  return `M${x} ${y - radius}${limb}${terminator}z`;
}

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

interface SkylineProps {
  name: SkyName;
  /** In degrees. The default is usual for the period. */
  sunAltitude?: number;
  /** In degrees: 0 is new, 90 is lit on the right and 180 is full. The default is a crescent. */
  moonElongation?: number;
  /** Pass false if the parent is too short for the moon, or covers it. */
  hasMoon?: boolean;
}

/** A mosque and the sun or moon of a prayer period, along the bottom of its parent. */
export function Skyline({
  name,
  sunAltitude,
  moonElongation = 300,
  hasMoon = true,
}: SkylineProps): ReactNode {
  const { isRightToLeft } = useTheme();
  const { isColumn, width } = useSkyLayout();
  const glowId = useId();
  const { color, sun } = SCENES[name];
  const altitude = sunAltitude ?? sun?.altitude ?? 0;
  const sunY = HORIZON_Y - ZENITH_HEIGHT * Math.sin((altitude * Math.PI) / 180);
  const isNight = sun === undefined || name === 'maghrib';
  return (
    <View
      aria-hidden
      style={[
        styles.skyline,
        isColumn && { height: (width * HEIGHT) / WIDTH },
        isRightToLeft && styles.mirrored,
      ]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMaxYMax slice">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={SUN_COLOR} stopOpacity={0.55} />
            <Stop offset={1} stopColor={SUN_COLOR} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {sun && (
          <G>
            <Circle cx={sun.x} cy={sunY} r={84} fill={`url(#${glowId})`} />
            {!isNight && <Circle cx={sun.x} cy={sunY} r={25} fill={SUN_COLOR} />}
          </G>
        )}
        {isNight && (
          <Path d={STAR_PATH} stroke={SUN_COLOR} strokeWidth={1.6} strokeLinecap="round" opacity={0.6} />
        )}
        {isNight && hasMoon && (
          <G fill={SUN_COLOR}>
            <Circle cx={MOON.x} cy={MOON.y} r={MOON.radius} opacity={0.1} />
            {/* The mirrored skyline must not turn a waxing moon into a waning one. */}
            <Path d={createMoonPath(isRightToLeft ? 360 - moonElongation : moonElongation)} />
          </G>
        )}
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
