import { millisecondsInDay } from 'date-fns/constants';
import { useAtomValue } from 'jotai/react';

import { getNextOccurrence } from '../../domain/notifications/recurrence';
import type { Reminder } from '../../domain/reminders/reminder';
import { getReminderRecurrence } from '../../domain/reminders/reminder-recurrence';
import { deviceTimeZoneAtom, nowAtom } from '../../state/core/device';
import { prayerCalculatorAtom } from '../../state/prayer/prayer-times';
import { timeZoneAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { useFormatOccurrence } from './use-format-occurrence';

/** Returns when `reminder` would next sound, that it needs a location, or null if it has no weekday. */
export function useNextOccurrenceText(reminder: Reminder): string | null {
  const { t, formatTime } = useLocale();
  const formatOccurrence = useFormatOccurrence();
  const now = useAtomValue(nowAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const deviceTimeZone = useAtomValue(deviceTimeZoneAtom);
  const recurrence = getReminderRecurrence(reminder, useAtomValue(prayerCalculatorAtom));
  if (recurrence === null) return t('reminders.needsLocation');

  const time = getNextOccurrence(recurrence, now, deviceTimeZone);
  if (time === null) return null;
  const isTonight = reminder.schedule.type === 'night' && time.getTime() - now.getTime() < millisecondsInDay;
  return isTonight
    ? t('alerts.dayAtTime', { day: t('alerts.tonight'), time: formatTime(time, timeZone) })
    : t('alerts.next', { details: formatOccurrence(time, recurrence.type) });
}
