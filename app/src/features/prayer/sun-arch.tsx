import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { nowAtom } from '../../state/core/device';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { GROUND_HEIGHT_RATIO, Skyline } from '../../ui/ornaments/skyline';
import { useSkyLayout } from '../../ui/screen/content-width';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { SUN_COLOR } from '../../ui/tokens/colors';
import { SCREEN_MARGIN, SHEET_RADIUS } from '../../ui/tokens/layout';
import { SecondsCountdown } from './seconds-countdown';
import { getDayProgress, isSunUp } from './sun-progress';

const MIN_WINDOW_HEIGHT = 600;
/** The top of the arch, as a fraction of the height. */
const APEX_FRACTION = 0.14;
const HALO_RADIUS = 28;
const ARCH_MARGIN = HALO_RADIUS + 8;
/** In a column of this width, the countdown has the full size of the display type. */
const FULL_SIZE_WIDTH = 500;

/** True where the sky is a column that is tall enough for a SunArch. */
export function useHasSunArch(): boolean {
  const { height } = useWindowDimensions();
  return useSkyLayout().isColumn && height >= MIN_WINDOW_HEIGHT;
}

/** Fills the rest of a sky column: the sun's path rises from a skyline and encloses the countdown. */
export function SunArch({
  schedule,
  countdownTitle,
}: {
  schedule: PrayerSchedule;
  countdownTitle: string;
}): ReactNode {
  const { t, formatTime } = useLocale();
  const { colors, isRightToLeft } = useTheme();
  const { width } = useSkyLayout();
  const now = useAtomValue(nowAtom);
  const [height, setHeight] = useState(0);
  const { todayTimes: times, period, location } = schedule;

  const groundHeight = width * GROUND_HEIGHT_RATIO;
  const horizonY = height - groundHeight;
  const radiusX = width / 2 - ARCH_MARGIN;
  const radiusY = horizonY - height * APEX_FRACTION;
  const getArchPoint = (time: Date): { cx: number; cy: number } => {
    const angle = Math.PI * getDayProgress(time, times);
    return {
      cx: width / 2 + (isRightToLeft ? 1 : -1) * radiusX * Math.cos(angle),
      cy: horizonY - radiusY * Math.sin(angle),
    };
  };
  const archPath = `M${ARCH_MARGIN} ${horizonY}A${radiusX} ${radiusY} 0 0 1 ${width - ARCH_MARGIN} ${horizonY}`;

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {height > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            <Path
              d={archPath}
              fill={colors.onArtwork}
              fillOpacity={0.03}
              stroke={colors.onArtwork}
              strokeOpacity={0.55}
              strokeWidth={1.5}
              strokeDasharray="2 7"
            />
            <Circle {...getArchPoint(times.dhuhr)} r={4.5} fill={colors.onArtwork} />
            <Circle {...getArchPoint(times.asr)} r={4.5} fill={colors.onArtwork} />
            {isSunUp(now, times) && (
              <>
                <Circle {...getArchPoint(now)} r={HALO_RADIUS} fill={SUN_COLOR} opacity={0.3} />
                <Circle {...getArchPoint(now)} r={17} fill={SUN_COLOR} />
              </>
            )}
          </Svg>
        </View>
      )}
      <Skyline name={period.name} hasSun={false} hasMoon={false} />
      <View style={styles.countdown}>
        <SecondsCountdown
          title={countdownTitle}
          target={period.next.time}
          scale={Math.min(width / FULL_SIZE_WIDTH, 1)}
        />
      </View>
      <View aria-hidden style={[styles.ground, { height: groundHeight }]}>
        {(['sunrise', 'maghrib'] as const).map((name) => (
          <Text key={name} variant="caption" color="onArtwork" scaling="none">
            {`${t(`prayer.names.${name}`)} ${formatTime(times[name], location.timeZone)}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The sky's bottom padding is for the body of a narrow screen, which does not overlap a column.
  container: { flexGrow: 1, marginBottom: -SHEET_RADIUS },
  // Lower than this, the sky is too light for text.
  countdown: { position: 'absolute', bottom: '45%', start: '20%', end: '20%' },
  ground: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
});
