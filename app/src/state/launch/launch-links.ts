import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import type { StateModule } from '../core/state-module';
import { createStoredAtom } from '../storage/stored-atoms';

// Android reports the link or the notification that launched the app again whenever JavaScript restarts under the
// same activity: after a reload, and when it restores a process that it had ended.

/** True from just before a reload until the next start. */
export const isReloadingAtom = createStoredAtom({
  key: 'isReloading',
  version: 1,
  schema: v.boolean(),
  defaultValue: false,
  isBackedUp: false,
});

/** True if this start is a reload, whose launch link has already been followed. */
export const wasReloadedAtom = atom(false);

export const lastOpenedDeliveryIdAtom = createStoredAtom({
  key: 'lastOpenedDeliveryId',
  version: 1,
  schema: v.nullable(v.string()),
  defaultValue: null,
  isBackedUp: false,
  // The ID of an adhan contains its time, which reveals a GPS position.
  isDeviceOnly: true,
});

export const launchLinksModule: StateModule = {
  storedDefinitions: [isReloadingAtom.definition, lastOpenedDeliveryIdAtom.definition],
  startSubscriptions(store) {
    store.set(wasReloadedAtom, store.get(isReloadingAtom));
    store.set(isReloadingAtom, false);
  },
};
