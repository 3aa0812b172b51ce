import { millisecondsInDay } from 'date-fns/constants';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { activeMuteEndAtom } from '../../state/adhan/adhan-mute';
import { alertProblemAtom, nextAlertAtom } from '../../state/alerts/alert-status';
import { sendTestAlertAtom } from '../../state/alerts/test-alert';
import { deviceTimeZoneAtom, nowAtom } from '../../state/core/device';
import { locationAtom } from '../../state/location/location';
import { timeZoneAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { LocationBanner } from './location-banner';
import { MuteBanner } from './mute-banner';
import { PermissionBanner } from './permission-banner';
import { useFormatOccurrence } from './use-format-occurrence';

/** Shows a problem or a mute if there is one, otherwise the next alert. */
export function StatusBanner(): ReactNode {
  const { t, formatTime, formatDetails } = useLocale();
  const formatOccurrence = useFormatOccurrence();
  const now = useAtomValue(nowAtom);
  const problem = useAtomValue(alertProblemAtom);
  const hasLocation = useAtomValue(locationAtom) !== null;
  const muteEnd = useAtomValue(activeMuteEndAtom);
  const nextAlert = useAtomValue(nextAlertAtom);
  const timeZone = useAtomValue(
    nextAlert?.series.recurrence.type === 'clock' ? deviceTimeZoneAtom : timeZoneAtom,
  );
  const sendTestAlert = useSetAtom(sendTestAlertAtom);

  if (problem !== null) return <PermissionBanner />;
  if (!hasLocation) return <LocationBanner />;
  if (muteEnd !== null) return <MuteBanner />;
  if (nextAlert === null) return <Banner title={t('alerts.noneTitle')} message={t('alerts.noneMessage')} />;

  const { series, time } = nextAlert;
  const isWithinDay = time.getTime() - now.getTime() < millisecondsInDay;
  const timeText = isWithinDay ? formatTime(time, timeZone) : formatOccurrence(time, series.recurrence.type);
  return (
    <Banner
      tone="success"
      title={t('alerts.ready')}
      message={t('alerts.next', { details: formatDetails([series.label, timeText]) })}
      action={{ label: t('alerts.test.action'), onPress: () => void sendTestAlert() }}
    />
  );
}
