import { useAtomValue } from 'jotai/react';

import { addCivilDays } from '../../domain/calendar/civil-date';
import { getCivilDate } from '../../domain/calendar/local-time';
import type { Recurrence } from '../../domain/notifications/recurrence';
import { deviceTimeZoneAtom, nowAtom } from '../../state/core/device';
import { timeZoneAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';

/** Returns a function that writes "Today at 5:12 PM", "Tomorrow at 5:20 AM" or "15 January at 10:00 AM". */
export function useFormatOccurrence(): (time: Date, recurrenceType?: Recurrence['type']) => string {
  const { t, formatTime, formatDayAndMonth } = useLocale();
  const now = useAtomValue(nowAtom);
  const locationTimeZone = useAtomValue(timeZoneAtom);
  const deviceTimeZone = useAtomValue(deviceTimeZoneAtom);

  return (time, recurrenceType) => {
    const timeZone = recurrenceType === 'clock' ? deviceTimeZone : locationTimeZone;
    const today = getCivilDate(now, timeZone);
    const date = getCivilDate(time, timeZone);
    const relativeDays = { [today]: t('calendar.today'), [addCivilDays(today, 1)]: t('calendar.tomorrow') };
    return t('alerts.dayAtTime', {
      day: relativeDays[date] ?? formatDayAndMonth(date),
      time: formatTime(time, timeZone),
    });
  };
}
