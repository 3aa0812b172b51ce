import { useAtomValue, useSetAtom } from 'jotai/react';

import { hasPrayerBegun } from '../../domain/journal/day-counts';
import type { PrayerStatus } from '../../domain/journal/journal-day';
import type { PrayerReference } from '../../domain/notifications/notification-request';
import { getJournalDayAtom } from '../../state/journal/journal-days';
import { latestPrayerAtom, setPrayerStatusAtom } from '../../state/journal/prayer-log';
import { formatSalahNameOnDate } from '../../state/prayer/format-prayer-name';
import { useLocale } from '../../state/settings/locale';

interface PrayerLog {
  prayerName: string;
  status: PrayerStatus | undefined;
  /** Also true for a logged prayer that has not begun at the location that the user has since travelled to. */
  canLog: boolean;
  /** Sets `status`, or removes it if the prayer has it. */
  toggleStatus: (status: PrayerStatus) => void;
}

export function usePrayerLog(reference: PrayerReference): PrayerLog {
  const { t } = useLocale();
  const status = useAtomValue(getJournalDayAtom(reference.date)).prayers[reference.prayer];
  const latestPrayer = useAtomValue(latestPrayerAtom);
  const setStatus = useSetAtom(setPrayerStatusAtom);
  return {
    prayerName: formatSalahNameOnDate(reference.prayer, reference.date, t),
    status,
    canLog: status !== undefined || hasPrayerBegun(reference, latestPrayer),
    toggleStatus: (choice) => setStatus(reference, choice === status ? undefined : choice),
  };
}
