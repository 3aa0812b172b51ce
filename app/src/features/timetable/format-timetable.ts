import { memoizeFunction } from '../../domain/cache/memoize';
import type { CalendarMonth } from '../../domain/calendar/calendar-month';
import {
  FRIDAY,
  getWeekday,
  toDateParts,
  type CivilDate,
  type DateParts,
} from '../../domain/calendar/civil-date';
import { PRAYER_TIME_NAMES, type PrayerTimeName, type PrayerTimes } from '../../domain/prayer/prayer-times';
import type { TimetableDay } from '../../domain/prayer/timetable';
import type { OccasionName } from '../../domain/ramadan/occasions';
import type { Locale } from '../../i18n/locale';
import { formatOccasionName } from '../../state/calendar/format-calendar';

type ColumnName = PrayerTimeName | 'imsak' | 'suhoorEnd';

export interface TimetableCell {
  label: string;
  time: string;
  /** True for the times that start and end a fast. */
  isHighlighted: boolean;
}

export interface TimetableRow {
  date: CivilDate;
  hijriDate: DateParts;
  dayNumber: string;
  weekday: string;
  /** The date in the calendar that the month does not use. */
  otherDate: string;
  isFriday: boolean;
  hasEstimates: boolean;
  occasion: string | null;
  cells: TimetableCell[];
}

export interface FormattedTimetable {
  title: string;
  subtitle: string;
  columnTitles: string[];
  rows: TimetableRow[];
  legends: string[];
}

function createOccasionFormatter(locale: Locale): (day: TimetableDay) => string | null {
  // An occasion lasts up to ten days, and translation is slow.
  const formatName = memoizeFunction((name: OccasionName) =>
    formatOccasionName({ name, isExpected: false }, locale),
  );
  return ({ nightNumber, occasion, times }) => {
    if (nightNumber !== null) return locale.t('occasions.nightBegins', { number: nightNumber });
    if (occasion?.isExpected) return formatOccasionName(occasion, locale);
    if (occasion) return formatName(occasion.name);
    return times.isAwaitingAnnouncement ? locale.t('hijriCalendar.marks.unannounced') : null;
  };
}

export function formatTimetable(
  month: CalendarMonth,
  days: TimetableDay[],
  timeZone: string,
  locale: Locale,
): FormattedTimetable {
  const { t } = locale;
  const isHijri = month.calendar === 'hijri';
  const ramadanDayCount = days.filter(({ times }) => times.mayBeRamadan).length;

  // A Fajr that the user moved later is not the start of the fast. The grid has no room for an eighth time,
  // so the end of suhoor replaces imsak.
  const hasDelayedFajr = days.some(({ times }) => times.mayBeRamadan && times.fajr > times.suhoorEnd);
  const ramadanColumnName = hasDelayedFajr ? 'suhoorEnd' : 'imsak';
  const fastBoundaries: ColumnName[] = [hasDelayedFajr ? 'suhoorEnd' : 'fajr', 'maghrib'];
  const columns: { name: ColumnName; label: string }[] = [
    ...(ramadanDayCount > 0
      ? [{ name: ramadanColumnName, label: t(`prayer.${ramadanColumnName}`) } as const]
      : []),
    ...PRAYER_TIME_NAMES.map((name) => ({ name, label: t(`prayer.names.${name}`) })),
  ];
  const shortTitles: Partial<Record<ColumnName, string>> = {
    suhoorEnd: hasDelayedFajr ? t('timetable.suhoor') : undefined,
    sunrise: t('timetable.sunrise'),
    maghrib: ramadanDayCount === days.length ? t('timetable.iftar') : undefined,
  };

  const formatCellTime = (name: ColumnName, times: PrayerTimes): string => {
    const isRamadanColumn = name === 'imsak' || name === 'suhoorEnd';
    if (isRamadanColumn && !times.mayBeRamadan) return '–';
    const isEstimated =
      times.isEstimated && times.estimatedTimeNames.includes(isRamadanColumn ? 'fajr' : name);
    return locale.formatTimeParts(times[name], timeZone).clock + (isEstimated ? '*' : '');
  };

  const formatOccasion = createOccasionFormatter(locale);
  const rows = days.map((day): TimetableRow => {
    const { hijriDate, times } = day;
    const weekday = getWeekday(times.date);
    return {
      date: times.date,
      hijriDate,
      dayNumber: locale.formatDigits(isHijri ? hijriDate.day : toDateParts(times.date).day),
      weekday: locale.formatWeekday(weekday, 'short'),
      otherDate: isHijri
        ? locale.formatDayAndMonth(times.date, 'short')
        : locale.formatHijriDayAndMonth(hijriDate, 'short'),
      isFriday: weekday === FRIDAY,
      hasEstimates: times.isEstimated,
      occasion: formatOccasion(day),
      cells: columns.map(({ name, label }) => ({
        label,
        time: formatCellTime(name, times),
        isHighlighted: times.mayBeRamadan && fastBoundaries.includes(name),
      })),
    };
  });

  const rangeStart = days
    .slice(0, 1)
    .map((day) =>
      isHijri ? locale.formatDayAndMonth(day.times.date) : locale.formatHijriDayAndMonth(day.hijriDate),
    );
  const rangeEnd = days
    .slice(-1)
    .map((day) => (isHijri ? locale.formatDate(day.times.date) : locale.formatHijriDate(day.hijriDate)));
  return {
    title: locale.formatMonth(month),
    subtitle: [...rangeStart, ...rangeEnd].join(' – '),
    columnTitles: columns.map(({ name, label }) => shortTitles[name] ?? label),
    rows,
    legends: [
      hasDelayedFajr && t('timetable.suhoorLegend'),
      rows.some((row) => row.hasEstimates) && t('timetable.estimatedLegend'),
    ].filter((legend) => legend !== false),
  };
}
