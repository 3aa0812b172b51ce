import { addCivilDays } from '../calendar/civil-date';
import { getRamadanCertainty } from '../calendar/day-certainty';
import type { HijriCalendar } from '../calendar/hijri';
import type { IslamicDay } from './islamic-day';
import { getLastTenNightNumber, getOccasionDay, type OccasionDay } from './occasions';

export type OccasionNotice =
  | { kind: 'night'; nightNumber: number; hasBegun: boolean }
  | ({ kind: 'day'; hasBegun: boolean } & OccasionDay);

/** Returns the one occasion that Home marks. A yearly occasion is also announced during the day before it. */
export function getOccasionNotice(
  { date, isNight }: IslamicDay,
  hijriCalendar: HijriCalendar,
): OccasionNotice | null {
  const eveningDate = isNight ? addCivilDays(date, -1) : date;
  const nightNumber = getLastTenNightNumber(eveningDate, hijriCalendar);
  // Until the announcement, night 30 may be the night of Eid.
  if (nightNumber !== null && getRamadanCertainty(addCivilDays(eveningDate, 1), hijriCalendar) === 'yes') {
    return { kind: 'night', nightNumber, hasBegun: isNight };
  }

  const occasion = getOccasionDay(date, hijriCalendar);
  const nextOccasion = isNight ? null : getOccasionDay(addCivilDays(date, 1), hijriCalendar);
  // On the day before Arafah, Arafah takes precedence over that day's own occasion, the first ten days.
  const prefersNext =
    occasion === null ? nextOccasion?.name !== 'whiteDays' : nextOccasion?.name === 'arafah';
  const shownOccasion = prefersNext ? nextOccasion : occasion;
  return shownOccasion && { kind: 'day', hasBegun: !prefersNext, ...shownOccasion };
}
