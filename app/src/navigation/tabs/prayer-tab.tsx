import type { ReactNode } from 'react';

import { PrayerAlertFooter } from '../../features/alerts/prayer-alert-footer';
import { PrayerAlertIcon } from '../../features/alerts/prayer-alert-icon';
import { PrayerAlertSettings } from '../../features/alerts/prayer-alert-settings';
import { LocationGate } from '../../features/location/location-gate';
import { PrayerScreen } from '../../features/prayer/prayer-screen';
import { useLocale } from '../../state/settings/locale';
import { TabHeader } from '../../ui/screen/screen-header';

export function PrayerTab(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<TabHeader title={t('common.tabs.Prayer')} />}>
      {(schedule) => (
        <PrayerScreen
          schedule={schedule}
          renderAlertIcon={(prayer) => <PrayerAlertIcon prayer={prayer} />}
          renderAlertSettings={(prayer) => <PrayerAlertSettings prayer={prayer} />}
          footer={<PrayerAlertFooter />}
        />
      )}
    </LocationGate>
  );
}
