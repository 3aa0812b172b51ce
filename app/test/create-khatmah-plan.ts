import { createPlan } from '../src/domain/khatmah/khatmah-plan';
import { createDivisions } from '../src/state/khatmah/quran-divisions';

export const DIVISIONS = createDivisions();

/** Returns the number of verses on the first `pageCount` pages of the Madinah mushaf. */
export const countVerses = (pageCount: number) => DIVISIONS.pageBoundaries[pageCount];

/** Returns a 30-day plan that began on 9 January 2027. */
export function createKhatmahPlan(readPageCount: number, fields = {}) {
  const plan = createPlan({ kind: 'days', dayCount: 30 }, '2027-01-09');
  return { ...plan, readVerseCount: countVerses(readPageCount), ...fields };
}
