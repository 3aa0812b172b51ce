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
  const period = get(prayerScheduleAtom)?.period;
  if (period === undefined) return suggestCategoryByClock(getMinuteOfDay(now, get(timeZoneAtom)));
  if (isAfterPrayerTime(now, period) && !get(getProgressAtom('after-prayer')).isComplete)
    return 'after-prayer';
  return suggestCategoryByPeriod(now, period);
});
