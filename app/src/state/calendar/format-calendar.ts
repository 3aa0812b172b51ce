import { getCountryName } from '@remembrance/content/cities/cities';

import { UMM_AL_QURA_ID } from '../../domain/calendar/hijri-settings';
import type { OccasionDay } from '../../domain/ramadan/occasions';
import type { Locale } from '../../i18n/locale';

export function formatCalendarName(calendarId: string, { t, language }: Locale): string {
  return calendarId === UMM_AL_QURA_ID ? t('hijriCalendar.ummAlQura') : getCountryName(calendarId, language);
}

export function formatOccasionName({ name, isExpected }: OccasionDay, { t }: Locale): string {
  const title = t(`occasions.names.${name}`);
  return isExpected ? t('occasions.expectedName', { name: title }) : title;
}

export function formatOccasionNote({ name, isFastingUncertain }: OccasionDay, { t }: Locale): string {
  return t(isFastingUncertain ? 'occasions.checkAnnouncement' : `occasions.notes.${name}`);
}
