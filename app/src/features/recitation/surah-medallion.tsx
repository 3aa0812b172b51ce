import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createStarPath } from '../../ui/ornaments/star-path';
import { ArabicText } from '../../ui/text/arabic-text';
import { useTheme } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT } from '../../ui/tokens/colors';

const OUTER_STAR_PATH = createStarPath(100, 100, 99);
const INNER_STAR_PATH = createStarPath(100, 100, 92);

/** The artwork of the player: the Arabic name of the surah inside the star. */
export function SurahMedallion({ arabicName, size }: { arabicName: string; size: number }): ReactNode {
  const gold = useTheme().colors.onArtworkAccent;
  return (
    <View aria-hidden style={[styles.medallion, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
        <Path
          d={OUTER_STAR_PATH}
          transform="rotate(22.5 100 100)"
          fill={gold}
          fillOpacity={0.1}
          stroke={gold}
          strokeOpacity={0.35}
          strokeWidth={0.6}
        />
        <Path d={OUTER_STAR_PATH} fill={HIGHLIGHT_GRADIENT[0]} stroke={gold} strokeWidth={1.1} />
        <Path d={INNER_STAR_PATH} fill="none" stroke={gold} strokeOpacity={0.4} strokeWidth={0.6} />
        <Circle cx={100} cy={100} r={64} fill="none" stroke={gold} strokeOpacity={0.25} strokeWidth={0.6} />
      </Svg>
      <ArabicText color="onArtwork" align="center" scale={size / 165} scaling="none">
        {arabicName}
      </ArabicText>
    </View>
  );
}

const styles = StyleSheet.create({ medallion: { alignItems: 'center', justifyContent: 'center' } });
