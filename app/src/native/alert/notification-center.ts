import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  isAlarmClock,
  type NotificationChannel,
  type NotificationRequest,
} from '../../domain/notifications/notification-request';
import type { NotificationCenter } from '../../services/alert-services';
import { subscribeToActions, subscribeToOpens } from './notification-responses';

const PRAYER_CATEGORY_ID = 'prayer';

function toTriggerInput(request: NotificationRequest): Notifications.SchedulableNotificationTriggerInput {
  const { trigger, channel } = request;
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const options = {
    channelId: channel.id,
    delivery: isAlarmClock(request) ? 'alarmClock' : 'bestEffort',
  } as const;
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
  prayerReference,
}: NotificationRequest): Notifications.NotificationContentInput {
  return {
    title,
    body,
    data: { link },
    ...(prayerReference && { data: { link, prayerReference }, categoryIdentifier: PRAYER_CATEGORY_ID }),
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

  async registerActionButtons(buttons) {
    // iOS runs no JavaScript for a press unless the app opens.
    const options = { opensAppToForeground: Platform.OS === 'ios' };
    await Notifications.setNotificationCategoryAsync(
      PRAYER_CATEGORY_ID,
      buttons.map(({ id, title }) => ({ identifier: id, buttonTitle: title, options })),
    );
  },

  async scheduleNotification(request) {
    await Notifications.scheduleNotificationAsync({
      identifier: request.id,
      content: toContentInput(request),
      trigger: toTriggerInput(request),
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  async dismissOldestDelivered(retainedCount) {
    const oldestAlerts = (await Notifications.getPresentedNotificationsAsync())
      // Android also lists the notifications of the player and the downloader, which have no link.
      .filter(({ request }) => request.content.data?.link !== undefined)
      .sort((first, second) => second.date - first.date)
      .slice(retainedCount);
    for (const { request } of oldestAlerts) await Notifications.dismissNotificationAsync(request.identifier);
  },

  subscribeToOpens,
  subscribeToActions,
};
