import { addCivilDays } from '../calendar/civil-date';
import { getRamadanCertainty } from '../calendar/day-certainty';
import type { HijriCalendar } from '../calendar/hijri';
import type { IslamicDay } from './islamic-day';
import { FAST_ONLY_OCCASIONS, getLastTenNightNumber, getOccasionDay, type OccasionDay } from './occasions';

export type OccasionNotice =
  | { kind: 'night'; nightNumber: number; hasBegun: boolean }
  | ({ kind: 'day'; hasBegun: boolean } & OccasionDay);

/** Returns the one occasion that Home marks. Most are also announced during the day before. */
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
  // The day before the six days or the white days can be an Eid or a day of Tashriq.
  const announcesNext = nextOccasion !== null && !FAST_ONLY_OCCASIONS.includes(nextOccasion.name);
  // On the day before Arafah, Arafah takes precedence over that day's own occasion, the first ten days.
  const prefersNext = occasion === null ? announcesNext : nextOccasion?.name === 'arafah';
  const shownOccasion = prefersNext ? nextOccasion : occasion;
  return shownOccasion && { kind: 'day', hasBegun: !prefersNext, ...shownOccasion };
}

/** Returns the Eid that `notice` marks, from the Maghrib that starts it. Eid al-Fitr must have been announced. */
export function findCurrentEid(notice: OccasionNotice | null): OccasionDay | null {
  if (notice?.kind !== 'day' || !notice.hasBegun || notice.isFastingUncertain) return null;
  return notice.name === 'eidAlFitr' || notice.name === 'eidAlAdha' ? notice : null;
}
