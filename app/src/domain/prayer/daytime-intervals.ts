import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import type { PrayerTimes } from './prayer-times';

/** A convention for the time in which the sun rises by a spear's length, and for its yellowing before sunset. */
const LOW_SUN_MINUTES = 20;
const ZENITH_MARGIN_MINUTES = 10;

export interface DaytimeInterval {
  /** Each but Duha is a time in which voluntary prayer is disliked. */
  name: 'rising' | 'duha' | 'zenith' | 'setting';
  start: Date;
  end: Date;
}

/** Returns Duha and the three disliked times in order. All are approximate, and a very short day has no Duha. */
export function listDaytimeIntervals({ sunrise, dhuhr, asr, maghrib }: PrayerTimes): DaytimeInterval[] {
  // A mosque's Dhuhr can be long after the zenith.
  const zenith = min([dhuhr, addMinutes(sunrise, Math.floor(differenceInMinutes(maghrib, sunrise) / 2))]);
  const duhaEnd = max([sunrise, addMinutes(zenith, -ZENITH_MARGIN_MINUTES)]);
  const duhaStart = min([duhaEnd, addMinutes(sunrise, LOW_SUN_MINUTES)]);
  const intervals: DaytimeInterval[] = [
    { name: 'rising', start: sunrise, end: duhaStart },
    { name: 'duha', start: duhaStart, end: duhaEnd },
    { name: 'zenith', start: duhaEnd, end: min([dhuhr, addMinutes(zenith, ZENITH_MARGIN_MINUTES)]) },
    { name: 'setting', start: max([asr, addMinutes(maghrib, -LOW_SUN_MINUTES)]), end: maghrib },
  ];
  return intervals.filter(({ start, end }) => start < end);
}
