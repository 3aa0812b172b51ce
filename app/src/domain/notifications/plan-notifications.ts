import { addSeconds } from 'date-fns/addSeconds';

import { getCivilDate, getMinuteOfDay } from '../calendar/local-time';
import { sortBy } from '../collections/sort-by';
import { applyLedger, type AdhanLedger } from './adhan-ledger';
import { isUrgentSeries, type AlertOccurrence, type AlertSeries } from './alert-series';
import { allocateSlots, type SlotAllocation } from './allocate-slots';
import { getAudibleStart, isMutedAt, type MuteContext } from './mute';
import { createNotificationId, type SchedulingEnvironment } from './notification-id';
import type {
  NotificationChannel,
  NotificationContent,
  NotificationRequest,
  NotificationTrigger,
} from './notification-request';
import { getScheduleEnd, type ScheduleEnd } from './schedule-end';

/** A notification stops the sound of the previous one, so an adhan or alarm follows a reminder of its minute. */
const COLLISION_DELAY_SECONDS = 5;

export interface PlanInput extends SchedulingEnvironment, MuteContext {
  seriesList: AlertSeries[];
  ledger: AdhanLedger;
  /** Asks the user to open the app before the first series runs out. */
  finalNotice: NotificationContent;
  /** Says that no further adhan is scheduled. */
  lastAdhanNotice: NotificationContent;
  /** Replaces the channel of a muted alert. */
  silentChannel: NotificationChannel;
  pendingLimit: number;
}

export interface NotificationPlan
  extends Pick<ScheduleEnd, 'scheduledUntil' | 'lastAdhanTime'>, Pick<SlotAllocation, 'truncatedSeriesKeys'> {
  /** The repeating triggers, then the date triggers by soonest. */
  requests: NotificationRequest[];
  /** The occurrences that have a date trigger. */
  occurrences: AlertOccurrence[];
}

/** A request without its ID, which derives from `key` and the other fields. */
type RequestDraft = Omit<NotificationRequest, 'id'> & { key: string };

/** Returns a function that tests whether a reminder may sound at a time. It ignores weekdays. */
function createCollisionTest(
  { repeating, included }: SlotAllocation,
  deviceTimeZone: string,
): (time: Date) => boolean {
  const minutesOfDay = new Set(
    repeating.flatMap(({ triggers }) => triggers.map(({ minuteOfDay }) => minuteOfDay)),
  );
  const timestamps = new Set(
    included.filter(({ series }) => !isUrgentSeries(series)).map(({ time }) => time.getTime()),
  );
  return (time) => timestamps.has(time.getTime()) || minutesOfDay.has(getMinuteOfDay(time, deviceTimeZone));
}

function createDraft(
  series: AlertSeries,
  content: NotificationContent,
  trigger: NotificationTrigger,
): RequestDraft {
  const isUrgent = isUrgentSeries(series) && content.channel.soundFileName !== null;
  return { ...content, key: series.key, trigger, isUrgent };
}

function listRepeatingDrafts(
  { repeating }: SlotAllocation,
  { now, deviceTimeZone }: PlanInput,
): RequestDraft[] {
  return repeating.flatMap(({ series, triggers }) => {
    const content = series.createContent(now, getCivilDate(now, deviceTimeZone));
    return triggers.map((trigger) => createDraft(series, content, trigger));
  });
}

function listDatedDrafts(allocation: SlotAllocation, input: PlanInput): RequestDraft[] {
  const collidesWithReminder = createCollisionTest(allocation, input.deviceTimeZone);
  return allocation.included.map(({ series, time, date }) => {
    const content = series.createContent(time, date);
    const channel = time > getAudibleStart(series, input) ? content.channel : input.silentChannel;
    const isDelayed = isUrgentSeries(series) && collidesWithReminder(time);
    const triggerTime = isDelayed ? addSeconds(time, COLLISION_DELAY_SECONDS) : time;
    return createDraft(series, { ...content, channel }, { type: 'date', time: triggerTime });
  });
}

function listNoticeDrafts(scheduleEnd: ScheduleEnd, input: PlanInput): RequestDraft[] {
  const notices = [
    { key: 'notice', content: input.finalNotice, time: scheduleEnd.finalNoticeTime },
    { key: 'last-adhan-notice', content: input.lastAdhanNotice, time: scheduleEnd.lastAdhanNoticeTime },
  ];
  return notices.flatMap(({ key, content, time }) => {
    if (time === null) return [];
    const channel = isMutedAt(time, input.muteEnd) ? input.silentChannel : content.channel;
    return [{ ...content, channel, key, trigger: { type: 'date', time }, isUrgent: false }];
  });
}

function getSortTimestamp({ trigger }: RequestDraft): number {
  return trigger.type === 'date' ? trigger.time.getTime() : 0;
}

/** Returns the notifications that should be pending at `input.now`. `allocateSlots` states their priority. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { now, ledger, pendingLimit, deviceTimeZone } = input;
  const seriesList = input.seriesList.map((series) => applyLedger(series, ledger, now));
  const allocation = allocateSlots(seriesList, pendingLimit, input);
  const scheduleEnd = getScheduleEnd(allocation, now, deviceTimeZone);
  const drafts = [
    ...listRepeatingDrafts(allocation, input),
    ...listDatedDrafts(allocation, input),
    ...listNoticeDrafts(scheduleEnd, input),
  ];
  return {
    requests: sortBy(drafts, getSortTimestamp).map(({ key, ...request }) => ({
      ...request,
      id: createNotificationId(key, request, input),
    })),
    occurrences: allocation.included,
    scheduledUntil: scheduleEnd.scheduledUntil,
    lastAdhanTime: scheduleEnd.lastAdhanTime,
    truncatedSeriesKeys: allocation.truncatedSeriesKeys,
  };
}
