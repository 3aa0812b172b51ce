import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import type { PrayerName } from '../../domain/prayer/prayer-times';
import { adhanSettingsAtom } from '../../state/adhan/adhan-settings';
import { Icon } from '../../ui/icons/icon';
import { ADHAN_MODE_ICONS } from './adhan-mode-picker';
import { usePrayerAlertMode } from './use-prayer-alert-mode';

/** Shows what a prayer's next alert will do. */
export function PrayerAlertIcon({ prayer }: { prayer: PrayerName }): ReactNode {
  const chosenMode = useAtomValue(adhanSettingsAtom)[prayer].mode;
  const getAlertMode = usePrayerAlertMode();
  const mode = getAlertMode(prayer);
  const isBlocked = mode === 'off' && chosenMode !== 'off';
  return <Icon icon={ADHAN_MODE_ICONS[mode]} color={isBlocked ? 'error' : 'textSecondary'} />;
}
