import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { useMadhabOptions } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../../state/settings/settings';
import { SegmentedControl } from '../../ui/controls/segmented-control';

export function MadhabControl({ date }: { date: CivilDate }): ReactNode {
  const { t } = useLocale();
  const settings = useAtomValue(prayerSettingsAtom);
  const updateSettings = useSetAtom(updatePrayerSettingsAtom);
  return (
    <SegmentedControl
      label={t('settings.calculation.madhab')}
      options={useMadhabOptions(date)}
      value={settings.madhab}
      onChange={(madhab) => updateSettings({ madhab })}
    />
  );
}
