import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { PrayerTimes } from '../../domain/prayer/prayer-times';
import { nowAtom } from '../../state/core/device';
import { useSkyLayout } from '../../ui/screen/content-width';
import { useTheme } from '../../ui/theme';
import { SUN_COLOR } from '../../ui/tokens/colors';
import { SCREEN_MARGIN, SHEET_RADIUS } from '../../ui/tokens/layout';
import { getDayProgress, isSunUp } from './sun-progress';

const ARC_HEIGHT = 140;
const HALO_RADIUS = 18;
const HEIGHT = ARC_HEIGHT + HALO_RADIUS;

/** The sun's progress from sunrise to Maghrib, with a dot at Dhuhr and at Asr. */
export function SunArc({ times }: { times: PrayerTimes }): ReactNode {
  const { colors, isRightToLeft } = useTheme();
  const { width } = useSkyLayout();
  const now = useAtomValue(nowAtom);

  const getArcPoint = (time: Date): { cx: number; cy: number } => {
    const progress = getDayProgress(time, times);
    return {
      cx: SCREEN_MARGIN + (isRightToLeft ? 1 - progress : progress) * (width - 2 * SCREEN_MARGIN),
      cy: HEIGHT - 4 * ARC_HEIGHT * progress * (1 - progress),
    };
  };
  const arcPath = `M${SCREEN_MARGIN} ${HEIGHT}Q${width / 2} ${HEIGHT - 2 * ARC_HEIGHT} ${width - SCREEN_MARGIN} ${HEIGHT}`;

  return (
    <View aria-hidden style={styles.arc}>
      <Svg width={width} height={HEIGHT}>
        <Path d={arcPath} fill="none" stroke={colors.onArtwork} strokeOpacity={0.45} strokeDasharray="2 5" />
        <Circle {...getArcPoint(times.dhuhr)} r={3.5} fill={colors.onArtwork} />
        <Circle {...getArcPoint(times.asr)} r={3.5} fill={colors.onArtwork} />
        {isSunUp(now, times) && (
          <>
            <Circle {...getArcPoint(now)} r={HALO_RADIUS} fill={SUN_COLOR} opacity={0.3} />
            <Circle {...getArcPoint(now)} r={11} fill={SUN_COLOR} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute', bottom: SHEET_RADIUS, pointerEvents: 'none' },
});
