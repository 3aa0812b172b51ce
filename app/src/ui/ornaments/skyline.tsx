import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useSkyLayout } from '../screen/content-width';
import { useTheme } from '../theme';
import { SUN_COLOR, type SkyName } from '../tokens/colors';

const WIDTH = 390;
const HEIGHT = 300;

const GROUND_HEIGHT = 30;
/** As a fraction of the skyline's width. */
export const GROUND_HEIGHT_RATIO = GROUND_HEIGHT / WIDTH;

const HORIZON_Y = 262;
const MOON_RADIUS = 17;
/** Below this, the sky is too light for text. */
const TEXT_BOTTOM_Y = 200;
/** The least distance between text and the sun or the moon. */
const TEXT_GAP = 8;

/** Where the sun and the moon are drawn. */
interface Orbit {
  x: number;
  moonY: number;
  /** The sun's `y` at an altitude of 90 degrees. */
  zenithY: number;
  sunRadius: number;
  glowRadius: number;
}

/** Beside a header's text. */
const SIDE_ORBIT: Orbit = { x: 350, moonY: 154, zenithY: 102, sunRadius: 25, glowRadius: 64 };
/** Below large text, which needs the whole width. */
const LOW_ORBIT: Orbit = { x: 206, moonY: 196, zenithY: 196, sunRadius: 20, glowRadius: 36 };
/** The glow of the sun after it has set. */
const AFTERGLOW = { x: 222, glowRadius: 84 };

/** The silhouette's color in each period, with the sun's usual altitude in degrees by day. */
const SCENES: Record<SkyName, { color: string; sunAltitude?: number }> = {
  fajr: { color: '#2B2447' },
  sunrise: { color: '#27506F', sunAltitude: 20 },
  dhuhr: { color: '#174A74', sunAltitude: 53 },
  asr: { color: '#53384A', sunAltitude: 26 },
  maghrib: { color: '#33203F', sunAltitude: -11 },
  isha: { color: '#060C1A' },
};

/** Around the mosque, outside the area that `useSkylineClearance` leaves for text. */
const LOW_STAR_PATH = 'M160 212h.1M230 208h.1M272 210h.1M336 204h.1M384 206h.1';
const SIDE_STAR_PATH = 'M334 184h.1M382 142h.1M374 116h.1';

interface SkylineClearance {
  /** The distance of text from the skyline's bottom. */
  bottom: number;
  /** The width at the skyline's end that the sun and the moon occupy above `bottom`. */
  end: number;
  /** The height of that strip. */
  endHeight: number;
}

/** Returns the space, in points, that text over a Skyline must leave to it. */
export function useSkylineClearance(): SkylineClearance {
  const { hasLargeText } = useTheme();
  const { width } = useSkyLayout();
  const scale = Math.max(width / WIDTH, 1);
  const { x, zenithY, sunRadius } = hasLargeText ? LOW_ORBIT : SIDE_ORBIT;
  const orbitTopY = zenithY - sunRadius - TEXT_GAP;
  if (hasLargeText) return { bottom: (HEIGHT - orbitTopY) * scale, end: 0, endHeight: 0 };
  return {
    bottom: (HEIGHT - TEXT_BOTTOM_Y) * scale,
    end: (WIDTH - x + sunRadius + TEXT_GAP) * scale,
    endHeight: (TEXT_BOTTOM_Y - orbitTopY) * scale,
  };
}

/** Returns the lit part of the moon: the limb on its lit side, then back along the terminator. */
function createMoonPath({ x, moonY: y }: Orbit, elongation: number): string {
  const radius = MOON_RADIUS;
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
  /** Pass false if the parent draws its own sun. */
  hasSun?: boolean;
  /** Pass false if the parent is too short for the moon, or covers it. */
  hasMoon?: boolean;
}

/** A mosque and the sun or moon of a prayer period, along the bottom of its parent. */
export function Skyline({
  name,
  sunAltitude,
  moonElongation = 300,
  hasSun = true,
  hasMoon = true,
}: SkylineProps): ReactNode {
  const { isRightToLeft, hasLargeText } = useTheme();
  const { isColumn, width } = useSkyLayout();
  const glowId = useId();
  const { color, sunAltitude: usualAltitude } = SCENES[name];
  const orbit = hasLargeText ? LOW_ORBIT : SIDE_ORBIT;
  const hasSunlight = usualAltitude !== undefined;
  const isNight = !hasSunlight || name === 'maghrib';
  const altitude = sunAltitude ?? usualAltitude ?? 0;
  const { x: sunX, glowRadius } = isNight ? AFTERGLOW : orbit;
  const sunY = HORIZON_Y - (HORIZON_Y - orbit.zenithY) * Math.sin((altitude * Math.PI) / 180);
  const starPath = hasLargeText ? LOW_STAR_PATH : LOW_STAR_PATH + SIDE_STAR_PATH;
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
        {hasSun && hasSunlight && (
          <G>
            <Circle cx={sunX} cy={sunY} r={glowRadius} fill={`url(#${glowId})`} />
            {!isNight && <Circle testID="sun" cx={sunX} cy={sunY} r={orbit.sunRadius} fill={SUN_COLOR} />}
          </G>
        )}
        {isNight && (
          <Path d={starPath} stroke={SUN_COLOR} strokeWidth={1.6} strokeLinecap="round" opacity={0.6} />
        )}
        {isNight && hasMoon && (
          <G fill={SUN_COLOR}>
            <Circle testID="moon" cx={orbit.x} cy={orbit.moonY} r={MOON_RADIUS} opacity={0.1} />
            {/* The mirrored skyline must not turn a waxing moon into a waning one. */}
            <Path d={createMoonPath(orbit, isRightToLeft ? 360 - moonElongation : moonElongation)} />
          </G>
        )}
        <Path d={DISTANT_CITY_PATH} fill={color} opacity={0.35} />
        <Path d={`M0 ${HEIGHT - GROUND_HEIGHT}H${WIDTH}V${HEIGHT}H0z`} fill={color} />
        <Path d={MOSQUE_PATH} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { position: 'absolute', bottom: 0, width: '100%', height: HEIGHT, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
