import { useAtomValue, useSetAtom } from 'jotai/react';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getCivilDate } from '../../domain/calendar/local-time';
import type { NotificationPlan } from '../../domain/notifications/plan-notifications';
import { useRootNavigation } from '../../routes/root-routes';
import { alertPermissionsAtom } from '../../state/alerts/alert-permissions';
import { alertProblemAtom, nextAlertAtom } from '../../state/alerts/alert-status';
import { sendTestAlertAtom } from '../../state/alerts/test-alert';
import { locationAtom } from '../../state/location/location';
import { appliedPlanAtom } from '../../state/notifications/notification-plan';
import { timeZoneAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Button, type ButtonProps } from '../../ui/controls/button';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { LocationBanner } from './location-banner';
import { MuteBanner } from './mute-banner';
import { PhoneChecks } from './phone-checks';
import { useFixAlertProblem } from './use-fix-alert-problem';
import { useFormatOccurrence } from './use-format-occurrence';

interface SummaryCardProps {
  icon: IconComponent;
  caption?: string;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

function SummaryCard({ icon, caption, title, message, action }: SummaryCardProps): ReactNode {
  return (
    <>
      <HighlightCard accessible style={styles.summary}>
        <Icon icon={icon} size={32} weight="duotone" color="onArtworkAccent" />
        {caption !== undefined && (
          <Text variant="caption" color="onArtworkAccent" align="center">
            {caption}
          </Text>
        )}
        <Text variant="heading" color="onArtwork" align="center">
          {title}
        </Text>
        <Text color="onArtworkSecondary" align="center">
          {message}
        </Text>
      </HighlightCard>
      {action && <Button variant="secondary" {...action} />}
    </>
  );
}

function StatusSummary(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const fixProblem = useFixAlertProblem();
  const formatOccurrence = useFormatOccurrence();
  const problem = useAtomValue(alertProblemAtom);
  const hasLocation = useAtomValue(locationAtom) !== null;
  const nextAlert = useAtomValue(nextAlertAtom);

  if (problem === 'schedulingFailed' || problem === 'pausedForTravel') {
    return (
      <SummaryCard
        icon={BellSlashIcon}
        title={t(`alerts.problems.${problem}.title`)}
        message={t(`alerts.problems.${problem}.message`)}
        action={{
          label: t(`alerts.problems.${problem}.action`),
          onPress: () => fixProblem(problem),
        }}
      />
    );
  }
  if (problem === 'denied' || problem === 'requestable' || problem === 'soundBlocked') {
    return (
      <SummaryCard
        icon={BellSlashIcon}
        title={t(`alerts.problems.${problem}.title`)}
        message={t('alerts.status.fixHint')}
      />
    );
  }
  if (!hasLocation) return <LocationBanner />;
  if (nextAlert === null) {
    return (
      <SummaryCard
        icon={BellSlashIcon}
        title={t('alerts.noneTitle')}
        message={t('alerts.noneMessage')}
        action={{
          label: t('alerts.status.turnOnAdhan'),
          onPress: () => navigation.navigate('AdhanSettings', undefined, { pop: true }),
        }}
      />
    );
  }
  return (
    <SummaryCard
      icon={BellRingingIcon}
      caption={t('alerts.status.nextAlert')}
      title={nextAlert.series.label}
      message={formatOccurrence(nextAlert.time, nextAlert.series.recurrence.type)}
    />
  );
}

function ScheduleEnd({ plan: { scheduledUntil, lastAdhanTime } }: { plan: NotificationPlan }): ReactNode {
  const { t, formatWeekdayAndDate } = useLocale();
  const timeZone = useAtomValue(timeZoneAtom);
  const endDate = scheduledUntil && getCivilDate(scheduledUntil, timeZone);
  const lastAdhanDate = lastAdhanTime && getCivilDate(lastAdhanTime, timeZone);
  return (
    <ListSection footer={endDate ? t('alerts.status.scheduleHint') : undefined}>
      <ListRow
        icon={CalendarCheckIcon}
        title={t('alerts.status.scheduledUntil')}
        subtitle={endDate ? formatWeekdayAndDate(endDate) : t('alerts.status.noEnd')}
      />
      {endDate !== null && lastAdhanDate !== null && lastAdhanDate > endDate && (
        <ListRow
          icon={SpeakerHighIcon}
          title={t('alerts.status.adhanScheduledUntil')}
          subtitle={formatWeekdayAndDate(lastAdhanDate)}
        />
      )}
    </ListSection>
  );
}

export function AlertStatusScreen(): ReactNode {
  const { t } = useLocale();
  const permissions = useAtomValue(alertPermissionsAtom);
  const plan = useAtomValue(appliedPlanAtom);
  const hasNextAlert = useAtomValue(nextAlertAtom) !== null;
  const sendTestAlert = useSetAtom(sendTestAlertAtom);
  return (
    <Screen>
      <ScreenHeader title={t('alerts.status.title')} />
      <ScreenScrollView>
        <StatusSummary />
        <MuteBanner />
        {permissions && <PhoneChecks permissions={permissions} />}
        {plan && hasNextAlert && <ScheduleEnd plan={plan} />}
      </ScreenScrollView>
      {permissions?.notifications === 'granted' && (
        <ScreenFooter>
          <Button label={t('alerts.test.send')} onPress={() => void sendTestAlert()} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: 2, paddingVertical: 22 } });
