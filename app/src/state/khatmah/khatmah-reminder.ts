import { atom } from 'jotai/vanilla';

import { dailyReminderSchema } from '../alerts/daily-reminder';
import { createStoredAtom } from '../storage/stored-atoms';
import { khatmahProgressAtom } from './khatmah';

export const khatmahReminderAtom = createStoredAtom({
  key: 'khatmahReminder',
  version: 1,
  schema: dailyReminderSchema,
  defaultValue: { isEnabled: false, minuteOfDay: 20 * 60 },
  isBackedUp: true,
});

/** The time of the daily reminder, or null unless it is enabled and a plan is in progress. */
export const khatmahReminderMinuteAtom = atom((get): number | null => {
  const { isEnabled, minuteOfDay } = get(khatmahReminderAtom);
  return isEnabled && get(khatmahProgressAtom)?.isComplete === false ? minuteOfDay : null;
});
