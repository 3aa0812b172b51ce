import { addCivilDays } from '../../domain/calendar/civil-date';
import type { DateRange } from '../../domain/journal/journal-dates';
import { listRoutines, OPTIONAL_PRAYERS, type JournalDay } from '../../domain/journal/journal-day';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import type { Locale } from '../../i18n/locale';
import { formatSalahNameOnDate } from '../../state/prayer/format-prayer-name';

export function formatQuranFacts({ readPageCount, revisedPageCount }: JournalDay, { t }: Locale): string[] {
  return [
    readPageCount > 0 && t('journal.pagesRead', { count: readPageCount }),
    revisedPageCount > 0 && t('journal.pagesRevised', { count: revisedPageCount }),
  ].filter((fact) => fact !== false);
}

export function formatRoutineFacts(day: JournalDay, { t }: Locale): string[] {
  return listRoutines(day).map((routine) => t(`journal.routines.${routine}`));
}

/** Returns what is recorded for `day`. A prayer that is not logged is not mentioned. */
export function formatDayFacts(day: JournalDay, locale: Locale): string[] {
  const { t } = locale;
  const prayerFacts = PRAYER_NAMES.flatMap((prayer) => {
    const status = day.prayers[prayer];
    return status
      ? t(`journal.prayerFacts.${status}`, { prayer: formatSalahNameOnDate(prayer, day.date, t) })
      : [];
  });
  const optionalPrayers = OPTIONAL_PRAYERS.filter((prayer) => day.activities.includes(prayer));
  const facts = [
    ...(day.isPaused ? [t('journal.pause.paused')] : []),
    ...prayerFacts,
    ...optionalPrayers.map((prayer) => t(`journal.optionalPrayers.${prayer}`)),
    ...formatRoutineFacts(day, locale),
    ...formatQuranFacts(day, locale),
    ...(day.fast ? [t(`journal.fasts.statuses.${day.fast}`)] : []),
  ];
  return facts.length > 0 ? facts : [t('journal.emptyDay')];
}

/** For a screen reader. */
export function formatDaySentence(day: JournalDay, locale: Locale): string {
  return locale.t('journal.daySentence', {
    date: locale.formatWeekdayAndDate(day.date),
    facts: formatDayFacts(day, locale).join(', '),
  });
}

export function formatDateRange({ startDate, dayCount }: DateRange, { formatDayAndMonth }: Locale): string {
  return `${formatDayAndMonth(startDate)} – ${formatDayAndMonth(addCivilDays(startDate, dayCount - 1))}`;
}
