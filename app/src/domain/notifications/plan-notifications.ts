import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';

import { getCivilDate, getMinuteOfDay, toInstant } from '../calendar/local-time';
import { isUrgentSeries, type AlertSeries } from './alert-series';
import { allocateSlots, listTruncatedSeriesKeys, MAX_DAY_COUNT, type SlotAllocation } from './allocate-slots';
import { createNotificationId, type SchedulingEnvironment } from './notification-id';
import type { NotificationContent, NotificationRequest, NotificationTrigger } from './notification-request';

/** 10:20 is in the daytime, far from every adhan, and between the times of interval reminders. */
const NOTICE_MINUTE_OF_DAY = 10 * 60 + 20;
/** A notification stops the sound of the previous one, so an adhan or alarm follows a reminder of its minute. */
const COLLISION_DELAY_SECONDS = 5;

export interface PlanInput extends SchedulingEnvironment {
  seriesList: AlertSeries[];
  /** Asks the user to open the app before the scheduled alerts end. */
  finalNotice: NotificationContent;
  now: Date;
  pendingLimit: number;
}

export interface NotificationPlan {
  /** The repeating triggers, then the date triggers by soonest. */
  requests: NotificationRequest[];
  lastAdhanTime: Date | null;
  /** The time of the last alert with a date trigger. Repeating triggers never end. */
  lastAlertTime: Date | null;
  /** The series that do not fit: a clock series that cannot repeat, or another that ends within 48 hours. */
  truncatedSeriesKeys: string[];
}

/** Returns a time on the day before the first unscheduled adhan or alarm, or null if no series runs out. */
function getNoticeTime(
  { seriesList, now, deviceTimeZone }: PlanInput,
  { excluded }: SlotAllocation,
): Date | null {
  const firstExcluded = excluded.find(({ series }) => isUrgentSeries(series)) ?? excluded[0];
  if (firstExcluded === undefined && !seriesList.some(({ recurrence }) => recurrence.type === 'solar'))
    return null;
  const endTime = firstExcluded?.time ?? addHours(now, MAX_DAY_COUNT * 24);
  const noticeTime = toInstant(
    getCivilDate(addHours(endTime, -24), deviceTimeZone),
    NOTICE_MINUTE_OF_DAY,
    deviceTimeZone,
  );
  return noticeTime > now ? noticeTime : endTime;
}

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

function getSortTimestamp({ trigger }: NotificationRequest): number {
  return trigger.type === 'date' ? trigger.time.getTime() : 0;
}

/** Returns the notifications that should be pending at `input.now`. `allocateSlots` states their priority. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { seriesList, finalNotice, now, pendingLimit } = input;
  const allocation = allocateSlots(seriesList, pendingLimit, input);
  const { repeating, included } = allocation;

  const requests: NotificationRequest[] = [];
  const addRequest = (
    key: string,
    content: NotificationContent,
    trigger: NotificationTrigger,
    isUrgent: boolean,
  ): void => {
    const request = { ...content, trigger, isUrgent };
    requests.push({ ...request, id: createNotificationId(key, request, input) });
  };
  for (const { series, triggers } of repeating) {
    for (const trigger of triggers)
      addRequest(series.key, series.createContent(now), trigger, isUrgentSeries(series));
  }
  const collidesWithReminder = createCollisionTest(allocation, input.deviceTimeZone);
  for (const { series, time } of included) {
    const isUrgent = isUrgentSeries(series);
    const triggerTime =
      isUrgent && collidesWithReminder(time) ? addSeconds(time, COLLISION_DELAY_SECONDS) : time;
    addRequest(series.key, series.createContent(time), { type: 'date', time: triggerTime }, isUrgent);
  }
  const noticeTime = getNoticeTime(input, allocation);
  if (noticeTime !== null) addRequest('notice', finalNotice, { type: 'date', time: noticeTime }, false);

  return {
    requests: requests.sort((first, second) => getSortTimestamp(first) - getSortTimestamp(second)),
    lastAdhanTime: included.findLast(({ series }) => series.kind === 'adhan')?.time ?? null,
    lastAlertTime: included.findLast(({ series }) => series.recurrence.type !== 'once')?.time ?? null,
    truncatedSeriesKeys: listTruncatedSeriesKeys(allocation, now),
  };
}
