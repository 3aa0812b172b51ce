import { atom } from 'jotai/vanilla';

import { EMPTY_MOSQUE, type Mosque } from '../../domain/mosque/mosque';
import { hasOffsets, NO_OFFSETS, type PrayerSettings } from '../../domain/prayer/prayer-settings';
import { locationAtom } from '../location/location';
import { gpsPlacePositionsAtom, savedPlacesAtom, setGpsPlacePositionAtom } from '../location/saved-places';
import { prayerSettingsAtom } from '../settings/settings';
import { mosqueAtom } from './mosque';
import { mosqueCollection } from './mosque-collection';

/** The mosque and the offsets of a GPS place from a backup, which holds no position. */
export interface UnlinkedMosque {
  placeId: string;
  mosque: Mosque;
  offsets: PrayerSettings['offsets'];
}

/** The most recently used first. Empty while the current place has a mosque of its own. */
export const unlinkedMosquesAtom = atom((get): UnlinkedMosque[] => {
  if (get(mosqueAtom) !== EMPTY_MOSQUE) return [];
  return get(savedPlacesAtom)
    .filter(({ id, manualPosition }) => !manualPosition && !get(gpsPlacePositionsAtom)[id])
    .flatMap(({ id, departureState }) => {
      const mosque = get(mosqueCollection.getRecordAtom(id));
      const offsets = departureState?.settings.offsets ?? NO_OFFSETS;
      if (!mosque && !hasOffsets({ offsets })) return [];
      return [{ placeId: id, mosque: mosque ?? EMPTY_MOSQUE, offsets }];
    });
});

/** Gives the mosque's place the current position, and applies its settings. */
export const linkMosqueAtom = atom(null, (get, set, { placeId }: UnlinkedMosque) => {
  const location = get(locationAtom);
  if (location === null) return;
  // Offsets without a mosque do not take precedence over a place that is already saved here.
  const placeSettings = get(savedPlacesAtom).find(({ id }) => id === placeId)?.departureState?.settings;
  set(prayerSettingsAtom, (settings) => ({ ...settings, ...placeSettings }));
  set(setGpsPlacePositionAtom, placeId, location);
});
