import type { CivilDate } from '../calendar/civil-date';
import { getCountdownTarget, type CountdownTarget } from '../ramadan/countdown-target';
import type { PrayerCalculator } from './calculate-prayer-times';
import type { PrayerPeriod } from './prayer-period';

/** What Home counts down to. */
export interface LeadingEvent extends Omit<CountdownTarget, 'kind'> {
  kind: CountdownTarget['kind'] | 'iqamah' | 'fajrEnd';
}

/** Returns the iqamah of the current prayer while it is still to come. */
export function findPendingIqamah(
  now: Date,
  { previous }: PrayerPeriod,
  calculateTimes: PrayerCalculator,
): Date | null {
  const iqamah = calculateTimes(previous.date).iqamah[previous.name];
  return iqamah !== undefined && now < iqamah ? iqamah : null;
}

/** In order of priority: the start or end of a fast, the iqamah, the end of Fajr, the next prayer. */
export function getLeadingEvent(
  now: Date,
  period: PrayerPeriod,
  calculateTimes: PrayerCalculator,
  plannedFastDates?: CivilDate[],
): LeadingEvent {
  const target = getCountdownTarget(now, period, calculateTimes, plannedFastDates);
  if (target.kind !== 'prayer') return target;

  const { name: prayerName, date } = period.previous;
  const iqamah = findPendingIqamah(now, period, calculateTimes);
  if (iqamah !== null) return { kind: 'iqamah', prayerName, time: iqamah, date };
  if (period.name === 'fajr')
    return { kind: 'fajrEnd', prayerName, time: calculateTimes(date).sunrise, date };

  // Only Jumu‘ah can be held before its adhan time.
  const nextIqamah = calculateTimes(target.date).iqamah[target.prayerName];
  return nextIqamah && now < nextIqamah && nextIqamah < target.time
    ? { ...target, time: nextIqamah }
    : target;
}
