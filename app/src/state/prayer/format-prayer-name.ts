import type { CivilDate } from '../../domain/calendar/civil-date';
import { getNameOnDate } from '../../domain/prayer/jumuah';
import type { PrayerTimeName, PrayerTimes } from '../../domain/prayer/prayer-times';
import type { Locale } from '../../i18n/locale';
import type { Translator } from '../../i18n/translator';

/** Names a prayer time. Writes "Jumu‘ah" for the Dhuhr of a Friday. */
export function formatPrayerName(name: PrayerTimeName, date: CivilDate, t: Translator): string {
  return t(`prayer.names.${getNameOnDate(name, date)}`);
}

/** Names the prayer that is performed, not its time: in Turkish, "Sabah" instead of "İmsak". */
export function formatSalahName(name: PrayerTimeName | 'jumuah', t: Translator): string {
  return t(name === 'fajr' ? 'prayer.fajrSalah' : `prayer.names.${name}`);
}

/** Like `formatSalahName`, but writes "Jumu‘ah" for the Dhuhr of a Friday. */
export function formatSalahNameOnDate(name: PrayerTimeName, date: CivilDate, t: Translator): string {
  return formatSalahName(getNameOnDate(name, date), t);
}

/** Writes "Iqamah 1:15 PM", or "Mosque 1:15 PM" for Jumu‘ah. Null without an iqamah. */
export function formatIqamah(
  name: PrayerTimeName,
  times: PrayerTimes,
  timeZone: string,
  { t, formatTime }: Locale,
): string | null {
  const iqamah = name !== 'sunrise' && times.iqamah[name];
  if (!iqamah) return null;
  const key = getNameOnDate(name, times.date) === 'jumuah' ? 'prayer.mosqueAt' : 'prayer.iqamahAt';
  return t(key, { time: formatTime(iqamah, timeZone) });
}
