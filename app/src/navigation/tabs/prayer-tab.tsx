import type { ReactNode } from 'react';

import { AlertProblemLine } from '../../features/alerts/alert-problem-line';
import { PrayerAlertFooter } from '../../features/alerts/prayer-alert-footer';
import { PrayerAlertIcon } from '../../features/alerts/prayer-alert-icon';
import { PrayerAlertSettings } from '../../features/alerts/prayer-alert-settings';
import { usePrayerAlertMode } from '../../features/alerts/use-prayer-alert-mode';
import { LocationGate } from '../../features/location/location-gate';
import { IqamahEditor } from '../../features/mosque/iqamah-editor';
import { PrayerScreen } from '../../features/prayer/prayer-screen';
import { useLocale } from '../../state/settings/locale';
import { TabHeader } from '../../ui/screen/screen-header';

export function PrayerTab(): ReactNode {
  const { t } = useLocale();
  const getAlertMode = usePrayerAlertMode();
  return (
    <LocationGate header={<TabHeader title={t('common.tabs.Prayer')} />}>
      {(schedule) => (
        <PrayerScreen
          schedule={schedule}
          renderAlertIcon={(prayer) => <PrayerAlertIcon prayer={prayer} />}
          getAlertLabel={(prayer) => t('adhan.modeLabel', { mode: t(`adhan.modes.${getAlertMode(prayer)}`) })}
          renderAlertSettings={(prayer) => <PrayerAlertSettings prayer={prayer} />}
          renderIqamahSettings={(prayer, times) => <IqamahEditor prayer={prayer} times={times} />}
          notice={<AlertProblemLine />}
          footer={<PrayerAlertFooter />}
        />
      )}
    </LocationGate>
  );
}
