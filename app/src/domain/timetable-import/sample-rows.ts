import type { PrayerTimeName } from '../prayer/prayer-times';
import type { Table } from './find-table';
import type { Dating } from './list-datings';
import { resolveMinute, type ReferenceCalculator, type ReferenceDay } from './reference-day';

export interface SampleRow {
  minutes: number[][];
  reference: ReferenceDay;
}

export interface SampleTime {
  minute: number;
  reference: ReferenceDay;
}

/** Returns at most `maxCount` evenly spaced rows that have a date. */
export function sampleRows(
  { rows }: Table,
  dating: Dating,
  getReference: ReferenceCalculator,
  maxCount: number,
): SampleRow[] {
  const stride = Math.ceil(rows.length / maxCount);
  return rows.flatMap(({ minutes }, index) => {
    const date = dating[index];
    return date && index % stride === 0 ? [{ minutes, reference: getReference(date) }] : [];
  });
}

/** Reads a column as the times of `name`. */
export function listTimes(samples: SampleRow[], columnIndex: number, name: PrayerTimeName): SampleTime[] {
  return samples.flatMap(({ minutes, reference }) => {
    const minute = resolveMinute(minutes[columnIndex] ?? [], reference.ranges[name]);
    return minute === undefined ? [] : [{ minute, reference }];
  });
}

/** Returns the minutes by which a column is later than the calculated time of `name`. */
export function listOffsets(samples: SampleRow[], columnIndex: number, name: PrayerTimeName): number[] {
  return listTimes(samples, columnIndex, name).map(({ minute, reference }) => minute - reference.times[name]);
}
