import { useAtomValue, useSetAtom } from 'jotai/react';
import { StopCircleIcon } from 'phosphor-react-native/src/icons/StopCircle';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { adhanNameFormatterAtom, playingAdhanAtom } from '../../state/adhan/adhan-playback';
import { stopSoundAtom } from '../../state/player/sound';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { BottomDock } from '../../ui/screen/bottom-dock';
import { PlaybackBar } from '../../ui/surfaces/playback-bar';

/** The playing adhan and its Stop button. Renders nothing while none plays. */
export function AdhanBar(): ReactNode {
  const { t, formatDetails } = useLocale();
  const { navigate } = useRootNavigation();
  const stopSound = useSetAtom(stopSoundAtom);
  const adhan = useAtomValue(playingAdhanAtom);
  const formatAdhanName = useAtomValue(adhanNameFormatterAtom);
  if (adhan === null) return null;

  const { prayer, time } = adhan;
  const title = t('adhan.label', { prayer: formatAdhanName(adhan) });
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

/** Keeps AdhanBar below the screen of `routeName`. The tabs and the adhan screen have their own Stop button. */
export function AdhanDock({
  routeName,
  children,
}: {
  routeName: string | undefined;
  children: ReactNode;
}): ReactNode {
  const isVisible = useAtomValue(playingAdhanAtom) !== null && routeName !== 'Tabs' && routeName !== 'Adhan';
  return <BottomDock content={isVisible ? <AdhanBar /> : null}>{children}</BottomDock>;
}
