import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import type { ReactNode } from 'react';

import { playbackStatusAtom } from '../../state/recitation/playback';
import { pauseRecitationAtom, playFromReaderAtom } from '../../state/recitation/player-controls';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';

export function ListenButton({ position }: { position: VerseReference }): ReactNode {
  const { t } = useLocale();
  const isPaused = useAtomValue(playbackStatusAtom) === 'paused';
  const playFromReader = useSetAtom(playFromReaderAtom);
  const pauseRecitation = useSetAtom(pauseRecitationAtom);
  return (
    <IconButton
      icon={isPaused ? PlayCircleIcon : PauseCircleIcon}
      size={34}
      weight="fill"
      color="primary"
      label={t(isPaused ? 'quran.reader.listen' : 'player.pauseRecitation')}
      onPress={() => (isPaused ? playFromReader(position) : pauseRecitation())}
    />
  );
}
