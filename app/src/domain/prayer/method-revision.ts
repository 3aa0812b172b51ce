import { toEpochDay, type CivilDate } from '../calendar/civil-date';
import type { Method } from './method-parameters';
import { createMethodCalculator } from './method-times';
import { getMethod, type PrayerSettings } from './prayer-settings';
import { mapPrayerTimeNames, PRAYER_NAMES, type PrayerLocation, type PrayerTimeName } from './prayer-times';

/** A smaller shift is a difference of rounding. */
const MIN_REPORTED_SHIFT_MINUTES = 2;

/** The version 1 parameters of the methods whose times have moved by more than a minute under the same name. */
const VERSION_1_METHODS: Partial<Record<PrayerSettings['method'], Method>> = {
  Turkey: {
    fajrAngle: 18,
    isha: { angle: 17 },
    marginSeconds: { sunrise: -420, dhuhr: 300, asr: 245, maghrib: 440, isha: -20 },
  },
  Morocco: {
    fajrAngle: 19,
    isha: { angle: 17 },
    marginSeconds: { fajr: -25, sunrise: -225, dhuhr: 305, asr: 20, maghrib: 320, isha: 15 },
  },
  Kemenag: {
    fajrAngle: 20,
    isha: { angle: 18 },
    marginSeconds: { fajr: 150, sunrise: -190, dhuhr: 210, asr: 145, maghrib: 180, isha: 150 },
  },
};

/**
 * Returns the minutes by which each time of `date` is later than under the same method in version 1. Null unless a
 * prayer has moved by MIN_REPORTED_SHIFT_MINUTES.
 */
export function findRevisionShifts(
  date: CivilDate,
  location: PrayerLocation,
  settings: PrayerSettings,
): Record<PrayerTimeName, number> | null {
  const previousMethod = VERSION_1_METHODS[settings.method];
  if (previousMethod === undefined) return null;
  // None of these methods changes in Ramadan.
  const calculateMinutes = (method: Method): Record<PrayerTimeName, number> =>
    createMethodCalculator(location, method, settings)(toEpochDay(date), false).epochMinutes;
  const previousMinutes = calculateMinutes(previousMethod);
  const minutes = calculateMinutes(getMethod(settings));
  const shifts = mapPrayerTimeNames((name) => minutes[name] - previousMinutes[name]);
  return PRAYER_NAMES.some((name) => Math.abs(shifts[name]) >= MIN_REPORTED_SHIFT_MINUTES) ? shifts : null;
}
