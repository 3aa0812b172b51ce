import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { toHijriDate } from '../calendar/hijri';
import type { IslamicDay } from './islamic-day';
import { getLastTenNightNumber, getOccasionName, type OccasionName } from './occasions';

export type OccasionNotice =
  | { kind: 'night'; nightNumber: number; hasBegun: boolean }
  | { kind: 'day'; name: OccasionName; date: CivilDate };

/** Returns the one occasion that Home marks. A yearly occasion is also announced during the day before it. */
export function getOccasionNotice({ date, isNight }: IslamicDay, hijriOffset: number): OccasionNotice | null {
  const eveningDate = isNight ? addCivilDays(date, -1) : date;
  const nightNumber = getLastTenNightNumber(toHijriDate(eveningDate, hijriOffset));
  if (nightNumber !== null) return { kind: 'night', nightNumber, hasBegun: isNight };

  const name = getOccasionName(toHijriDate(date, hijriOffset));
  if (name !== null) return { kind: 'day', name, date };

  const nextDate = addCivilDays(date, 1);
  const nextName = getOccasionName(toHijriDate(nextDate, hijriOffset));
  if (isNight || nextName === null || nextName === 'whiteDays') return null;
  return { kind: 'day', name: nextName, date: nextDate };
}
