import { createPrayerCalculator } from '../../../app/src/domain/prayer/calculate-prayer-times';
import {
  getDefaultPrayerSettings,
  type PrayerSettings,
} from '../../../app/src/domain/prayer/prayer-settings';
import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../../../app/src/domain/prayer/prayer-times';
import {
  calculateErrorMinutes,
  readReferenceTimetables,
  type ReferenceTimetable,
} from './reference-timetables';

export interface Comparison {
  timetable: ReferenceTimetable;
  date: string;
  name: PrayerTimeName;
  errorMinutes: number;
}

export function compareTimetable(timetable: ReferenceTimetable, settings: PrayerSettings): Comparison[] {
  const calculateTimes = createPrayerCalculator(timetable, settings);
  return timetable.days.flatMap((day) =>
    PRAYER_TIME_NAMES.map((name) => {
      const errorMinutes = calculateErrorMinutes(
        calculateTimes(day.date)[name],
        day.date,
        day[name],
        timetable.timeZone,
      );
      return { timetable, date: day.date, name, errorMinutes };
    }),
  );
}

export function calculatePercentWithin(comparisons: Comparison[], minutes: number): number {
  const matchCount = comparisons.filter(({ errorMinutes }) => Math.abs(errorMinutes) <= minutes).length;
  return (100 * matchCount) / comparisons.length;
}

/** Prints the agreement with the published timetables, and returns the times outside their tolerance. */
export function verifyTimetables(): string[] {
  const comparisons = readReferenceTimetables().flatMap((timetable) =>
    compareTimetable(timetable, {
      ...getDefaultPrayerSettings(timetable.countryCode),
      madhab: timetable.madhab,
    }),
  );
  console.log(`timetable-days: ${comparisons.length / PRAYER_TIME_NAMES.length}`);
  console.log(`exact-percent: ${calculatePercentWithin(comparisons, 0).toFixed(2)}`);
  console.log(`within-1-minute-percent: ${calculatePercentWithin(comparisons, 1).toFixed(2)}`);
  console.log(
    `early-maghrib-days: ${comparisons.filter(({ name, errorMinutes }) => name === 'maghrib' && errorMinutes < 0).length}`,
  );
  console.log(
    `late-fajr-days: ${comparisons.filter(({ name, errorMinutes }) => name === 'fajr' && errorMinutes > 0).length}`,
  );

  return comparisons
    .filter(({ timetable, errorMinutes }) => !(Math.abs(errorMinutes) <= timetable.toleranceMinutes))
    .map(
      ({ timetable, date, name, errorMinutes }) =>
        `${timetable.fileName} ${date} ${name}: errorMinutes=${errorMinutes}`,
    );
}
