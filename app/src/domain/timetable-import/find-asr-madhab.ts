import { sortBy } from '../collections/sort-by';
import { calculateMedian } from '../math/statistics';
import { MADHABS, type PrayerSettings } from '../prayer/prayer-settings';
import { MAX_MARGIN_MINUTES } from './assign-roles';
import type { ImportedRow } from './import-types';
import type { ReferenceCalculator } from './reference-day';

/** A mosque can change its madhab with the season, and the calculation continues from the last days. */
const COMPARED_DAY_COUNT = 31;

/** Returns the madhab whose Asr is nearest to that of `rows`, if it is within MAX_MARGIN_MINUTES. */
export function findAsrMadhab(
  rows: ImportedRow[],
  getReference: ReferenceCalculator,
): PrayerSettings['madhab'] | undefined {
  const days = rows
    .flatMap(({ date, times: { start }, fault }) =>
      date === null || fault !== null || start.asr === undefined ? [] : [{ date, minute: start.asr }],
    )
    .slice(-COMPARED_DAY_COUNT);
  const calculateDeviation = (madhab: PrayerSettings['madhab']): number =>
    calculateMedian(
      days.map(({ date, minute }) => {
        const { times, hanafiAsr } = getReference(date);
        return Math.abs(minute - (madhab === 'hanafi' ? hanafiAsr : times.asr));
      }),
    );
  return sortBy(MADHABS, calculateDeviation).find(
    (madhab) => calculateDeviation(madhab) <= MAX_MARGIN_MINUTES,
  );
}
