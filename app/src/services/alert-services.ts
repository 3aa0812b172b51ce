import type { ComponentType } from 'react';

import type { AlertPermissions } from '../domain/alerts/alert-permissions';
import type {
  AlertPlatform,
  NotificationChannel,
  NotificationRequest,
  PrayerReference,
} from '../domain/notifications/notification-request';
import type { Unsubscribe } from './device-services';

/** A press on a button of a notification. */
export interface ActionResponse {
  actionId: string;
  notificationId: string;
  prayerReference: PrayerReference;
}

export interface NotificationCenter {
  platform: AlertPlatform;
  listPendingIds(): Promise<string[]>;
  /** Creates or renames an Android channel. It must exist before a notification uses it. */
  registerChannel(channel: NotificationChannel): Promise<void>;
  /** Sets the buttons of every notification with a `prayerReference`, the pending ones included. */
  registerActionButtons(buttons: { id: string; title: string }[]): Promise<void>;
  /** Replaces a pending request with the same `id`. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes a delivered notification from the system's list. */
  dismissNotification(id: string): Promise<void>;
  /** Removes all but the newest `retainedCount` alerts from the system's notification list. */
  dismissOldestDelivered(retainedCount: number): Promise<void>;
  /** Reports each opened notification, starting with the one that launched the app. A repeat has a new `deliveryId`. */
  subscribeToOpens(listener: (link: string, deliveryId: string) => void): Unsubscribe;
  /** Reports each press on a button once, starting with the one that launched the app. */
  subscribeToActions(listener: (response: ActionResponse) => Promise<void>): Unsubscribe;
}

export interface AlertPermissionService {
  getPermissions(): Promise<AlertPermissions>;
  /** Resolves when the system's dialog closes. */
  requestNotifications(): Promise<void>;
  /** Opens Android's "Alarms & reminders" setting, and resolves when the user returns. */
  requestExactAlarms(): Promise<void>;
}

/** The sounds in the native app. A notification can play no other file. */
export interface BundledSounds {
  fileNames: string[];
  getUri(fileName: string): string;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** Its UTC fields are the displayed date and time. */
  value: Date;
  minimumValue?: Date;
  language: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** Called when a picker that is a dialog closes. */
  onClose: () => void;
}

export interface AlertServices {
  notifications: NotificationCenter;
  alertPermissions: AlertPermissionService;
  bundledSounds: BundledSounds;
  /** Shows the platform's picker while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
