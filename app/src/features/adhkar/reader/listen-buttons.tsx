import { useAtomValue } from 'jotai/react';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';

import { getPassage, type ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { getCategoryAdhkarAtom } from '../../../state/adhkar/resolved-adhkar';
import { usePassagePlayback } from '../../../state/adhkar/use-passage-playback';
import { useLocale } from '../../../state/settings/locale';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';

export function ListenButton({ dhikr, name }: { dhikr: ResolvedDhikr; name: string }): ReactNode {
  const { t } = useLocale();
  const { isPlaying, togglePlayback } = usePassagePlayback(`dhikr:${dhikr.id}`, [dhikr]);
  return (
    <IconButton
      icon={isPlaying ? PauseIcon : PlayIcon}
      size={18}
      weight="fill"
      color="primary"
      label={isPlaying ? t('player.pause') : t('adhkar.reader.listenLabel', { name })}
      onPress={togglePlayback}
    />
  );
}

/** Plays the whole ruqyah from the Quran, in the user's order. */
export function RuqyahListenButton(): ReactNode {
  const { t } = useLocale();
  const adhkar = useAtomValue(getCategoryAdhkarAtom('ruqyah-quran'));
  const { isPlaying, togglePlayback } = usePassagePlayback('ruqyah', adhkar);
  return (
    <Button
      variant="secondary"
      icon={isPlaying ? PauseIcon : PlayIcon}
      label={t(isPlaying ? 'player.pause' : 'adhkar.reader.listenToAll')}
      isDisabled={!adhkar.some(getPassage)}
      onPress={togglePlayback}
    />
  );
}
