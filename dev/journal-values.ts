import type { CivilDate } from '../app/src/domain/calendar/civil-date';
import { listDates, type DateRange } from '../app/src/domain/journal/journal-dates';
import type { JournalDay } from '../app/src/domain/journal/journal-day';
import { DEFAULT_JOURNAL_SETTINGS, type JournalSettings } from '../app/src/domain/journal/journal-settings';
import { getMonthId, updateMonthRecord, type MonthRecord } from '../app/src/domain/journal/month-record';

type DaysByDate = Record<CivilDate, Partial<JournalDay>>;

export function fillDays(range: DateRange, createDay: (dayIndex: number) => Partial<JournalDay>): DaysByDate {
  return Object.fromEntries(listDates(range).map((date, dayIndex) => [date, createDay(dayIndex)]));
}

/** Returns the `storedValues` of a scenario whose user has logged `days`. */
export function createJournalValues(
  days: DaysByDate = {},
  settings: Partial<JournalSettings> = {},
): Record<string, unknown> {
  const records: Record<string, MonthRecord> = {};
  for (const [date, fields] of Object.entries(days)) {
    const key = `journalMonths/${getMonthId(date)}`;
    records[key] = updateMonthRecord(records[key] ?? [], date, (day) => ({ ...day, ...fields }));
  }
  return { ...records, journalSettings: { ...DEFAULT_JOURNAL_SETTINGS, hasLogged: true, ...settings } };
}
