import type { Getter } from 'jotai/vanilla';

import type { Backup, BackupRecord } from '../../domain/backup/backup-document';
import { toCurrentTimeZoneName } from '../../domain/calendar/time-zone';
import {
  createManualPlace,
  isNearby,
  placeSettingsSchema,
  type SavedPlace,
} from '../../domain/location/saved-place';
import { NO_OFFSETS } from '../../domain/prayer/prayer-settings';
import { servicesAtom } from '../core/services';
import { gpsLocationAtom, locationAtom, manualLocationAtom } from '../location/location';
import { gpsPlacePositionsAtom, savedPlacesAtom } from '../location/saved-places';
import { timeZoneAtom } from '../prayer/today';
import { prayerSettingsAtom } from '../settings/settings';
import type { StoredAtom, StoredDefinition } from '../storage/stored-atoms';

function findValue<Value>(
  records: BackupRecord[],
  { definition }: StoredAtom<Value> & { definition: StoredDefinition },
): Value | undefined {
  // A record has been validated with the format of its key.
  return records.find(({ key }) => key === definition.key)?.value as Value | undefined;
}

/** For a backup that was made in GPS mode at `place`. Where its position is unknown, the time zone decides. */
function isAwayFromGpsPlace(
  get: Getter,
  place: SavedPlace | undefined,
  gpsTimeZone: string | undefined,
): boolean {
  const position = place && (place.manualPosition ?? get(gpsPlacePositionsAtom)[place.id]);
  const location = get(locationAtom);
  if (position && location) return !isNearby(position, location);
  return (
    gpsTimeZone !== undefined &&
    toCurrentTimeZoneName(gpsTimeZone) !== toCurrentTimeZoneName(get(timeZoneAtom))
  );
}

/** Returns the place at which `backup` was made, if this device will be elsewhere after restoring it. */
function findDistantPlace(get: Getter, { records, gpsTimeZone }: Backup): SavedPlace | undefined {
  const place = findValue(records, savedPlacesAtom)?.find(({ departureState }) => !departureState);
  const manualLocation = findValue(records, manualLocationAtom);
  if (manualLocation && gpsTimeZone === undefined) {
    // Only GPS mode takes precedence over the location of a backup.
    const gpsLocation = get(gpsLocationAtom);
    const isAway = gpsLocation !== null && !isNearby(manualLocation, gpsLocation);
    return isAway ? (place ?? createManualPlace(manualLocation)) : undefined;
  }
  if (!isAwayFromGpsPlace(get, place, gpsTimeZone)) return undefined;
  return place ?? { id: get(servicesAtom).idGenerator.createId() };
}

/** Returns the records of `backup`. If it was made elsewhere, its offsets and its mosque stay with that place. */
export function listRecordsAtCurrentPlace(get: Getter, backup: Backup): BackupRecord[] {
  const { records } = backup;
  const settings = findValue(records, prayerSettingsAtom);
  const distantPlace = findDistantPlace(get, backup);
  if (settings === undefined || distantPlace === undefined) return records;

  const departureState = { settings: placeSettingsSchema.parse(settings), isOfferPending: false };
  const otherPlaces = findValue(records, savedPlacesAtom)?.filter(({ id }) => id !== distantPlace.id) ?? [];
  const changedRecords = [
    { ...prayerSettingsAtom.definition, value: { ...settings, offsets: NO_OFFSETS } },
    { ...savedPlacesAtom.definition, value: [{ ...distantPlace, departureState }, ...otherPlaces] },
  ];
  return [
    ...records.filter(({ key }) => !changedRecords.some((record) => record.key === key)),
    ...changedRecords,
  ];
}
