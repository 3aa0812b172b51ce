import { listObsoleteIds } from '../../domain/notifications/list-obsolete-ids';
import type { NotificationRequest } from '../../domain/notifications/notification-request';
import type { Services } from '../../services/services';

/** Which of the planned requests to schedule. Obsolete requests are cancelled in every case. */
export type SchedulingScope = 'missing' | 'all' | 'none';

/**
 * Changes the pending notifications to `requests`, soonest first. Cancelling and scheduling alternate, so the
 * limit holds throughout, and a process that is suspended midway leaves no gap. Logs each failure, and rejects
 * with the first after trying every request.
 */
export async function applyPlan(
  { notifications, clock, logger }: Services,
  requests: NotificationRequest[],
  scope: SchedulingScope,
): Promise<void> {
  const pendingIds = new Set(await notifications.listPendingIds());
  const obsoleteIds = listObsoleteIds([...pendingIds], requests, clock.getNow());
  const additions = requests.filter(
    ({ id }) => scope === 'all' || (scope === 'missing' && !pendingIds.has(id)),
  );

  const channels = new Map(additions.map(({ channel }) => [channel.id, channel]));
  for (const channel of channels.values()) await notifications.registerChannel(channel);

  const errors: unknown[] = [];
  const recordError = (error: unknown): void => {
    logger.logWarning('Cancelling or scheduling a notification failed', error);
    errors.push(error);
  };
  // A time can pass while the earlier requests are scheduled, and iOS rejects a past date.
  const isPast = ({ trigger }: NotificationRequest): boolean =>
    trigger.type === 'date' && trigger.time <= clock.getNow();

  for (let index = 0; index < Math.max(obsoleteIds.length, additions.length); index++) {
    const obsoleteId = obsoleteIds[index];
    const addition = additions[index];
    if (obsoleteId !== undefined) await notifications.cancelNotification(obsoleteId).catch(recordError);
    if (addition !== undefined && !isPast(addition))
      await notifications.scheduleNotification(addition).catch(recordError);
  }
  if (errors.length > 0) throw errors[0];
}
