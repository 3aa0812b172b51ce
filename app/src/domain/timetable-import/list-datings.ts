import { toMonthIndex } from '@remembrance/content/hijri/month-run';

import {
  addCivilDays,
  fromDateParts,
  fromEpochDay,
  toDateParts,
  toEpochDay,
  type CivilDate,
} from '../calendar/civil-date';
import { createHijriCalendar, toHijriDate } from '../calendar/hijri';
import { listPairs } from '../collections/list-pairs';
import { calculateShare } from '../math/statistics';
import type { ImportContext } from './import-types';
import {
  listDateSeries,
  listDayNumberColumns,
  type DateSeries,
  type TokenColumns,
} from './read-date-columns';

/** A table without a month is taken for the previous month, this one or one of the next ten. */
const MONTH_OFFSETS = Array.from({ length: 12 }, (_, index) => index - 1);

/** The date of each row. Null where a row has no valid one. */
export type Dating = (CivilDate | null)[];

export function listDates(dating: Dating): CivilDate[] {
  return dating.filter((date) => date !== null);
}

/** A series without years starts in `firstYear`, and enters the next one where its month falls back. */
function completeDates(series: DateSeries, firstYear: number): Dating {
  let impliedYear = firstYear;
  let previousMonth = 0;
  return series.map((writtenDate) => {
    if (writtenDate === null) return null;
    const { year, month, day } = writtenDate;
    if (month < previousMonth - 9) impliedYear++;
    previousMonth = month;
    const date = fromDateParts({ year: year ?? impliedYear, month, day });
    return toDateParts(date).day === day ? date : null;
  });
}

/** 1 if each row is one day from the next. Weekly rows score low, which still distinguishes 01/02 from 02/01. */
function calculateContinuity(dating: Dating): number {
  const steps = listPairs(listDates(dating).map(toEpochDay)).map(([previous, day]) =>
    Math.abs(day - previous),
  );
  return (
    0.9 * calculateShare(steps, (step) => step === 1) +
    0.1 * calculateShare(steps, (step) => step >= 1 && step <= 16)
  );
}

/** Returns the most continuous readings of the table's dates. One without years is returned once for each of `years`. */
export function listWrittenDatings(columns: TokenColumns, years: number[]): Dating[] {
  const [firstYear = 0] = years;
  const readings = listDateSeries(columns)
    .map((series) => ({
      series,
      hasYear: series.some((date) => date?.year !== undefined),
      continuity: calculateContinuity(completeDates(series, firstYear)),
    }))
    .filter(({ series, continuity }) => series.length === 1 || continuity > 0.05);
  const bestContinuity = Math.max(...readings.map(({ continuity }) => continuity));
  const bestReadings = readings.filter(({ continuity }) => continuity >= bestContinuity - 0.02);
  const fullReadings = bestReadings.filter(({ hasYear }) => hasYear);
  return fullReadings.length > 0
    ? fullReadings.map(({ series }) => completeDates(series, firstYear))
    : bestReadings.flatMap(({ series }) => years.map((year) => completeDates(series, year)));
}

/** Returns each row's days from the first day. In a table with day numbers, a row without one is no day. */
export function listDayOffsets(columns: TokenColumns, rowCount: number): (number | null)[] {
  const [rowDays] = listDayNumberColumns(columns);
  if (rowDays === undefined) return Array.from({ length: rowCount }, (_, index) => index);
  const days = rowDays.filter((day) => day !== undefined);
  let index = -1;
  let offset = -1;
  return rowDays.map((day) => {
    if (day === undefined) return null;
    index++;
    const [previous = NaN, next = day + 1] = [days[index - 1], days[index + 1]];
    const skipsDays = day >= previous && next === day + 1 && (index < 2 || days[index - 2] !== day - 2);
    offset += skipsDays ? day - previous : 1;
    return offset;
  });
}

/** Returns the dates that the first row of a table without a month can have, in each calendar. */
export function listFirstDates(
  columns: TokenColumns,
  { today, settings }: ImportContext,
): { gregorian: CivilDate[]; hijri: CivilDate[] } {
  const dayColumns = listDayNumberColumns(columns);
  const firstDays =
    dayColumns.length > 0 ? dayColumns.map((days) => days.find((day) => day !== undefined) ?? 1) : [1];
  const { year, month } = toDateParts(today);
  const hijriCalendar = createHijriCalendar(settings);
  const hijriMonthIndex = toMonthIndex(toHijriDate(today, hijriCalendar));
  const starts = firstDays.flatMap((day) => MONTH_OFFSETS.map((monthOffset) => ({ day, monthOffset })));
  return {
    gregorian: starts.map(({ day, monthOffset }) => fromDateParts({ year, month: month + monthOffset, day })),
    // The mosque's month can start a day after or before that of the user's calendar.
    hijri: starts.flatMap(({ day, monthOffset }) => {
      const date = fromEpochDay(hijriCalendar.getMonthStart(hijriMonthIndex + monthOffset) + day - 1);
      return [date, addCivilDays(date, 1), addCivilDays(date, -1)];
    }),
  };
}
