import { millisecondsInMinute } from 'date-fns/constants';

import { hashText } from '../text/hash-text';
import type { NotificationRequest } from './notification-request';

export const TEST_NOTIFICATION_ID = 'test';

/** The state of the device that Android reads when it sets an alarm, and never reads again. */
export interface SchedulingEnvironment {
  deviceTimeZone: string;
  allowsExactAlarms: boolean;
}

/**
 * Returns "<timestamp>_<seriesKey>_<hash>", with "repeating" as the timestamp of a repeating trigger. Any change
 * that needs a new request changes the ID, so the pending IDs alone show what is out of date.
 */
export function createNotificationId(
  seriesKey: string,
  { title, body, link, channel, isUrgent, prayerReference, trigger }: Omit<NotificationRequest, 'id'>,
  { deviceTimeZone, allowsExactAlarms }: SchedulingEnvironment,
): string {
  const fields = [title, body, link, channel.id, isUrgent, prayerReference?.date, allowsExactAlarms].join(
    '\n',
  );
  if (trigger.type !== 'date') {
    return `repeating_${seriesKey}_${hashText(fields + JSON.stringify(trigger) + deviceTimeZone)}`;
  }
  const timestamp = trigger.time.getTime();
  // The whole minute makes an adhan that is delayed by seconds count as due from its prayer time.
  return `${timestamp - (timestamp % millisecondsInMinute)}_${seriesKey}_${hashText(fields + timestamp)}`;
}

export function parseSeriesKey(id: string): string {
  return id.slice(id.indexOf('_') + 1, id.lastIndexOf('_'));
}

/** Returns the timestamp in the ID of a date trigger, or null for any other `id`. */
export function parseNotificationTimestamp(id: string): number | null {
  const timestamp = Number.parseInt(id, 10);
  return Number.isNaN(timestamp) ? null : timestamp;
}
