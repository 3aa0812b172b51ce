export type AlertPlatform = 'ios' | 'android';

/** iOS discards the requests beyond 64. Android throws at 500 alarms, which other libraries share. */
export const PENDING_LIMITS: Record<AlertPlatform, number> = { ios: 64, android: 450 };

/** Android fixes the sound of a channel at its creation, so each sound has its own channel. */
export interface NotificationChannel {
  id: string;
  /** Shown in Android's settings. */
  name: string;
  /** A bundled file, or null for silence. */
  soundFileName: string | null;
  /** On Android, "alarm" plays at the alarm volume, also in silent mode. */
  usage: 'alarm' | 'notification';
}

export interface NotificationContent {
  title: string;
  body: string;
  /** The path of the deep link that the notification opens. */
  link: string;
  channel: NotificationChannel;
}

/** Follows the device's time zone. `weekday` is 0 for Sunday. */
export type RepeatingTrigger =
  { type: 'daily'; minuteOfDay: number } | { type: 'weekly'; weekday: number; minuteOfDay: number };

export type NotificationTrigger = { type: 'date'; time: Date } | RepeatingTrigger;

export interface NotificationRequest extends NotificationContent {
  id: string;
  trigger: NotificationTrigger;
  /** Time-sensitive on iOS, and an alarm-clock alarm on Android. */
  isUrgent: boolean;
}

export function createChannel(
  name: string,
  soundFileName: string | null,
  usage: NotificationChannel['usage'],
): NotificationChannel {
  return { id: `${usage}_${soundFileName ?? 'silent'}`, name, soundFileName, usage };
}
