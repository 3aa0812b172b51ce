import { useAtomValue, useSetAtom } from 'jotai/react';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import type { ReactNode } from 'react';

import { hasOffsets } from '../../domain/prayer/prayer-settings';
import { formatOffsets } from '../../state/prayer/format-prayer-settings';
import { resetOffsetsAtom } from '../../state/prayer/offsets';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { Banner } from '../../ui/feedback/banner';

export function OffsetsBanner(): ReactNode {
  const locale = useLocale();
  const settings = useAtomValue(prayerSettingsAtom);
  const resetOffsets = useSetAtom(resetOffsetsAtom);
  if (!hasOffsets(settings)) return null;
  return (
    <Banner
      tone="success"
      icon={SlidersHorizontalIcon}
      title={locale.t('prayer.offset.summary')}
      message={formatOffsets(settings.offsets, locale)}
      action={{ label: locale.t('prayer.offset.reset'), onPress: resetOffsets }}
    />
  );
}
