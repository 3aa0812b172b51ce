import * as v from 'valibot';

import { integerSchema } from '../storage/primitive-schemas';

export const BEAD_COUNT = 33;

export const tallySchema = v.object({
  /** The taps since the last reset. */
  sessionCount: v.pipe(integerSchema, v.minValue(0)),
  lifetimeCount: v.pipe(integerSchema, v.minValue(0)),
  /** The part of the session that was counted towards earlier targets. */
  earlier: v.optional(
    v.object({
      tapCount: v.pipe(integerSchema, v.minValue(0)),
      roundCount: v.pipe(integerSchema, v.minValue(0)),
    }),
  ),
});

export type Tally = v.InferOutput<typeof tallySchema>;

export const EMPTY_TALLY: Tally = { sessionCount: 0, lifetimeCount: 0 };

export interface RoundProgress {
  /** From 0 to the target. A finished round shows the target until the next tap. */
  count: number;
  roundCount: number;
  /** At least 1 after the first tap, and BEAD_COUNT only at the target. */
  countedBeadCount: number;
}

export function addToLifetime(tally: Tally, step: 1 | -1): Tally {
  return { ...tally, lifetimeCount: Math.max(0, tally.lifetimeCount + step) };
}

export function addToTally(tally: Tally, step: 1 | -1): Tally {
  return { ...addToLifetime(tally, step), sessionCount: tally.sessionCount + step };
}

/** Without `base`, both tallies can include the same earlier taps, so the larger one stays. */
export function mergeTallies(local: Tally, remote: Tally, base?: Tally): Tally {
  const [smaller, larger] = remote.lifetimeCount > local.lifetimeCount ? [local, remote] : [remote, local];
  const addedCount = base ? Math.max(0, smaller.lifetimeCount - base.lifetimeCount) : 0;
  return { ...larger, lifetimeCount: larger.lifetimeCount + addedCount };
}

export function getRoundProgress(tapCount: number, target: number): RoundProgress {
  if (tapCount <= 0) return { count: 0, roundCount: 0, countedBeadCount: 0 };
  const count = ((tapCount - 1) % target) + 1;
  return {
    count,
    roundCount: Math.floor(tapCount / target),
    countedBeadCount: Math.max(1, Math.floor((count * BEAD_COUNT) / target)),
  };
}

export function getTallyProgress({ sessionCount, earlier }: Tally, target: number): RoundProgress {
  const progress = getRoundProgress(sessionCount - (earlier?.tapCount ?? 0), target);
  return { ...progress, roundCount: progress.roundCount + (earlier?.roundCount ?? 0) };
}

/** Keeps the number of finished rounds. The round in progress continues if its count is below `newTarget`. */
export function changeTallyTarget(tally: Tally, oldTarget: number, newTarget: number): Tally {
  const { count, roundCount } = getTallyProgress(tally, oldTarget);
  const continuedCount = count < Math.min(oldTarget, newTarget) ? count : 0;
  return { ...tally, earlier: { tapCount: tally.sessionCount - continuedCount, roundCount } };
}
