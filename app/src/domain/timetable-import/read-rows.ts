import { minutesInHour } from 'date-fns/constants';

import type { MosqueDay } from '../mosque/mosque-day';
import { PRAYER_NAMES, PRAYER_TIME_NAMES, type PrayerTimeName } from '../prayer/prayer-times';
import type { Table, TableRow } from './find-table';
import type { ImportContext, ImportedColumn, ImportedRow, RowFault } from './import-types';
import type { Dating } from './list-datings';
import { isInRange, resolveMinute, type ReferenceCalculator, type ReferenceDay } from './reference-day';

/** Covers rounding, and the distance between the user and the mosque. */
const ROUNDING_MINUTES = 1;
const CLOCK_CHANGE_TOLERANCE_MINUTES = 15;
/** A start that differs by more from the trend of both adjacent rows is a typing error. */
const MAX_DAILY_JUMP_MINUTES = 8;

interface ComparedDay {
  times: MosqueDay;
  reference: ReferenceDay;
}

function readTimes({ minutes }: TableRow, columns: ImportedColumn[], { ranges }: ReferenceDay): MosqueDay {
  const times: MosqueDay = { start: {}, iqamah: {} };
  for (const { index, role } of columns) {
    const minute = role ? resolveMinute(minutes[index] ?? [], ranges[role.name]) : undefined;
    if (role === null || minute === undefined) continue;
    // Seconds are rounded so that neither the fast nor the time of Fajr ends late.
    const endsPeriod = role.name === 'fajr' || role.name === 'sunrise';
    if (role.kind === 'iqamah') times.iqamah[role.name] = Math.ceil(minute);
    else times.start[role.name] = endsPeriod ? Math.floor(minute) : Math.ceil(minute);
  }
  return times;
}

/** An iqamah can be given in words, such as "after the adhan". */
function hasUnreadableTime({ cells, minutes }: TableRow, columns: ImportedColumn[]): boolean {
  const patterns = { start: /[\p{L}\p{N}]/u, iqamah: /\p{N}/u };
  return columns.some(
    ({ index, role }) => role && !minutes[index]?.length && patterns[role.kind].test(cells[index] ?? ''),
  );
}

/** NaN if the day has no start of `name`, which makes every comparison false. */
function getStartOffset(day: ComparedDay | null | undefined, name: PrayerTimeName): number {
  return day ? (day.times.start[name] ?? NaN) - day.reference.times[name] : NaN;
}

function isShiftedByAnHour(day: ComparedDay): boolean {
  const maghrib = day.times.start.maghrib ?? day.times.iqamah.maghrib ?? NaN;
  const offsets = [getStartOffset(day, 'sunrise'), maghrib - day.reference.times.maghrib].filter(
    Number.isFinite,
  );
  return (
    offsets.length > 0 &&
    offsets.every((offset) => Math.abs(Math.abs(offset) - minutesInHour) <= CLOCK_CHANGE_TOLERANCE_MINUTES)
  );
}

function isOutOfRange({ times, reference }: ComparedDay): boolean {
  // In summer, northern mosques can pray Isha right after Maghrib.
  const ranges: ReferenceDay['ranges'] = {
    ...reference.ranges,
    isha: [(times.start.maghrib ?? reference.times.maghrib) + 1, reference.ranges.isha[1]],
  };
  const entries = [times.start, times.iqamah].flatMap(Object.entries) as [PrayerTimeName, number][];
  return entries.some(([name, minute]) => !isInRange(minute, ranges[name]));
}

function isOutlier(day: ComparedDay, adjacentDays: (ComparedDay | null | undefined)[]): boolean {
  // On a Friday, the Dhuhr column can hold the time of Jumu‘ah.
  return PRAYER_TIME_NAMES.filter((name) => name !== 'dhuhr').some((name) => {
    const jumps = adjacentDays.map(
      (adjacentDay) => getStartOffset(day, name) - getStartOffset(adjacentDay, name),
    );
    return (
      jumps.every((jump) => jump > MAX_DAILY_JUMP_MINUTES) ||
      jumps.every((jump) => jump < -MAX_DAILY_JUMP_MINUTES)
    );
  });
}

function findTimeFault(day: ComparedDay, importedStarts?: MosqueDay['start']): RowFault | null {
  const starts = { ...day.reference.times, ...importedStarts, ...day.times.start };
  if (isShiftedByAnHour(day)) return 'clockChange';
  if (getStartOffset(day, 'maghrib') < -ROUNDING_MINUTES) return 'maghribBeforeSunset';
  if (PRAYER_NAMES.some((name) => (day.times.iqamah[name] ?? Infinity) < starts[name] - ROUNDING_MINUTES))
    return 'iqamahBeforeStart';
  return isOutOfRange(day) ? 'implausibleTime' : null;
}

/** Reads the times of each row, and names the rows that cannot be right. */
export function readRows(
  table: Table,
  dating: Dating,
  columns: ImportedColumn[],
  getReference: ReferenceCalculator,
  { findImportedStarts }: ImportContext,
): ImportedRow[] {
  const days = table.rows.map((row, index): ComparedDay | null => {
    const date = dating[index];
    return date
      ? { times: readTimes(row, columns, getReference(date)), reference: getReference(date) }
      : null;
  });

  function findFault(row: TableRow, rowIndex: number): RowFault | null {
    const [date, day] = [dating[rowIndex], days[rowIndex]];
    if (!date || !day) return 'invalidDate';
    if (dating.indexOf(date) !== rowIndex) return 'repeatedDate';
    if (hasUnreadableTime(row, columns)) return 'unreadableTime';
    const timeFault = findTimeFault(day, findImportedStarts?.(date));
    return timeFault ?? (isOutlier(day, [days[rowIndex - 1], days[rowIndex + 1]]) ? 'implausibleTime' : null);
  }

  return table.rows.map((row, index) => ({
    rowNumber: row.rowNumber,
    date: dating[index] ?? null,
    times: days[index]?.times ?? { start: {}, iqamah: {} },
    fault: findFault(row, index),
  }));
}
