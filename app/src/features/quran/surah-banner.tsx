import { getSurah } from '@remembrance/content/quran/surahs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLocale } from '../../state/settings/locale';
import { StarPattern } from '../../ui/ornaments/star-pattern';
import { ArabicText } from '../../ui/text/arabic-text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { BORDER_WIDTH } from '../../ui/tokens/layout';

const MAX_TITLE_SCALE = 0.92;
const CARTOUCHE_WIDTH = 210;
const CARTOUCHE_HEIGHT = 62;
const CARTOUCHE_PATH =
  'M44 7H166C184 7 193 13 195 23Q198 29 207 31Q198 33 195 39C193 49 184 55 166 55H44C26 55 17 49 15 39Q12 33 3 31Q12 29 15 23C17 13 26 7 44 7Z';

/** The ornamented title above a surah. It is in Arabic in both languages, as part of the mushaf. */
export function SurahBanner({
  surah,
  height = CARTOUCHE_HEIGHT,
}: {
  surah: number;
  height?: number;
}): ReactNode {
  const { t, localize } = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();
  const { name } = getSurah(surah);
  const scale = height / CARTOUCHE_HEIGHT;
  return (
    <View
      accessible
      role="heading"
      aria-label={t('quran.surahTitle', { name: localize(name) })}
      style={[styles.banner, { height }]}
    >
      <StarPattern color={colors.accent} opacity={0.5} tileSize={height / 2 - BORDER_WIDTH} />
      <Svg
        width={CARTOUCHE_WIDTH * scale}
        height={height}
        viewBox={`0 0 ${CARTOUCHE_WIDTH} ${CARTOUCHE_HEIGHT}`}
        style={styles.cartouche}
      >
        <Path
          d={CARTOUCHE_PATH}
          fill={colors.background}
          stroke={colors.accent}
          strokeWidth={BORDER_WIDTH / scale}
        />
      </Svg>
      <ArabicText
        variant="quran"
        align="center"
        scale={Math.min(scale * 1.1, MAX_TITLE_SCALE)}
        scaling="none"
      >
        {`سورة ${name.ar}`}
      </ArabicText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 7,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  cartouche: { position: 'absolute' },
}));
