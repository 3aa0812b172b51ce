import { atom, type Getter } from 'jotai/vanilla';

import type { AlertPermissions } from '../../domain/alerts/alert-permissions';
import { refreshAlertPermissionsAtom } from '../alerts/alert-permissions';
import { isForegroundAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { applyPlan, type SchedulingScope } from './apply-plan';
import { appliedPlanAtom, createCurrentPlan, hasSchedulingFailedAtom } from './notification-plan';

/** `isWaiting` is true until `lastRun` reads its inputs, so that the requests before then share it. */
const queueAtom = atom({ lastRun: Promise.resolve(), isWaiting: false });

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
    const permissions = await set(refreshAlertPermissionsAtom).finally(() =>
      set(queueAtom, (queue) => ({ ...queue, isWaiting: false })),
    );
    const scope = getSchedulingScope(get, permissions);
    const plan = createCurrentPlan(get, permissions.allowsExactAlarms);
    await applyPlan(get(servicesAtom), plan.requests, scope);
    if (scope === 'all') set(hasRestoredAlarmsAtom, true);
    set(appliedPlanAtom, scope === 'none' ? null : plan);
    set(hasSchedulingFailedAtom, false);
  } catch (error) {
    console.warn('Reconciling notifications failed', error);
    set(appliedPlanAtom, null);
    set(hasSchedulingFailedAtom, true);
  }
});

/** Brings the pending notifications up to date. Runs never overlap, and a failure sets `hasSchedulingFailedAtom`. */
export const reconcileNotificationsAtom = atom(null, (get, set): Promise<void> => {
  const { lastRun, isWaiting } = get(queueAtom);
  if (isWaiting) return lastRun;
  const nextRun = lastRun.then(() => set(runReconciliationAtom));
  set(queueAtom, { lastRun: nextRun, isWaiting: true });
  return nextRun;
});
