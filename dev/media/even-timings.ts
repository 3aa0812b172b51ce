import type { VerseTimings } from '../../app/src/domain/recitation/verse-timings';

export function createEvenTimings(verseCount: number, verseDurationMs: number): VerseTimings {
  return Array.from({ length: verseCount }, (_, index) => ({
    startMs: index * verseDurationMs,
    endMs: (index + 1) * verseDurationMs,
  }));
}
