import { listAdhkar } from '@remembrance/content/adhkar/catalog';
import type { AdhkarCategoryId } from '@remembrance/content/types/adhkar';

import type { PersonalEntry } from '../src/domain/adhkar/dhikr-records';

/** The date of the default scenario. */
const TODAY = '2027-01-09';

/** Returns `storedValues` for entries of My Adhkar, with the IDs "entry-0", "entry-1" and so on. */
export function createEntryValues(entries: Partial<PersonalEntry>[]) {
  const defaults = { repeatTarget: 1, color: null, note: '', origin: null };
  return Object.fromEntries(
    entries.map((entry, index) => [
      `adhkarEntries/entry-${index}`,
      { ...defaults, text: `Entry ${index}`, sequenceNumber: index, ...entry },
    ]),
  );
}

export function createCounterValue(dhikrId: string, count: number, periodKey = TODAY) {
  return { [`adhkarCounters/${dhikrId}`]: { periodKey, count } };
}

/** Returns `storedValues` in which the entries of `categoryId` before `endId`, or all of them, are done. */
export function createDoneValues(
  categoryId: AdhkarCategoryId,
  { endId, periodKey }: { endId?: string; periodKey?: string } = {},
) {
  const adhkar = listAdhkar(categoryId);
  const doneAdhkar =
    endId === undefined
      ? adhkar
      : adhkar.slice(
          0,
          adhkar.findIndex(({ id }) => id === endId),
        );
  return Object.assign(
    {},
    ...doneAdhkar.map(({ id, repeatTarget, repeatTargetByPrayer }) =>
      createCounterValue(id, repeatTargetByPrayer?.fajr ?? repeatTarget, periodKey),
    ),
  );
}
