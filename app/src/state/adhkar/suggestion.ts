import type { AdhkarCategoryId } from '@remembrance/content/types/adhkar';
import { atom } from 'jotai/vanilla';

import {
  isAfterPrayerTime,
  suggestCategoryByClock,
  suggestCategoryByPeriod,
} from '../../domain/adhkar/suggestion';
import { getMinuteOfDay } from '../../domain/calendar/local-time';
import { nowAtom } from '../core/device';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { timeZoneAtom } from '../prayer/today';
import { getProgressAtom } from './progress';

export const suggestedCategoryIdAtom = atom((get): AdhkarCategoryId => {
  const now = get(nowAtom);
  const schedule = get(prayerScheduleAtom);
  if (schedule === null) return suggestCategoryByClock(getMinuteOfDay(now, get(timeZoneAtom)));
  const { period, calculateTimes } = schedule;
  if (isAfterPrayerTime(now, period, calculateTimes) && !get(getProgressAtom('after-prayer')).isComplete)
    return 'after-prayer';
  return suggestCategoryByPeriod(now, period, calculateTimes);
});
