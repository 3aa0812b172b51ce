import { daysInWeek } from 'date-fns/constants';

import type { Reminder, ReminderSchedule } from '../../domain/reminders/reminder';
import type { Locale } from '../../i18n/locale';

function formatWeekdays(weekdays: number[], { t, weekdayListWidth, formatWeekday }: Locale): string {
  if (weekdays.length === daysInWeek) return t('reminders.schedule.everyDay');
  const isSingleDay = weekdays.length === 1;
  const width = isSingleDay ? 'long' : weekdayListWidth;
  const names = weekdays
    .map((weekday) => formatWeekday(weekday, width))
    .join(t('reminders.schedule.weekdaySeparator'));
  return isSingleDay ? t('reminders.schedule.everyWeekday', { weekday: names }) : names;
}

/** Writes "8 AM" for "8:00 AM". A 24-hour time is unchanged. */
function formatShortTime(minuteOfDay: number, { formatMinuteOfDay, formatDigits }: Locale): string {
  return formatMinuteOfDay(minuteOfDay).replace(new RegExp(`${formatDigits(':00')}(?=\\s)`), '');
}

function listTimingDetails(schedule: Exclude<ReminderSchedule, { type: 'time' }>, locale: Locale): string[] {
  const { t, formatSpokenDuration } = locale;
  if (schedule.type === 'interval') {
    const { intervalMinutes, startMinute, endMinute } = schedule;
    return [
      intervalMinutes === 60
        ? t('reminders.schedule.hourly')
        : t('reminders.schedule.interval', { duration: formatSpokenDuration(intervalMinutes) }),
      t('reminders.schedule.window', {
        start: formatShortTime(startMinute, locale),
        end: formatShortTime(endMinute, locale),
      }),
    ];
  }
  if (schedule.type === 'night') {
    return schedule.leadMinutes === 0
      ? []
      : [t('reminders.schedule.early', { duration: formatSpokenDuration(schedule.leadMinutes) })];
  }
  const duration = formatSpokenDuration(Math.abs(schedule.offsetMinutes));
  const isBefore = schedule.offsetMinutes < 0;
  return [
    t(isBefore ? 'reminders.schedule.before' : 'reminders.schedule.after', {
      duration,
      prayer: t(`prayer.names.${schedule.prayer}`),
    }),
  ];
}

/** Writes "Every Friday at 10:00 AM" or "20 minutes after Fajr". Empty for a nightly alarm without an offset. */
export function formatSchedule({ schedule, weekdays }: Reminder, locale: Locale): string {
  const days = formatWeekdays(weekdays, locale);
  if (schedule.type === 'time')
    return locale.t('alerts.dayAtTime', { day: days, time: locale.formatMinuteOfDay(schedule.minuteOfDay) });
  const details = listTimingDetails(schedule, locale);
  return locale.formatDetails(weekdays.length === daysInWeek ? details : [...details, days]);
}
