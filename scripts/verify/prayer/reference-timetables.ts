import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { readdirSync } from 'node:fs';

import { toInstant } from '../../../app/src/domain/calendar/local-time';
import type { PrayerSettings } from '../../../app/src/domain/prayer/prayer-settings';
import type { PrayerLocation, PrayerTimeName } from '../../../app/src/domain/prayer/prayer-times';
import { readReferenceJson, resolveReferencePath } from '../read-reference';

export interface LocalTimetable extends PrayerLocation {
  fileName: string;
  countryCode: string;
  /** Times are local, as HH:mm. */
  days: Record<'date' | PrayerTimeName, string>[];
}

export interface ReferenceTimetable extends LocalTimetable, Pick<PrayerSettings, 'method' | 'madhab'> {
  toleranceMinutes: number;
}

export function readReferenceDirectory<Value>(directoryName: string): (Value & { fileName: string })[] {
  return readdirSync(resolveReferencePath(directoryName)).map((fileName) => ({
    ...readReferenceJson<Value>(`${directoryName}/${fileName}`),
    fileName,
  }));
}

export function readReferenceTimetables(): ReferenceTimetable[] {
  return readReferenceDirectory<ReferenceTimetable>('timetables');
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Returns the minutes by which `actual` follows the local `time` on `date`. */
export function calculateErrorMinutes(actual: Date, date: string, time: string, timeZone: string): number {
  return differenceInMinutes(actual, toInstant(date, parseMinuteOfDay(time), timeZone));
}
