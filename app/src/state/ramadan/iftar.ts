import { atom } from 'jotai/vanilla';

import { getIftarHeadlineEnd, isFastDay } from '../../domain/ramadan/iftar';
import { nowAtom } from '../core/device';
import { plannedFastDatesAtom } from '../journal/planned-fasts';
import { prayerScheduleAtom } from '../prayer/prayer-times';

/** The times of a day of fasting from its Maghrib until its Isha, otherwise null. */
const endedFastTimesAtom = atom((get) => {
  const schedule = get(prayerScheduleAtom);
  if (schedule?.period.name !== 'maghrib') return null;
  const times = schedule.calculateTimes(schedule.period.previous.date);
  return isFastDay(times, get(plannedFastDatesAtom)) ? times : null;
});

/** True from the Maghrib that may end a fast until Isha. */
export const isIftarTimeAtom = atom((get) => get(endedFastTimesAtom) !== null);

/** True in the first minutes of that time, when Home leads with iftar instead of a countdown. */
export const hasIftarHeadlineAtom = atom((get) => {
  const times = get(endedFastTimesAtom);
  return times !== null && get(nowAtom) < getIftarHeadlineEnd(times);
});
