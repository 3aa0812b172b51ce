import type { ReactNode } from 'react';

import { LocationGate } from '../../features/location/location-gate';
import { PrayerScreen } from '../../features/prayer/prayer-screen';
import { useLocale } from '../../state/settings/locale';
import { TabHeader } from '../../ui/screen/screen-header';

export function PrayerTab(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<TabHeader title={t('common.tabs.Prayer')} />}>
      {(schedule) => <PrayerScreen schedule={schedule} />}
    </LocationGate>
  );
}
