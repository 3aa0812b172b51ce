import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { REMINDER_SOUND_IDS } from '../alerts/tones';
import { minuteOfDaySchema } from '../calendar/minute-of-day-schema';
import { PRAYER_TIME_NAMES } from '../prayer/prayer-times';

export const MAX_USER_REMINDER_COUNT = 50;
export const MAX_REMINDER_NAME_LENGTH = 60;
export const MAX_REMINDER_OFFSET_MINUTES = 180;
export const REMINDER_OFFSET_STEP_MINUTES = 5;
export const INTERVAL_MINUTES_OPTIONS = [15, 30, 45, 60, 90, 120, 180, 240, 360];

/** The targets that refer to an item by its ID. */
export const ITEM_KINDS = ['category', 'dhikr', 'tasbih'] as const;
/** The remembrances that have a reminder type of their own. */
export const PHRASE_KINDS = ['istighfar', 'salawat', 'glorification'] as const;
const NIGHT_TIME_NAMES = ['lastThird', 'midnight'] as const;

/** Negative before the prayer. */
const offsetMinutesSchema = z.int().min(-MAX_REMINDER_OFFSET_MINUTES).max(MAX_REMINDER_OFFSET_MINUTES);

const targetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(ITEM_KINDS), id: z.string().min(1) }),
  z.object({ kind: z.enum([...PHRASE_KINDS, ...NIGHT_TIME_NAMES, 'kahf', 'custom']) }),
]);

const scheduleSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('time'), minuteOfDay: minuteOfDaySchema }),
  z.object({
    type: z.literal('interval'),
    intervalMinutes: z.literal(INTERVAL_MINUTES_OPTIONS),
    startMinute: minuteOfDaySchema,
    /** Inclusive. A value below `startMinute` is on the following day. */
    endMinute: minuteOfDaySchema,
  }),
  z.object({
    type: z.literal('prayer'),
    prayer: z.enum(PRAYER_TIME_NAMES),
    offsetMinutes: offsetMinutesSchema,
  }),
  z.object({
    type: z.literal('night'),
    nightTime: z.enum(NIGHT_TIME_NAMES),
    leadMinutes: z.int().min(0).max(MAX_REMINDER_OFFSET_MINUTES),
  }),
]);

export const reminderSchema = z.object({
  id: z.string().min(1),
  /** Empty to use the name of `target` in the current language. */
  name: z.string().max(MAX_REMINDER_NAME_LENGTH),
  target: targetSchema,
  schedule: scheduleSchema,
  /** 0 is Sunday. A night belongs to the weekday of the Maghrib that starts it. */
  weekdays: z
    .array(z.int().min(0).max(6))
    .min(1)
    .refine((weekdays) => new Set(weekdays).size === weekdays.length),
  soundId: z.enum(REMINDER_SOUND_IDS),
  isEnabled: z.boolean(),
  /** Epoch milliseconds; orders the user's reminders. */
  createdAt: z.int().min(0),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ItemKind = (typeof ITEM_KINDS)[number];
export type PhraseKind = (typeof PHRASE_KINDS)[number];
export type ReminderTarget = Reminder['target'];
export type ReminderSchedule = Reminder['schedule'];
export type ScheduleOfType<Type extends ReminderSchedule['type']> = Extract<ReminderSchedule, { type: Type }>;

export interface ReminderErrors {
  name?: 'nameRequired' | 'nameTooLong';
  schedule?: 'windowTooShort';
  weekdays?: 'weekdayRequired';
}

export function getWindowMinutes({ startMinute, endMinute }: ScheduleOfType<'interval'>): number {
  return (endMinute - startMinute + minutesInDay) % minutesInDay;
}

/** Returns the error of each invalid field of the form. */
export function validateReminder({ name, target, schedule, weekdays }: Reminder): ReminderErrors {
  const errors: ReminderErrors = {};
  if (target.kind === 'custom' && name.trim() === '') errors.name = 'nameRequired';
  if (!reminderSchema.shape.name.safeParse(name.trim()).success) errors.name = 'nameTooLong';
  if (schedule.type === 'interval' && getWindowMinutes(schedule) < schedule.intervalMinutes)
    errors.schedule = 'windowTooShort';
  if (!reminderSchema.shape.weekdays.safeParse(weekdays).success) errors.weekdays = 'weekdayRequired';
  return errors;
}

/** Equal for two reminders that would sound together and open the same target. */
function createIdentityKey({ name, target, schedule, weekdays }: Reminder): string {
  const subject = target.kind === 'custom' ? name.trim().toLowerCase() : Object.entries(target).sort();
  return JSON.stringify([subject, Object.entries(schedule).sort(), [...weekdays].sort()]);
}

export function findDuplicateReminder(reminder: Reminder, reminders: Reminder[]): Reminder | undefined {
  const identityKey = createIdentityKey(reminder);
  return reminders.find((other) => other.id !== reminder.id && createIdentityKey(other) === identityKey);
}
