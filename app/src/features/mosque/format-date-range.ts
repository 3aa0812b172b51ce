import { toDateParts } from '../../domain/calendar/civil-date';
import type { DateRange } from '../../domain/mosque/stored-timetable';
import type { Locale } from '../../i18n/locale';

/** Writes "1 January – 31 March 2027". */
export function formatDateRange(
  { first, last }: DateRange,
  { t, formatDate, formatDayAndMonth }: Locale,
): string {
  const isOneYear = toDateParts(first).year === toDateParts(last).year;
  return t('myMosque.dateRange', {
    first: isOneYear ? formatDayAndMonth(first) : formatDate(first),
    last: formatDate(last),
  });
}
