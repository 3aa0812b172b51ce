import { createPrayerCalculator } from '../../../app/src/domain/prayer/calculate-prayer-times';
import {
  getDefaultPrayerSettings,
  type PrayerSettings,
} from '../../../app/src/domain/prayer/prayer-settings';
import { PRAYER_TIME_NAMES } from '../../../app/src/domain/prayer/prayer-times';
import { calculatePercentWithin, listFailures, type Comparison } from './comparisons';
import { calculateErrorMinutes, readReferenceTimetables, type LocalTimetable } from './reference-timetables';

export function compareTimetable(timetable: LocalTimetable, settings: PrayerSettings): Comparison[] {
  const calculateTimes = createPrayerCalculator(timetable, settings);
  return timetable.days.flatMap((day) =>
    PRAYER_TIME_NAMES.map((name) => {
      const errorMinutes = calculateErrorMinutes(
        calculateTimes(day.date)[name],
        day.date,
        day[name],
        timetable.timeZone,
      );
      return { source: timetable.fileName, date: day.date, name, errorMinutes };
    }),
  );
}

/** Prints the agreement with the published timetables, and returns the times outside their tolerance. */
export function verifyTimetables(): string[] {
  const results = readReferenceTimetables().map((timetable) => ({
    toleranceMinutes: timetable.toleranceMinutes,
    comparisons: compareTimetable(timetable, {
      ...getDefaultPrayerSettings(timetable.countryCode),
      madhab: timetable.madhab,
    }),
  }));
  const comparisons = results.flatMap((result) => result.comparisons);
  console.log(`timetable-days: ${comparisons.length / PRAYER_TIME_NAMES.length}`);
  console.log(`exact-percent: ${calculatePercentWithin(comparisons, 0).toFixed(2)}`);
  console.log(`within-1-minute-percent: ${calculatePercentWithin(comparisons, 1).toFixed(2)}`);
  console.log(
    `early-maghrib-days: ${comparisons.filter(({ name, errorMinutes }) => name === 'maghrib' && errorMinutes < 0).length}`,
  );
  console.log(
    `late-fajr-days: ${comparisons.filter(({ name, errorMinutes }) => name === 'fajr' && errorMinutes > 0).length}`,
  );

  return results.flatMap((result) => listFailures(result.comparisons, result.toleranceMinutes));
}
