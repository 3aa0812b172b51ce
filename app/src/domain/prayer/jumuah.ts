import { addCivilDays, FRIDAY, getWeekday, type CivilDate } from '../calendar/civil-date';
import { PRAYER_NAMES, type PrayerName, type PrayerTimeName } from './prayer-times';

/** The prayers for which a mosque sets a time. */
export const CONGREGATION_NAMES = [...PRAYER_NAMES, 'jumuah'] as const;

export type CongregationName = (typeof CONGREGATION_NAMES)[number];

/** Returns "jumuah" for the Dhuhr of a Friday, otherwise `name`. */
export function getNameOnDate<Name extends PrayerTimeName>(name: Name, date: CivilDate): Name | 'jumuah' {
  return name === 'dhuhr' && getWeekday(date) === FRIDAY ? 'jumuah' : name;
}

export function toPrayerName(name: CongregationName): PrayerName {
  return name === 'jumuah' ? 'dhuhr' : name;
}

/** Returns the first date from `date` on which `name` is held. */
export function getNextCongregationDate(name: CongregationName, date: CivilDate): CivilDate {
  return getNameOnDate(toPrayerName(name), date) === name
    ? date
    : getNextCongregationDate(name, addCivilDays(date, 1));
}
