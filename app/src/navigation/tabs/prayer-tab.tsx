import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { AlertProblemLine } from '../../features/alerts/alert-problem-line';
import { PrayerAlertFooter } from '../../features/alerts/prayer-alert-footer';
import { PrayerAlertIcon } from '../../features/alerts/prayer-alert-icon';
import { PrayerAlertSettings } from '../../features/alerts/prayer-alert-settings';
import { usePrayerAlertMode } from '../../features/alerts/use-prayer-alert-mode';
import { AfterPrayerOffer } from '../../features/journal/after-prayer-offer';
import { LocationGate } from '../../features/location/location-gate';
import { IqamahEditor } from '../../features/mosque/iqamah-editor';
import { PrayerScreen } from '../../features/prayer/prayer-screen';
import { isLoggingOfferedAtom } from '../../state/journal/prayer-log';
import { useLocale } from '../../state/settings/locale';
import { TabHeader } from '../../ui/screen/screen-header';
import { ErrorBoundary } from '../error-boundary';
import { renderLogButton, renderLogChoices } from './journal-slots';

export function PrayerTab(): ReactNode {
  const { t } = useLocale();
  const getAlertMode = usePrayerAlertMode();
  const isLoggingOffered = useAtomValue(isLoggingOfferedAtom);
  return (
    <LocationGate header={<TabHeader title={t('common.tabs.Prayer')} />}>
      {(schedule) => (
        <PrayerScreen
          schedule={schedule}
          renderAlertIcon={(prayer) => <PrayerAlertIcon prayer={prayer} />}
          getAlertLabel={(prayer) => t('adhan.modeLabel', { mode: t(`adhan.modes.${getAlertMode(prayer)}`) })}
          renderAlertSettings={(prayer) => <PrayerAlertSettings prayer={prayer} />}
          renderIqamahSettings={(prayer, times) => <IqamahEditor prayer={prayer} times={times} />}
          renderLogButton={isLoggingOffered ? renderLogButton : undefined}
          renderLogChoices={renderLogChoices}
          adhkarOffer={
            <ErrorBoundary>
              <AfterPrayerOffer />
            </ErrorBoundary>
          }
          notice={<AlertProblemLine />}
          footer={<PrayerAlertFooter />}
        />
      )}
    </LocationGate>
  );
}
