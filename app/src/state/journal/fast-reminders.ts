import { addMinutes } from 'date-fns/addMinutes';
import { atom } from 'jotai/vanilla';

import { DEFAULT_TONE_ID } from '../../domain/alerts/tones';
import { addCivilDays } from '../../domain/calendar/civil-date';
import { findFastReminder } from '../../domain/journal/fast-rules';
import { setMembership } from '../../domain/journal/journal-day';
import type { FastReminder } from '../../domain/journal/journal-settings';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { getOccasionDay } from '../../domain/ramadan/occasions';
import { requestNotificationPermissionAtom } from '../alerts/alert-permissions';
import { createToneChannel } from '../alerts/tone-channel';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { localeAtom } from '../settings/locale';
import { journalSettingsAtom, updateJournalSettingsAtom } from './journal-settings';
import { isLoggingOfferedAtom } from './prayer-log';

/** After the Maghrib prayer, and before the Isha adhan, whose sound a notification would stop. */
const MINUTES_AFTER_MAGHRIB = 25;

export const fastRemindersAtom = atom((get) => get(journalSettingsAtom).fastReminders);

export const setFastReminderAtom = atom(null, (get, set, reminder: FastReminder, isEnabled: boolean) => {
  set(updateJournalSettingsAtom, {
    fastReminders: setMembership(get(fastRemindersAtom), reminder, isEnabled),
  });
  if (isEnabled) void set(requestNotificationPermissionAtom);
});

/** At most one reminder an evening, and none while the journal is off or paused. */
export const fastReminderSeriesAtom = atom((get): AlertSeries[] => {
  const reminders = get(fastRemindersAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  if (calculateTimes === null || !get(isLoggingOfferedAtom)) return [];
  const hijriCalendar = get(hijriCalendarAtom);
  const { t } = get(localeAtom);
  return reminders.map((reminder) => ({
    key: `fast-${reminder}`,
    kind: 'reminder',
    label: t('journal.fasts.reminderLabel'),
    recurrence: {
      type: 'solar',
      getTime: (date) =>
        findFastReminder(addCivilDays(date, 1), reminders, hijriCalendar) === reminder
          ? addMinutes(calculateTimes(date).maghrib, MINUTES_AFTER_MAGHRIB)
          : null,
    },
    createContent(_time, date) {
      const occasion = getOccasionDay(addCivilDays(date, 1), hijriCalendar);
      const isExpected = occasion?.name === reminder && occasion.isExpected;
      const title = t(`journal.fasts.reminderTitles.${reminder}`);
      return {
        title: isExpected ? t('occasions.expectedName', { name: title }) : title,
        body: t(isExpected ? 'occasions.checkAnnouncement' : 'journal.fasts.reminderBody'),
        link: 'journal/fasts',
        channel: createToneChannel(t, DEFAULT_TONE_ID),
      };
    },
  }));
});
