import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { CivilDate } from '../calendar/civil-date';
import { calculatePrayerTimes } from '../prayer/calculate-prayer-times';
import { fitPrayerSettings, type FitRequest, type MosqueTimes } from '../prayer/fit-prayer-settings';
import { hasOffsets, type PrayerSettings } from '../prayer/prayer-settings';
import {
  mapPrayerTimeNames,
  PRAYER_NAMES,
  type PrayerTimeName,
  type PrayerTimes,
} from '../prayer/prayer-times';

/** Covers rounding and a mosque's margin. */
const MAX_IGNORED_DEVIATION_MINUTES = 5;

/** How far the times would move if `date`, a day of the timetable, were calculated. */
export interface TimetableDeviation {
  date: CivilDate;
  mosqueTimes: MosqueTimes;
  /** The calculated time minus the imported one. 0 where that is small, or where no settings reproduce the time. */
  minutes: Record<PrayerTimeName, number>;
}

/** Returns null if fitting `currentSettings` to the imported ones of `times` would gain little. */
export function findTimetableDeviation(
  times: PrayerTimes,
  location: FitRequest['location'],
  currentSettings: PrayerSettings,
): TimetableDeviation | null {
  const { date, importedTimeNames } = times;
  const mosqueTimes: MosqueTimes = Object.fromEntries(
    PRAYER_NAMES.filter((name) => importedTimeNames.includes(name)).map((name) => [name, times[name]]),
  );
  const calculatedTimes = calculatePrayerTimes(date, location, currentSettings);
  const { unexplainedNames } = fitPrayerSettings({
    date,
    location,
    currentSettings,
    mosqueTimes,
    confirmedNames: PRAYER_NAMES,
  });
  const minutes = mapPrayerTimeNames((name) => {
    if (name === 'sunrise' || unexplainedNames.includes(name)) return 0;
    const deviation = differenceInMinutes(calculatedTimes[name], times[name]);
    return Math.abs(deviation) > MAX_IGNORED_DEVIATION_MINUTES ? deviation : 0;
  });
  return hasOffsets({ offsets: minutes }) ? { date, mosqueTimes, minutes } : null;
}
