import { atom } from 'jotai/vanilla';

import { getDateRange, mergeRows } from '../../domain/mosque/stored-timetable';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import type { ImportedRow } from '../../domain/timetable-import/import-types';
import { pushUndoAtom } from '../core/undo';
import { currentPlaceAtom } from '../location/current-place';
import { todayAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { updatePrayerSettingsAtom } from '../settings/settings';
import { mosqueAtom, updateMosqueAtom, updatePlaceMosqueAtom } from './mosque';

/** Null if the current place has no timetable. */
export const timetableRangeAtom = atom((get) => getDateRange(get(mosqueAtom).timetable));

/** True if the current place has a timetable that has not ended. */
export const hasActiveTimetableAtom = atom((get) => {
  const range = get(timetableRangeAtom);
  return range !== null && range.last >= get(todayAtom);
});

/** With `madhab`, Asr is calculated by it on the days that the timetable lacks. */
export const saveImportedRowsAtom = atom(
  null,
  (get, set, rows: ImportedRow[], madhab?: PrayerSettings['madhab']) => {
    set(updateMosqueAtom, { timetable: mergeRows(get(mosqueAtom).timetable, rows) });
    if (madhab) set(updatePrayerSettingsAtom, { madhab });
  },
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
