import { addCivilDays, type CivilDate, type DateParts } from '../../domain/calendar/civil-date';
import { getRamadanCertainty } from '../../domain/calendar/day-certainty';
import { toHijriDate, type HijriCalendar } from '../../domain/calendar/hijri';
import { getOccasionDay, hasOddNight } from '../../domain/ramadan/occasions';
import type { Locale } from '../../i18n/locale';
import { formatOccasionName, formatOccasionNote } from '../../state/calendar/format-calendar';

export const DAY_MARK_KINDS = ['occasion', 'oddNight', 'unannounced'] as const;

export interface DayMark {
  kind: (typeof DAY_MARK_KINDS)[number];
  title: string;
  message: string;
}

export interface DayDescription {
  date: CivilDate;
  hijriDate: DateParts;
  marks: DayMark[];
}

export function describeDay(date: CivilDate, hijriCalendar: HijriCalendar, locale: Locale): DayDescription {
  const { t, formatWeekdayAndDate } = locale;
  const hijriDate = toHijriDate(date, hijriCalendar);
  const occasion = getOccasionDay(date, hijriCalendar);
  const marks: DayMark[] = [];
  if (occasion !== null) {
    marks.push({
      kind: 'occasion',
      title: formatOccasionName(occasion, locale),
      message: formatOccasionNote(occasion, locale),
    });
  }
  if (hasOddNight(date, hijriCalendar)) {
    marks.push({
      kind: 'oddNight',
      title: t('occasions.night', { number: hijriDate.day }),
      message: t('occasions.fromMaghrib', { date: formatWeekdayAndDate(addCivilDays(date, -1)) }),
    });
  }
  if (getRamadanCertainty(date, hijriCalendar) === 'maybe') {
    marks.push({
      kind: 'unannounced',
      title: t('hijriCalendar.marks.unannounced'),
      message: t('hijriCalendar.mayBeRamadan'),
    });
  }
  return { date, hijriDate, marks };
}
