import { useAtomValue } from 'jotai/react';

import { listOccurrences, NEXT_OCCURRENCE_DAY_COUNT } from '../../domain/notifications/recurrence';
import type { Reminder } from '../../domain/reminders/reminder';
import { getReminderRecurrence } from '../../domain/reminders/reminder-recurrence';
import { deviceTimeZoneAtom, nowAtom } from '../../state/core/device';
import { prayerScheduleAtom } from '../../state/prayer/prayer-times';
import { timeZoneAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { useFormatOccurrence } from './use-format-occurrence';

/** The function returns when a reminder would next sound, that it needs a location, or null if it has no weekday. */
export function useFormatNextOccurrence(): (reminder: Reminder) => string | null {
  const { t, formatTime } = useLocale();
  const formatOccurrence = useFormatOccurrence();
  const now = useAtomValue(nowAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const deviceTimeZone = useAtomValue(deviceTimeZoneAtom);
  const schedule = useAtomValue(prayerScheduleAtom);

  return (reminder) => {
    const recurrence = getReminderRecurrence(reminder, schedule?.calculateTimes ?? null);
    if (recurrence === null) return t('reminders.needsLocation');

    const range = { now, deviceTimeZone, dayCount: NEXT_OCCURRENCE_DAY_COUNT, maxCount: 1 };
    const [occurrence] = listOccurrences(recurrence, range);
    if (occurrence === undefined) return null;
    const { time, date } = occurrence;
    // The date of the previous prayer is that of the current or coming night, until Fajr.
    const isTonight = reminder.schedule.type === 'night' && date === schedule?.period.previous.date;
    return isTonight
      ? t('alerts.dayAtTime', { day: t('alerts.tonight'), time: formatTime(time, timeZone) })
      : t('alerts.next', { details: formatOccurrence(time, recurrence.type) });
  };
}
