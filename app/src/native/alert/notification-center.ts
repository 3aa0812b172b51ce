import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationChannel,
  NotificationRequest,
} from '../../domain/notifications/notification-request';
import type { NotificationCenter } from '../../services/alert-services';

function toTriggerInput({
  trigger,
  channel,
  isUrgent,
}: NotificationRequest): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const options = { channelId: channel.id, delivery: isUrgent ? 'alarmClock' : 'bestEffort' } as const;
  if (trigger.type === 'date') return { ...options, type: DATE, date: trigger.time };

  const time = { hour: Math.floor(trigger.minuteOfDay / 60), minute: trigger.minuteOfDay % 60 };
  if (trigger.type === 'daily') return { ...options, ...time, type: DAILY };
  // Both platforms number the weekdays from 1 for Sunday.
  return { ...options, ...time, type: WEEKLY, weekday: trigger.weekday + 1 };
}

function toContentInput({
  title,
  body,
  link,
  channel,
  isUrgent,
}: NotificationRequest): Notifications.NotificationContentInput {
  return {
    title,
    body,
    data: { link },
    // An omitted sound plays the system's default; only false is silent.
    sound: channel.soundFileName ?? false,
    interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
  };
}

function toChannelInput({
  name,
  soundFileName,
  usage,
}: NotificationChannel): Notifications.NotificationChannelInput {
  const { AndroidAudioContentType, AndroidAudioUsage, AndroidImportance } = Notifications;
  return {
    name,
    importance: AndroidImportance.HIGH,
    sound: soundFileName,
    audioAttributes: {
      usage: usage === 'alarm' ? AndroidAudioUsage.ALARM : AndroidAudioUsage.NOTIFICATION,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: soundFileName !== null,
    showBadge: false,
  };
}

export const notificationCenter: NotificationCenter = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async registerChannel(channel) {
    if (Platform.OS === 'android')
      await Notifications.setNotificationChannelAsync(channel.id, toChannelInput(channel));
  },

  async scheduleNotification(request) {
    await Notifications.scheduleNotificationAsync({
      identifier: request.id,
      content: toContentInput(request),
      trigger: toTriggerInput(request),
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async dismissOldestDelivered(retainedCount) {
    const oldestAlerts = (await Notifications.getPresentedNotificationsAsync())
      // Android also lists the notifications of the player and the downloader, which have no link.
      .filter(({ request }) => request.content.data?.link !== undefined)
      .sort((first, second) => second.date - first.date)
      .slice(retainedCount);
    for (const { request } of oldestAlerts) await Notifications.dismissNotificationAsync(request.identifier);
  },

  subscribeToOpens(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(link);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
