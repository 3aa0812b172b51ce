import { daysInWeek } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import * as v from 'valibot';

import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { toInstant } from '../calendar/local-time';
import type { PrayerCalculator } from '../prayer/calculate-prayer-times';
import { PRAYER_NAMES, PRAYER_TIME_NAMES, type PrayerTimeName } from '../prayer/prayer-times';
import { mergeFields } from '../storage/merge-values';
import { nonArraySchema } from '../storage/primitive-schemas';
import { storedDateSchema } from '../storage/stored-date';
import { MAX_TIMETABLE_DAY_COUNT, type ImportedRow } from '../timetable-import/import-types';
import type { MosqueDay } from './mosque-day';

/** Covers an authority's margin, and the distance from the mosque. */
const MAX_SOLAR_MARGIN_MINUTES = 8;

/**
 * By date, the six starts and five iqamahs of a `MosqueDay`, separated by commas. The first screen needs the
 * timetable, so each day is a text that is decoded on use.
 */
export const storedTimetableSchema = v.pipe(
  nonArraySchema,
  v.record(storedDateSchema, v.pipe(v.string(), v.regex(/^((-?\d{1,4})?,){10}(-?\d{1,4})?$/))),
);

export type StoredTimetable = v.InferOutput<typeof storedTimetableSchema>;

export interface DateRange {
  first: CivilDate;
  last: CivilDate;
}

function encodeDay({ start, iqamah }: MosqueDay): string {
  return [
    ...PRAYER_TIME_NAMES.map((name) => start[name]),
    ...PRAYER_NAMES.map((name) => iqamah[name]),
  ].join();
}

function decodeMinutes(names: readonly PrayerTimeName[], fields: string[]): MosqueDay['start'] {
  return Object.fromEntries(
    names.flatMap((name, index) => (fields[index] ? [[name, Number(fields[index])]] : [])),
  );
}

export function findTimetableDay(timetable: StoredTimetable, date: CivilDate): MosqueDay | undefined {
  const fields = timetable[date]?.split(',');
  return (
    fields && {
      start: decodeMinutes(PRAYER_TIME_NAMES, fields),
      iqamah: decodeMinutes(PRAYER_NAMES, fields.slice(PRAYER_TIME_NAMES.length)),
    }
  );
}

function hasMinutes(minutes: MosqueDay['start']): boolean {
  return Object.keys(minutes).length > 0;
}

/** Has the dates of both, but for those of `base` that one has removed. Past MAX_TIMETABLE_DAY_COUNT, the earliest days are dropped. */
export function mergeTimetables(
  preferred: StoredTimetable,
  other: StoredTimetable,
  base: StoredTimetable = {},
): StoredTimetable {
  const entries = Object.entries(mergeFields(preferred, other, base)).sort(([firstDate], [secondDate]) =>
    firstDate < secondDate ? -1 : 1,
  );
  return Object.fromEntries(entries.slice(-MAX_TIMETABLE_DAY_COUNT));
}

/** Adds the rows without a fault. A row without starts, or without iqamahs, keeps the stored ones of its date. */
export function mergeRows(timetable: StoredTimetable, rows: ImportedRow[]): StoredTimetable {
  const days = new Map<CivilDate, string>();
  for (const { date, times, fault } of rows) {
    if (date === null || fault !== null || ![times.start, times.iqamah].some(hasMinutes)) continue;
    const storedDay = findTimetableDay(timetable, date) ?? times;
    const start = hasMinutes(times.start) ? times.start : storedDay.start;
    const iqamah = hasMinutes(times.iqamah) ? times.iqamah : storedDay.iqamah;
    days.set(date, encodeDay({ start, iqamah }));
  }
  return mergeTimetables(Object.fromEntries(days), timetable);
}

/** Null for an empty timetable. */
export function getDateRange(timetable: StoredTimetable): DateRange | null {
  const dates = Object.keys(timetable).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  return first && last ? { first, last } : null;
}

/** Returns the first date from `fromDate` after which the timetable has no day for over a week. */
export function findEndDate(timetable: StoredTimetable, fromDate: CivilDate): CivilDate | undefined {
  const dates = Object.keys(timetable).sort();
  return dates.find((date, index) => {
    const nextDate = dates[index + 1];
    return date >= fromDate && (nextDate === undefined || nextDate > addCivilDays(date, daysInWeek + 1));
  });
}

/** True if the last day of `timetable` has the sunrise and Maghrib of the location of `calculateTimes`. */
export function matchesSun(
  timetable: StoredTimetable,
  calculateTimes: PrayerCalculator,
  timeZone: string,
): boolean {
  const date = getDateRange(timetable)?.last;
  if (date === undefined) return false;
  return (['sunrise', 'maghrib'] as const).every((name) => {
    const minute = findTimetableDay(timetable, date)?.start[name];
    if (minute === undefined) return false;
    const deviation = differenceInMinutes(toInstant(date, minute, timeZone), calculateTimes(date)[name]);
    return Math.abs(deviation) <= MAX_SOLAR_MARGIN_MINUTES;
  });
}
