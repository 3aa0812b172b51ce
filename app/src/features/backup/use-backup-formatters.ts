import { secondsInMinute } from 'date-fns/constants';
import { useAtomValue } from 'jotai/react';

import type { BackupError } from '../../domain/backup/backup-error';
import { addCivilDays } from '../../domain/calendar/civil-date';
import { getCivilDate } from '../../domain/calendar/local-time';
import { deviceTimeZoneAtom, nowAtom } from '../../state/core/device';
import { useLocale } from '../../state/settings/locale';
import { definitionFinderAtom } from '../../state/storage/stored-definitions';

const ZERO_WIDTH_SPACE = '\u200b';

interface BackupFormatters {
  /** Writes "Today" or "2 January 2027", and "4:09 PM", by the phone's own clock. */
  formatBackupTimeParts: (isoInstant: string) => { date: string; time: string };
  formatBackupTime: (isoInstant: string) => string;
  /** Lets a long address wrap before its "@" instead of inside a name. */
  formatEmail: (email: string) => string;
  /** Names the kinds of data at storage keys. */
  formatDataNames: (keys: string[]) => string;
  formatError: (error: BackupError) => string;
}

export function useBackupFormatters(): BackupFormatters {
  const { t, formatDate, formatDetails, formatTime, formatSpokenDuration } = useLocale();
  const findDefinition = useAtomValue(definitionFinderAtom);
  const timeZone = useAtomValue(deviceTimeZoneAtom);
  const today = getCivilDate(useAtomValue(nowAtom), timeZone);
  const relativeDates = { [today]: t('calendar.today'), [addCivilDays(today, -1)]: t('calendar.yesterday') };

  const formatBackupTimeParts: BackupFormatters['formatBackupTimeParts'] = (isoInstant) => {
    const instant = new Date(isoInstant);
    const date = getCivilDate(instant, timeZone);
    return { date: relativeDates[date] ?? formatDate(date), time: formatTime(instant, timeZone) };
  };

  const formatDataNames = (keys: string[]): string => {
    const names = keys.map(
      (key) => findDefinition(key)?.summary?.getLabel(t) ?? t('backup.summary.settings'),
    );
    return formatDetails([...new Set(names)]);
  };

  return {
    formatBackupTimeParts,
    formatDataNames,
    formatBackupTime: (isoInstant) => t('backup.dateAndTime', formatBackupTimeParts(isoInstant)),
    formatEmail: (email) => email.replace('@', `${ZERO_WIDTH_SPACE}@`),
    formatError: ({ code, retryAfterSeconds, definitionKey = '' }) =>
      t(`backup.errors.${code}`, {
        duration: formatSpokenDuration(Math.ceil(retryAfterSeconds / secondsInMinute)),
        name: formatDataNames([definitionKey]),
      }),
  };
}
