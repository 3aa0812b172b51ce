import type { CivilDate } from '../calendar/civil-date';
import type { PrayerCalculator } from '../prayer/calculate-prayer-times';
import type { PrayerPeriod } from '../prayer/prayer-period';
import type { PrayerName } from '../prayer/prayer-times';
import { isFastDay } from './iftar';
import { getIslamicDay } from './islamic-day';

/** The time that Home and the next-prayer widget count down to. */
export interface CountdownTarget {
  kind: 'prayer' | 'suhoorEnd' | 'iftar';
  /** The prayer that `time` derives from. */
  prayerName: PrayerName;
  time: Date;
  date: CivilDate;
}

/** Returns the next start or end of a fast that is planned or may be in Ramadan, otherwise the next prayer. */
export function getCountdownTarget(
  now: Date,
  period: PrayerPeriod,
  calculateTimes: PrayerCalculator,
  plannedFastDates: CivilDate[] = [],
): CountdownTarget {
  const { previous, next } = period;
  const fastTimes = [calculateTimes(previous.date), calculateTimes(getIslamicDay(period).date)].find(
    (times) => isFastDay(times, plannedFastDates) && now < times.maghrib,
  );
  if (!fastTimes) return { kind: 'prayer', prayerName: next.name, time: next.time, date: next.date };
  const { date, suhoorEnd, maghrib } = fastTimes;
  return now < suhoorEnd
    ? { kind: 'suhoorEnd', prayerName: 'fajr', time: suhoorEnd, date }
    : { kind: 'iftar', prayerName: 'maghrib', time: maghrib, date };
}
