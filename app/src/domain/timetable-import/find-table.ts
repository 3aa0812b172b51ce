import { normalizeDigits } from '@remembrance/content/text/normalize';
import { minutesInHour } from 'date-fns/constants';

import { calculateMedian, calculateShare } from '../math/statistics';
import { readDateTokens } from './date-words';
import { readHeaderHints } from './header-hints';
import { MAX_TIMETABLE_DAY_COUNT, TimetableImportError, type Grid } from './import-types';
import { parseTimeCell } from './parse-time-cell';

const MAX_COLUMN_COUNT = 60;
const MAX_HEADER_ROW_COUNT = 3;
/** Leaves room for titles, headers and notes between the days. */
const MAX_FILLED_ROW_COUNT = 4 * MAX_TIMETABLE_DAY_COUNT;

export interface TableRow {
  rowNumber: number;
  cells: string[];
  /** For each cell, the minutes of day that it can mean. */
  minutes: number[][];
}

export interface Table {
  rows: TableRow[];
  /** One per column. */
  headers: string[];
  /** The text above the headers. */
  title: string;
  /** The rows without times that name one month. */
  monthHeadings: { rowNumber: number; month: number }[];
}

function countFilledCells({ cells }: Pick<TableRow, 'cells'>): number {
  return cells.filter((cell) => cell !== '').length;
}

function countTimes({ minutes }: TableRow): number {
  return minutes.filter((meanings) => meanings.length > 0).length;
}

/** Leaves out rows with far fewer times than is usual in the file, such as a note of the Friday times. */
function selectDayRows(rows: Omit<TableRow, 'minutes'>[], allowsBareDigits: boolean): TableRow[] {
  const timeRows = rows
    .map((row) => ({ ...row, minutes: row.cells.map((cell) => parseTimeCell(cell, allowsBareDigits)) }))
    .filter((row) => countTimes(row) >= 2);
  const usualTimeCount = calculateMedian(timeRows.map(countTimes));
  return timeRows.filter((row) => countTimes(row) >= Math.min(4, usualTimeCount - 1));
}

/** Turns a grid with one row per prayer into one with one row per day. */
function orientGrid(grid: Grid): Grid {
  const isTransposed =
    grid.length <= MAX_COLUMN_COUNT &&
    calculateShare(grid, ([firstCell = '']) => readHeaderHints(firstCell).name !== undefined) > 0.5;
  if (!isTransposed) return grid;
  const rowCount = Math.max(...grid.map((cells) => cells.length));
  if (rowCount > MAX_FILLED_ROW_COUNT) throw new TimetableImportError('tooManyDays');
  return Array.from({ length: rowCount }, (_, index) => grid.map((cells) => cells[index] ?? ''));
}

function listMonthHeadings(
  filledRows: Omit<TableRow, 'minutes'>[],
  dayRows: TableRow[],
): Table['monthHeadings'] {
  const dayRowNumbers = new Set(dayRows.map(({ rowNumber }) => rowNumber));
  return filledRows
    .filter(({ rowNumber }) => !dayRowNumbers.has(rowNumber))
    .flatMap(({ rowNumber, cells }) => {
      const [month, otherMonth] = readDateTokens(cells.join(' ')).months;
      return month === undefined || otherMonth !== undefined ? [] : [{ rowNumber, month }];
    });
}

/** In a table that writes 17:05, and neither 5:05 nor a Dhuhr of 01:05, 05:05 is in the morning. */
function apply24HourClock(rows: TableRow[]): TableRow[] {
  const hourTexts = rows.flatMap(({ cells }) =>
    cells.flatMap((cell) => /^\d+(?=:)/.exec(normalizeDigits(cell)) ?? []),
  );
  const is24Hour =
    hourTexts.some((hour) => Number(hour) > 12) &&
    hourTexts.every((hour) => hour.length === 2 && hour !== '01');
  if (!is24Hour) return rows;
  const resolveMeanings = (meanings: number[]): number[] =>
    meanings.length === 2
      ? meanings.filter((minute) => minute >= minutesInHour && minute < 13 * minutesInHour)
      : meanings;
  return rows.map((row) => ({ ...row, minutes: row.minutes.map(resolveMeanings) }));
}

/** A merged cell has its text in its first cell only. */
export function fillMergedCells(cells: string[]): string[] {
  let lastText = '';
  return cells.map((cell) => (lastText = cell || lastText));
}

export function findTable(grid: Grid): Table {
  const filledRows = orientGrid(grid)
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim()),
    }))
    .filter((row) => countFilledCells(row) > 0);
  if (filledRows.length > MAX_FILLED_ROW_COUNT) throw new TimetableImportError('tooManyDays');

  const separatedRows = selectDayRows(filledRows, false);
  const rows = separatedRows.length > 0 ? separatedRows : selectDayRows(filledRows, true);
  const [firstRow] = rows;
  if (firstRow === undefined) throw new TimetableImportError('noTimes');
  if (rows.length > MAX_TIMETABLE_DAY_COUNT) throw new TimetableImportError('tooManyDays');

  const leadingRows = filledRows.filter(({ rowNumber }) => rowNumber < firstRow.rowNumber);
  const headerRows = leadingRows
    .slice(-MAX_HEADER_ROW_COUNT)
    .filter((row) => countFilledCells(row) >= 2 && row.cells.length >= countFilledCells(firstRow));
  const headerCells = headerRows.map((row) =>
    row === headerRows.at(-1) ? row.cells : fillMergedCells(row.cells),
  );
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  return {
    // A header determines AM or PM even where the iqamah columns use another hour cycle than the others.
    rows: headerRows.length > 0 ? rows : apply24HourClock(rows),
    headers: Array.from({ length: columnCount }, (_, index) =>
      headerCells
        .map((cells) => cells[index] ?? '')
        .join(' ')
        .trim(),
    ),
    title: leadingRows.flatMap((row) => (headerRows.includes(row) ? [] : row.cells)).join(' '),
    monthHeadings: listMonthHeadings(filledRows, rows),
  };
}
