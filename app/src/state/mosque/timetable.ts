import { atom } from 'jotai/vanilla';

import { getDateRange, mergeRows } from '../../domain/mosque/stored-timetable';
import type { ImportedRow } from '../../domain/timetable-import/import-types';
import { pushUndoAtom } from '../core/undo';
import { currentPlaceAtom } from '../location/current-place';
import { todayAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { mosqueAtom, updateMosqueAtom, updatePlaceMosqueAtom } from './mosque';

/** Null if the current place has no timetable. */
export const timetableRangeAtom = atom((get) => getDateRange(get(mosqueAtom).timetable));

/** True if the current place has a timetable that has not ended. */
export const hasActiveTimetableAtom = atom((get) => {
  const range = get(timetableRangeAtom);
  return range !== null && range.last >= get(todayAtom);
});

export const saveImportedRowsAtom = atom(null, (get, set, rows: ImportedRow[]) =>
  set(updateMosqueAtom, { timetable: mergeRows(get(mosqueAtom).timetable, rows) }),
);

export const removeTimetableAtom = atom(null, (get, set) => {
  const placeId = get(currentPlaceAtom)?.id;
  if (placeId === undefined || get(timetableRangeAtom) === null) return;
  const { timetable } = get(mosqueAtom);
  set(updatePlaceMosqueAtom, placeId, { timetable: {} });
  set(pushUndoAtom, {
    message: get(localeAtom).t('myMosque.removed'),
    undoChange: () => set(updatePlaceMosqueAtom, placeId, { timetable }),
  });
});
