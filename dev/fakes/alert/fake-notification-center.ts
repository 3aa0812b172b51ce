import { millisecondsInMinute } from 'date-fns/constants';

import { getWeekday } from '../../../app/src/domain/calendar/civil-date';
import { getCivilDate, getMinuteOfDay } from '../../../app/src/domain/calendar/local-time';
import {
  PENDING_LIMITS,
  type AlertPlatform,
  type NotificationChannel,
  type NotificationRequest,
} from '../../../app/src/domain/notifications/notification-request';
import type { ActionResponse, NotificationCenter } from '../../../app/src/services/alert-services';
import type { Clock } from '../../../app/src/services/device-services';
import { ListenerSet } from '../listener-set';

export interface DeliveredNotification extends NotificationRequest {
  time: Date;
}

/** Enforces the platform's limit, and delivers what became due whenever it is read after the clock moved. */
export class FakeNotificationCenter implements NotificationCenter {
  /** Shared by all instances, so that a delivery ID is also new after a relaunch. */
  private static openCount = 0;
  platform: AlertPlatform = 'ios';
  requests = new Map<string, NotificationRequest>();
  /** Listed as pending but never delivered, as after a force stop on Android. */
  disarmedIds = new Set<string>();
  /** The link of the notification that launches the app. */
  launchLink: string | null = null;
  /** The press on a notification's button that launches the app. */
  launchAction: ActionResponse | null = null;
  actionButtons: { id: string; title: string }[] = [];
  isFailing = false;
  scheduleCallCount = 0;
  cancelCallCount = 0;
  private readonly dismissed = new Set<DeliveredNotification>();
  private actionListener: ((response: ActionResponse) => Promise<void>) | undefined;
  private readonly channelIds = new Set<string>();
  private readonly delivered: DeliveredNotification[] = [];
  private readonly opens = new ListenerSet<string>();
  private lastDeliveryTimestamp: number | null = null;

  constructor(private readonly clock: Clock) {}

  listPending(): NotificationRequest[] {
    this.deliverDueNotifications();
    return [...this.requests.values()];
  }

  /** Returns every delivery so far, in chronological order. */
  listDelivered(): DeliveredNotification[] {
    this.deliverDueNotifications();
    return [...this.delivered].sort((first, second) => first.time.getTime() - second.time.getTime());
  }

  /** Returns the deliveries that are still in the system's notification list. */
  listPresented(): DeliveredNotification[] {
    return this.listDelivered().filter((notification) => !this.dismissed.has(notification));
  }

  async listPendingIds(): Promise<string[]> {
    return this.listPending().map(({ id }) => id);
  }

  async registerChannel({ id }: NotificationChannel): Promise<void> {
    this.channelIds.add(id);
  }

  async registerActionButtons(buttons: { id: string; title: string }[]): Promise<void> {
    this.actionButtons = buttons;
  }

  async scheduleNotification(request: NotificationRequest): Promise<void> {
    const { id, trigger, channel } = request;
    this.deliverDueNotifications();
    this.scheduleCallCount++;
    if (this.isFailing) throw new Error('Scheduling failed: isFailing is true');
    if (!this.channelIds.has(channel.id)) throw new Error(`Channel "${channel.id}" is not registered`);
    if (trigger.type === 'date' && trigger.time <= this.clock.getNow())
      throw new RangeError(`Request "${id}" is in the past`);
    if (!this.requests.has(id) && this.requests.size >= PENDING_LIMITS[this.platform]) {
      throw new RangeError(
        `Request "${id}" exceeds the limit of ${PENDING_LIMITS[this.platform]} on ${this.platform}`,
      );
    }
    this.requests.set(id, request);
    this.disarmedIds.delete(id);
  }

  async cancelNotification(id: string): Promise<void> {
    this.deliverDueNotifications();
    this.cancelCallCount++;
    this.requests.delete(id);
  }

  async dismissNotification(id: string): Promise<void> {
    for (const notification of this.listPresented())
      if (notification.id === id) this.dismissed.add(notification);
  }

  async dismissOldestDelivered(retainedCount: number): Promise<void> {
    for (const notification of this.listPresented().reverse().slice(retainedCount))
      this.dismissed.add(notification);
  }

  subscribeToOpens(listener: (link: string, deliveryId: string) => void): () => void {
    const reportOpen = (link: string): void =>
      listener(link, `delivery-${FakeNotificationCenter.openCount++}`);
    if (this.launchLink !== null) reportOpen(this.launchLink);
    this.launchLink = null;
    return this.opens.subscribe(reportOpen);
  }

  subscribeToActions(listener: (response: ActionResponse) => Promise<void>): () => void {
    if (this.launchAction !== null) void listener(this.launchAction);
    this.launchAction = null;
    this.actionListener = listener;
    return () => (this.actionListener = undefined);
  }

  /** Acts as a press on the button titled `title`, and resolves when the app has handled it. */
  async pressAction({ id, prayerReference }: NotificationRequest, title: string): Promise<void> {
    const button = this.actionButtons.find((candidate) => candidate.title === title);
    if (button === undefined || prayerReference === undefined)
      throw new Error(`Notification "${id}" has no button with title="${title}"`);
    await this.actionListener?.({ actionId: button.id, notificationId: id, prayerReference });
  }

  /** Acts as a tap on the notification. */
  openNotification({ link }: Pick<NotificationRequest, 'link'>): void {
    this.opens.notifyListeners(link);
  }

  private deliverDueNotifications(): void {
    const timestamp = this.clock.getNow().getTime();
    if (timestamp === this.lastDeliveryTimestamp) return;
    this.deliverRepeatingNotifications(this.lastDeliveryTimestamp ?? timestamp, timestamp);
    this.lastDeliveryTimestamp = timestamp;
    for (const request of this.requests.values()) {
      if (request.trigger.type !== 'date' || request.trigger.time.getTime() > timestamp) continue;
      this.requests.delete(request.id);
      this.recordDelivery(request, request.trigger.time);
    }
  }

  /** Compares each elapsed minute with the device's clock, independently of the planner's arithmetic. */
  private deliverRepeatingNotifications(startTimestamp: number, endTimestamp: number): void {
    const repeating = [...this.requests.values()].flatMap((request) =>
      request.trigger.type === 'date' ? [] : [{ request, trigger: request.trigger }],
    );
    if (repeating.length === 0) return;
    const timeZone = this.clock.getTimeZone();
    for (
      let minute = Math.floor(startTimestamp / millisecondsInMinute) + 1;
      minute * millisecondsInMinute <= endTimestamp;
      minute++
    ) {
      const time = new Date(minute * millisecondsInMinute);
      const minuteOfDay = getMinuteOfDay(time, timeZone);
      for (const { request, trigger } of repeating) {
        if (trigger.minuteOfDay !== minuteOfDay) continue;
        if (trigger.type === 'daily' || trigger.weekday === getWeekday(getCivilDate(time, timeZone)))
          this.recordDelivery(request, time);
      }
    }
  }

  private recordDelivery(request: NotificationRequest, time: Date): void {
    if (!this.disarmedIds.has(request.id)) this.delivered.push({ ...request, time });
  }
}
