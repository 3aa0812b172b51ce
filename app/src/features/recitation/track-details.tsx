import { getSurah } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RecitationTrack } from '../../domain/recitation/recitation-track';
import { useRootNavigation } from '../../routes/root-routes';
import { formatSurahTitle } from '../../state/recitation/format-surah-title';
import { playbackStatusAtom } from '../../state/recitation/playback';
import { currentAyahAtom } from '../../state/recitation/playing-verse';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GAP, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { preventNameBreaks } from './prevent-name-breaks';

function useStatusText(verseCount: number): string {
  const { t } = useLocale();
  const state = useAtomValue(playbackStatusAtom);
  const ayah = useAtomValue(currentAyahAtom);
  if (state === 'buffering') return t('recitation.loading');
  if (ayah === null) return t('quran.verseCount', { count: verseCount });
  return t('quran.reader.versePosition', { ayah, verseCount });
}

/** The surah, the verse or state of its playback, and the reciter. */
export function TrackDetails({ track }: { track: RecitationTrack }): ReactNode {
  const locale = useLocale();
  const { t, localize } = locale;
  const { navigate } = useRootNavigation();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const { verseCount } = getSurah(track.surah);
  const statusText = useStatusText(verseCount);
  const reciterName = localize(track.reciterName);
  return (
    <View style={styles.details}>
      <View style={hasLargeText && styles.titleRow}>
        <Text role="heading" variant="heading" color="onArtwork" align="center">
          {formatSurahTitle(track.surah, locale)}
        </Text>
        <Text color="onArtworkAccent" align="center">
          {statusText}
        </Text>
      </View>
      <Touchable
        aria-label={t('recitation.changeReciter', { name: reciterName })}
        onPress={() => navigate('Reciters')}
        style={styles.reciter}
      >
        <Text color="onArtwork" align="center" style={styles.reciterName}>
          {preventNameBreaks(reciterName)}
        </Text>
        {!hasLargeText && <Icon icon={CaretDownIcon} size={16} color="onArtwork" />}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  details: { alignItems: 'center' },
  // Leaves a line more to the verse.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: GAP,
    maxWidth: '100%',
  },
  reciter: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: hasLargeText ? 6 : 14,
    paddingHorizontal: hasLargeText ? 12 : 18,
    paddingVertical: 4,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.artworkOverlay,
  },
  reciterName: { flexShrink: 1 },
}));
