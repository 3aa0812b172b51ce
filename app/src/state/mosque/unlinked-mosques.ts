import { atom } from 'jotai/vanilla';

import { EMPTY_MOSQUE, type Mosque } from '../../domain/mosque/mosque';
import { getDateRange, matchesSun } from '../../domain/mosque/stored-timetable';
import { createPrayerCalculator } from '../../domain/prayer/calculate-prayer-times';
import {
  getDefaultPrayerSettings,
  hasOffsets,
  NO_OFFSETS,
  type PrayerSettings,
} from '../../domain/prayer/prayer-settings';
import { locationAtom } from '../location/location';
import { gpsPlacePositionsAtom, savedPlacesAtom, setGpsPlacePositionAtom } from '../location/saved-places';
import { mosqueAtom } from './mosque';
import { mosqueCollection } from './mosque-collection';

/** The mosque and the offsets of a GPS place from a backup, which holds no position. */
export interface UnlinkedMosque {
  placeId: string;
  mosque: Mosque;
  offsets: PrayerSettings['offsets'];
  /** True if the backup was made at its place. */
  wasCurrent: boolean;
}

/** Empty while the current place has a mosque of its own. */
export const unlinkedMosquesAtom = atom((get): UnlinkedMosque[] => {
  if (get(mosqueAtom) !== EMPTY_MOSQUE) return [];
  return get(savedPlacesAtom)
    .filter(({ id, manualPosition }) => !manualPosition && !get(gpsPlacePositionsAtom)[id])
    .flatMap(({ id, departureState }) => {
      const mosque = get(mosqueCollection.getRecordAtom(id));
      const offsets = departureState?.settings.offsets ?? NO_OFFSETS;
      if (!mosque && !hasOffsets({ offsets })) return [];
      return [
        { placeId: id, mosque: mosque ?? EMPTY_MOSQUE, offsets, wasCurrent: departureState === undefined },
      ];
    });
});

/** Gives the mosque's place the current position. */
export const linkMosqueAtom = atom(null, (get, set, { placeId }: UnlinkedMosque) => {
  const location = get(locationAtom);
  if (location) set(setGpsPlacePositionAtom, placeId, location);
});

/** The unlinked mosque whose timetable is of the current location or, without a timetable, that was current. */
export const matchingMosqueAtom = atom((get) => {
  const location = get(locationAtom);
  if (location === null) return undefined;
  return get(unlinkedMosquesAtom).find(({ mosque: { timetable }, wasCurrent }) => {
    if (getDateRange(timetable) === null) return wasCurrent;
    const calculateTimes = createPrayerCalculator(location, getDefaultPrayerSettings(location.countryCode));
    return matchesSun(timetable, calculateTimes, location.timeZone);
  });
});
