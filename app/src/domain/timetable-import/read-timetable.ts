import { minutesInHour } from 'date-fns/constants';

import { listPairs } from '../collections/list-pairs';
import { calculateShare } from '../math/statistics';
import { assignRoles } from './assign-roles';
import { chooseDatings } from './choose-dates';
import { expandShorthand } from './expand-shorthand';
import { findAsrMadhab } from './find-asr-madhab';
import { findTable, type Table, type TableRow } from './find-table';
import { readHeaderHints, type HeaderHints } from './header-hints';
import {
  TimetableImportError,
  type Grid,
  type ImportAnswers,
  type ImportContext,
  type ImportedColumn,
  type ImportedRow,
  type ImportQuestion,
  type TimetableReading,
} from './import-types';
import { listDates } from './list-datings';
import { matchColumn, type MatchedColumn } from './match-column';
import { readRows } from './read-rows';
import { createReferenceCalculator, isInRange, type ReferenceCalculator } from './reference-day';
import { sampleRows } from './sample-rows';

const SAMPLE_ROW_COUNT = 62;

type TimeColumn = Omit<ImportedColumn, 'role'> & { hints: HeaderHints };

/** Read as times, the dates 01.03 and 02.03 are an hour apart. */
function isDottedDateColumn(rows: TableRow[], index: number): boolean {
  const values = rows.map(({ minutes }) => minutes[index]?.[0] ?? NaN);
  return calculateShare(listPairs(values), ([previous, value]) => value - previous === minutesInHour) > 0.5;
}

/** Returns the columns in which most numbers are times. */
function listTimeColumns({ rows, headers }: Table): TimeColumn[] {
  return headers.flatMap((header, index) => {
    const numericRows = rows.filter(({ cells }) => /\p{N}/u.test(cells[index] ?? ''));
    const timeRows = numericRows.filter(({ minutes }) => minutes[index]?.length);
    const sampleText = timeRows[0]?.cells[index];
    if (sampleText === undefined || timeRows.length < 0.75 * numericRows.length) return [];
    if (isDottedDateColumn(timeRows, index)) return [];
    return [{ index, header, sampleText, hints: readHeaderHints(header) }];
  });
}

/** Sunrise and sunset do not depend on a method, so they show whether the table is of this place and these dates. */
function fitsSun(timeColumns: TimeColumn[], matchedColumns: MatchedColumn[]): boolean {
  const isInRangeAs = (index: number, expectedName: string): boolean =>
    matchedColumns.some(
      ({ name, times, ...column }) =>
        column.index === index &&
        name === expectedName &&
        calculateShare(times, ({ minute, reference }) => isInRange(minute, reference.ranges[name])) > 0.3,
    );
  const solarColumns = timeColumns.filter(
    ({ hints }) => hints.name === 'sunrise' || hints.name === 'maghrib',
  );
  if (solarColumns.length > 0)
    return solarColumns.every(({ hints: { name = '' } }) =>
      solarColumns.some(({ index }) => isInRangeAs(index, name)),
    );
  return matchedColumns.length >= 0.7 * timeColumns.length && matchedColumns.length >= 2;
}

function calculateMaxFajrDelay(rows: ImportedRow[], getReference: ReferenceCalculator): number {
  const delays = rows.map(({ date, times: { start }, fault }) =>
    date === null || fault !== null || start.fajr === undefined
      ? 0
      : start.fajr - getReference(date).times.fajr,
  );
  return Math.max(0, ...delays);
}

/** Reads a mosque's timetable. Throws a TimetableImportError if no day of `grid` can be used. */
export function readTimetable(
  grid: Grid,
  context: ImportContext,
  answers: ImportAnswers = {},
): TimetableReading {
  const { firstDate, columnRoles = {} } = answers;
  const table = expandShorthand(findTable(grid));
  const getReference = createReferenceCalculator(context);

  const datings = chooseDatings(table, context, getReference, firstDate);
  const [dating = []] = datings;
  const dates = listDates(dating);
  if (new Set(dates).size < 0.8 * dates.length) throw new TimetableImportError('repeatedDates');

  const samples = sampleRows(table, dating, getReference, SAMPLE_ROW_COUNT);
  const timeColumns = listTimeColumns(table);
  const prayerColumns = timeColumns.filter(({ hints }) => hints.label !== 'other');
  const matchedColumns = prayerColumns.flatMap(
    ({ index, hints }) => matchColumn(samples, index, hints) ?? [],
  );
  if (!fitsSun(prayerColumns, matchedColumns)) throw new TimetableImportError('timesMismatch');
  if (datings.length === 1 && dates.every((date) => date < context.today))
    throw new TimetableImportError('ended');

  const isTitledIqamah = [context.fileName, table.title].some(
    (text) => readHeaderHints(text).label === 'iqamah',
  );
  const assignments = assignRoles(matchedColumns, context, isTitledIqamah).filter(
    ({ index, role }) =>
      !(index in columnRoles) &&
      !Object.values(columnRoles).some((answer) => answer?.kind === role.kind && answer.name === role.name),
  );
  const columns = timeColumns.map(({ index, header, sampleText }) => ({
    index,
    header,
    sampleText,
    role: columnRoles[index] ?? assignments.find((assignment) => assignment.index === index)?.role ?? null,
  }));

  const questions = matchedColumns.flatMap(({ index, isCertain }): ImportQuestion[] => {
    const kind = isCertain
      ? assignments.find((assignment) => assignment.index === index)?.questionKind
      : 'columnRole';
    return kind === undefined || index in columnRoles ? [] : [{ kind, columnIndex: index }];
  });
  if (datings.length > 1)
    questions.unshift({
      kind: 'firstDate',
      suggestions: datings.flatMap((option) => listDates(option).slice(0, 1)),
    });
  const rows = readRows(table, dating, columns, getReference, context);
  return {
    columns,
    rows,
    questions,
    maxFajrDelayMinutes: calculateMaxFajrDelay(rows, getReference),
    asrMadhab: findAsrMadhab(rows, getReference),
  };
}
