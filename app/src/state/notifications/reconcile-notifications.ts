import { atom, type Getter } from 'jotai/vanilla';

import type { AlertPermissions } from '../../domain/alerts/alert-permissions';
import { refreshAlertPermissionsAtom } from '../alerts/alert-permissions';
import { isForegroundAtom } from '../core/device';
import { createSerialQueue } from '../core/serial-queue';
import { servicesAtom } from '../core/services';
import { applyPlan, type SchedulingScope } from './apply-plan';
import { appliedPlanAtom, createCurrentPlan, hasSchedulingFailedAtom } from './notification-plan';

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

const runReconciliationAtom = atom(null, async (get, set) => {
  try {
    const permissions = await set(refreshAlertPermissionsAtom).finally(() => set(waitingRunAtom, null));
    const scope = getSchedulingScope(get, permissions);
    const plan = createCurrentPlan(get, permissions.allowsExactAlarms);
    await applyPlan(get(servicesAtom), plan.requests, scope);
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
