import { memoizeFunction } from '../domain/cache/memoize';
import { getMinuteOfDay } from '../domain/calendar/local-time';
import type { NumberFormatters } from './number-formatters';
import type { Translator } from './translator';

export interface TimeParts {
  clock: string;
  /** "AM" or "PM"; empty on a 24-hour clock. */
  dayPeriod: string;
}

export interface TimeFormatters {
  formatTimeParts: (instant: Date, timeZone: string) => TimeParts;
  /** Writes "5:12 PM", with a no-break space, or "17:12". */
  formatTime: (instant: Date, timeZone: string) => string;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** Writes "1:02:42", or "2:42" below one hour. */
  formatClockDuration: (totalSeconds: number) => string;
  /** Writes "1 hour, 3 minutes". */
  formatSpokenDuration: (totalMinutes: number) => string;
  /** Writes "UTC+5:30", or "UTC" for a zero offset. */
  formatUtcOffset: (offsetMinutes: number) => string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createTimeFormatters(
  t: Translator,
  { formatDigits }: NumberFormatters,
  uses24HourClock: boolean,
  timeSeparator: string,
): TimeFormatters {
  const dayPeriods = { am: t('calendar.am'), pm: t('calendar.pm') };

  const toTimeParts = memoizeFunction((minuteOfDay: number): TimeParts => {
    const hour = Math.floor(minuteOfDay / 60);
    const minute = padTwoDigits(minuteOfDay % 60);
    if (uses24HourClock)
      return { clock: formatDigits(`${padTwoDigits(hour)}${timeSeparator}${minute}`), dayPeriod: '' };
    return {
      clock: formatDigits(`${hour % 12 || 12}${timeSeparator}${minute}`),
      dayPeriod: hour < 12 ? dayPeriods.am : dayPeriods.pm,
    };
  });

  const formatMinuteOfDay = (minuteOfDay: number): string => {
    const { clock, dayPeriod } = toTimeParts(minuteOfDay);
    return dayPeriod ? `${clock}\u00a0${dayPeriod}` : clock;
  };

  return {
    formatTimeParts: (instant, timeZone) => toTimeParts(getMinuteOfDay(instant, timeZone)),
    formatTime: (instant, timeZone) => formatMinuteOfDay(getMinuteOfDay(instant, timeZone)),
    formatMinuteOfDay,
    formatClockDuration(totalSeconds) {
      const hours = Math.floor(totalSeconds / 3600);
      const minutes = Math.floor(totalSeconds / 60) % 60;
      const seconds = padTwoDigits(Math.floor(totalSeconds) % 60);
      return formatDigits(
        hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`,
      );
    },
    formatSpokenDuration(totalMinutes) {
      const hours = t('calendar.hourCount', { count: Math.floor(totalMinutes / 60) });
      const minutes = t('calendar.minuteCount', { count: totalMinutes % 60 });
      if (totalMinutes < 60) return minutes;
      return totalMinutes % 60 === 0 ? hours : t('calendar.hoursAndMinutes', { hours, minutes });
    },
    formatUtcOffset(offsetMinutes) {
      if (offsetMinutes === 0) return t('calendar.utc');
      const hours = Math.floor(Math.abs(offsetMinutes) / 60);
      const minutes = Math.abs(offsetMinutes) % 60;
      const offset = formatDigits(minutes === 0 ? hours : `${hours}:${padTwoDigits(minutes)}`);
      return t('calendar.utcOffset', { sign: offsetMinutes < 0 ? '−' : '+', offset });
    },
  };
}
