import { millisecondsInMinute } from 'date-fns/constants';
import * as v from 'valibot';

import { PRAYER_NAMES } from '../prayer/prayer-times';
import { isoDateSchema } from '../storage/primitive-schemas';

/** Leaves time to schedule a request before its trigger is past. */
const MIN_TRIGGER_LEAD_MS = 5000;

export type AlertPlatform = 'ios' | 'android';

/** iOS discards the requests beyond 64. Android throws at 500 alarms, which other libraries share. */
export const PENDING_LIMITS: Record<AlertPlatform, number> = { ios: 64, android: 450 };

/** Android drops new notifications while about 50 are listed. */
export const RETAINED_NOTIFICATION_COUNT = 12;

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

/** One prayer of the timetable of `date`, a CivilDate. */
export const prayerReferenceSchema = v.object({ prayer: v.picklist(PRAYER_NAMES), date: isoDateSchema });

export type PrayerReference = v.InferOutput<typeof prayerReferenceSchema>;

export interface NotificationContent {
  title: string;
  body: string;
  /** The path of the deep link that the notification opens. */
  link: string;
  channel: NotificationChannel;
  /** A notification with this field has the buttons of the notification actions, which receive it. */
  prayerReference?: PrayerReference;
}

/** Follows the device's time zone. `weekday` is 0 for Sunday. */
export type RepeatingTrigger =
  { type: 'daily'; minuteOfDay: number } | { type: 'weekly'; weekday: number; minuteOfDay: number };

export type NotificationTrigger = { type: 'date'; time: Date } | RepeatingTrigger;

export interface NotificationRequest extends NotificationContent {
  id: string;
  trigger: NotificationTrigger;
  /** True for an audible adhan, snooze or alarm, which is time-sensitive on iOS. */
  isUrgent: boolean;
}

export function createChannel(
  name: string,
  soundFileName: string | null,
  usage: NotificationChannel['usage'],
): NotificationChannel {
  return { id: `${usage}_${soundFileName ?? 'silent'}`, name, soundFileName, usage };
}

/** On Android an alarm clock ends Do Not Disturb, so only an alert that sounds in silent mode is one. */
export function isAlarmClock({ isUrgent, channel }: NotificationRequest): boolean {
  return isUrgent && channel.usage === 'alarm';
}

/** Returns the first whole minute that can still be scheduled at `now`. */
export function getEarliestTriggerTime(now: Date): Date {
  return new Date(
    Math.ceil((now.getTime() + MIN_TRIGGER_LEAD_MS) / millisecondsInMinute) * millisecondsInMinute,
  );
}
