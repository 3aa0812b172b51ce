import * as v from 'valibot';

import type { CivilDate } from '../calendar/civil-date';
import { PRAYER_NAMES } from '../prayer/prayer-times';
import { hasCalendarDate } from '../storage/primitive-schemas';
import { hasSupportedYear } from '../storage/stored-date';
import {
  ACTIVITIES,
  createEmptyDay,
  FAST_STATUSES,
  mergeDays,
  PRAYER_STATUSES,
  type Activity,
  type FastStatus,
  type JournalDay,
  type PrayerStatus,
} from './journal-day';

const NO_VALUE_CODE = '-';
const PAUSED_CODE = 'p';
const PRAYER_CODES: Record<PrayerStatus, string> = {
  onTime: 't',
  congregation: 'c',
  madeUp: 'm',
  missed: 'x',
};
const FAST_CODES: Record<FastStatus, string> = { fasted: 'f', makeUp: 'm', owed: 'o', notOwed: 'n' };
const ACTIVITY_CODES: Record<Activity, string> = {
  sunnah: 'S',
  witr: 'W',
  tarawih: 'T',
  morning: 'm',
  evening: 'e',
  'after-prayer': 'a',
  sleep: 's',
};

/** Returns the YYYY-MM at the start of a date or of a row. */
export function getMonthId(dateOrRow: string): string {
  return dateOrRow.slice(0, 7);
}

const rowSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\d,[-tcmx]{5},[-fmon],[SWTmeas]{0,7},\d{1,6},\d{1,6},[-p]$/),
  v.check(hasCalendarDate),
);

/**
 * The days of one Gregorian month, each as a row of comma-separated fields: date, five prayers, fast, activities,
 * pages read, pages revised, pause. Example: "2027-01-09,tcc--,f,Wme,12,0,-". Startup reads every stored text, and a day as a JSON
 * object is eight times as long.
 */
export const monthRecordSchema = v.pipe(
  v.array(rowSchema),
  v.nonEmpty(),
  v.maxLength(31),
  v.check((rows) => {
    const monthId = getRecordMonthId(rows);
    return hasSupportedYear(monthId) && rows.every((row) => row.startsWith(monthId));
  }),
);

export type MonthRecord = string[];

export function getRecordMonthId([firstRow = '']: MonthRecord): string {
  return getMonthId(firstRow);
}

function encodeDay(day: JournalDay): string {
  const { date, prayers, fast, activities, readPageCount, revisedPageCount, isPaused } = day;
  const statuses = PRAYER_NAMES.map((prayer) => prayers[prayer]);
  const sortedActivities = ACTIVITIES.filter((activity) => activities.includes(activity));
  return [
    date,
    statuses.map((status) => (status ? PRAYER_CODES[status] : NO_VALUE_CODE)).join(''),
    fast ? FAST_CODES[fast] : NO_VALUE_CODE,
    sortedActivities.map((activity) => ACTIVITY_CODES[activity]).join(''),
    readPageCount,
    revisedPageCount,
    isPaused ? PAUSED_CODE : NO_VALUE_CODE,
  ].join(',');
}

export function decodeDay(row: string): JournalDay {
  const [date = '', prayerCodes = '', fastCode, activityCodes = '', readCount, revisedCount, pauseCode] =
    row.split(',');
  const prayerEntries = PRAYER_NAMES.map((prayer, index) => [
    prayer,
    PRAYER_STATUSES.find((status) => PRAYER_CODES[status] === prayerCodes[index]),
  ]);
  return {
    date,
    prayers: Object.fromEntries(prayerEntries),
    fast: FAST_STATUSES.find((status) => FAST_CODES[status] === fastCode),
    activities: ACTIVITIES.filter((activity) => activityCodes.includes(ACTIVITY_CODES[activity])),
    readPageCount: Number(readCount),
    revisedPageCount: Number(revisedCount),
    isPaused: pauseCode === PAUSED_CODE,
  };
}

export function findRow(record: MonthRecord, date: CivilDate): string | undefined {
  return record.find((row) => row.startsWith(date));
}

/** Returns `record` with `changeDay` applied to `date`. Rows stay sorted, and an empty day has none. */
export function updateMonthRecord(
  record: MonthRecord,
  date: CivilDate,
  changeDay: (day: JournalDay) => JournalDay,
): MonthRecord {
  const emptyRow = encodeDay(createEmptyDay(date));
  const oldRow = findRow(record, date) ?? emptyRow;
  const newRow = encodeDay(changeDay(decodeDay(oldRow)));
  if (newRow === oldRow) return record;
  const otherRows = record.filter((row) => row !== oldRow);
  return newRow === emptyRow ? otherRows : [...otherRows, newRow].sort();
}

function readDay(record: MonthRecord, date: CivilDate): JournalDay {
  const row = findRow(record, date);
  return row === undefined ? createEmptyDay(date) : decodeDay(row);
}

export function mergeMonthRecords(
  local: MonthRecord,
  remote: MonthRecord,
  base: MonthRecord = [],
): MonthRecord {
  const dates = new Set([...local, ...remote].map((row) => decodeDay(row).date));
  return [...dates].reduce(
    (record, date) =>
      updateMonthRecord(record, date, (day) => mergeDays(day, readDay(remote, date), readDay(base, date))),
    local,
  );
}
