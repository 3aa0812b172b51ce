import { atom, type Getter } from 'jotai/vanilla';

import type { AlertPermissions } from '../../domain/alerts/alert-permissions';
import { RETAINED_NOTIFICATION_COUNT } from '../../domain/notifications/notification-request';
import { refreshAlertPermissionsAtom } from '../alerts/alert-permissions';
import { updateTravelPauseAtom } from '../alerts/travel-pause';
import { isForegroundAtom, readDeviceStateAtom } from '../core/device';
import { createSerialQueue } from '../core/serial-queue';
import { servicesAtom } from '../core/services';
import { repositoryAtom } from '../storage/repository';
import { alertSeriesAtom } from './alert-series';
import { applyPlan, type SchedulingScope } from './apply-plan';
import { applyTravelToLedgerAtom } from './ledger-travel';
import { actionButtonsAtom } from './notification-actions';
import {
  appliedPlanAtom,
  createCurrentPlan,
  hasSchedulingFailedAtom,
  inferMissingLedgerAtom,
  recordScheduledAdhansAtom,
} from './notification-plan';

const queueAtom = atom(createSerialQueue);

/** The run that has not read its inputs yet, which every request until then shares. */
const waitingRunAtom = atom<{ completion: Promise<void> } | null>(null);

const hasRestoredAlarmsAtom = atom(false);

function getSchedulingScope(get: Getter, permissions: AlertPermissions): SchedulingScope {
  if (permissions.notifications !== 'granted') return 'none';
  // A force stop removes Android's alarms, while expo-notifications still lists them as pending. The user's next
  // launch is the first chance to set them again.
  const mayHaveLostAlarms =
    get(servicesAtom).notifications.platform === 'android' &&
    get(isForegroundAtom) &&
    !get(hasRestoredAlarmsAtom);
  return mayHaveLostAlarms ? 'all' : 'missing';
}

/** Never rejects, so that a fault in one feature's action cannot stop the adhans. */
async function registerActionButtons(get: Getter): Promise<void> {
  const { notifications, logger } = get(servicesAtom);
  try {
    await notifications.registerActionButtons(get(actionButtonsAtom));
  } catch (error) {
    logger.logError('Registering the notification actions failed', error);
  }
}

const runReconciliationAtom = atom(null, async (get, set) => {
  try {
    // A change of the permissions requests a run. It must join this one, so `waitingRunAtom` is cleared only afterwards.
    const permissions = await set(refreshAlertPermissionsAtom).finally(() => set(waitingRunAtom, null));
    await set(inferMissingLedgerAtom);
    const scope = getSchedulingScope(get, permissions);
    const now = get(servicesAtom).clock.getNow();
    set(updateTravelPauseAtom, get(alertSeriesAtom));
    set(applyTravelToLedgerAtom, now);
    const plan = createCurrentPlan(get, now, permissions.allowsExactAlarms);
    // Recorded first: the soonest requests are replaced first, and the process can end before the last one is.
    set(recordScheduledAdhansAtom, scope === 'none' ? [] : plan.occurrences, now);
    await Promise.all([applyPlan(get(servicesAtom), plan.requests, scope), registerActionButtons(get)]);
    if (scope === 'all') set(hasRestoredAlarmsAtom, true);
    set(appliedPlanAtom, scope === 'none' ? null : plan);
    set(hasSchedulingFailedAtom, false);
  } catch (error) {
    get(servicesAtom).logger.logWarning('Reconciling notifications failed', error);
    set(appliedPlanAtom, null);
    set(hasSchedulingFailedAtom, true);
  }
});

/** Brings the pending notifications up to date. Runs never overlap, and a failure sets `hasSchedulingFailedAtom`. */
export const reconcileNotificationsAtom = atom(null, (get, set): Promise<void> => {
  const run = get(waitingRunAtom) ?? {
    completion: get(queueAtom).enqueueTask(() => set(runReconciliationAtom)),
  };
  set(waitingRunAtom, run);
  return run.completion;
});

/** What every task does before its process can end: makes room in the system's list and extends the schedule. */
export const refreshAlertsAtom = atom(null, async (get, set) => {
  const { notifications, logger } = get(servicesAtom);
  set(readDeviceStateAtom);
  await Promise.all([
    notifications
      .dismissOldestDelivered(RETAINED_NOTIFICATION_COUNT)
      .catch((error: unknown) => logger.logWarning('Dismissing old notifications failed', error)),
    set(reconcileNotificationsAtom),
  ]);
  await get(repositoryAtom).flushWrites();
});
