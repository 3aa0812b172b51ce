import { atom, type Store } from 'jotai/vanilla';

import { adhanMuteEndAtom } from '../adhan/adhan-mute';
import { adhanSeriesAtom } from '../adhan/adhan-series';
import { adhanSettingsAtom } from '../adhan/adhan-settings';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { alertSeriesAtom } from '../notifications/alert-series';
import { hasSchedulingFailedAtom } from '../notifications/notification-plan';
import { reconcileNotificationsAtom } from '../notifications/reconcile-notifications';
import { todayAtom } from '../prayer/today';
import { reminderSeriesAtom } from '../reminders/reminder-series';
import { reminderCollection } from '../reminders/reminders';
import { alertPermissionsAtom } from './alert-permissions';
import { suhoorAlarmAtom } from './suhoor-alarm';
import { suhoorSeriesAtom } from './suhoor-series';

/** Android drops new notifications while about 50 are listed. */
const RETAINED_NOTIFICATION_COUNT = 12;

function subscribeToPlanInputs(store: Store): void {
  const reconcileNotifications = (): void => void store.set(reconcileNotificationsAtom);
  for (const inputAtom of [alertSeriesAtom, alertPermissionsAtom, deviceTimeZoneAtom, todayAtom]) {
    store.sub(inputAtom, reconcileNotifications);
  }
  store.sub(nowAtom, () => {
    if (store.get(hasSchedulingFailedAtom)) reconcileNotifications();
  });
}

export const alertsModule: StateModule = {
  storedDefinitions: [
    adhanSettingsAtom.definition,
    adhanMuteEndAtom.definition,
    reminderCollection.definition,
    suhoorAlarmAtom.definition,
  ],
  alertSeriesAtom: atom((get) =>
    [...get(adhanSeriesAtom), ...get(reminderSeriesAtom), get(suhoorSeriesAtom)].filter(
      (series) => series !== null,
    ),
  ),
  startDeferredSubscriptions: subscribeToPlanInputs,
  async refreshState(store) {
    await store.set(reconcileNotificationsAtom);
    await store.get(servicesAtom).notifications.dismissOldestDelivered(RETAINED_NOTIFICATION_COUNT);
  },
};
