import { useAtomValue, useSetAtom } from 'jotai/react';
import { StopCircleIcon } from 'phosphor-react-native/src/icons/StopCircle';
import type { ReactNode } from 'react';

import type { AdhanCall } from '../../domain/adhan/adhan-link';
import { useRootNavigation } from '../../routes/root-routes';
import { playingAdhanAtom } from '../../state/adhan/adhan-playback';
import { stopSoundAtom } from '../../state/player/sound';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { BottomDock } from '../../ui/screen/bottom-dock';
import { PlaybackBar } from '../../ui/surfaces/playback-bar';

function AdhanBar({ prayer, time }: AdhanCall): ReactNode {
  const { t, formatDetails } = useLocale();
  const { navigate } = useRootNavigation();
  const stopSound = useSetAtom(stopSoundAtom);
  const title = t('adhan.label', { prayer: t(`prayer.names.${prayer}`) });
  return (
    <PlaybackBar
      label={formatDetails([title, t('adhan.playing')])}
      title={title}
      subtitle={t('adhan.playing')}
      onPress={() => navigate('Adhan', { prayer, timestamp: String(time.getTime()) })}
      controls={
        <IconButton
          icon={StopCircleIcon}
          size={34}
          weight="fill"
          color="onArtwork"
          label={t('adhan.stop')}
          onPress={stopSound}
        />
      }
    />
  );
}

interface AdhanDockProps {
  /** The adhan screen has its own Stop button. */
  isAdhanScreenOpen: boolean;
  children: ReactNode;
}

/** Keeps a Stop button below every screen while the adhan plays. */
export function AdhanDock({ isAdhanScreenOpen, children }: AdhanDockProps): ReactNode {
  const adhan = useAtomValue(playingAdhanAtom);
  return (
    <BottomDock content={adhan && !isAdhanScreenOpen ? <AdhanBar {...adhan} /> : null}>{children}</BottomDock>
  );
}
