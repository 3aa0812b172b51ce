import type { PrayerTimeName } from '../../../app/src/domain/prayer/prayer-times';

export interface Comparison {
  /** The file or city of the expected time. */
  source: string;
  date: string;
  name: PrayerTimeName;
  /** Positive when the calculated time is the later one. */
  errorMinutes: number;
}

export function calculatePercentWithin(comparisons: Comparison[], minutes: number): number {
  const matchCount = comparisons.filter(({ errorMinutes }) => Math.abs(errorMinutes) <= minutes).length;
  return (100 * matchCount) / comparisons.length;
}

export function listFailures(comparisons: Comparison[], toleranceMinutes: number): string[] {
  return comparisons
    .filter(({ errorMinutes }) => !(Math.abs(errorMinutes) <= toleranceMinutes))
    .map(({ source, date, name, errorMinutes }) => `${source} ${date} ${name}: errorMinutes=${errorMinutes}`);
}
