import { atom, type Atom, type Getter } from 'jotai/vanilla';
import * as v from 'valibot';

import { getWeekday } from '../../domain/calendar/civil-date';
import { getCivilDate, getMinuteOfDay } from '../../domain/calendar/local-time';
import { minuteOfDaySchema } from '../../domain/calendar/minute-of-day-schema';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { ALL_WEEKDAYS } from '../../domain/notifications/recurrence';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';

export const dailyReminderSchema = v.object({
  isEnabled: v.boolean(),
  minuteOfDay: minuteOfDaySchema,
});

export type DailyReminder = v.InferOutput<typeof dailyReminderSchema>;

/**
 * Creates the recurrence of a daily task's reminder, which is null while `minuteAtom` is. A daily trigger cannot skip
 * a date, so weekly triggers for the other six weekdays replace it while today's reminder is unnecessary.
 */
export function createDailyRecurrenceAtom(
  minuteAtom: Atom<number | null>,
  isDoneToday: (get: Getter) => boolean,
): Atom<AlertSeries['recurrence'] | null> {
  const skippedWeekdayAtom = atom((get) => {
    // Within the pending limit of iOS, five more triggers would displace a day of adhans.
    if (get(servicesAtom).notifications.platform === 'ios') return null;
    const minute = get(minuteAtom);
    if (minute === null || !isDoneToday(get)) return null;
    const now = get(nowAtom);
    const timeZone = get(deviceTimeZoneAtom);
    return getMinuteOfDay(now, timeZone) <= minute ? getWeekday(getCivilDate(now, timeZone)) : null;
  });
  return atom((get) => {
    const minute = get(minuteAtom);
    if (minute === null) return null;
    const weekdays = ALL_WEEKDAYS.filter((weekday) => weekday !== get(skippedWeekdayAtom));
    return { type: 'clock', weekdays, minutes: [minute] };
  });
}
