import { useAtomValue } from 'jotai/react';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getCivilDate } from '../../domain/calendar/local-time';
import { useRootNavigation } from '../../routes/root-routes';
import { activeMuteEndAtom } from '../../state/adhan/adhan-mute';
import { adhanSettingsAtom } from '../../state/adhan/adhan-settings';
import { alertProblemAtom } from '../../state/alerts/alert-status';
import { appliedPlanAtom } from '../../state/notifications/notification-plan';
import { timeZoneAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { MuteBanner } from './mute-banner';
import { PermissionBanner } from './permission-banner';

/** Says on the Prayer tab until when the adhan is scheduled, or why it will not sound. */
export function PrayerAlertFooter(): ReactNode {
  const { t, formatDayAndMonth } = useLocale();
  const navigation = useRootNavigation();
  const problem = useAtomValue(alertProblemAtom);
  const muteEnd = useAtomValue(activeMuteEndAtom);
  const lastAdhanTime = useAtomValue(appliedPlanAtom)?.lastAdhanTime;
  const timeZone = useAtomValue(timeZoneAtom);
  const hasAdhan = Object.values(useAtomValue(adhanSettingsAtom)).some(({ mode }) => mode !== 'off');

  const renderLink = (icon: IconComponent, text: string): ReactNode => (
    <Touchable onPress={() => navigation.navigate('AdhanSettings')} style={styles.link}>
      <Icon icon={icon} size={18} weight="fill" color="primary" />
      <Text variant="caption" color="textSecondary" maxScale={1.5} style={styles.text}>
        {text}
      </Text>
      <Icon icon={CaretRightIcon} size={12} color="textSecondary" isDirectional />
    </Touchable>
  );

  if (!hasAdhan) return renderLink(BellSlashIcon, t('adhan.allOff'));
  if (problem !== null) return <PermissionBanner />;
  if (muteEnd !== null) return <MuteBanner muteEnd={muteEnd} />;
  if (!lastAdhanTime) return null;
  return renderLink(
    CheckCircleIcon,
    t('adhan.scheduledUntil', { date: formatDayAndMonth(getCivilDate(lastAdhanTime, timeZone)) }),
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -6,
  },
  text: { flexShrink: 1 },
});
