import { atom, createStore, type Store } from 'jotai/vanilla';

import type { Services } from '../services/services';
import { readDeviceStateAtom } from './core/device';
import { startIsolatedSubscriptions } from './core/isolated-subscriptions';
import { servicesAtom } from './core/services';
import { stateModulesAtom, type RefreshReason } from './core/state-module';
import { loadLanguagePackAtom } from './settings/locale';
import { STATE_MODULES } from './state-modules';
import { applyCommittedChangesAtom, writeAheadLogAtom } from './storage/atomic-write';
import { WriteAheadLog } from './storage/write-ahead-log';
import { hasUnsavedChangesAtom, Repository, repositoryAtom } from './storage/repository';
import { RoutedStorage } from './storage/routed-storage';
import { WriteQueue } from './storage/write-queue';

/** Runs `refreshState` of every module, then stores the result. One module's failure does not stop another. */
export async function refreshAppStore(store: Store, reason: RefreshReason): Promise<void> {
  store.set(readDeviceStateAtom);
  const results = await Promise.allSettled(
    STATE_MODULES.map(async (module) => module.refreshState?.(store, reason)),
  );
  for (const result of results) {
    if (result.status === 'rejected')
      store.get(servicesAtom).logger.logError(`refreshState failed for reason=${reason}`, result.reason);
  }
  await store.get(repositoryAtom).flushWrites();
}

/** Loads the stored data and starts every module. Rejects, having written nothing, if storage is unreadable. */
export async function createAppStore(services: Services): Promise<Store> {
  const store = createStore();
  const { storage, clock, logger } = services;
  const routedStorage = new RoutedStorage(
    services,
    STATE_MODULES.flatMap((module) => module.storedDefinitions),
  );
  const writeQueue = new WriteQueue(routedStorage, clock, logger, (isSaved) =>
    store.set(hasUnsavedChangesAtom, !isSaved),
  );
  const writeAheadLog = new WriteAheadLog(storage, writeQueue, logger);
  const [entries, interruptedChanges] = await Promise.all([
    routedStorage.loadDataEntries(),
    writeAheadLog.readInterruptedChanges(),
  ]);

  store.set(servicesAtom, services);
  store.set(stateModulesAtom, STATE_MODULES);
  store.set(repositoryAtom, new Repository(entries, writeQueue, logger));
  store.set(writeAheadLogAtom, writeAheadLog);
  if (interruptedChanges !== null) await store.set(applyCommittedChangesAtom, interruptedChanges);
  await store.set(loadLanguagePackAtom);

  for (const module of STATE_MODULES) startIsolatedSubscriptions(store, module.startSubscriptions);
  services.appLifecycle.subscribe((isForeground) => {
    if (isForeground) void refreshAppStore(store, 'foreground');
    else void writeQueue.flushWrites();
  });
  return store;
}

const hasLaunchedAtom = atom(false);

/** Starts the work that the first frame does not need. Only the first call has an effect. */
export async function completeLaunch(store: Store): Promise<void> {
  if (store.get(hasLaunchedAtom)) return;
  store.set(hasLaunchedAtom, true);
  for (const module of STATE_MODULES) startIsolatedSubscriptions(store, module.startDeferredSubscriptions);
  await refreshAppStore(store, 'launch');
}

export type StoreLoader = () => Promise<Store>;

/**
 * Returns a loader that shares one store between the screens and background tasks, because two stores would
 * overwrite each other's writes. After a failure, the next call loads again.
 */
export function createStoreLoader(services: Services): StoreLoader {
  let storePromise: Promise<Store> | undefined;
  return () => {
    storePromise ??= createAppStore(services).catch((error: unknown) => {
      storePromise = undefined;
      services.logger.logWarning('Loading the stored data failed', error);
      throw error;
    });
    return storePromise;
  };
}
