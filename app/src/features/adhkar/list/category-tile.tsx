import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import { useAtomValue } from 'jotai/react';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { RoutineId } from '../../../domain/adhkar/categories';
import { useRootNavigation } from '../../../routes/root-routes';
import { getProgressSummaryAtom } from '../../../state/adhkar/progress';
import { prayerScheduleAtom } from '../../../state/prayer/prayer-times';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { ProgressRing } from '../../../ui/feedback/progress-ring';
import { Icon } from '../../../ui/icons/icon';
import { createGradient } from '../../../ui/ornaments/gradient';
import { StarPattern } from '../../../ui/ornaments/star-pattern';
import { useContentWidth } from '../../../ui/screen/content-width';
import { ArabicText } from '../../../ui/text/arabic-text';
import { Text } from '../../../ui/text/text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { SKY_GRADIENTS, type SkyName } from '../../../ui/tokens/colors';
import { CARD_RADIUS } from '../../../ui/tokens/layout';
import { formatProgress } from '../format-progress';

const SKY_NAMES: Record<RoutineId, SkyName> = {
  morning: 'sunrise',
  evening: 'maghrib',
  'after-prayer': 'asr',
  sleep: 'isha',
};

/** Dots in a 170 by 128 box, between the two texts of the tile. */
const STARS_PATH = 'M18 62h.1M44 70h.1M71 61h.1M88 73h.1M109 64h.1M134 72h.1M156 63h.1M85 104h.1M85 8h.1';

/** The light last color lies outside the tile, so that it stays clear of the white text. */
const SKY_OFFSETS = [0, 0.75, 1.25];

/** On a narrower screen the calligraphy shrinks, to stay on one line. */
const FULL_CALLIGRAPHY_WIDTH = 360;

function TileArtwork({ skyName }: { skyName: SkyName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (skyName !== 'isha') return <StarPattern color={colors.onArtwork} tileSize={48} />;
  return (
    <View style={styles.stars}>
      <Svg width="100%" height="100%" viewBox="0 0 170 128">
        <Path
          d={STARS_PATH}
          stroke={colors.onArtwork}
          strokeOpacity={0.6}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** One of the four daily categories, with the sky gradient of its time of day. */
export function CategoryTile({ categoryId }: { categoryId: RoutineId }): ReactNode {
  const { t, formatDetails, language } = useLocale();
  const { isRightToLeft } = useTheme();
  const styles = useStyles();
  const calligraphyScale = Math.min(1, useContentWidth() / FULL_CALLIGRAPHY_WIDTH);
  const navigation = useRootNavigation();
  const progress = useAtomValue(getProgressSummaryAtom(categoryId));
  const lastPrayer = useAtomValue(prayerScheduleAtom)?.period.previous;
  const status =
    categoryId === 'after-prayer' && progress.doneCount === 0 && lastPrayer
      ? t('adhkar.progress.since', { prayer: t(`prayer.names.${lastPrayer.name}`) })
      : formatProgress(progress, t);
  const backgroundImage = createGradient({
    colors: SKY_GRADIENTS[SKY_NAMES[categoryId]],
    offsets: SKY_OFFSETS,
    angleDegrees: isRightToLeft ? 200 : 160,
  });
  return (
    <Touchable
      aria-label={formatDetails([getCategoryTitle(categoryId, language), status])}
      onPress={() => navigation.navigate('AdhkarCategory', { categoryId })}
      style={[styles.tile, { backgroundImage }]}
    >
      <TileArtwork skyName={SKY_NAMES[categoryId]} />
      <ArabicText color="onArtwork" scale={calligraphyScale}>
        {t(`adhkar.tiles.${categoryId}.calligraphy`)}
      </ArabicText>
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text weight="medium" color="onArtwork">
            {t(`adhkar.tiles.${categoryId}.caption`)}
          </Text>
          <Text variant="caption" color="onArtwork">
            {status}
          </Text>
        </View>
        {progress.isComplete && <Icon icon={CheckCircleIcon} size={28} weight="fill" color="onArtwork" />}
        {!progress.isComplete && progress.doneCount > 0 && (
          <ProgressRing
            progress={progress.fraction}
            size={28}
            color="onArtwork"
            trackColor="artworkOverlay"
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  tile: {
    flexGrow: 1,
    width: hasLargeText ? '100%' : '40%',
    minHeight: 128,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingTop: 4,
    paddingBottom: 12,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  stars: { position: 'absolute', inset: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  texts: { flex: 1 },
}));
