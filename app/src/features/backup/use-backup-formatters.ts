import { secondsInMinute } from 'date-fns/constants';
import { useAtomValue } from 'jotai/react';

import type { BackupError } from '../../domain/backup/backup-error';
import { addCivilDays } from '../../domain/calendar/civil-date';
import { getCivilDate } from '../../domain/calendar/local-time';
import { deviceTimeZoneAtom, nowAtom } from '../../state/core/device';
import { useLocale } from '../../state/settings/locale';

interface BackupFormatters {
  /** Writes "Today, 4:09 PM" or "2 January 2027, 4:09 PM", by the phone's own clock. */
  formatBackupTime: (isoInstant: string) => string;
  formatError: (error: BackupError) => string;
}

export function useBackupFormatters(): BackupFormatters {
  const { t, formatDate, formatTime, formatSpokenDuration } = useLocale();
  const timeZone = useAtomValue(deviceTimeZoneAtom);
  const today = getCivilDate(useAtomValue(nowAtom), timeZone);
  const relativeDates = { [today]: t('calendar.today'), [addCivilDays(today, -1)]: t('calendar.yesterday') };
  return {
    formatBackupTime(isoInstant) {
      const instant = new Date(isoInstant);
      const date = getCivilDate(instant, timeZone);
      return t('backup.dateAndTime', {
        date: relativeDates[date] ?? formatDate(date),
        time: formatTime(instant, timeZone),
      });
    },
    formatError: ({ code, retryAfterSeconds }) =>
      t(`backup.errors.${code}`, {
        duration: formatSpokenDuration(Math.ceil(retryAfterSeconds / secondsInMinute)),
      }),
  };
}
