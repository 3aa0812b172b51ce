export const MILLISECONDS_IN_DAY = 86_400_000;
const MONTHS_IN_YEAR = 12;

export const MIN_MONTH_DAY_COUNT = 29;
export const MAX_MONTH_DAY_COUNT = 30;

/** `month` starts at 1. */
export interface HijriMonth {
  year: number;
  month: number;
}

/** Consecutive month starts: the first as YYYY-MM-DD, then the number of days to each following one. */
export interface MonthRun extends HijriMonth {
  startDate: string;
  dayCounts: number[];
}

export function toMonthIndex({ year, month }: HijriMonth): number {
  return year * MONTHS_IN_YEAR + month - 1;
}

export function fromMonthIndex(monthIndex: number): HijriMonth {
  return { year: Math.floor(monthIndex / MONTHS_IN_YEAR), month: (monthIndex % MONTHS_IN_YEAR) + 1 };
}

/** Returns each month start of `run` as the number of days from 1970-01-01, by month index. */
export function expandMonthRun(run: MonthRun): Map<number, number> {
  let epochDay = Date.parse(run.startDate) / MILLISECONDS_IN_DAY;
  const starts = new Map([[toMonthIndex(run), epochDay]]);
  for (const dayCount of run.dayCounts) {
    epochDay += dayCount;
    starts.set(toMonthIndex(run) + starts.size, epochDay);
  }
  return starts;
}
