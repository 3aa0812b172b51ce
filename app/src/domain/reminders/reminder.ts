import { minutesInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { REMINDER_SOUND_IDS } from '../alerts/tones';
import { minuteOfDaySchema } from '../calendar/minute-of-day-schema';
import { PRAYER_TIME_NAMES } from '../prayer/prayer-times';
import { integerSchema, limitCodePoints } from '../storage/primitive-schemas';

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
const offsetMinutesSchema = v.pipe(
  integerSchema,
  v.minValue(-MAX_REMINDER_OFFSET_MINUTES),
  v.maxValue(MAX_REMINDER_OFFSET_MINUTES),
);

const targetSchema = v.variant('kind', [
  v.object({ kind: v.picklist(ITEM_KINDS), id: v.pipe(v.string(), v.nonEmpty()) }),
  v.object({ kind: v.picklist([...PHRASE_KINDS, ...NIGHT_TIME_NAMES, 'kahf', 'custom']) }),
]);

const scheduleSchema = v.variant('type', [
  v.object({ type: v.literal('time'), minuteOfDay: minuteOfDaySchema }),
  v.object({
    type: v.literal('interval'),
    intervalMinutes: v.picklist(INTERVAL_MINUTES_OPTIONS),
    startMinute: minuteOfDaySchema,
    /** Inclusive. A value below `startMinute` is on the following day. */
    endMinute: minuteOfDaySchema,
  }),
  v.object({
    type: v.literal('prayer'),
    prayer: v.picklist(PRAYER_TIME_NAMES),
    offsetMinutes: offsetMinutesSchema,
  }),
  v.object({
    type: v.literal('night'),
    nightTime: v.picklist(NIGHT_TIME_NAMES),
    leadMinutes: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_REMINDER_OFFSET_MINUTES)),
  }),
]);

export const reminderSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  /** Empty to use the name of `target` in the current language. */
  name: v.pipe(v.string(), limitCodePoints(MAX_REMINDER_NAME_LENGTH)),
  target: targetSchema,
  schedule: scheduleSchema,
  /** 0 is Sunday. A night belongs to the weekday of the Maghrib that starts it. */
  weekdays: v.pipe(
    v.array(v.pipe(integerSchema, v.minValue(0), v.maxValue(6))),
    v.nonEmpty(),
    v.check((weekdays) => new Set(weekdays).size === weekdays.length),
  ),
  soundId: v.picklist(REMINDER_SOUND_IDS),
  isEnabled: v.boolean(),
  /** Epoch milliseconds; orders the user's reminders. */
  createdAt: v.pipe(integerSchema, v.minValue(0)),
});

export type Reminder = v.InferOutput<typeof reminderSchema>;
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
  if (!v.is(reminderSchema.entries.name, name.trim())) errors.name = 'nameTooLong';
  if (schedule.type === 'interval' && getWindowMinutes(schedule) < schedule.intervalMinutes)
    errors.schedule = 'windowTooShort';
  if (!v.is(reminderSchema.entries.weekdays, weekdays)) errors.weekdays = 'weekdayRequired';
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
