import { atom } from 'jotai/vanilla';

import type { ActionResponse } from '../../services/alert-services';
import { readDeviceStateAtom } from '../core/device';
import { createSerialQueue } from '../core/serial-queue';
import { servicesAtom } from '../core/services';
import { notificationActionsAtom } from './notification-actions';
import { refreshAlertsAtom } from './reconcile-notifications';

const queueAtom = atom(createSerialQueue);

const runActionAtom = atom(
  null,
  async (get, set, { actionId, notificationId, prayerReference }: ActionResponse) => {
    const action = get(notificationActionsAtom).find(({ id }) => id === actionId);
    if (action === undefined)
      throw new Error(`No state module has a notification action with id="${actionId}"`);
    set(readDeviceStateAtom);
    await set(action.handlePressAtom, prayerReference);
    // Android keeps a notification listed and sounding after one of its buttons is pressed.
    await Promise.all([
      get(servicesAtom).notifications.dismissNotification(notificationId),
      set(refreshAlertsAtom),
    ]);
  },
);

/** Resolves once the effects of the press are stored and scheduled, because a headless process can end then. */
export const handleActionAtom = atom(null, (get, set, response: ActionResponse) =>
  get(queueAtom)
    .enqueueTask(() => set(runActionAtom, response))
    .catch((error: unknown) =>
      get(servicesAtom).logger.logError(`The notification action "${response.actionId}" failed`, error),
    ),
);
