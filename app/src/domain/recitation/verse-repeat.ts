import { BOUNDARY_TOLERANCE_MS, type TimeRange } from './verse-timings';

export const PASS_COUNTS = [2, 3, 5, 10, Infinity];

/** A jump from within this distance of a track's end to within it of the start is a loop, not a seek. */
const LOOP_WINDOW_MS = 1500;

export interface VerseRepeatRequest {
  firstAyah: number;
  lastAyah: number;
  /** Infinity repeats until the user stops it. */
  passCount: number;
}

export interface VerseRepeat extends VerseRepeatRequest, TimeRange {
  /** Starts at 1. */
  passNumber: number;
}

/** The movement between two consecutive statuses of one track. */
export interface PositionChange {
  previousMs: number;
  positionMs: number;
  durationMs: number;
}

export function hasTrackLooped({ previousMs, positionMs, durationMs }: PositionChange): boolean {
  return previousMs > durationMs - LOOP_WINDOW_MS && positionMs < Math.min(LOOP_WINDOW_MS, previousMs);
}

/** A range that ends with the file is finished by the player's own loop, before any status reaches `endMs`. */
export function hasFinishedPass({ endMs }: TimeRange, change: PositionChange): boolean {
  return change.positionMs >= endMs - BOUNDARY_TOLERANCE_MS || hasTrackLooped(change);
}

/** Returns null after the last pass. */
export function advancePass(repeat: VerseRepeat): VerseRepeat | null {
  return repeat.passNumber < repeat.passCount ? { ...repeat, passNumber: repeat.passNumber + 1 } : null;
}
