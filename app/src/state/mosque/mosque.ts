import { atom } from 'jotai/vanilla';

import { EMPTY_MOSQUE, isEmptyMosque, type Mosque } from '../../domain/mosque/mosque';
import type { MosqueSchedule } from '../../domain/mosque/mosque-times';
import { findTimetableDay } from '../../domain/mosque/stored-timetable';
import { currentPlaceAtom } from '../location/current-place';
import { locationAtom } from '../location/location';
import { ensurePlaceAtom, setGpsPlacePositionAtom } from '../location/saved-places';
import { mosqueCollection } from './mosque-collection';

/** The mosque of the current place. */
export const mosqueAtom = atom((get): Mosque => {
  const place = get(currentPlaceAtom);
  return (place && get(mosqueCollection.getRecordAtom(place.id))) ?? EMPTY_MOSQUE;
});

export const mosqueScheduleAtom = atom((get): MosqueSchedule | undefined => {
  const mosque = get(mosqueAtom);
  if (mosque === EMPTY_MOSQUE) return undefined;
  return { iqamahRules: mosque.iqamahRules, findDay: (date) => findTimetableDay(mosque.timetable, date) };
});

export const updatePlaceMosqueAtom = atom(null, (_get, set, placeId: string, changes: Partial<Mosque>) =>
  set(mosqueCollection.getRecordAtom(placeId), (storedMosque = EMPTY_MOSQUE) => {
    const mosque = { ...storedMosque, ...changes };
    return isEmptyMosque(mosque) ? undefined : mosque;
  }),
);

/** Changes the mosque of the current place. */
export const updateMosqueAtom = atom(null, (get, set, changes: Partial<Mosque>) => {
  const location = get(locationAtom);
  if (location === null) return;
  const place = set(ensurePlaceAtom, location);
  // A GPS place can have been saved in passing. Its first mosque centers it on the user.
  if (!place.manualPosition && get(mosqueAtom) === EMPTY_MOSQUE)
    set(setGpsPlacePositionAtom, place.id, location);
  set(updatePlaceMosqueAtom, place.id, changes);
});
