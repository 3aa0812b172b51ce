import { atom, type Store } from 'jotai/vanilla';

import { activeMuteEndAtom, adhanMuteEndAtom } from '../adhan/adhan-mute';
import { adhanSeriesAtom } from '../adhan/adhan-series';
import { adhanSettingsAtom, storeNewInstallDefaultsAtom } from '../adhan/adhan-settings';
import { startPausingForAdhans } from '../adhan/pause-for-adhan';
import { snoozeAction, snoozeAtom, snoozeSeriesAtom } from '../adhan/snooze';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { alertSeriesAtom, readSeriesAtoms } from '../notifications/alert-series';
import { handleActionAtom } from '../notifications/handle-action';
import { ledgerOriginAtom } from '../notifications/ledger-travel';
import { actionButtonsAtom } from '../notifications/notification-actions';
import {
  adhanLedgerAtom,
  clearPendingAdhansIfForeignAtom,
  hasSchedulingFailedAtom,
} from '../notifications/notification-plan';
import { reconcileNotificationsAtom, refreshAlertsAtom } from '../notifications/reconcile-notifications';
import { timeZoneAtom, todayAtom } from '../prayer/today';
import { reminderSeriesAtom } from '../reminders/reminder-series';
import { reminderCollection } from '../reminders/reminders';
import { onboardingStepAtom } from '../settings/settings';
import { alertPermissionsAtom } from './alert-permissions';
import { suhoorAlarmAtom } from './suhoor-alarm';
import { suhoorSeriesAtom } from './suhoor-series';
import { travelNoticeSeriesAtom, travelNoticeTimeAtom } from './travel-pause';

function subscribeToPlanInputs(store: Store): void {
  const reconcileNotifications = (): void => void store.set(reconcileNotificationsAtom);
  const inputAtoms = [
    alertSeriesAtom,
    activeMuteEndAtom,
    actionButtonsAtom,
    alertPermissionsAtom,
    deviceTimeZoneAtom,
    todayAtom,
  ];
  for (const inputAtom of inputAtoms) store.sub(inputAtom, reconcileNotifications);
  store.sub(nowAtom, () => {
    if (store.get(hasSchedulingFailedAtom)) reconcileNotifications();
  });
}

export const alertsModule: StateModule = {
  storedDefinitions: [
    adhanSettingsAtom.definition,
    adhanMuteEndAtom.definition,
    adhanLedgerAtom.definition,
    ledgerOriginAtom.definition,
    snoozeAtom.definition,
    travelNoticeTimeAtom.definition,
    reminderCollection.definition,
    suhoorAlarmAtom.definition,
  ],
  alertSeriesAtom: atom((get) =>
    readSeriesAtoms(get, [
      adhanSeriesAtom,
      snoozeSeriesAtom,
      reminderSeriesAtom,
      suhoorSeriesAtom,
      travelNoticeSeriesAtom,
    ]),
  ),
  notificationActions: [snoozeAction],
  startSubscriptions(store) {
    store.set(storeNewInstallDefaultsAtom);
    store.sub(onboardingStepAtom, () => store.set(storeNewInstallDefaultsAtom));
    store
      .get(servicesAtom)
      .notifications.subscribeToActions((response) => store.set(handleActionAtom, response));
  },
  startDeferredSubscriptions(store) {
    store.sub(timeZoneAtom, () => store.set(clearPendingAdhansIfForeignAtom));
    subscribeToPlanInputs(store);
    startPausingForAdhans(store);
  },
  refreshState: (store) => store.set(refreshAlertsAtom),
};
