import { z } from 'zod';

export const BEAD_COUNT = 33;

export const tallySchema = z.object({
  /** The taps since the last reset. */
  sessionCount: z.int().nonnegative(),
  lifetimeCount: z.int().nonnegative(),
});

export type Tally = z.infer<typeof tallySchema>;

export const EMPTY_TALLY: Tally = { sessionCount: 0, lifetimeCount: 0 };

export interface RoundProgress {
  /** From 0 to the target. A finished round shows the target until the next tap. */
  count: number;
  roundCount: number;
  /** At least 1 after the first tap, and BEAD_COUNT only at the target. */
  countedBeadCount: number;
}

export function addToTally({ sessionCount, lifetimeCount }: Tally, step: 1 | -1): Tally {
  return { sessionCount: sessionCount + step, lifetimeCount: Math.max(0, lifetimeCount + step) };
}

export function getRoundProgress(sessionCount: number, target: number): RoundProgress {
  if (sessionCount === 0) return { count: 0, roundCount: 0, countedBeadCount: 0 };
  const count = ((sessionCount - 1) % target) + 1;
  return {
    count,
    roundCount: Math.floor(sessionCount / target),
    countedBeadCount: Math.max(1, Math.floor((count * BEAD_COUNT) / target)),
  };
}
