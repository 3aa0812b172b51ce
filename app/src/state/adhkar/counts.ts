import { atom, type Getter, type Setter } from 'jotai/vanilla';

import { CATEGORY_IDS, type CategoryId } from '../../domain/adhkar/categories';
import { getCurrentCount, getPeriodKey } from '../../domain/adhkar/counter';
import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { pushUndoAtom } from '../core/undo';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { todayAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { counters } from './records';
import { getCategoryAdhkarAtom } from './resolved-adhkar';

const getPeriodKeyAtom = createAtomFamily((categoryId: CategoryId) =>
  atom((get) => getPeriodKey(categoryId, get(todayAtom), get(prayerScheduleAtom)?.period.previous ?? null)),
);

export function readCount(get: Getter, { id, categoryId, repeatTarget }: ResolvedDhikr): number {
  const counter = get(counters.getRecordAtom(id));
  return counter === undefined
    ? 0
    : getCurrentCount(counter, get(getPeriodKeyAtom(categoryId)), repeatTarget);
}

export function isDhikrDone(get: Getter, dhikr: ResolvedDhikr): boolean {
  return readCount(get, dhikr) === dhikr.repeatTarget;
}

function writeCount(get: Getter, set: Setter, { id, categoryId }: ResolvedDhikr, count: number): void {
  const periodKey = get(getPeriodKeyAtom(categoryId));
  set(counters.getRecordAtom(id), count > 0 ? { periodKey, count } : undefined);
}

/** Ignores a tap beyond the target. Returns true if this tap reached the target. */
export const incrementCountAtom = atom(null, (get, set, dhikr: ResolvedDhikr): boolean => {
  const count = readCount(get, dhikr) + 1;
  if (count > dhikr.repeatTarget) return false;
  writeCount(get, set, dhikr, count);
  const hasReachedTarget = count === dhikr.repeatTarget;
  get(servicesAtom).haptics.playPattern(hasReachedTarget ? 'success' : 'tap');
  return hasReachedTarget;
});

export const decrementCountAtom = atom(null, (get, set, dhikr: ResolvedDhikr) => {
  writeCount(get, set, dhikr, readCount(get, dhikr) - 1);
  get(servicesAtom).haptics.playPattern('selection');
});

/** Resets every counter of `categoryId` and offers Undo. */
export const resetCountsAtom = atom(null, (get, set, categoryId: CategoryId) => {
  const records = get(getCategoryAdhkarAtom(categoryId))
    .map(({ id }) => ({ id, counter: get(counters.getRecordAtom(id)) }))
    .filter(({ counter }) => counter !== undefined);
  for (const { id } of records) set(counters.getRecordAtom(id), undefined);
  set(pushUndoAtom, {
    message: get(localeAtom).t('adhkar.reader.countersReset'),
    undoChange() {
      for (const { id, counter } of records) set(counters.getRecordAtom(id), counter);
    },
  });
});

export const deleteExpiredCountersAtom = atom(null, (get, set) => {
  const currentPeriodKeys = new Set(CATEGORY_IDS.map((categoryId) => get(getPeriodKeyAtom(categoryId))));
  for (const id of get(counters.idsAtom)) {
    const counter = get(counters.getRecordAtom(id));
    if (counter && !currentPeriodKeys.has(counter.periodKey)) set(counters.getRecordAtom(id), undefined);
  }
});
