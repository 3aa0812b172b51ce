import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import type { PrayerName } from '../../domain/prayer/prayer-times';
import { activeMuteEndAtom } from '../../state/adhan/adhan-mute';
import { adhanSettingsAtom } from '../../state/adhan/adhan-settings';
import { alertProblemAtom } from '../../state/alerts/alert-status';
import { Icon } from '../../ui/icons/icon';
import { ADHAN_MODE_ICONS } from './adhan-mode-picker';

/** Shows what a prayer's alert does at present: its mode, unless a mute or a missing permission overrides it. */
export function PrayerAlertIcon({ prayer }: { prayer: PrayerName }): ReactNode {
  const { mode } = useAtomValue(adhanSettingsAtom)[prayer];
  const problem = useAtomValue(alertProblemAtom);
  const isMuted = useAtomValue(activeMuteEndAtom) !== null;

  if (mode === 'off') return <Icon icon={ADHAN_MODE_ICONS.off} color="textSecondary" />;
  if (problem === 'denied' || problem === 'requestable')
    return <Icon icon={ADHAN_MODE_ICONS.off} color="error" />;
  return <Icon icon={ADHAN_MODE_ICONS[isMuted ? 'silent' : mode]} color="textSecondary" />;
}
