import type { TimetableDeviation } from '../../domain/mosque/timetable-deviation';
import type { Locale } from '../../i18n/locale';
import { formatOffsets } from '../../state/prayer/format-prayer-settings';

/** Writes "After 31 May, the calculated times differ from your mosque’s: Fajr +24 min". */
export function formatDeviation({ date, minutes }: TimetableDeviation, locale: Locale): string {
  return locale.t('myMosque.ending.deviation', {
    date: locale.formatDayAndMonth(date),
    differences: formatOffsets(minutes, locale),
  });
}
