import { useAtomValue } from 'jotai/react';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RecitationTrack } from '../../domain/recitation/recitation-track';
import { useRootNavigation } from '../../routes/root-routes';
import { getDownloadRequestsAtom } from '../../state/downloads/download-summary';
import { playbackErrorAtom, trackAtom } from '../../state/recitation/playback';
import { currentAyahAtom } from '../../state/recitation/playing-verse';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Gradient } from '../../ui/ornaments/gradient';
import { StarPattern } from '../../ui/ornaments/star-pattern';
import { CONTENT_COLUMN_STYLE } from '../../ui/screen/content-width';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT } from '../../ui/tokens/colors';
import { GAP } from '../../ui/tokens/layout';
import { DownloadButton } from './download-button';
import { PlayerText } from './player-text';
import { RepeatOption } from './repeat-option';
import { SeekBar } from './seek-bar';
import { SleepTimerOption } from './sleep-timer-option';
import { SpeedOption } from './speed-option';
import { TrackDetails } from './track-details';
import { TransportControls } from './transport-controls';

const BACKDROP_COLORS = [HIGHLIGHT_GRADIENT[1], HIGHLIGHT_GRADIENT[0]];
/** In a shorter window, the details follow the transport controls, which would otherwise be out of view. */
const MIN_TALL_WINDOW_HEIGHT = 700;

function HeaderActions({ track: { reciterId, surah } }: { track: RecitationTrack }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const ayah = useAtomValue(currentAyahAtom) ?? 1;
  const request = useAtomValue(getDownloadRequestsAtom(reciterId)).find(
    (candidate) => candidate.surah === surah,
  );
  return (
    <>
      {request && <DownloadButton request={request} isOnArtwork />}
      <IconButton
        icon={BookOpenIcon}
        color="onArtwork"
        label={t('player.readAlong')}
        onPress={() => navigate('QuranReader', { surah, ayah }, { pop: true })}
      />
    </>
  );
}

function EmptyPlayer(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('player.title')} />
      <ScreenScrollView>
        <EmptyState
          icon={HeadphonesIcon}
          title={t('player.emptyTitle')}
          message={t('player.emptyMessage')}
          action={{ label: t('player.chooseReciter'), onPress: () => navigation.replace('Reciters') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function PlayerBackdrop(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Gradient colors={BACKDROP_COLORS} offsets={[0, 0.6]} />
      <StarPattern color={colors.onArtworkAccent} opacity={0.06} tileSize={78} />
    </View>
  );
}

function PlaybackError(): ReactNode {
  const { t } = useLocale();
  const error = useAtomValue(playbackErrorAtom);
  if (error === null) return null;
  return (
    <Text role="alert" aria-live="polite" color="onArtworkAccent" align="center">
      {t(`recitation.errors.${error}`)}
    </Text>
  );
}

/** The verse gives up height, so that the controls and the error are in view without scrolling. */
function PlayerBody({ track }: { track: RecitationTrack }): ReactNode {
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [controlsHeight, setControlsHeight] = useState(0);
  return (
    <ScreenScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={CONTENT_COLUMN_STYLE}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <PlayerText surah={track.surah} availableHeight={viewportHeight - controlsHeight - 2 * GAP} />
      <View style={styles.controls} onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}>
        {isTallWindow && <TrackDetails track={track} />}
        <PlaybackError />
        <SeekBar durationMs={track.durationMs} />
        <TransportControls />
      </View>
      {!isTallWindow && <TrackDetails track={track} />}
      <View style={styles.options}>
        <SpeedOption />
        <RepeatOption surah={track.surah} />
        <SleepTimerOption />
      </View>
    </ScreenScrollView>
  );
}

export function PlayerScreen(): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const track = useAtomValue(trackAtom);
  if (track === null) return <EmptyPlayer />;

  return (
    <Screen hasArtworkHeader backdrop={<PlayerBackdrop />}>
      <View style={[CONTENT_COLUMN_STYLE, { paddingTop: insets.top }]}>
        <ScreenHeader
          isOnArtwork
          title={t('player.title')}
          actionCount={2}
          actions={<HeaderActions track={track} />}
        />
      </View>
      <PlayerBody track={track} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: HIGHLIGHT_GRADIENT[0] },
  controls: { gap: GAP },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
