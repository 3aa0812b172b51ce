import { listPairs } from '../collections/list-pairs';
import { normalizeNumberInput } from '../input/parse-number-input';
import { calculateShare } from '../math/statistics';
import type { Table, TableRow } from './find-table';
import { readHeaderHints, type HeaderHints } from './header-hints';
import { parseTimeCell } from './parse-time-cell';

const DITTO_MARK = /^(["“”„″〃]+|''|,,|-?do-?)$/i;
const MINUTES_AFTER_START = /^\+ ?(\d{1,2}) ?(m|mins?\.?|minutes)?$/i;
const DOTTED_TIME = /^\d{1,2}[.,]\d{1,2}$/;
const WHOLE_HOUR = /^[1-9]\d?$/;
/** A column is written only where it changes if this share of its values is followed by an empty cell. */
const MIN_ISOLATED_SHARE = 0.5;
/** Such a column seldom has the same value in two adjacent rows. */
const MAX_REPEATED_SHARE = 0.1;

function isWrittenOnChange(rows: TableRow[], index: number): boolean {
  const pairs = listPairs(rows.map(({ cells }) => cells[index] ?? '')).filter(([cell]) => cell !== '');
  return (
    calculateShare(pairs, ([, nextCell]) => nextCell === '') >= MIN_ISOLATED_SHARE &&
    calculateShare(pairs, ([cell, nextCell]) => nextCell === cell) <= MAX_REPEATED_SHARE
  );
}

/** Returns the iqamah columns that are written where they change. Dhuhr's alone can be the Friday's Jumu‘ah. */
function listSparseIqamahIndexes(rows: TableRow[], hints: HeaderHints[]): number[] {
  const indexes = hints.flatMap(({ label }, index) =>
    label === 'iqamah' && isWrittenOnChange(rows, index) ? [index] : [],
  );
  return indexes.every((index) => hints[index]?.name === 'dhuhr') ? [] : indexes;
}

/** Repeats the cell above a ditto mark, and above an empty cell of an iqamah that is written where it changes. */
function fillRepeatedCells(rows: TableRow[], hints: HeaderHints[]): TableRow[] {
  const sparseIndexes = listSparseIqamahIndexes(rows, hints);
  const sourceRows: (TableRow | undefined)[] = [];
  return rows.map((row) => {
    for (const index of hints.keys()) {
      const cell = row.cells[index] ?? '';
      const isRepeated = cell === '' ? sparseIndexes.includes(index) : DITTO_MARK.test(cell);
      if (!isRepeated) sourceRows[index] = row;
    }
    return {
      ...row,
      cells: hints.map((_, index) => sourceRows[index]?.cells[index] ?? ''),
      minutes: hints.map((_, index) => sourceRows[index]?.minutes[index] ?? []),
    };
  });
}

/** A spreadsheet that takes 7.00 for a number saves it as 7. */
function expandWholeHours(row: TableRow, hints: HeaderHints[]): TableRow {
  if (!row.cells.some((cell) => DOTTED_TIME.test(cell))) return row;
  const minutes = hints.map(({ name, label }, index) => {
    const cell = row.cells[index] ?? '';
    const isWholeHour = (name ?? label) !== undefined && WHOLE_HOUR.test(cell);
    return isWholeHour ? parseTimeCell(`${cell}:00`) : (row.minutes[index] ?? []);
  });
  return { ...row, minutes };
}

/** Returns the nearest earlier column of the iqamah's prayer, or the adjacent one if its header names none. */
function findStartIndex(hints: HeaderHints[], iqamahIndex: number): number {
  const prayerName = hints[iqamahIndex]?.name;
  if (prayerName === undefined) return iqamahIndex - 1;
  return hints
    .slice(0, iqamahIndex)
    .findLastIndex(({ name, label }) => name === prayerName && label !== 'iqamah');
}

/** Reads an iqamah of "+10" as 10 minutes after its start. */
function expandRelativeIqamahs(row: TableRow, hints: HeaderHints[]): TableRow {
  const minutes = row.minutes.map((meanings, index) => {
    if (hints[index]?.label !== 'iqamah') return meanings;
    const delayText = MINUTES_AFTER_START.exec(normalizeNumberInput(row.cells[index] ?? ''))?.[1];
    if (delayText === undefined) return meanings;
    return (row.minutes[findStartIndex(hints, index)] ?? []).map((minute) => minute + Number(delayText));
  });
  return { ...row, minutes };
}

/** Gives times to the cells of `table` that have one only by their column or adjacent cells. */
export function expandShorthand(table: Table): Table {
  const hints = table.headers.map(readHeaderHints);
  const rows = fillRepeatedCells(table.rows, hints)
    .map((row) => expandWholeHours(row, hints))
    .map((row) => expandRelativeIqamahs(row, hints));
  return { ...table, rows };
}
