import { useAtom, useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  adhanSettingsAtom,
  setAllAdhanModesAtom,
  updateAdhanSettingAtom,
} from '../../state/adhan/adhan-settings';
import {
  requestExactAlarmsAtom,
  requestNotificationPermissionAtom,
} from '../../state/alerts/alert-permissions';
import { alertProblemAtom } from '../../state/alerts/alert-status';
import { useServices } from '../../state/core/services';
import { areDailyAdhkarRemindersEnabledAtom } from '../../state/reminders/reminders';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { AdhanModePicker } from './adhan-mode-picker';
import { NotificationPreview } from './notification-preview';

function StepIntroduction({ title, message }: { title: string; message: string }): ReactNode {
  const { hasLargeText } = useTheme();
  return (
    <>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {!hasLargeText && <NotificationPreview />}
    </>
  );
}

function ExactAlarmsRequest({ onComplete }: { onComplete: () => void }): ReactNode {
  const { t } = useLocale();
  const requestExactAlarms = useSetAtom(requestExactAlarmsAtom);
  return (
    <>
      <ScreenScrollView>
        <StepIntroduction
          title={t('alerts.onboarding.exactTitle')}
          message={t('alerts.onboarding.exactMessage')}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('alerts.onboarding.allowExactAlarms')}
          onPress={() => void requestExactAlarms().finally(onComplete)}
        />
      </ScreenFooter>
    </>
  );
}

function FirstLaunchOptions(): ReactNode {
  const { t } = useLocale();
  const { platform } = useServices().notifications;
  const { mode, soundsWhenSilent } = useAtomValue(adhanSettingsAtom).fajr;
  const updateSetting = useSetAtom(updateAdhanSettingAtom);
  const [areRemindersEnabled, setRemindersEnabled] = useAtom(areDailyAdhkarRemindersEnabledAtom);
  return (
    <ListSection>
      {platform === 'android' && (mode === 'adhan' || mode === 'tone') && (
        <SwitchRow
          title={t('alerts.onboarding.fajrWhenSilent')}
          subtitle={t('adhan.soundsWhenSilentHint')}
          value={soundsWhenSilent}
          onChange={(value) => updateSetting('fajr', { soundsWhenSilent: value })}
        />
      )}
      <SwitchRow
        title={t('alerts.onboarding.adhkarReminders')}
        subtitle={t('alerts.onboarding.adhkarRemindersHint')}
        value={areRemindersEnabled}
        onChange={setRemindersEnabled}
      />
    </ListSection>
  );
}

/** The notifications step of the first launch. On Android it continues with the exact-alarm permission. */
export function NotificationsStep({ onComplete }: { onComplete: () => void }): ReactNode {
  const { t } = useLocale();
  const isRequestable = useAtomValue(alertProblemAtom) === 'requestable';
  const { mode } = useAtomValue(adhanSettingsAtom).fajr;
  const setAllModes = useSetAtom(setAllAdhanModesAtom);
  const requestPermission = useSetAtom(requestNotificationPermissionAtom);
  const [needsExactAlarms, setNeedsExactAlarms] = useState(false);

  const confirmStep = async (): Promise<void> => {
    const { notifications, allowsExactAlarms } = await requestPermission();
    if (notifications === 'granted' && !allowsExactAlarms) setNeedsExactAlarms(true);
    else onComplete();
  };

  if (needsExactAlarms) return <ExactAlarmsRequest onComplete={onComplete} />;
  return (
    <>
      <ScreenScrollView>
        <StepIntroduction title={t('alerts.onboarding.title')} message={t('alerts.onboarding.message')} />
        <AdhanModePicker label={t('alerts.onboarding.mode')} value={mode} onChange={setAllModes} />
        <FirstLaunchOptions />
        <Text variant="caption" color="textSecondary" align="center">
          {t('alerts.onboarding.hint')}
        </Text>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t(isRequestable ? 'alerts.onboarding.allowNotifications' : 'common.continue')}
          onPress={() => void confirmStep()}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: 4, paddingBottom: 4 } });
