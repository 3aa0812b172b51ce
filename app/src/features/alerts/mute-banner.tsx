import { useAtomValue, useSetAtom } from 'jotai/react';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import type { ReactNode } from 'react';

import { activeMuteEndAtom, unmuteAdhanAtom } from '../../state/adhan/adhan-mute';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { useFormatOccurrence } from './use-format-occurrence';

/** Renders nothing unless the adhan is muted. */
export function MuteBanner(): ReactNode {
  const { t } = useLocale();
  const formatOccurrence = useFormatOccurrence();
  const unmuteAdhan = useSetAtom(unmuteAdhanAtom);
  const muteEnd = useAtomValue(activeMuteEndAtom);
  if (muteEnd === null) return null;
  return (
    <Banner
      icon={SpeakerSlashIcon}
      title={t('adhan.mute.active')}
      message={t('adhan.mute.end', { time: formatOccurrence(muteEnd) })}
      action={{ label: t('adhan.mute.unmute'), onPress: unmuteAdhan }}
    />
  );
}
