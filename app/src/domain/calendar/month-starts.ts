import { CalendarDate, IslamicUmalquraCalendar } from '@internationalized/date';
import {
  expandMonthRun,
  fromMonthIndex,
  MAX_MONTH_DAY_COUNT,
  MIN_MONTH_DAY_COUNT,
  toMonthIndex,
  type MonthRun,
} from '@remembrance/content/hijri/month-run';
import { loadNationalCalendars } from '@remembrance/content/hijri/national-calendars';

import { memoizeFunction } from '../cache/memoize';
import { clampNumber } from '../math/clamp-number';

/** Returns the epoch day on which the Hijri month `monthIndex` starts. */
export type MonthStartResolver = (monthIndex: number) => number;

const UNIX_EPOCH_JULIAN_DAY = 2_440_588;
const ummAlQura = new IslamicUmalquraCalendar();

const getUmmAlQuraStart: MonthStartResolver = memoizeFunction((monthIndex) => {
  const { year, month } = fromMonthIndex(monthIndex);
  return ummAlQura.toJulianDay(new CalendarDate(ummAlQura, year, month, 1)) - UNIX_EPOCH_JULIAN_DAY;
});

/**
 * Replaces starts of `getBaseStart` with those of `runs`; a later run takes precedence. The starts around a run
 * move only as far as needed for every month to have 29 or 30 days.
 */
export function overrideMonthStarts(getBaseStart: MonthStartResolver, runs: MonthRun[]): MonthStartResolver {
  const overrides = new Map<number, number>();
  const getStart: MonthStartResolver = (monthIndex) => overrides.get(monthIndex) ?? getBaseStart(monthIndex);

  const clampAdjacentMonths = (monthIndex: number, direction: -1 | 1): void => {
    const dayCount = direction * (getStart(monthIndex + direction) - getStart(monthIndex));
    const validDayCount = clampNumber(dayCount, MIN_MONTH_DAY_COUNT, MAX_MONTH_DAY_COUNT);
    if (dayCount === validDayCount) return;
    overrides.set(monthIndex + direction, getStart(monthIndex) + direction * validDayCount);
    clampAdjacentMonths(monthIndex + direction, direction);
  };

  for (const run of runs) {
    for (const [monthIndex, start] of expandMonthRun(run)) overrides.set(monthIndex, start);
    clampAdjacentMonths(toMonthIndex(run), -1);
    clampAdjacentMonths(toMonthIndex(run) + run.dayCounts.length, 1);
  }
  return getStart;
}

/** Returns the starts of a calendar before announcements and the offset. Outside its table they are Umm al-Qura's. */
export const getPredictedStartResolver = memoizeFunction((calendarId: string) =>
  overrideMonthStarts(getUmmAlQuraStart, loadNationalCalendars()[calendarId] ?? []),
);
