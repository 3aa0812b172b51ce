import { fromMonthIndex, toMonthIndex, type HijriMonth } from '@remembrance/content/hijri/month-run';

import { memoizeFunction } from '../cache/memoize';
import { fromEpochDay, toEpochDay, type CivilDate, type DateParts } from './civil-date';
import type { HijriSettings } from './hijri-settings';
import { getPredictedStartResolver, overrideMonthStarts, type MonthStartResolver } from './month-starts';

export const MUHARRAM = 1;
export const RAMADAN = 9;
export const SHAWWAL = 10;
export const DHUL_HIJJAH = 12;

const MEAN_MONTH_DAY_COUNT = 29.530_589;
/** The month that contains 1970-01-01. */
const UNIX_EPOCH_MONTH_INDEX = toMonthIndex({ year: 1389, month: SHAWWAL });
/** A stored announcement further than this from the prediction is corrupt, and is ignored. */
const MAX_ANNOUNCEMENT_DISTANCE_DAYS = 7;

/** The user's months: the calendar's table, then the announcements, then the offset. */
export interface HijriCalendar {
  getMonthStart: MonthStartResolver;
  /** Memoized; `toHijriDate` calls it. */
  getDate: (date: CivilDate) => DateParts;
  /** False while the start of `month` is only a prediction. */
  isAnnounced: (month: HijriMonth) => boolean;
}

function calculateHijriDate(epochDay: number, getMonthStart: MonthStartResolver): DateParts {
  // The estimate is within one month of the result.
  let monthIndex = UNIX_EPOCH_MONTH_INDEX + Math.round(epochDay / MEAN_MONTH_DAY_COUNT);
  if (getMonthStart(monthIndex) > epochDay) monthIndex--;
  else if (getMonthStart(monthIndex + 1) <= epochDay) monthIndex++;
  const { year, month } = fromMonthIndex(monthIndex);
  return { year, month, day: epochDay - getMonthStart(monthIndex) + 1 };
}

export function createHijriCalendar({
  hijriCalendarId,
  hijriAnnouncements,
  hijriOffset,
}: HijriSettings): HijriCalendar {
  const getPredictedStart = getPredictedStartResolver(hijriCalendarId);
  const announcements = hijriAnnouncements.filter(
    ({ calendarId, startDate, ...month }) =>
      calendarId === hijriCalendarId &&
      Math.abs(toEpochDay(startDate) - getPredictedStart(toMonthIndex(month))) <=
        MAX_ANNOUNCEMENT_DISTANCE_DAYS,
  );
  const getStart = overrideMonthStarts(
    getPredictedStart,
    announcements.map((announcement) => ({ ...announcement, dayCounts: [] })),
  );
  const announcedStarts = new Map(
    announcements.map((announcement) => [toMonthIndex(announcement), toEpochDay(announcement.startDate)]),
  );
  const getMonthStart = memoizeFunction((monthIndex: number) => getStart(monthIndex) - hijriOffset);
  return {
    getMonthStart,
    getDate: memoizeFunction((date) => calculateHijriDate(toEpochDay(date), getMonthStart)),
    isAnnounced: (month) => announcedStarts.get(toMonthIndex(month)) === getStart(toMonthIndex(month)),
  };
}

/** Returns the Hijri date of the daytime of `date`. Every Hijri date in the app comes from this function. */
export function toHijriDate(date: CivilDate, hijriCalendar: HijriCalendar): DateParts {
  return hijriCalendar.getDate(date);
}

export function fromHijriDate(hijriDate: DateParts, { getMonthStart }: HijriCalendar): CivilDate {
  return fromEpochDay(getMonthStart(toMonthIndex(hijriDate)) + hijriDate.day - 1);
}

/** By the calendar's dates, announced or not. `getRamadanCertainty` tells whether an announcement can change it. */
export function isRamadan(date: CivilDate, hijriCalendar: HijriCalendar): boolean {
  return toHijriDate(date, hijriCalendar).month === RAMADAN;
}
