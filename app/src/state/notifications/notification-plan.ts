import { atom, type Getter } from 'jotai/vanilla';

import { DEFAULT_TONE_ID } from '../../domain/alerts/tones';
import { adhanLedgerSchema, inferLedger, updateLedger } from '../../domain/notifications/adhan-ledger';
import type { AlertOccurrence } from '../../domain/notifications/alert-series';
import { isMutedAt } from '../../domain/notifications/mute';
import { PENDING_LIMITS, type NotificationContent } from '../../domain/notifications/notification-request';
import { planNotifications, type NotificationPlan } from '../../domain/notifications/plan-notifications';
import { muteEndAtom } from '../adhan/adhan-mute';
import { createToneChannel } from '../alerts/tone-channel';
import { deviceTimeZoneAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { isForeignTimeZoneAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { alertSeriesAtom } from './alert-series';

export const pendingLimitAtom = atom((get) => PENDING_LIMITS[get(servicesAtom).notifications.platform]);

/** The plan that the phone holds. Null before the first reconciliation, after a failure and without permission. */
export const appliedPlanAtom = atom<NotificationPlan | null>(null);

export const hasSchedulingFailedAtom = atom(false);

export const adhanLedgerAtom = createStoredAtom({
  key: 'adhanLedger',
  version: 1,
  schema: adhanLedgerSchema,
  defaultValue: {},
  isBackedUp: false,
  // Prayer times reveal a GPS position.
  isDeviceOnly: true,
});

/** An older version scheduled adhans without a ledger, and the upgrade can move their times. */
export const inferMissingLedgerAtom = atom(null, async (get, set) => {
  if (get(adhanLedgerAtom.isStoredAtom)) return;
  const { notifications, clock } = get(servicesAtom);
  const pendingIds = await notifications.listPendingIds();
  set(
    adhanLedgerAtom,
    inferLedger(pendingIds, get(alertSeriesAtom), clock.getNow(), get(deviceTimeZoneAtom)),
  );
});

export const recordScheduledAdhansAtom = atom(null, (get, set, scheduled: AlertOccurrence[], now: Date) => {
  const previousLedger = get(adhanLedgerAtom);
  const ledger = updateLedger(previousLedger, scheduled, now);
  if (JSON.stringify(ledger) !== JSON.stringify(previousLedger)) set(adhanLedgerAtom, ledger);
});

/**
 * The user is not in a city of a foreign time zone. Without pending entries, a prayer that has begun there gets no
 * late adhan, which would sound before its time at home and replace the adhan of that time.
 */
export const clearPendingAdhansIfForeignAtom = atom(null, (get, set) => {
  if (get(isForeignTimeZoneAtom)) set(recordScheduledAdhansAtom, [], get(servicesAtom).clock.getNow());
});

export function createCurrentPlan(get: Getter, now: Date, allowsExactAlarms: boolean): NotificationPlan {
  const { t } = get(localeAtom);
  const createNotice = (name: 'finalNotice' | 'lastAdhanNotice'): NotificationContent => ({
    title: t(`alerts.${name}.title`),
    body: t(`alerts.${name}.body`),
    link: 'prayer',
    channel: createToneChannel(t, DEFAULT_TONE_ID),
  });
  const muteEnd = get(muteEndAtom);
  return planNotifications({
    seriesList: get(alertSeriesAtom),
    ledger: get(adhanLedgerAtom),
    finalNotice: createNotice('finalNotice'),
    lastAdhanNotice: createNotice('lastAdhanNotice'),
    silentChannel: createToneChannel(t, 'silent'),
    now,
    muteEnd: isMutedAt(now, muteEnd) ? muteEnd : null,
    pendingLimit: get(pendingLimitAtom),
    deviceTimeZone: get(deviceTimeZoneAtom),
    allowsExactAlarms,
  });
}
