import type { MonthRun } from '../../src/hijri/month-run';
import { writeGeneratedJson } from '../files';
import { calculateMonths } from './calculate-months';
import { VISIBILITY_CRITERIA } from './criteria';
import publishedMonths from './published-months.json';

/** A country without a criterion gets its published months only; the app uses Umm al-Qura outside a table. */
export function buildHijri(): void {
  const calendars: Record<string, MonthRun[]> = {};
  for (const [countryCode, { runs }] of Object.entries(publishedMonths)) calendars[countryCode] = runs;
  for (const [countryCode, criterion] of Object.entries(VISIBILITY_CRITERIA)) {
    calendars[countryCode] = [calculateMonths(criterion, calendars[countryCode] ?? [])];
  }
  writeGeneratedJson('hijri/national-calendars.json', calendars);
}
