import { JUZ_COUNT } from '@remembrance/content/quran/quran-format';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../../ui/icons/icon';
import { createStarPath } from '../../ui/ornaments/star-path';
import { useTheme } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT } from '../../ui/tokens/colors';

const CENTER = 100;
const RING_RADIUS = 93;
const OUTER_STAR_PATH = createStarPath(CENTER, CENTER, 76);
const INNER_STAR_PATH = createStarPath(CENTER, CENTER, 66);

const JUZ_STARS_PATH = Array.from({ length: JUZ_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / JUZ_COUNT;
  return createStarPath(CENTER + RING_RADIUS * Math.sin(angle), CENTER - RING_RADIUS * Math.cos(angle), 6);
}).join('');

/** An open mushaf inside the double star, in a ring of one small star for each juz. */
export function CompletionMedallion({ size }: { size: number }): ReactNode {
  const { onArtworkAccent } = useTheme().colors;
  return (
    <View aria-hidden style={[styles.medallion, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
        <Path d={JUZ_STARS_PATH} fill={onArtworkAccent} />
        <Path d={OUTER_STAR_PATH} fill={HIGHLIGHT_GRADIENT[0]} stroke={onArtworkAccent} strokeWidth={1.5} />
        <Path d={INNER_STAR_PATH} fill="none" stroke={onArtworkAccent} strokeOpacity={0.45} />
      </Svg>
      <Icon icon={BookOpenTextIcon} size={size * 0.3} weight="duotone" color="onArtworkAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
