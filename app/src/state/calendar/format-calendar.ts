import { getCountryName } from '@remembrance/content/cities/cities';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { isHijriDateExpected } from '../../domain/calendar/day-certainty';
import { toHijriDate, type HijriCalendar } from '../../domain/calendar/hijri';
import { UMM_AL_QURA_ID } from '../../domain/calendar/hijri-settings';
import type { OccasionDay } from '../../domain/ramadan/occasions';
import type { Locale } from '../../i18n/locale';

export function formatCalendarName(calendarId: string, { t, language }: Locale): string {
  return calendarId === UMM_AL_QURA_ID ? t('hijriCalendar.ummAlQura') : getCountryName(calendarId, language);
}

/** Writes the Hijri date of `date`, marked as expected while it awaits an announcement. "short" omits the year. */
export function formatHijriDay(
  date: CivilDate,
  hijriCalendar: HijriCalendar,
  { t, formatHijriDate, formatHijriDayAndMonth }: Locale,
  length: 'long' | 'short' = 'long',
): string {
  const hijriDate = toHijriDate(date, hijriCalendar);
  const text = length === 'long' ? formatHijriDate(hijriDate) : formatHijriDayAndMonth(hijriDate);
  return isHijriDateExpected(date, hijriCalendar) ? t('occasions.expectedName', { name: text }) : text;
}

export function formatOccasionName(
  { name, isExpected }: Pick<OccasionDay, 'name' | 'isExpected'>,
  { t }: Locale,
): string {
  const title = t(`occasions.names.${name}`);
  return isExpected ? t('occasions.expectedName', { name: title }) : title;
}

export function formatOccasionNote({ name, isFastingUncertain }: OccasionDay, { t }: Locale): string {
  return t(isFastingUncertain ? 'occasions.checkAnnouncement' : `occasions.notes.${name}`);
}

/** Writes "Today" or "Tomorrow" for an occasion on one of those days, marked if it is only expected. */
export function formatOccasionDayLabel(
  { date, isExpected }: OccasionDay,
  today: CivilDate,
  { t }: Locale,
): string {
  const day = date > today ? 'tomorrow' : 'today';
  return t(isExpected ? `occasions.expectedDay.${day}` : `calendar.${day}`);
}
