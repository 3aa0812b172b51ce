import { useAtomValue, useSetAtom } from 'jotai/react';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { formatSequenceStep } from '../../state/recitation/format-sequence';
import { formatSurahTitle } from '../../state/recitation/format-surah-title';
import {
  playbackErrorAtom,
  playbackStatusAtom,
  positionSecondsAtom,
  sequenceAtom,
  trackAtom,
} from '../../state/recitation/playback';
import { closePlayerAtom, playNextSurahAtom } from '../../state/recitation/player-controls';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { PlaybackBar } from '../../ui/surfaces/playback-bar';
import { PlayButton } from './play-button';

function PositionLine({ durationMs }: { durationMs: number }): ReactNode {
  const { t } = useLocale();
  const positionSeconds = useAtomValue(positionSecondsAtom);
  return (
    <ProgressBar
      label={t('player.position')}
      progress={(positionSeconds * 1000) / durationMs}
      height={3}
      color="onArtworkAccent"
      trackColor="artworkOverlay"
    />
  );
}

export function MiniPlayer(): ReactNode {
  const locale = useLocale();
  const { t, localize, formatDetails } = locale;
  const { navigate } = useRootNavigation();
  const track = useAtomValue(trackAtom);
  const state = useAtomValue(playbackStatusAtom);
  const error = useAtomValue(playbackErrorAtom);
  const sequence = useAtomValue(sequenceAtom);
  const playNextSurah = useSetAtom(playNextSurahAtom);
  const closePlayer = useSetAtom(closePlayerAtom);
  if (track === null) return null;

  const title = formatSurahTitle(track.surah, locale);
  const description = sequence ? formatSequenceStep(sequence, locale) : localize(track.reciterName);
  const subtitle = error ? t(`recitation.errors.${error}`) : description;
  return (
    <PlaybackBar
      label={t('player.open', { details: formatDetails([title, subtitle]) })}
      title={title}
      subtitle={subtitle}
      hasError={error !== null}
      onPress={() => navigate('Player', undefined, { pop: true })}
      progress={error === null && track.durationMs > 0 && <PositionLine durationMs={track.durationMs} />}
      controls={
        <>
          <PlayButton />
          {state === 'paused' || sequence ? (
            <IconButton
              icon={XIcon}
              size={22}
              color="onArtwork"
              label={t('player.close')}
              onPress={closePlayer}
            />
          ) : (
            <IconButton
              icon={SkipForwardIcon}
              size={22}
              weight="fill"
              color="onArtwork"
              label={t('player.next')}
              isRepeatable
              onPress={playNextSurah}
            />
          )}
        </>
      }
    />
  );
}
