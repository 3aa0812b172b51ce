import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import type { CivilDate } from '../calendar/civil-date';
import { getCivilDate, toInstant } from '../calendar/local-time';

const FIRST_MINUTE_OF_DAY = 9 * 60;
const LAST_MINUTE_OF_DAY = 17 * 60;

/** Keeps the notification out of the session that fetched the feed. */
const DELAY_MINUTES = 15;

interface NotificationTimeOptions {
  now: Date;
  timeZone: string;
  /** The dates that the new feed has cards for. */
  feedDates: CivilDate[];
  /** The time of the notification for an earlier feed, delivered or pending. */
  previousTime: Date | null;
}

/**
 * Returns the first daytime instant on one of `feedDates` that has had no notification yet.
 * Returns `previousTime` if there is none, or if that is pending and no later.
 */
export function chooseNotificationTime({
  now,
  timeZone,
  feedDates,
  previousTime,
}: NotificationTimeOptions): Date | null {
  const earliestTime = addMinutes(now, DELAY_MINUTES);
  const isPending = previousTime !== null && previousTime > now;
  const today = getCivilDate(now, timeZone);
  // A time on a later date may have replaced one that was delivered today.
  const isTodayUsed = previousTime !== null && getCivilDate(previousTime, timeZone) >= today;
  const date = [...feedDates]
    .sort()
    .filter((feedDate) => !isTodayUsed || feedDate !== today)
    .find((feedDate) => earliestTime <= toInstant(feedDate, LAST_MINUTE_OF_DAY, timeZone));
  if (date === undefined) return previousTime;
  const time = max([earliestTime, toInstant(date, FIRST_MINUTE_OF_DAY, timeZone)]);
  return isPending && previousTime <= time ? previousTime : time;
}
