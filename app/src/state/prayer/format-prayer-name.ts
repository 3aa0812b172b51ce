import type { CivilDate } from '../../domain/calendar/civil-date';
import { getNameOnDate } from '../../domain/prayer/jumuah';
import type { PrayerTimeName } from '../../domain/prayer/prayer-times';
import type { Translator } from '../../i18n/translator';

/** Writes "Jumu‘ah" for the Dhuhr of a Friday. */
export function formatPrayerName(name: PrayerTimeName, date: CivilDate, t: Translator): string {
  return t(`prayer.names.${getNameOnDate(name, date)}`);
}
