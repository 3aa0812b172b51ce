import { atom } from 'jotai/vanilla';

import { isSoundBlocked } from '../../domain/alerts/alert-permissions';
import { findNextAlert } from '../../domain/notifications/alert-series';
import { getNextOccurrence } from '../../domain/notifications/recurrence';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { alertSeriesAtom } from '../notifications/alert-series';
import { appliedPlanAtom, hasSchedulingFailedAtom } from '../notifications/notification-plan';
import { reconcileNotificationsAtom } from '../notifications/reconcile-notifications';
import {
  alertPermissionsAtom,
  requestExactAlarmsAtom,
  requestNotificationPermissionAtom,
} from './alert-permissions';
import { suhoorSeriesAtom } from './suhoor-series';

export type AlertProblem = 'requestable' | 'denied' | 'schedulingFailed' | 'soundBlocked' | 'inexactAlarms';

/** The most serious reason that an alert would be missed, silent or late, or null. */
export const alertProblemAtom = atom((get): AlertProblem | null => {
  const permissions = get(alertPermissionsAtom);
  if (permissions !== null && permissions.notifications !== 'granted') return permissions.notifications;
  if (get(hasSchedulingFailedAtom)) return 'schedulingFailed';
  if (permissions === null) return null;
  if (isSoundBlocked(permissions, get(appliedPlanAtom)?.requests ?? [])) return 'soundBlocked';
  return permissions.allowsExactAlarms ? null : 'inexactAlarms';
});

export const fixAlertProblemAtom = atom(null, async (get, set, problem: AlertProblem) => {
  if (problem === 'requestable') await set(requestNotificationPermissionAtom);
  else if (problem === 'inexactAlarms') await set(requestExactAlarmsAtom);
  else if (problem === 'schedulingFailed') await set(reconcileNotificationsAtom);
  else await get(servicesAtom).systemLinks.openAppSettings();
});

export const nextSuhoorAlarmTimeAtom = atom((get) => {
  const series = get(suhoorSeriesAtom);
  return series && getNextOccurrence(series.recurrence, get(nowAtom), get(deviceTimeZoneAtom));
});

export const nextAlertAtom = atom((get) =>
  findNextAlert(get(alertSeriesAtom), get(nowAtom), get(deviceTimeZoneAtom)),
);
