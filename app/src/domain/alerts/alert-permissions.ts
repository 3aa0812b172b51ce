import type { NotificationRequest } from '../notifications/notification-request';

/** The system settings that decide whether an alert sounds on time. */
export interface AlertPermissions {
  /** "requestable" means that the system still shows its dialog; after "denied", only its settings can grant. */
  notifications: 'granted' | 'requestable' | 'denied';
  /** The "Sounds" switch of iOS. */
  allowsSound: boolean;
  /** The Android channels that the user has blocked or set to silent. */
  silencedChannelIds: string[];
  allowsExactAlarms: boolean;
  isBatteryOptimized: boolean;
}

/** Returns true if a system setting silences one of `requests` that has a sound. */
export function isSoundBlocked(
  { allowsSound, silencedChannelIds }: AlertPermissions,
  requests: NotificationRequest[],
): boolean {
  return requests.some(
    ({ channel }) =>
      channel.soundFileName !== null && (!allowsSound || silencedChannelIds.includes(channel.id)),
  );
}
