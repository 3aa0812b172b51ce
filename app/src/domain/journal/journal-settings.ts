import { z } from 'zod';

import { OPTIONAL_PRAYERS } from './journal-day';

/** A day that has several of these is named by the first. */
export const FAST_REMINDERS = ['arafah', 'ashura', 'whiteDays', 'monday', 'thursday'] as const;

export type FastReminder = (typeof FAST_REMINDERS)[number];

export const journalSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** True once the user has logged a prayer or a fast. Until then Home has no marks. */
  hasLogged: z.boolean(),
  optionalPrayers: z.array(z.enum(OPTIONAL_PRAYERS)),
  fastReminders: z.array(z.enum(FAST_REMINDERS)),
});

export type JournalSettings = z.infer<typeof journalSettingsSchema>;

export const DEFAULT_JOURNAL_SETTINGS: JournalSettings = {
  isEnabled: true,
  hasLogged: false,
  optionalPrayers: [],
  fastReminders: [],
};
