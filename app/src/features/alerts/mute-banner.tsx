import { useSetAtom } from 'jotai/react';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import type { ReactNode } from 'react';

import { unmuteAdhanAtom } from '../../state/adhan/adhan-mute';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { useFormatOccurrence } from './use-format-occurrence';

export function MuteBanner({ muteEnd }: { muteEnd: Date }): ReactNode {
  const { t } = useLocale();
  const formatOccurrence = useFormatOccurrence();
  const unmuteAdhan = useSetAtom(unmuteAdhanAtom);
  return (
    <Banner
      icon={SpeakerSlashIcon}
      title={t('adhan.mute.active')}
      message={t('adhan.mute.end', { time: formatOccurrence(muteEnd) })}
      action={{ label: t('adhan.mute.unmute'), onPress: unmuteAdhan }}
    />
  );
}
