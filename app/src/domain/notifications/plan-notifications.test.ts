import { startOfMinute } from 'date-fns/startOfMinute';
import fc from 'fast-check';

import { createPrayerCalculator } from '../prayer/calculate-prayer-times';
import { getDefaultPrayerSettings } from '../prayer/prayer-settings';
import { PRAYER_NAMES, PRAYER_TIME_NAMES } from '../prayer/prayer-times';
import { createReminder } from '../reminders/default-reminders';
import { INTERVAL_MINUTES_OPTIONS, type ReminderSchedule } from '../reminders/reminder';
import { getReminderRecurrence } from '../reminders/reminder-recurrence';
import type { AlertSeries } from './alert-series';
import { createChannel, PENDING_LIMITS } from './notification-request';
import { planNotifications } from './plan-notifications';
import { ALL_WEEKDAYS, listOccurrences, type Recurrence } from './recurrence';

const CAIRO = { latitude: 30.06, longitude: 31.25, timeZone: 'Africa/Cairo' };
const LOCATIONS = [
  CAIRO,
  { latitude: 69.65, longitude: 18.96, timeZone: 'Europe/Oslo' },
  { latitude: 1.87, longitude: -157.4, timeZone: 'Pacific/Kiritimati' },
  { latitude: -14.28, longitude: -170.7, timeZone: 'Pacific/Pago_Pago' },
  { latitude: 40.71, longitude: -74, timeZone: 'America/New_York' },
];

const createContent = (title: string) => ({
  title,
  body: '',
  link: '',
  channel: createChannel('', null, 'notification'),
});

function createSeries(key: string, kind: AlertSeries['kind'], recurrence: Recurrence): AlertSeries {
  return { key, kind, label: key, recurrence, createContent: () => createContent(key) };
}

function createPlan({
  location = CAIRO,
  deviceTimeZone = CAIRO.timeZone,
  now = new Date('2027-01-09T14:09:00Z'),
  pendingLimit = PENDING_LIMITS.ios,
  prayers = [...PRAYER_NAMES],
  reminders = [] as { schedule: ReminderSchedule; weekdays: number[] }[],
}) {
  const calculateTimes = createPrayerCalculator(location, getDefaultPrayerSettings(''));
  const adhanSeries = prayers.map((prayer) =>
    createSeries(prayer, 'adhan', { type: 'solar', getTime: (date) => calculateTimes(date)[prayer] }),
  );
  const reminderSeries = reminders.map((fields, index) =>
    createSeries(
      `reminder-${index}`,
      'reminder',
      getReminderRecurrence({ ...createReminder('id', { kind: 'custom' }, 0), ...fields }, calculateTimes)!,
    ),
  );
  const plan = planNotifications({
    seriesList: [...adhanSeries, ...reminderSeries],
    ledger: {},
    finalNotice: createContent('notice'),
    lastAdhanNotice: createContent('last-adhan-notice'),
    silentChannel: createChannel('', null, 'notification'),
    muteEnd: null,
    now,
    pendingLimit,
    deviceTimeZone,
    allowsExactAlarms: true,
  });
  const listTriggers = (key: string) =>
    plan.requests.filter(({ title }) => title === key).map(({ trigger }) => trigger);
  return { ...plan, listTriggers, adhanSeries, now, pendingLimit, deviceTimeZone };
}

describe('any plan', () => {
  const minuteOfDay = fc.integer({ min: 0, max: 1439 });
  const schedule = fc.oneof(
    fc.record({ type: fc.constant('time'), minuteOfDay }),
    fc.record({
      type: fc.constant('interval'),
      intervalMinutes: fc.constantFrom(...INTERVAL_MINUTES_OPTIONS),
      startMinute: minuteOfDay,
      endMinute: minuteOfDay,
    }),
    fc.record({
      type: fc.constant('prayer'),
      prayer: fc.constantFrom(...PRAYER_TIME_NAMES),
      offsetMinutes: fc.integer({ min: -180, max: 180 }),
    }),
  );
  const input = fc.record({
    location: fc.constantFrom(...LOCATIONS),
    deviceTimeZone: fc.constantFrom(...LOCATIONS.map(({ timeZone }) => timeZone)),
    now: fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true }),
    pendingLimit: fc.constantFrom(PENDING_LIMITS.ios, PENDING_LIMITS.android),
    prayers: fc.subarray([...PRAYER_NAMES]),
    reminders: fc.array(
      fc.record({
        schedule,
        weekdays: fc.oneof(fc.constant(ALL_WEEKDAYS), fc.subarray(ALL_WEEKDAYS, { minLength: 1 })),
      }),
      { maxLength: 12 },
    ),
  });
  const plans = fc.sample(input, 60).map(createPlan);

  it('leaves one slot of the limit for a test alert', () => {
    for (const { requests, pendingLimit } of plans) expect(requests.length).toBeLessThan(pendingLimit);
  });

  it('has no past time', () => {
    for (const { requests, now } of plans) {
      expect(requests.filter(({ trigger }) => trigger.type === 'date' && trigger.time <= now)).toEqual([]);
    }
  });

  it('has no duplicate', () => {
    for (const { requests } of plans)
      expect(new Set(requests.map(({ id }) => id)).size).toBe(requests.length);
  });

  it('has every adhan of the next 5 days', () => {
    for (const { adhanSeries, listTriggers, now, deviceTimeZone } of plans) {
      for (const { key, recurrence } of adhanSeries) {
        const times = listOccurrences(recurrence, { now, deviceTimeZone, dayCount: 5, maxCount: 9 }).map(
          ({ time }) => time,
        );
        expect(times.length).toBeGreaterThanOrEqual(4);
        const minutes = listTriggers(key).map(
          (trigger) => trigger.type === 'date' && startOfMinute(trigger.time),
        );
        expect(minutes.slice(0, times.length)).toEqual(times);
      }
    }
  });
});

describe('priorities', () => {
  const createIntervalReminder = (intervalMinutes: number) => ({
    schedule: { type: 'interval', intervalMinutes, startMinute: 480, endMinute: 1320 } as const,
    weekdays: ALL_WEEKDAYS,
  });

  it('gives repeating triggers to the reminder that needs the fewest', () => {
    const plan = createPlan({ reminders: [createIntervalReminder(30), createIntervalReminder(60)] });

    expect(plan.listTriggers('reminder-1').map(({ type }) => type)).toEqual(Array(15).fill('daily'));
    expect(plan.truncatedSeriesKeys).toEqual(['reminder-0']);
  });

  it('keeps the next occurrence of a weekly prayer reminder beside one that is too frequent', () => {
    const fridayReminder = {
      schedule: { type: 'prayer', prayer: 'dhuhr', offsetMinutes: -60 } as const,
      weekdays: [5],
    };

    const plan = createPlan({ reminders: [createIntervalReminder(15), fridayReminder] });

    expect(plan.listTriggers('reminder-1')).toHaveLength(1);
  });

  it('moves the part of an interval after midnight to the next weekday', () => {
    const schedule = { type: 'interval', intervalMinutes: 120, startMinute: 23 * 60, endMinute: 60 } as const;

    const plan = createPlan({ reminders: [{ schedule, weekdays: [6] }] });

    expect(plan.listTriggers('reminder-0')).toEqual([
      { type: 'weekly', weekday: 6, minuteOfDay: 23 * 60 },
      { type: 'weekly', weekday: 0, minuteOfDay: 60 },
    ]);
  });
});

describe('final notice', () => {
  it('comes at 10:20 on the day before the first unscheduled adhan', () => {
    const { listTriggers, lastAdhanTime } = createPlan({});

    expect(lastAdhanTime?.toISOString()).toMatch(/^2027-01-21T15:/);
    expect(listTriggers('notice')).toEqual([{ type: 'date', time: new Date('2027-01-20T10:20:00+02:00') }]);
  });

  it('is absent when every alert repeats', () => {
    const plan = createPlan({
      prayers: [],
      reminders: [{ schedule: { type: 'time', minuteOfDay: 600 }, weekdays: ALL_WEEKDAYS }],
    });

    expect(plan.listTriggers('notice')).toEqual([]);
  });
});
