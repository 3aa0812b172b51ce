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
  /** The calculated time minus the imported one. 0 where that is small. */
  minutes: Record<PrayerTimeName, number>;
  /** True if fitting the settings to `mosqueTimes` can remove at least one of the deviations. */
  isMatchable: boolean;
}

/** Returns null if `currentSettings` give nearly the imported ones of `times`. */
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
  const minutes = mapPrayerTimeNames((name) => {
    const deviation = differenceInMinutes(calculatedTimes[name], times[name]);
    return Math.abs(deviation) > MAX_IGNORED_DEVIATION_MINUTES ? deviation : 0;
  });
  if (!hasOffsets({ offsets: minutes })) return null;

  const { unexplainedNames } = fitPrayerSettings({
    date,
    location,
    currentSettings,
    mosqueTimes,
    confirmedNames: PRAYER_NAMES,
  });
  const isMatchable = PRAYER_NAMES.some((name) => minutes[name] !== 0 && !unexplainedNames.includes(name));
  return { date, mosqueTimes, minutes, isMatchable };
}
