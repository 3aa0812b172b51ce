import { useAtomValue, useSetAtom } from 'jotai/react';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';

import { getCivilDate } from '../../domain/calendar/local-time';
import { useRootNavigation } from '../../routes/root-routes';
import { activeMuteEndAtom } from '../../state/adhan/adhan-mute';
import { adhanSettingsAtom } from '../../state/adhan/adhan-settings';
import { alertProblemAtom, fixAlertProblemAtom } from '../../state/alerts/alert-status';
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
  isError?: boolean;
  onPress: () => void;
}

function FooterLink({ icon, text, isError, onPress }: FooterLinkProps): ReactNode {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const color = isError ? 'error' : 'textSecondary';
  return (
    <Touchable onPress={onPress} style={[styles.link, isError && styles.error]}>
      {!hasLargeText && <Icon icon={icon} size={18} weight="fill" color={isError ? 'error' : 'primary'} />}
      <Text variant="caption" weight={isError ? 'medium' : 'regular'} color={color} style={styles.text}>
        {text}
      </Text>
      <Icon icon={CaretRightIcon} size={12} color={color} isDirectional />
    </Touchable>
  );
}

/** Says on the Prayer tab until when the adhan is scheduled, or why it will not sound. */
export function PrayerAlertFooter(): ReactNode {
  const { t, formatDayAndMonth, formatDetails } = useLocale();
  const navigation = useRootNavigation();
  const problem = useAtomValue(alertProblemAtom);
  const fixProblem = useSetAtom(fixAlertProblemAtom);
  const isMuted = useAtomValue(activeMuteEndAtom) !== null;
  const lastAdhanTime = useAtomValue(appliedPlanAtom)?.lastAdhanTime;
  const timeZone = useAtomValue(timeZoneAtom);
  const hasAdhan = Object.values(useAtomValue(adhanSettingsAtom)).some(({ mode }) => mode !== 'off');
  const openSettings = (): void => navigation.navigate('AdhanSettings');

  if (!hasAdhan) return <FooterLink icon={BellSlashIcon} text={t('adhan.allOff')} onPress={openSettings} />;
  if (problem !== null) {
    const text = formatDetails([
      t(`alerts.problems.${problem}.title`),
      t(`alerts.problems.${problem}.action`),
    ]);
    return (
      <FooterLink isError icon={WarningCircleIcon} text={text} onPress={() => void fixProblem(problem)} />
    );
  }
  if (isMuted)
    return <FooterLink icon={SpeakerSlashIcon} text={t('adhan.mute.active')} onPress={openSettings} />;
  if (!lastAdhanTime) return null;
  const date = formatDayAndMonth(getCivilDate(lastAdhanTime, timeZone));
  return (
    <FooterLink icon={CheckCircleIcon} text={t('adhan.scheduledUntil', { date })} onPress={openSettings} />
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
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
  error: { backgroundColor: colors.errorContainer },
  text: { flexShrink: 1 },
}));
