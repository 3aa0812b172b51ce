import type { Getter } from 'jotai/vanilla';
import * as v from 'valibot';

import type { Backup, BackupRecord } from '../../domain/backup/backup-document';
import {
  createManualPlace,
  isNearby,
  placeSettingsSchema,
  type SavedPlace,
} from '../../domain/location/saved-place';
import { hasOffsets, NO_OFFSETS } from '../../domain/prayer/prayer-settings';
import { servicesAtom } from '../core/services';
import { gpsLocationAtom, locationAtom, manualLocationAtom } from '../location/location';
import { gpsPlacePositionsAtom, savedPlacesAtom } from '../location/saved-places';
import { prayerSettingsAtom } from '../settings/settings';
import type { StoredAtom, StoredDefinition } from '../storage/stored-atoms';

function findValue<Value>(
  records: BackupRecord[],
  { definition }: StoredAtom<Value> & { definition: StoredDefinition },
): Value | undefined {
  // A record has been validated with the format of its key.
  return records.find(({ key }) => key === definition.key)?.value as Value | undefined;
}

/** Returns the place at which `backup` was made, unless this device is known to be there after restoring it. */
function findOtherPlace(get: Getter, { records, gpsTimeZone }: Backup): SavedPlace | undefined {
  const place = findValue(records, savedPlacesAtom)?.find(({ departureState }) => !departureState);
  const manualLocation = findValue(records, manualLocationAtom);
  if (manualLocation && gpsTimeZone === undefined) {
    // Only GPS mode takes precedence over the location of a backup.
    const gpsLocation = get(gpsLocationAtom);
    const isAway = gpsLocation !== null && !isNearby(manualLocation, gpsLocation);
    return isAway ? (place ?? createManualPlace(manualLocation)) : undefined;
  }
  const location = get(locationAtom);
  // `switchPlaceSettingsAtom` decides at the first location.
  if (location === null) return undefined;
  if (place === undefined) {
    const settings = findValue(records, prayerSettingsAtom);
    return settings && hasOffsets(settings) ? { id: get(servicesAtom).idGenerator.createId() } : undefined;
  }
  const position = place.manualPosition ?? get(gpsPlacePositionsAtom)[place.id];
  return position && isNearby(position, location) ? undefined : place;
}

/** Returns the records of `backup`. If it can have been made elsewhere, its offsets and mosque stay with its place. */
export function listRecordsAtCurrentPlace(get: Getter, backup: Backup): BackupRecord[] {
  // In GPS mode, a manual location is left over from an earlier restore.
  const records = backup.records.filter(
    ({ key }) => backup.gpsTimeZone === undefined || key !== manualLocationAtom.definition.key,
  );
  const settings = findValue(records, prayerSettingsAtom);
  const backupPlace = findOtherPlace(get, backup);
  if (settings === undefined || backupPlace === undefined) return records;

  const departureState = { settings: v.parse(placeSettingsSchema, settings), isOfferPending: false };
  const otherPlaces = findValue(records, savedPlacesAtom)?.filter(({ id }) => id !== backupPlace.id) ?? [];
  const changedRecords = [
    { ...prayerSettingsAtom.definition, value: { ...settings, offsets: NO_OFFSETS } },
    { ...savedPlacesAtom.definition, value: [{ ...backupPlace, departureState }, ...otherPlaces] },
  ];
  return [
    ...records.filter(({ key }) => !changedRecords.some((record) => record.key === key)),
    ...changedRecords,
  ];
}
