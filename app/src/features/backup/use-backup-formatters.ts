import { secondsInMinute } from 'date-fns/constants';
import { useAtomValue } from 'jotai/react';

import type { BackupError } from '../../domain/backup/backup-error';
import { addCivilDays } from '../../domain/calendar/civil-date';
import { getCivilDate } from '../../domain/calendar/local-time';
import { deviceTimeZoneAtom, nowAtom } from '../../state/core/device';
import { useLocale } from '../../state/settings/locale';

const ZERO_WIDTH_SPACE = '\u200b';

interface BackupFormatters {
  /** Writes "Today" or "2 January 2027", and "4:09 PM", by the phone's own clock. */
  formatBackupTimeParts: (isoInstant: string) => { date: string; time: string };
  formatBackupTime: (isoInstant: string) => string;
  /** Lets a long address wrap before its "@" instead of inside a name. */
  formatEmail: (email: string) => string;
  formatError: (error: BackupError) => string;
}

export function useBackupFormatters(): BackupFormatters {
  const { t, formatDate, formatTime, formatSpokenDuration } = useLocale();
  const timeZone = useAtomValue(deviceTimeZoneAtom);
  const today = getCivilDate(useAtomValue(nowAtom), timeZone);
  const relativeDates = { [today]: t('calendar.today'), [addCivilDays(today, -1)]: t('calendar.yesterday') };

  const formatBackupTimeParts: BackupFormatters['formatBackupTimeParts'] = (isoInstant) => {
    const instant = new Date(isoInstant);
    const date = getCivilDate(instant, timeZone);
    return { date: relativeDates[date] ?? formatDate(date), time: formatTime(instant, timeZone) };
  };

  return {
    formatBackupTimeParts,
    formatBackupTime: (isoInstant) => t('backup.dateAndTime', formatBackupTimeParts(isoInstant)),
    formatEmail: (email) => email.replace('@', `${ZERO_WIDTH_SPACE}@`),
    formatError: ({ code, retryAfterSeconds }) =>
      t(`backup.errors.${code}`, {
        duration: formatSpokenDuration(Math.ceil(retryAfterSeconds / secondsInMinute)),
      }),
  };
}
