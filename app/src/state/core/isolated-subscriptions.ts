import type { Store } from 'jotai/vanilla';

import { servicesAtom } from './services';

/**
 * Calls `startSubscriptions`, and logs what it or one of its listeners throws. jotai would rethrow a listener's
 * error from the write that notified it, and so fail an action of another feature.
 */
export function startIsolatedSubscriptions(store: Store, startSubscriptions?: (store: Store) => void): void {
  const runIsolated = (callback: () => void): void => {
    try {
      callback();
    } catch (error) {
      store.get(servicesAtom).logger.logError('A subscription of a state module failed', error);
    }
  };
  const isolatedStore: Store = {
    ...store,
    sub: (subscribedAtom, listener) => store.sub(subscribedAtom, () => runIsolated(listener)),
  };
  runIsolated(() => startSubscriptions?.(isolatedStore));
}
