import * as v from 'valibot';

import { OPTIONAL_PRAYERS } from './journal-day';

/** A day that has several of these is named by the first. */
export const FAST_REMINDERS = ['arafah', 'ashura', 'whiteDays', 'monday', 'thursday'] as const;

export type FastReminder = (typeof FAST_REMINDERS)[number];

export const journalSettingsSchema = v.object({
  isEnabled: v.boolean(),
  /** True once the user has logged a prayer or a fast. Until then Home has no marks. */
  hasLogged: v.boolean(),
  optionalPrayers: v.array(v.picklist(OPTIONAL_PRAYERS)),
  fastReminders: v.array(v.picklist(FAST_REMINDERS)),
});

export type JournalSettings = v.InferOutput<typeof journalSettingsSchema>;

export const DEFAULT_JOURNAL_SETTINGS: JournalSettings = {
  isEnabled: true,
  hasLogged: false,
  optionalPrayers: [],
  fastReminders: [],
};
