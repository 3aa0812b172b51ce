import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { addCivilDays } from '../calendar/civil-date';
import { getEarliestTriggerTime, type PrayerReference } from '../notifications/notification-request';
import type { PrayerCalculator } from '../prayer/calculate-prayer-times';
import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../prayer/prayer-times';

export const SNOOZE_MINUTES = 10;
/** A snooze is shortened to leave this long for the prayer. */
const MIN_REMAINING_MINUTES = 5;
/** Covers the whole range of an offset, and the difference between the two times of Asr. */
const MAX_ADHAN_DELAY_MINUTES = 90;

/** Returns the time that ends a prayer: the next of the six, which for Isha is the next Fajr. */
export function getPrayerEnd(
  { prayer, date }: PrayerReference,
  calculateTimes: PrayerCalculator,
): { name: PrayerTimeName; time: Date } {
  const name = PRAYER_TIME_NAMES[PRAYER_TIME_NAMES.indexOf(prayer) + 1];
  return name === undefined
    ? { name: 'fajr', time: calculateTimes(addCivilDays(date, 1)).fajr }
    : { name, time: calculateTimes(date)[name] };
}

/** Returns the time from which a late adhan would announce its prayer at the wrong hour. */
export function getAdhanDeadline(reference: PrayerReference, calculateTimes: PrayerCalculator): Date {
  const time = calculateTimes(reference.date)[reference.prayer];
  return min([addMinutes(time, MAX_ADHAN_DELAY_MINUTES), getPrayerEnd(reference, calculateTimes).time]);
}

/** Returns the time of a snooze requested at `now`, or null if none is possible before `prayerEnd`. */
export function getSnoozeTime(now: Date, prayerEnd: Date): Date | null {
  const requestedTime = addMinutes(roundToNearestMinutes(now), SNOOZE_MINUTES);
  const latestTime = addMinutes(prayerEnd, -MIN_REMAINING_MINUTES);
  const time = max([min([requestedTime, latestTime]), getEarliestTriggerTime(now)]);
  return time < prayerEnd ? time : null;
}
