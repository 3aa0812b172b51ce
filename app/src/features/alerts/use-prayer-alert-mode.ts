import { useAtomValue } from 'jotai/react';

import type { AdhanMode } from '../../domain/adhan/adhan-settings';
import type { PrayerName } from '../../domain/prayer/prayer-times';
import { mutedPrayersAtom } from '../../state/adhan/adhan-mute';
import { adhanSettingsAtom } from '../../state/adhan/adhan-settings';
import { alertProblemAtom } from '../../state/alerts/alert-status';

/** Returns a function that gives a prayer's mode, unless a mute or a missing permission overrides it. */
export function usePrayerAlertMode(): (prayer: PrayerName) => AdhanMode {
  const settings = useAtomValue(adhanSettingsAtom);
  const problem = useAtomValue(alertProblemAtom);
  const mutedPrayers = useAtomValue(mutedPrayersAtom);
  return (prayer) => {
    const { mode } = settings[prayer];
    if (mode === 'off' || problem === 'denied' || problem === 'requestable') return 'off';
    return mutedPrayers.includes(prayer) ? 'silent' : mode;
  };
}
