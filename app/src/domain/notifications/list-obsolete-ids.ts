import { millisecondsInHour } from 'date-fns/constants';

import { parseNotificationTimestamp, TEST_NOTIFICATION_ID } from './notification-id';
import type { NotificationRequest } from './notification-request';

/** Android delivers an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

function isAwaitingDelivery(id: string, now: Date): boolean {
  const timestamp = parseNotificationTimestamp(id);
  if (timestamp === null) return id === TEST_NOTIFICATION_ID;
  const delayMs = now.getTime() - timestamp;
  return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
}

/**
 * Returns the `pendingIds` to cancel in the order of a plan: repeating triggers, then by soonest. A notification
 * that is due but not yet delivered is in no plan, and cancelling it would lose that adhan.
 */
export function listObsoleteIds(pendingIds: string[], requests: NotificationRequest[], now: Date): string[] {
  const plannedIds = new Set(requests.map(({ id }) => id));
  return pendingIds
    .filter((id) => !plannedIds.has(id) && !isAwaitingDelivery(id, now))
    .sort(
      (first, second) => (parseNotificationTimestamp(first) ?? 0) - (parseNotificationTimestamp(second) ?? 0),
    );
}
