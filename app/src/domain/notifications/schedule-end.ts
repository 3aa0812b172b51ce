import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { getCivilDate, toInstant } from '../calendar/local-time';
import { MAX_DAY_COUNT, type SlotAllocation } from './allocate-slots';

/** 10:20 is in the daytime, far from every adhan, and between the times of interval reminders. */
const NOTICE_MINUTE_OF_DAY = 10 * 60 + 20;
/** After the congregation of the last scheduled adhan, and before the next prayer. */
const LAST_ADHAN_NOTICE_DELAY_MINUTES = 45;

export interface ScheduleEnd {
  /** Every alert up to this time is scheduled. Null if no series runs out. */
  scheduledUntil: Date | null;
  lastAdhanTime: Date | null;
  /** On the day before the first alert that is not scheduled, whatever its kind. */
  finalNoticeTime: Date | null;
  lastAdhanNoticeTime: Date | null;
}

export function getScheduleEnd(
  { included, firstExcluded, hasEnd }: SlotAllocation,
  now: Date,
  deviceTimeZone: string,
): ScheduleEnd {
  const endTime = firstExcluded?.time ?? addHours(now, MAX_DAY_COUNT * 24);
  const scheduledUntil = firstExcluded
    ? (included.findLast(({ time }) => time < endTime)?.time ?? now)
    : endTime;
  const previousDate = getCivilDate(addHours(endTime, -24), deviceTimeZone);
  const previousDayTime = toInstant(previousDate, NOTICE_MINUTE_OF_DAY, deviceTimeZone);
  const finalNoticeTime = previousDayTime > now ? previousDayTime : endTime;
  const lastAdhanTime = included.findLast(({ series }) => series.kind === 'adhan')?.time ?? null;
  return {
    scheduledUntil: hasEnd ? scheduledUntil : null,
    lastAdhanTime,
    finalNoticeTime: hasEnd ? finalNoticeTime : null,
    lastAdhanNoticeTime: lastAdhanTime && addMinutes(lastAdhanTime, LAST_ADHAN_NOTICE_DELAY_MINUTES),
  };
}
