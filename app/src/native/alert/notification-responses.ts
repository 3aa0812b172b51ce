import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { prayerReferenceSchema } from '../../domain/notifications/notification-request';
import type { ActionResponse } from '../../services/alert-services';
import type { Unsubscribe } from '../../services/device-services';

const TASK_NAME = 'handle-notification-action';

type ActionListener = (response: ActionResponse) => Promise<void>;

/** Android reports one press both to the task and to the listeners, so the second report awaits the first. */
const completionsByPress = new Map<string, Promise<void>>();

function isTap({ actionIdentifier }: Notifications.NotificationResponse): boolean {
  return actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
}

/** Reports each response that `isMatch` accepts once, starting with the one that launched the app. */
function subscribeToResponses(
  isMatch: (response: Notifications.NotificationResponse) => boolean,
  listener: (response: Notifications.NotificationResponse) => void,
): Unsubscribe {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    if (response === null || !isMatch(response)) return;
    Notifications.clearLastNotificationResponse();
    listener(response);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

async function reportAction(
  { actionIdentifier, notification: { request } }: Notifications.NotificationResponse,
  listener: ActionListener,
): Promise<void> {
  // The library parses `dataString` into `data` for listeners, but not for a task.
  const content: Notifications.NotificationContent & { dataString?: string } = request.content;
  const data: { prayerReference?: unknown } = content.data ?? JSON.parse(content.dataString ?? '{}');
  const response = {
    actionId: actionIdentifier,
    notificationId: request.identifier,
    prayerReference: v.parse(prayerReferenceSchema, data.prayerReference),
  };
  const pressKey = `${request.identifier}/${actionIdentifier}`;
  if (!completionsByPress.has(pressKey)) completionsByPress.set(pressKey, listener(response));
  await completionsByPress.get(pressKey);
}

export function subscribeToOpens(listener: (link: string, deliveryId: string) => void): Unsubscribe {
  return subscribeToResponses(isTap, ({ notification: { request, date } }) => {
    const link = request.content.data?.link;
    if (typeof link === 'string') listener(link, `${request.identifier}/${date}`);
  });
}

export function subscribeToActions(listener: ActionListener): Unsubscribe {
  return subscribeToResponses(
    (response) => !isTap(response),
    (response) => void reportAction(response, listener),
  );
}

/** Call while the entry module loads: Android starts the task for a button without opening the app. */
export async function registerActionTask(listener: ActionListener): Promise<void> {
  if (Platform.OS !== 'android') return;
  defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await reportAction(data, listener);
  });
  await Notifications.registerTaskAsync(TASK_NAME);
}
