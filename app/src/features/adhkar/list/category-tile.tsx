import { useAtomValue } from 'jotai/react';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '../../../routes/root-routes';
import { getProgressAtom } from '../../../state/adhkar/progress';
import { prayerScheduleAtom } from '../../../state/prayer/prayer-times';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { ProgressRing } from '../../../ui/feedback/progress-ring';
import { Icon } from '../../../ui/icons/icon';
import { Gradient } from '../../../ui/ornaments/gradient';
import { Sky } from '../../../ui/ornaments/sky';
import { StarPattern } from '../../../ui/ornaments/star-pattern';
import { ArabicText } from '../../../ui/text/arabic-text';
import { Text } from '../../../ui/text/text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { SKY_GRADIENTS, SKY_STOP_OFFSETS, type SkyName } from '../../../ui/tokens/colors';
import { CARD_RADIUS } from '../../../ui/tokens/layout';
import { formatProgress } from '../format-progress';

export const TILE_CATEGORY_IDS = ['morning', 'evening', 'after-prayer', 'sleep'] as const;

type TileCategoryId = (typeof TILE_CATEGORY_IDS)[number];

const SKY_NAMES: Record<TileCategoryId, SkyName> = {
  morning: 'sunrise',
  evening: 'maghrib',
  'after-prayer': 'asr',
  sleep: 'isha',
};

/** Lies outside the tile, so that the light last color stays clear of the white text. */
const GRADIENT_END = { x: 0.6, y: 1.45 };

function TileArtwork({ skyName }: { skyName: SkyName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (skyName === 'isha') return <Sky name={skyName} />;
  return (
    <View style={styles.artwork}>
      <Gradient colors={SKY_GRADIENTS[skyName]} offsets={SKY_STOP_OFFSETS} end={GRADIENT_END} />
      <StarPattern color={colors.onArtwork} tileSize={48} />
    </View>
  );
}

/** One of the four daily categories, under the sky of its hour. */
export function CategoryTile({ categoryId }: { categoryId: TileCategoryId }): ReactNode {
  const { t, formatDetails } = useLocale();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const progress = useAtomValue(getProgressAtom(categoryId));
  const lastPrayer = useAtomValue(prayerScheduleAtom)?.period.previous;
  const status =
    categoryId === 'after-prayer' && progress.doneCount === 0 && lastPrayer
      ? t('adhkar.progress.since', { prayer: t(`prayer.names.${lastPrayer.name}`) })
      : formatProgress(progress, t);
  return (
    <Touchable
      aria-label={formatDetails([t(`adhkar.titles.${categoryId}`), status])}
      onPress={() => navigation.navigate('AdhkarCategory', { categoryId })}
      style={styles.tile}
    >
      <TileArtwork skyName={SKY_NAMES[categoryId]} />
      <ArabicText color="onArtwork">{t(`adhkar.tiles.${categoryId}.calligraphy`)}</ArabicText>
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

const useStyles = createStylesHook(({ hasLargeText, isRightToLeft }) => ({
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
  artwork: { position: 'absolute', inset: 0, transform: [{ scaleX: isRightToLeft ? -1 : 1 }] },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  texts: { flex: 1 },
}));
