import { millisecondsInDay } from 'date-fns/constants';

import { memoizeFunction } from '../cache/memoize';

/** A Gregorian date without a time zone, as YYYY-MM-DD. String order is chronological order. */
export type CivilDate = string;

/** `month` starts at 1. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

export const FRIDAY = 5;

export function toDateParts(date: CivilDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function fromDateParts({ year, month, day }: DateParts): CivilDate {
  return fromEpochDay(Date.UTC(year, month - 1, day) / millisecondsInDay);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export const toEpochDay = memoizeFunction((date: CivilDate): number => {
  const midnight = new Date(`${date}T00:00:00Z`);
  if (midnight.getUTCDate() !== Number(date.slice(8))) {
    throw new RangeError(`date must be a valid YYYY-MM-DD date, received "${date}"`);
  }
  return midnight.getTime() / millisecondsInDay;
});

export const fromEpochDay = memoizeFunction((epochDay: number): CivilDate => {
  const midnight = new Date(epochDay * millisecondsInDay);
  const month = String(midnight.getUTCMonth() + 1).padStart(2, '0');
  return `${midnight.getUTCFullYear()}-${month}-${String(midnight.getUTCDate()).padStart(2, '0')}`;
});

export function addCivilDays(date: CivilDate, dayCount: number): CivilDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CivilDate): number {
  return new Date(toEpochDay(date) * millisecondsInDay).getUTCDay();
}
