import { addHours } from 'date-fns/addHours';
import type { Store } from 'jotai/vanilla';

import { adhanMuteEndAtom } from '../adhan/adhan-mute';
import { adhanSettingsAtom } from '../adhan/adhan-settings';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { alertSeriesAtom } from '../notifications/alert-series';
import { hasSchedulingFailedAtom } from '../notifications/notification-plan';
import { reconcileNotificationsAtom } from '../notifications/reconcile-notifications';
import { todayAtom } from '../prayer/today';
import { reminderCollection } from '../reminders/reminders';
import { alertPermissionsAtom } from './alert-permissions';
import { suhoorAlarmAtom } from './suhoor-alarm';

/** Android drops new notifications while about 50 are listed. A reminder adds up to 4 an hour. */
const DELIVERED_RETENTION_HOURS = 3;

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
  startSubscriptions(store) {
    // Subscribing reads every reminder and loads its target, so it waits for the first frame.
    store.get(servicesAtom).clock.scheduleTimeout(() => subscribeToPlanInputs(store), 0);
  },
  async refreshState(store) {
    const { notifications, clock } = store.get(servicesAtom);
    await store.set(reconcileNotificationsAtom);
    await notifications.dismissDeliveredBefore(addHours(clock.getNow(), -DELIVERED_RETENTION_HOURS));
  },
};
