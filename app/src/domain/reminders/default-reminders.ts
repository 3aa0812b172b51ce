import { DEFAULT_TONE_ID, WAKING_TONE_ID } from '../alerts/tones';
import { FRIDAY } from '../calendar/civil-date';
import { ALL_WEEKDAYS } from '../notifications/recurrence';
import type { Reminder, ReminderSchedule, ReminderTarget } from './reminder';

/** The initial value of each schedule type that the form offers. */
export const DEFAULT_SCHEDULES = {
  time: { type: 'time', minuteOfDay: 9 * 60 },
  interval: { type: 'interval', intervalMinutes: 120, startMinute: 8 * 60, endMinute: 22 * 60 },
  prayer: { type: 'prayer', prayer: 'fajr', offsetMinutes: 20 },
} satisfies Record<string, ReminderSchedule>;

const CATEGORY_SCHEDULES = new Map<string, ReminderSchedule>([
  ['morning', DEFAULT_SCHEDULES.prayer],
  ['evening', { type: 'prayer', prayer: 'asr', offsetMinutes: 30 }],
  ['sleep', { type: 'time', minuteOfDay: 22 * 60 + 30 }],
]);

export function getDefaultSchedule(target: ReminderTarget): ReminderSchedule {
  const categorySchedule = target.kind === 'category' ? CATEGORY_SCHEDULES.get(target.id) : undefined;
  return categorySchedule ?? DEFAULT_SCHEDULES.time;
}

export function createReminder(id: string, target: ReminderTarget, createdAt: number): Reminder {
  return {
    id,
    name: '',
    target,
    schedule: getDefaultSchedule(target),
    weekdays: ALL_WEEKDAYS,
    soundId: DEFAULT_TONE_ID,
    isEnabled: true,
    createdAt,
  };
}

function createBuiltInReminder(
  id: string,
  target: ReminderTarget,
  schedule: ReminderSchedule = getDefaultSchedule(target),
): Reminder {
  const soundId = schedule.type === 'night' ? WAKING_TONE_ID : DEFAULT_TONE_ID;
  return { ...createReminder(id, target, 0), schedule, soundId, isEnabled: false };
}

/** Always listed, and off until the user turns them on. A stored reminder with the same `id` replaces one. */
export const BUILT_IN_REMINDERS: Reminder[] = [
  createBuiltInReminder('morning', { kind: 'category', id: 'morning' }),
  createBuiltInReminder('evening', { kind: 'category', id: 'evening' }),
  createBuiltInReminder('sleep', { kind: 'category', id: 'sleep' }),
  createBuiltInReminder('istighfar', { kind: 'istighfar' }, DEFAULT_SCHEDULES.interval),
  createBuiltInReminder('salawat', { kind: 'salawat' }, { type: 'time', minuteOfDay: 11 * 60 }),
  createBuiltInReminder('glorification', { kind: 'glorification' }, DEFAULT_SCHEDULES.time),
  { ...createBuiltInReminder('friday-kahf', { kind: 'kahf' }), weekdays: [FRIDAY] },
  createBuiltInReminder(
    'last-third',
    { kind: 'lastThird' },
    { type: 'night', nightTime: 'lastThird', leadMinutes: 0 },
  ),
  createBuiltInReminder(
    'midnight',
    { kind: 'midnight' },
    { type: 'night', nightTime: 'midnight', leadMinutes: 0 },
  ),
];

export function isBuiltInReminder(id: string): boolean {
  return BUILT_IN_REMINDERS.some((reminder) => reminder.id === id);
}
