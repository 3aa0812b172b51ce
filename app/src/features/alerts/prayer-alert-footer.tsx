import { useAtomValue } from 'jotai/react';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import type { ReactNode } from 'react';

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
import { createStylesHook, useTheme } from '../../ui/theme';
import { CONTROL_RADIUS, GAP, MIN_TARGET_SIZE } from '../../ui/tokens/layout';

interface FooterLinkProps {
  icon: IconComponent;
  text: string;
  onPress: () => void;
}

function FooterLink({ icon, text, onPress }: FooterLinkProps): ReactNode {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      {!hasLargeText && <Icon icon={icon} size={18} weight="fill" color="primary" />}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      <Icon icon={CaretRightIcon} size={12} color="textSecondary" isDirectional />
    </Touchable>
  );
}

/** Says on the Prayer tab until when the adhan is scheduled, or that the user has silenced it. */
export function PrayerAlertFooter(): ReactNode {
  const { t, formatDayAndMonth } = useLocale();
  const navigation = useRootNavigation();
  const problem = useAtomValue(alertProblemAtom);
  const isMuted = useAtomValue(activeMuteEndAtom) !== null;
  const lastAdhanTime = useAtomValue(appliedPlanAtom)?.lastAdhanTime;
  const timeZone = useAtomValue(timeZoneAtom);
  const hasAdhan = Object.values(useAtomValue(adhanSettingsAtom)).some(({ mode }) => mode !== 'off');
  const openSettings = (): void => navigation.navigate('AdhanSettings');

  if (!hasAdhan) return <FooterLink icon={BellSlashIcon} text={t('adhan.allOff')} onPress={openSettings} />;
  if (problem !== null) return null;
  if (isMuted)
    return <FooterLink icon={SpeakerSlashIcon} text={t('adhan.mute.active')} onPress={openSettings} />;
  if (!lastAdhanTime) return null;
  const date = formatDayAndMonth(getCivilDate(lastAdhanTime, timeZone));
  return (
    <FooterLink icon={CheckCircleIcon} text={t('adhan.scheduledUntil', { date })} onPress={openSettings} />
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: hasLargeText ? 0 : -6,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
  text: { flexShrink: 1 },
}));
