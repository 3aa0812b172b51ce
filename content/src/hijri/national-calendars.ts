import type { MonthRun } from './month-run';

/** Returns the month starts of each country that has its own calendar, by ISO 3166-1 alpha-2 code. */
export function loadNationalCalendars(): Record<string, MonthRun[]> {
  return require('../../generated/hijri/national-calendars.json');
}
