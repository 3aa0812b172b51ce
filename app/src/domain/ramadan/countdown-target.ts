import type { CivilDate } from '../calendar/civil-date';
import type { PrayerCalculator } from '../prayer/calculate-prayer-times';
import type { PrayerPeriod } from '../prayer/prayer-period';
import type { PrayerName } from '../prayer/prayer-times';
import { getIslamicDay } from './islamic-day';

/** The time that Home and the next-prayer widget lead with. */
export interface CountdownTarget {
  kind: 'prayer' | 'suhoorEnd' | 'iftar';
  /** The prayer that `time` derives from. */
  prayerName: PrayerName;
  time: Date;
  date: CivilDate;
}

/** Returns the next start or end of the fast on a day that may be in Ramadan, otherwise the next prayer. */
export function getCountdownTarget(
  now: Date,
  period: PrayerPeriod,
  calculateTimes: PrayerCalculator,
): CountdownTarget {
  const { date, mayBeRamadan, suhoorEnd, maghrib } = calculateTimes(getIslamicDay(period).date);
  const { next } = period;
  if (!mayBeRamadan) return { kind: 'prayer', prayerName: next.name, time: next.time, date: next.date };
  return now < suhoorEnd
    ? { kind: 'suhoorEnd', prayerName: 'fajr', time: suhoorEnd, date }
    : { kind: 'iftar', prayerName: 'maghrib', time: maghrib, date };
}
