import type { CalendarMonth } from '../domain/calendar/calendar-month';
import { getWeekday, toDateParts, type CivilDate, type DateParts } from '../domain/calendar/civil-date';
import type { CalendarNames } from './calendar-names';
import type { NumberFormatters } from './number-formatters';

type NameWidth = 'long' | 'short';

export interface DateFormatters {
  /** `weekday` is 0 for Sunday. */
  formatWeekday: (weekday: number, width?: NameWidth) => string;
  /** Writes "9 January" or "9 Jan". */
  formatDayAndMonth: (date: CivilDate, width?: NameWidth) => string;
  /** Writes "Saturday, 9 January" or "Sat, 9 Jan". */
  formatWeekdayAndDate: (date: CivilDate, width?: NameWidth) => string;
  /** Writes "9 January 2027". */
  formatDate: (date: CivilDate) => string;
  /** Writes "1 Sha‘ban" or "1 Sha". */
  formatHijriDayAndMonth: (hijriDate: DateParts, width?: NameWidth) => string;
  /** Writes "1 Sha‘ban 1448". */
  formatHijriDate: (hijriDate: DateParts) => string;
  /** Writes "January 2027" or "Ramadan 1448". */
  formatMonth: (month: CalendarMonth) => string;
}

/** Uses the app's own names, because Hermes delegates Intl to the OS, whose output differs by device. */
export function createDateFormatters(
  names: CalendarNames,
  { formatDigits }: NumberFormatters,
): DateFormatters {
  const formatWeekday = (weekday: number, width: NameWidth = 'long'): string =>
    `${names.weekdays[width][weekday]}`;

  const formatDayAndMonth = (date: CivilDate, width: NameWidth = 'long'): string => {
    const { month, day } = toDateParts(date);
    return `${formatDigits(day)} ${names.gregorian[width][month - 1]}`;
  };

  const formatHijriDayAndMonth = ({ month, day }: DateParts, width: NameWidth = 'long'): string =>
    formatDigits(`${day} ${names.hijri[width][month - 1]}`);

  return {
    formatWeekday,
    formatDayAndMonth,
    formatWeekdayAndDate: (date, width) =>
      names.joinWeekday(formatWeekday(getWeekday(date), width), formatDayAndMonth(date, width)),
    formatDate: (date) => `${formatDayAndMonth(date)} ${formatDigits(toDateParts(date).year)}`,
    formatHijriDayAndMonth,
    formatHijriDate: (hijriDate) => `${formatHijriDayAndMonth(hijriDate)} ${formatDigits(hijriDate.year)}`,
    formatMonth: ({ calendar, year, month }) => `${names[calendar].long[month - 1]} ${formatDigits(year)}`,
  };
}
