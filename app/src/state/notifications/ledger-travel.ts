import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { isSameTimeZone } from '../../domain/calendar/time-zone';
import { exceedsRecalculationDistance } from '../../domain/location/user-location';
import { removeEarlyDeliveries } from '../../domain/notifications/adhan-ledger';
import { finiteNumberSchema } from '../../domain/storage/primitive-schemas';
import { deviceTimeZoneAtom } from '../core/device';
import { locationAtom } from '../location/location';
import { isForeignTimeZoneAtom } from '../prayer/today';
import { createStoredAtom } from '../storage/stored-atoms';
import { alertSeriesAtom } from './alert-series';
import { adhanLedgerAtom } from './notification-plan';

/** The latest location that was on the phone's clock, with the phone's time zone when it was set. */
export const ledgerOriginAtom = createStoredAtom({
  key: 'adhanLedgerOrigin',
  version: 1,
  schema: v.nullable(
    v.object({ latitude: finiteNumberSchema, longitude: finiteNumberSchema, deviceTimeZone: v.string() }),
  ),
  defaultValue: null,
  isBackedUp: false,
  isDeviceOnly: true,
});

/**
 * After westward travel, a prayer whose adhan sounded at the origin's time is still ahead, and must sound again.
 * A new location is travel if it comes from GPS or the phone's time zone has changed too; choosing a city alone is not.
 */
export const applyTravelToLedgerAtom = atom(null, (get, set, now: Date) => {
  const location = get(locationAtom);
  if (location === null || get(isForeignTimeZoneAtom)) return;
  const origin = get(ledgerOriginAtom);
  if (origin !== null && !exceedsRecalculationDistance(origin, location)) return;

  const deviceTimeZone = get(deviceTimeZoneAtom);
  const hasTravelled =
    origin !== null && (location.mode === 'gps' || !isSameTimeZone(origin.deviceTimeZone, deviceTimeZone));
  if (hasTravelled)
    set(adhanLedgerAtom, (ledger) => removeEarlyDeliveries(ledger, get(alertSeriesAtom), now));
  set(ledgerOriginAtom, { latitude: location.latitude, longitude: location.longitude, deviceTimeZone });
});
