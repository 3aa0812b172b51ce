import { addMinutes } from 'date-fns/addMinutes';

import type { CivilDate } from '../calendar/civil-date';
import type { PrayerTimes } from '../prayer/prayer-times';

/** How long iftar stays the headline of Home. */
const HEADLINE_MINUTES = 20;

/** True for a day that may be in Ramadan, or that has a planned fast. */
export function isFastDay({ date, mayBeRamadan }: PrayerTimes, plannedFastDates: CivilDate[]): boolean {
  return mayBeRamadan || plannedFastDates.includes(date);
}

export function getIftarHeadlineEnd({ maghrib }: PrayerTimes): Date {
  return addMinutes(maghrib, HEADLINE_MINUTES);
}
