import { createReminder } from './default-reminders';
import { validateReminder, type Reminder } from './reminder';

const VALID_REMINDER = { ...createReminder('id', { kind: 'custom' }, 0), name: 'Read Al-Kahf' };

it.each<[string, Partial<Reminder>, object]>([
  ['accepts a named custom reminder', {}, {}],
  ['accepts an empty name when the target has one', { name: '', target: { kind: 'salawat' } }, {}],
  ['rejects a custom name of spaces', { name: '  ' }, { name: 'nameRequired' }],
  ['rejects a name of 61 characters', { name: 'a'.repeat(61) }, { name: 'nameTooLong' }],
  ['rejects an empty list of weekdays', { weekdays: [] }, { weekdays: 'weekdayRequired' }],
  [
    'rejects a window shorter than the interval',
    { schedule: { type: 'interval', intervalMinutes: 60, startMinute: 480, endMinute: 510 } },
    { schedule: 'windowTooShort' },
  ],
  [
    'accepts a window that crosses midnight',
    { schedule: { type: 'interval', intervalMinutes: 60, startMinute: 1320, endMinute: 120 } },
    {},
  ],
])('%s', (_title, changes, expectedErrors) => {
  expect(validateReminder({ ...VALID_REMINDER, ...changes })).toEqual(expectedErrors);
});

it.each([
  ['evening', { type: 'prayer', prayer: 'asr', offsetMinutes: 30 }],
  ['sleep', { type: 'time', minuteOfDay: 22 * 60 + 30 }],
  ['travel', { type: 'time', minuteOfDay: 9 * 60 }],
])('starts a reminder for the category "%s" at a fitting time', (id, expectedSchedule) => {
  expect(createReminder('id', { kind: 'category', id }, 0).schedule).toEqual(expectedSchedule);
});
