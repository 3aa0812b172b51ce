import { getDefaultPrayerSettings } from '../../../app/src/domain/prayer/prayer-settings';
import { calculatePercentWithin, listFailures } from './comparisons';
import { readReferenceDirectory, type LocalTimetable } from './reference-timetables';
import { compareTimetable } from './verify-timetables';

const TOLERANCE_MINUTES = 2;

export function verifyDiyanetEurope(): string[] {
  const comparisons = readReferenceDirectory<LocalTimetable>('diyanet-europe').flatMap((timetable) =>
    compareTimetable(timetable, {
      ...getDefaultPrayerSettings(timetable.countryCode),
      method: 'DiyanetEurope',
    }),
  );
  console.log(`diyanet-europe-exact-percent: ${calculatePercentWithin(comparisons, 0).toFixed(2)}`);
  console.log(`diyanet-europe-within-1-minute-percent: ${calculatePercentWithin(comparisons, 1).toFixed(2)}`);
  console.log(
    `diyanet-europe-within-2-minutes-percent: ${calculatePercentWithin(comparisons, 2).toFixed(2)}`,
  );
  return listFailures(comparisons, TOLERANCE_MINUTES);
}
