import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertPermissions } from '../../domain/alerts/alert-permissions';
import type { AlertPermissionService } from '../../services/alert-services';

/** Android 13 reports the status "denied" before the first request, so `canAskAgain` decides. */
function toPermissionState({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermissions['notifications'] {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

async function listSilencedChannelIds(): Promise<string[]> {
  const channels = Platform.OS === 'android' ? await Notifications.getNotificationChannelsAsync() : [];
  return channels
    .filter(({ importance, sound }) => importance < Notifications.AndroidImportance.DEFAULT || sound === null)
    .map(({ id }) => id);
}

export const alertPermissions: AlertPermissionService = {
  async getPermissions() {
    const [permission, exactAlarms, silencedChannelIds, isBatteryOptimized] = await Promise.all([
      Notifications.getPermissionsAsync(),
      Notifications.getExactAlarmPermissionsAsync(),
      listSilencedChannelIds(),
      isBatteryOptimizationEnabledAsync(),
    ]);
    return {
      notifications: toPermissionState(permission),
      allowsSound: permission.ios?.allowsSound !== false,
      silencedChannelIds,
      allowsExactAlarms: exactAlarms.granted,
      isBatteryOptimized,
    };
  },

  async requestNotifications() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async requestExactAlarms() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },
};
