import type { CivilDate } from '../calendar/civil-date';
import type { MosqueDay } from '../mosque/mosque-day';
import type { PrayerSettings } from '../prayer/prayer-settings';
import type { PrayerLocation, PrayerName, PrayerTimeName } from '../prayer/prayer-times';

export const MAX_TIMETABLE_BYTES = 5_000_000;
export const MAX_TIMETABLE_DAY_COUNT = 800;

/** Rows of cell texts. */
export type Grid = string[][];

export interface ImportContext {
  location: PrayerLocation & { countryCode: string };
  settings: PrayerSettings;
  today: CivilDate;
  /** It can name the month, the year or the iqamah. Empty for pasted text. */
  fileName: string;
  /** Returns the start times of an earlier import, against which a file of iqamah times is checked. */
  findImportedStarts?: (date: CivilDate) => MosqueDay['start'] | undefined;
}

export type ColumnRole = { kind: 'start'; name: PrayerTimeName } | { kind: 'iqamah'; name: PrayerName };

/** The user's answers and corrections. */
export interface ImportAnswers {
  firstDate?: CivilDate;
  /** By column index. Null leaves the column out. */
  columnRoles?: Record<number, ColumnRole | null>;
}

export type ImportQuestion =
  /** `suggestions` are the dates that fit the times, the likeliest first. Any other date is a valid answer too. */
  | { kind: 'firstDate'; suggestions: CivilDate[] }
  | { kind: 'fajrOrIqamah' | 'columnRole'; columnIndex: number };

export interface ImportedColumn {
  index: number;
  header: string;
  /** The text of its first time. */
  sampleText: string;
  role: ColumnRole | null;
}

export type RowFault =
  | 'invalidDate'
  | 'repeatedDate'
  | 'unreadableTime'
  | 'clockChange'
  | 'maghribBeforeSunset'
  | 'iqamahBeforeStart'
  | 'implausibleTime';

export interface ImportedRow {
  /** Starts at 1, as in a spreadsheet. */
  rowNumber: number;
  date: CivilDate | null;
  times: MosqueDay;
  /** A row with a fault is not applied. */
  fault: RowFault | null;
}

/** While `questions` is not empty, the columns and rows show the likeliest reading, which must not be saved. */
export interface TimetableReading {
  columns: ImportedColumn[];
  rows: ImportedRow[];
  questions: ImportQuestion[];
  /** The most by which the Fajr of a row without a fault follows the calculated one, or 0. */
  maxFajrDelayMinutes: number;
  /** The madhab whose Asr the timetable follows. Undefined if it has no Asr start, or one that fits neither. */
  asrMadhab?: PrayerSettings['madhab'];
}

export type ImportErrorCode =
  | 'tooLarge'
  | 'tooManyDays'
  | 'pdf'
  | 'picture'
  | 'unsupportedFormat'
  | 'noTimes'
  /** The file has several timetables for the same dates. */
  | 'repeatedDates'
  /** The times fit another place or other dates. */
  | 'timesMismatch'
  | 'ended';

export class TimetableImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The timetable cannot be imported: code=${code}`, options);
  }
}
