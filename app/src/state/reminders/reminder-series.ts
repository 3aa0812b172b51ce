import { atom, type Getter } from 'jotai/vanilla';

import type { AlertSeries } from '../../domain/notifications/alert-series';
import type { Reminder } from '../../domain/reminders/reminder';
import { getReminderRecurrence } from '../../domain/reminders/reminder-recurrence';
import { createToneChannel } from '../alerts/tone-channel';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { localeAtom } from '../settings/locale';
import { describeTarget } from './reminder-targets';
import { remindersAtom } from './reminders';

/** Returns null for a reminder that is off, has a deleted target, or needs a location. Its key is `reminder.id`. */
export function createReminderSeries(get: Getter, reminder: Reminder): AlertSeries | null {
  if (!reminder.isEnabled) return null;
  const description = describeTarget(get, reminder.target);
  const recurrence = getReminderRecurrence(reminder, get(prayerCalculatorAtom));
  if (description === null || recurrence === null) return null;

  const isAlarm = reminder.schedule.type === 'night';
  const title = reminder.name || description.title;
  const channel = createToneChannel(get(localeAtom).t, reminder.soundId, isAlarm ? 'alarm' : 'notification');
  return {
    key: reminder.id,
    kind: isAlarm ? 'alarm' : 'reminder',
    label: title,
    recurrence,
    createContent: () => ({ ...description, title, channel }),
  };
}

export const reminderSeriesAtom = atom((get) =>
  get(remindersAtom).flatMap((reminder) => createReminderSeries(get, reminder) ?? []),
);
