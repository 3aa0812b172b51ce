import { getAdhanFileNames } from '@remembrance/content/media/adhan-file-names';
import { ADHAN_VOICES } from '@remembrance/content/media/media-manifest';

import { DEFAULT_ADHAN_SETTINGS } from '../../../app/src/domain/adhan/adhan-settings';
import { getToneFileName, TONE_IDS } from '../../../app/src/domain/alerts/tones';
import { FRIDAY } from '../../../app/src/domain/calendar/civil-date';
import { BUILT_IN_REMINDERS, createReminder } from '../../../app/src/domain/reminders/default-reminders';
import type { Reminder } from '../../../app/src/domain/reminders/reminder';

/** The `bundledSounds.fileNames` of a build with every adhan imported. */
export const ALL_SOUND_FILE_NAMES = [
  ...TONE_IDS.map(getToneFileName),
  ...ADHAN_VOICES.flatMap(({ id }) => Object.values(getAdhanFileNames(id))),
];

/** The `storedValues` of a user who has turned off the alert of every prayer. */
export const ADHANS_OFF = {
  adhanSettings: Object.fromEntries(
    Object.entries(DEFAULT_ADHAN_SETTINGS).map(([prayer, setting]) => [prayer, { ...setting, mode: 'off' }]),
  ),
};

/** Returns the `storedValues` of enabled reminders. An ID that is not built in makes a custom reminder. */
export function createStoredReminders(
  fieldsById: Record<string, Partial<Reminder>>,
): Record<string, Reminder> {
  const entries = Object.entries(fieldsById).map(([id, fields], index): [string, Reminder] => {
    const defaults = BUILT_IN_REMINDERS.find((reminder) => reminder.id === id) ?? {
      ...createReminder(id, { kind: 'custom' }, index),
      name: id,
    };
    return [`reminders/${id}`, { ...defaults, isEnabled: true, ...fields }];
  });
  return Object.fromEntries(entries);
}

export const HEAVY_USER_REMINDERS = createStoredReminders({
  morning: { schedule: { type: 'time', minuteOfDay: 6 * 60 + 30 } },
  evening: { schedule: { type: 'time', minuteOfDay: 16 * 60 + 30 } },
  sleep: {},
  istighfar: { schedule: { type: 'interval', intervalMinutes: 60, startMinute: 8 * 60, endMinute: 22 * 60 } },
  'last-third': {},
  kahf: { name: 'Read Al-Kahf', weekdays: [FRIDAY], schedule: { type: 'time', minuteOfDay: 10 * 60 } },
});
