import { atom } from 'jotai/vanilla';

import { isSoundBlocked } from '../../domain/alerts/alert-permissions';
import { applyLedger } from '../../domain/notifications/adhan-ledger';
import { findNextAlert } from '../../domain/notifications/alert-series';
import { getNextOccurrence } from '../../domain/notifications/recurrence';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { isPositionStaleAtom } from '../location/location';
import { alertSeriesAtom } from '../notifications/alert-series';
import {
  adhanLedgerAtom,
  appliedPlanAtom,
  hasSchedulingFailedAtom,
} from '../notifications/notification-plan';
import { reconcileNotificationsAtom } from '../notifications/reconcile-notifications';
import {
  alertPermissionsAtom,
  requestExactAlarmsAtom,
  requestNotificationPermissionAtom,
} from './alert-permissions';
import { suhoorSeriesAtom } from './suhoor-series';
import { isPausedForTravelAtom } from './travel-pause';

export type AlertProblem =
  'requestable' | 'denied' | 'schedulingFailed' | 'pausedForTravel' | 'soundBlocked' | 'inexactAlarms';

/** The most serious reason that an alert would be missed, silent or late, or null. */
export const alertProblemAtom = atom((get): AlertProblem | null => {
  const permissions = get(alertPermissionsAtom);
  if (permissions !== null && permissions.notifications !== 'granted') return permissions.notifications;
  if (get(hasSchedulingFailedAtom)) return 'schedulingFailed';
  // The position is not stale while its fix is pending, which usually ends the pause within seconds.
  if (get(isPausedForTravelAtom) && get(isPositionStaleAtom)) return 'pausedForTravel';
  if (permissions === null) return null;
  if (isSoundBlocked(permissions, get(appliedPlanAtom)?.requests ?? [])) return 'soundBlocked';
  return permissions.allowsExactAlarms ? null : 'inexactAlarms';
});

/** The alerts that the user has asked for, without the app's own single notices. */
const chosenSeriesAtom = atom((get) =>
  get(alertSeriesAtom).filter(({ kind, recurrence }) => kind !== 'reminder' || recurrence.type !== 'once'),
);

/** `alertProblemAtom`, but null for a user who has turned every alert off. */
export const activeAlertProblemAtom = atom((get) => {
  const problem = get(alertProblemAtom);
  return problem === null || problem === 'pausedForTravel' || get(chosenSeriesAtom).length > 0
    ? problem
    : null;
});

export const fixAlertProblemAtom = atom(
  null,
  async (get, set, problem: Exclude<AlertProblem, 'pausedForTravel'>) => {
    if (problem === 'requestable') await set(requestNotificationPermissionAtom);
    else if (problem === 'inexactAlarms') await set(requestExactAlarmsAtom);
    else if (problem === 'schedulingFailed') await set(reconcileNotificationsAtom);
    else await get(servicesAtom).systemLinks.openAppSettings();
  },
);

export const nextSuhoorAlarmTimeAtom = atom((get) => {
  const [series] = get(suhoorSeriesAtom);
  return series ? getNextOccurrence(series.recurrence, get(nowAtom), get(deviceTimeZoneAtom)) : null;
});

export const nextAlertAtom = atom((get) => {
  const now = get(nowAtom);
  const seriesList = get(chosenSeriesAtom).map((series) => applyLedger(series, get(adhanLedgerAtom), now));
  return findNextAlert(seriesList, now, get(deviceTimeZoneAtom));
});
