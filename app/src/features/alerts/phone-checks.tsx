import { useAtomValue } from 'jotai/react';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BatteryHighIcon } from 'phosphor-react-native/src/icons/BatteryHigh';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlertPermissions } from '../../domain/alerts/alert-permissions';
import { alertProblemAtom, type AlertProblem } from '../../state/alerts/alert-status';
import { useServices } from '../../state/core/services';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { GAP, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { useFixAlertProblem } from './use-fix-alert-problem';

interface CheckFailure {
  message: string;
  actionLabel: string;
  onFix: () => void;
}

interface CheckRowProps {
  icon: IconComponent;
  title: string;
  successText: string;
  failure: CheckFailure | null;
}

function CheckRow({ icon, title, successText, failure }: CheckRowProps): ReactNode {
  const statusIcon = (
    <Icon
      icon={failure ? WarningCircleIcon : CheckCircleIcon}
      size={24}
      weight="fill"
      color={failure ? 'accentText' : 'primary'}
    />
  );
  return (
    <View>
      <ListRow icon={icon} title={title} subtitle={failure?.message ?? successText} trailing={statusIcon} />
      {failure && (
        <Button
          variant="secondary"
          label={failure.actionLabel}
          onPress={failure.onFix}
          style={styles.fixButton}
        />
      )}
    </View>
  );
}

/** The system settings that affect alerts, each with its fix. */
export function PhoneChecks({ permissions }: { permissions: AlertPermissions }): ReactNode {
  const { t } = useLocale();
  const { notifications, systemLinks } = useServices();
  const currentProblem = useAtomValue(alertProblemAtom);
  const fixProblem = useFixAlertProblem();
  const failsSoundCheck = !permissions.allowsSound || currentProblem === 'soundBlocked';
  const isAndroid = notifications.platform === 'android';

  const describeProblem = (problem: AlertProblem): CheckFailure => ({
    message: t(`alerts.problems.${problem}.message`),
    actionLabel: t(`alerts.problems.${problem}.action`),
    onFix: () => fixProblem(problem),
  });
  const batteryFailure: CheckFailure = {
    message: t('alerts.status.batteryRestricted'),
    actionLabel: t('common.openSettings'),
    onFix: () => void systemLinks.openAppSettings(),
  };

  return (
    <ListSection
      title={t('alerts.status.phoneSettings')}
      footer={t(`alerts.volumeHints.${notifications.platform}`)}
    >
      <CheckRow
        icon={BellIcon}
        title={t('alerts.status.notifications')}
        successText={t('alerts.status.allowed')}
        failure={permissions.notifications === 'granted' ? null : describeProblem(permissions.notifications)}
      />
      {permissions.notifications === 'granted' && (
        <CheckRow
          icon={SpeakerHighIcon}
          title={t('alerts.status.sounds')}
          successText={t('alerts.status.allowed')}
          failure={failsSoundCheck ? describeProblem('soundBlocked') : null}
        />
      )}
      {isAndroid && (
        <CheckRow
          icon={AlarmIcon}
          title={t('alerts.status.exactAlarms')}
          successText={t('alerts.status.allowed')}
          failure={permissions.allowsExactAlarms ? null : describeProblem('inexactAlarms')}
        />
      )}
      {isAndroid && (
        <CheckRow
          icon={BatteryHighIcon}
          title={t('alerts.status.battery')}
          successText={t('alerts.status.batteryUnrestricted')}
          failure={permissions.isBatteryOptimized ? batteryFailure : null}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  fixButton: { minHeight: MIN_TARGET_SIZE, marginBottom: GAP },
});
