import type { ReactNode } from 'react';

import { AdhanScreen } from '../../features/alerts/adhan-screen';
import { AdhanSettingsScreen } from '../../features/alerts/adhan-settings-screen';
import { AlertStatusScreen } from '../../features/alerts/alert-status-screen';
import { ReminderFormScreen } from '../../features/alerts/reminder-form-screen';
import { ReminderTargetScreen } from '../../features/alerts/reminder-target-screen';
import { RemindersScreen } from '../../features/alerts/reminders-screen';
import { LocationGate } from '../../features/location/location-gate';
import { OffsetEditor } from '../../features/prayer/offset-editor';
import type { AlertRoutes } from '../../routes/alert-routes';
import type { RouteProps } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { ScreenHeader } from '../../ui/screen/screen-header';
import type { ScreenDefinitions } from '../screen-definitions';

function AdhanSettingsRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<ScreenHeader title={t('adhan.title')} />}>
      {(schedule) => (
        <AdhanSettingsScreen
          schedule={schedule}
          renderOffsetEditor={(prayer) => (
            <OffsetEditor name={prayer} times={schedule.todayTimes} timeZone={schedule.location.timeZone} />
          )}
        />
      )}
    </LocationGate>
  );
}

function AdhanRoute({ route }: RouteProps<'Adhan'>): ReactNode {
  // The key restarts the screen when the next prayer's notification opens over it.
  return (
    <AdhanScreen
      key={route.params.timestamp}
      linkParameters={route.params}
      fallback={<AdhanSettingsRoute />}
    />
  );
}

function ReminderFormRoute(props: RouteProps<'ReminderForm'>): ReactNode {
  // The key discards the draft when the form opens an existing reminder in its place.
  return <ReminderFormScreen key={props.route.params?.reminderId} {...props} />;
}

export const ALERT_SCREENS: ScreenDefinitions<AlertRoutes> = {
  Reminders: { getComponent: () => RemindersScreen, link: 'reminders' },
  ReminderForm: { getComponent: () => ReminderFormRoute },
  ReminderTarget: { getComponent: () => ReminderTargetScreen },
  AdhanSettings: { getComponent: () => AdhanSettingsRoute, link: 'settings/adhan' },
  Adhan: { getComponent: () => AdhanRoute, link: 'adhan/:prayer/:timestamp' },
  AlertStatus: { getComponent: () => AlertStatusScreen, link: 'alert-status' },
};
