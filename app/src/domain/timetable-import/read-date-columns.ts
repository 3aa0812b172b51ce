import { daysInWeek, monthsInYear } from 'date-fns/constants';

import { memoizeFunction } from '../cache/memoize';
import { fromEpochDay, toDateParts } from '../calendar/civil-date';
import { listPairs } from '../collections/list-pairs';
import { calculateShare } from '../math/statistics';
import { readDateTokens, type DateTokens } from './date-words';
import { fillMergedCells, type Table } from './find-table';

/** The share of rows that must follow a pattern, which allows for typing errors. */
const MIN_SHARE = 0.8;
const MARCH = 3;
const MONTHS_OF_31_DAYS = [1, 3, 5, 7, 8, 10, 12];
/** A spreadsheet's serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const YEAR_RANGE = { min: 2000, max: 2099 };

export interface WrittenDate {
  year?: number;
  month: number;
  day: number;
}

/** One date per row, in one possible reading of the table. Null where a row has none. */
export type DateSeries = (WrittenDate | null)[];

/** The tokens of each row, for each column that holds no clock times. */
export type TokenColumns = DateTokens[][];

/** Returns a column of months for a table that has several months, each under its own heading. */
function tokenizeMonthHeadings({ rows, monthHeadings }: Table): TokenColumns {
  const months = rows.map(
    (row) => monthHeadings.findLast(({ rowNumber }) => rowNumber < row.rowNumber)?.month,
  );
  if (new Set(months).size < 2 || !months.every((month) => month !== undefined)) return [];
  return [months.map((month) => ({ numbers: [], months: [month], isFriday: false }))];
}

export function tokenizeColumns(table: Table): TokenColumns {
  const { rows, headers } = table;
  const readTokens = memoizeFunction(readDateTokens);
  const columns = headers
    .map((_, index) => rows.map(({ cells }) => cells[index] ?? ''))
    .filter((cells) => calculateShare(cells, (cell) => /^.{1,3}:/.test(cell)) < 0.5)
    .map((cells) =>
      // A month can be written once, in a merged cell.
      (calculateShare(cells, (cell) => cell === '') > MIN_SHARE ? fillMergedCells(cells) : cells).map(
        readTokens,
      ),
    );
  return [...columns, ...tokenizeMonthHeadings(table)];
}

export function isYear(value: number): boolean {
  return value >= YEAR_RANGE.min && value <= YEAR_RANGE.max;
}

function createDate(day = 0, month = 0, writtenYear?: number): WrittenDate | null {
  const year = writtenYear !== undefined && writtenYear < 100 ? YEAR_RANGE.min + writtenYear : writtenYear;
  const isValid =
    day >= 1 && day <= 31 && month >= 1 && month <= monthsInYear && (year === undefined || isYear(year));
  return isValid ? { year, month, day } : null;
}

/** Beside another month's name, "mar" is Tuesday in French, Spanish and Italian. */
function getNamedMonth({ months }: DateTokens): number | undefined {
  return months.find((month) => month !== MARCH) ?? months[0];
}

const CELL_FORMATS: ((tokens: DateTokens) => WrittenDate | null)[] = [
  ({ numbers: [day, month, year] }) => createDate(day, month, year),
  ({ numbers: [month, day, year] }) => createDate(day, month, year),
  ({ numbers: [year, month, day] }) => createDate(day, month, year),
  (tokens) => createDate(tokens.numbers[0], getNamedMonth(tokens), tokens.numbers[1]),
  (tokens) => createDate(tokens.numbers[1], getNamedMonth(tokens), tokens.numbers[0]),
  // 20270208
  ({ numbers: [digits = 0] }) =>
    digits < 1e7
      ? null
      : createDate(digits % 100, Math.floor(digits / 100) % 100, Math.floor(digits / 10_000)),
  ({ numbers: [serial = 0] }) => {
    const { day, month, year } = toDateParts(fromEpochDay(serial - UNIX_EPOCH_SERIAL));
    return createDate(day, month, year);
  },
];

/** Returns the number of each row if the column counts the days of a month. */
function readDayNumbers(column: DateTokens[]): (number | undefined)[] | null {
  const days = column.map(({ numbers }) => numbers[0]);
  const writtenDays = days.filter((day) => day !== undefined);
  const consecutiveShare = calculateShare(
    listPairs(writtenDays),
    ([previous, day]) => day === previous + 1 || (day === 1 && previous >= 28),
  );
  return consecutiveShare >= MIN_SHARE && writtenDays.length >= days.length / 2 ? days : null;
}

export function listDayNumberColumns(columns: TokenColumns): (number | undefined)[][] {
  return columns.map(readDayNumbers).filter((days) => days !== null);
}

/** Returns the month of each row if `days` count from January to December, and no months otherwise. */
function listImpliedMonths(days: (number | undefined)[]): number[] {
  let month = 0;
  const months = days.map((day) => (day === 1 ? ++month : month));
  const longMonths = months.filter((_, index) => days[index] === 31);
  return longMonths.join() === MONTHS_OF_31_DAYS.join() ? months : [];
}

/** Combines a column of days with one of months that changes only where a month begins. */
function listSplitDateSeries(columns: TokenColumns): DateSeries[] {
  const yearColumn = columns.find((column) =>
    column.every(({ numbers }) => numbers.length === 1 && numbers.every(isYear)),
  );
  const monthColumns = columns.map((column) =>
    column.map(({ numbers, months }) =>
      numbers.length + months.length === 1 ? (numbers[0] ?? months[0]) : undefined,
    ),
  );
  return listDayNumberColumns(columns).flatMap((days) =>
    [...monthColumns, listImpliedMonths(days)]
      .map((months) =>
        days.map((day, index) => createDate(day, months[index], yearColumn?.[index]?.numbers[0])),
      )
      .filter((series) =>
        listPairs(series.filter((date) => date !== null)).every(([previous, date]) =>
          date.month === previous.month ? date.day > previous.day - 20 : date.day < previous.day,
        ),
      ),
  );
}

/** Returns every reading of the table that gives most rows a day and a month. */
export function listDateSeries(columns: TokenColumns): DateSeries[] {
  const isMostlyValid = (series: DateSeries): boolean =>
    calculateShare(series, (date) => date !== null) >= MIN_SHARE;
  const cellSeries = columns.flatMap((column) => CELL_FORMATS.map((readDate) => column.map(readDate)));
  return [...cellSeries, ...listSplitDateSeries(columns)].filter(isMostlyValid);
}

/** Returns the indexes of the rows that a weekday column marks as Friday. */
export function listFridayIndexes(columns: TokenColumns): number[] {
  const candidates = columns.map((column) =>
    column.flatMap(({ isFriday }, index) => (isFriday ? [index] : [])),
  );
  const isWeekly = (indexes: number[]): boolean =>
    calculateShare(listPairs(indexes), ([previous, index]) => index - previous === daysInWeek) >= MIN_SHARE;
  return candidates.find(isWeekly) ?? [];
}
