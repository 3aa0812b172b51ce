import { CATEGORY_IDS, type CategoryId } from '@remembrance/content/types/adhkar';
import { atom, type Getter, type Setter } from 'jotai/vanilla';

import {
  getActivityPeriodKey,
  getCurrentCount,
  getNightPeriodKey,
  getPrayerPeriodKey,
} from '../../domain/adhkar/counter';
import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { getMinuteOfDay } from '../../domain/calendar/local-time';
import { createAtomFamily } from '../core/atom-family';
import { nowAtom } from '../core/device';
import { pushUndoAtom } from '../core/undo';
import { recordRoutineAtom } from '../journal/record-activity';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { timeZoneAtom, todayAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { getDueAdhkarAtom } from './listed-adhkar';
import { afterPrayerActivityAtom, counters } from './records';
import { getCategoryAdhkarAtom } from './resolved-adhkar';

/** The atom's value changes when the counters of `categoryId` start again. */
const getPeriodKeyAtom = createAtomFamily((categoryId: CategoryId) =>
  atom((get): string => {
    const lastPrayer = get(prayerScheduleAtom)?.period.previous;
    switch (categoryId) {
      case 'after-prayer':
        return lastPrayer
          ? getPrayerPeriodKey(lastPrayer)
          : getActivityPeriodKey(get(afterPrayerActivityAtom), get(nowAtom));
      case 'evening':
      case 'sleep':
        return (
          lastPrayer?.date ??
          getNightPeriodKey(get(todayAtom), getMinuteOfDay(get(nowAtom), get(timeZoneAtom)))
        );
      default:
        return get(todayAtom);
    }
  }),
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
  if (categoryId === 'after-prayer' && get(prayerScheduleAtom) === null)
    set(afterPrayerActivityAtom, { periodKey, countedAt: get(nowAtom).toISOString() });
}

/** Adds `step` to the count, up to `repeatTarget`. */
export const incrementCountAtom = atom(null, (get, set, dhikr: ResolvedDhikr, step: number = 1) =>
  writeCount(get, set, dhikr, Math.min(readCount(get, dhikr) + step, dhikr.repeatTarget)),
);

export const decrementCountAtom = atom(null, (get, set, dhikr: ResolvedDhikr, step: number = 1) =>
  writeCount(get, set, dhikr, readCount(get, dhikr) - step),
);

/** Returns a function that restores the current counters of `adhkar`. */
function captureCounters(get: Getter, set: Setter, adhkar: ResolvedDhikr[]): () => void {
  const records = adhkar.map(({ id }) => ({ id, counter: get(counters.getRecordAtom(id)) }));
  return () => {
    for (const { id, counter } of records) set(counters.getRecordAtom(id), counter);
  };
}

/** Resets every counter of `categoryId` and offers Undo. */
export const resetCountsAtom = atom(null, (get, set, categoryId: CategoryId) => {
  const adhkar = get(getCategoryAdhkarAtom(categoryId)).filter((dhikr) => readCount(get, dhikr) > 0);
  const restoreCounters = captureCounters(get, set, adhkar);
  for (const { id } of adhkar) set(counters.getRecordAtom(id), undefined);
  set(pushUndoAtom, {
    message: get(localeAtom).t('adhkar.reader.countersReset'),
    undoChange: restoreCounters,
  });
});

/** Finishes the adhkar that make up the progress of `categoryId`, and offers Undo. */
export const markAllDoneAtom = atom(null, (get, set, categoryId: CategoryId) => {
  const adhkar = get(getDueAdhkarAtom(categoryId)).filter((dhikr) => !isDhikrDone(get, dhikr));
  if (adhkar.length === 0) return;
  const restoreCounters = captureCounters(get, set, adhkar);
  for (const dhikr of adhkar) writeCount(get, set, dhikr, dhikr.repeatTarget);
  set(recordRoutineAtom, categoryId, true);
  set(pushUndoAtom, {
    message: get(localeAtom).t('adhkar.reader.allMarkedDone'),
    undoChange() {
      restoreCounters();
      set(recordRoutineAtom, categoryId, false);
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
