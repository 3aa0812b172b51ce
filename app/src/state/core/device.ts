import { millisecondsInMinute } from 'date-fns/constants';
import { atom, type Store } from 'jotai/vanilla';

import { setDeviceTimeZone } from '../../domain/calendar/time-zone';
import { servicesAtom } from './services';
import type { StateModule } from './state-module';

/** The current time, updated at the start of each minute. Every prayer time is a whole minute. */
export const nowAtom = atom(new Date(0));
export const deviceTimeZoneAtom = atom('UTC');
export const deviceUses24HourClockAtom = atom(false);
export const isOnlineAtom = atom(true);
export const isForegroundAtom = atom(true);

/** Reads the device values that can change while JavaScript is suspended. */
export const readDeviceStateAtom = atom(null, (get, set) => {
  const { clock, deviceLocale, appLifecycle } = get(servicesAtom);
  const timeZone = clock.getTimeZone();
  setDeviceTimeZone(timeZone);
  set(nowAtom, clock.getNow());
  set(deviceTimeZoneAtom, timeZone);
  set(deviceUses24HourClockAtom, deviceLocale.uses24HourClock());
  set(isForegroundAtom, appLifecycle.isForeground());
});

function startMinuteTimer(store: Store): void {
  const { clock, appLifecycle } = store.get(servicesAtom);
  let cancelTimeout: (() => void) | undefined;
  const restartTimer = (): void => {
    cancelTimeout?.();
    cancelTimeout = clock.scheduleTimeout(
      restartTimer,
      millisecondsInMinute - (clock.getNow().getTime() % millisecondsInMinute),
    );
    store.set(readDeviceStateAtom);
  };
  restartTimer();
  appLifecycle.subscribe(restartTimer);
}

export const deviceModule: StateModule = {
  storedDefinitions: [],
  startSubscriptions(store) {
    startMinuteTimer(store);
    store.get(servicesAtom).network.subscribe((isOnline) => store.set(isOnlineAtom, isOnline));
  },
  async refreshState(store) {
    store.set(isOnlineAtom, await store.get(servicesAtom).network.isOnline());
  },
};
