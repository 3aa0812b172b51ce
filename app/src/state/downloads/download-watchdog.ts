import { atom, type Store } from 'jotai/vanilla';

import type { Unsubscribe } from '../../services/device-services';
import { isForegroundAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { activeDownloadsAtom } from './downloads';
import { reconcileDownloadsAtom } from './reconcile-downloads';
import { isWaitingForWifi } from './wifi';

const CHECK_INTERVAL_MS = 10_000;
/** Longer than the downloader's socket timeout of 30 seconds, after which a task is listed as running forever. */
const STALL_TIMEOUT_MS = 50_000;

const runningDownloadsAtom = atom((get) =>
  get(activeDownloadsAtom).filter((download) => !isWaitingForWifi(get, download)),
);

const isWatchingAtom = atom((get) => get(isForegroundAtom) && get(runningDownloadsAtom).length > 0);

/** Resumes interrupted and stalled tasks while the app is in the foreground. */
export function startDownloadWatchdog(store: Store): void {
  const { clock, downloader } = store.get(servicesAtom);
  let cancelTimeout: Unsubscribe | undefined;
  let idleMs = 0;

  const scheduleCheck = (): void => {
    cancelTimeout?.();
    if (store.get(isWatchingAtom)) cancelTimeout = clock.scheduleTimeout(checkTasks, CHECK_INTERVAL_MS);
  };

  const checkTasks = (): void => {
    scheduleCheck();
    idleMs += CHECK_INTERVAL_MS;
    if (idleMs >= STALL_TIMEOUT_MS) {
      idleMs = 0;
      for (const { taskId } of store.get(runningDownloadsAtom)) downloader.pauseStalledTask(taskId);
    }
    void store.set(reconcileDownloadsAtom);
  };

  downloader.subscribe(() => {
    idleMs = 0;
  });
  store.sub(isWatchingAtom, scheduleCheck);
  scheduleCheck();
}
