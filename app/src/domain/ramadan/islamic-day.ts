import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import type { PrayerPeriod } from '../prayer/prayer-period';

/** A day that runs from Maghrib to Maghrib: a night, then its daytime. */
export interface IslamicDay {
  /** The date of the daytime. */
  date: CivilDate;
  /** True from Maghrib until Fajr. */
  isNight: boolean;
}

export function getIslamicDay({ previous }: PrayerPeriod): IslamicDay {
  const isNight = previous.name === 'maghrib' || previous.name === 'isha';
  return { date: isNight ? addCivilDays(previous.date, 1) : previous.date, isNight };
}
