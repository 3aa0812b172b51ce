import { STATUS_INTERVAL_MS } from '../player/audio-queue';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Element 0 is verse 1. */
export type VerseTimings = TimeRange[];

/** A position this close before a verse boundary counts as on it, so the nearest status crosses it. */
export const BOUNDARY_TOLERANCE_MS = STATUS_INTERVAL_MS / 2;

/** Returns the last verse that starts at or before `positionMs`, or null during the opening basmala. */
export function findAyahAtPosition(timings: VerseTimings, positionMs: number): number | null {
  const nextIndex = timings.findIndex(({ startMs }) => startMs > positionMs + BOUNDARY_TOLERANCE_MS);
  if (nextIndex === 0) return null;
  return nextIndex === -1 ? timings.length : nextIndex;
}

/** Returns null if `timings` lacks either verse. */
export function getVerseRange(timings: VerseTimings, firstAyah: number, lastAyah: number): TimeRange | null {
  const firstVerse = timings[firstAyah - 1];
  const lastVerse = timings[lastAyah - 1];
  return firstVerse && lastVerse ? { startMs: firstVerse.startMs, endMs: lastVerse.endMs } : null;
}

export function isWithinRange({ startMs, endMs }: TimeRange, positionMs: number): boolean {
  return positionMs >= startMs && positionMs < endMs;
}
