import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { readdirSync } from 'node:fs';

import { toInstant } from '../../../app/src/domain/calendar/local-time';
import type { PrayerSettings } from '../../../app/src/domain/prayer/prayer-settings';
import type { PrayerLocation, PrayerTimeName } from '../../../app/src/domain/prayer/prayer-times';
import { readReferenceJson, resolveReferencePath } from '../read-reference';

export interface ReferenceTimetable extends PrayerLocation, Pick<PrayerSettings, 'method' | 'madhab'> {
  fileName: string;
  countryCode: string;
  toleranceMinutes: number;
  /** Times are local, as HH:mm. */
  days: Record<'date' | PrayerTimeName, string>[];
}

export function readReferenceTimetables(): ReferenceTimetable[] {
  return readdirSync(resolveReferencePath('timetables')).map((fileName) => ({
    ...readReferenceJson<ReferenceTimetable>(`timetables/${fileName}`),
    fileName,
  }));
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Returns the minutes by which `actual` follows the local `time` on `date`. */
export function calculateErrorMinutes(actual: Date, date: string, time: string, timeZone: string): number {
  return differenceInMinutes(actual, toInstant(date, parseMinuteOfDay(time), timeZone));
}
