import type { Store } from 'jotai/vanilla';

import type { Unsubscribe } from '../../services/device-services';
import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { hasLeftTimeZoneAtom } from '../location/location';
import { countdownContentAtom, isCountdownEnabledAtom, synchronizeCountdownAtom } from './countdown';
import { widgetInputsAtom, widgetSnapshotAtom } from './widget-snapshot';

async function writeSnapshot(store: Store): Promise<void> {
  await store.get(servicesAtom).widgets.writeSnapshot(store.get(widgetSnapshotAtom));
}

/** For a task that does not run `refreshState`: replaces the previous city's times with a prompt. */
export async function refreshWidgetsAfterTravel(store: Store): Promise<void> {
  if (store.get(hasLeftTimeZoneAtom)) await writeSnapshot(store);
}

export const widgetsModule: StateModule = {
  storedDefinitions: [isCountdownEnabledAtom.definition],
  startSubscriptions(store) {
    const { clock, logger } = store.get(servicesAtom);
    let cancelWrite: Unsubscribe | undefined;
    store.sub(widgetInputsAtom, () => {
      cancelWrite?.();
      // The timeout lets the screen update first, and merges the changes of one action into one write.
      cancelWrite = clock.scheduleTimeout(() => {
        writeSnapshot(store).catch((error: unknown) =>
          logger.logError('writeSnapshot failed; the next refreshState retries it', error),
        );
      }, 0);
    });
  },
  startDeferredSubscriptions(store) {
    store.sub(countdownContentAtom, () => void store.set(synchronizeCountdownAtom));
  },
  async refreshState(store) {
    await Promise.all([writeSnapshot(store), store.set(synchronizeCountdownAtom)]);
  },
};
