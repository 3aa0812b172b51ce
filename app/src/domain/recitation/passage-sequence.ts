import { z } from 'zod';

import { getVerseRange, type TimeRange, type VerseTimings } from './verse-timings';

/** Consecutive verses of one surah. */
export const passageSchema = z.object({
  surah: z.int().min(1).max(114),
  firstAyah: z.int().positive(),
  lastAyah: z.int().positive(),
});

const stepSchema = passageSchema.extend({
  /** Null repeats until the user stops it. */
  passCount: z.int().positive().nullable(),
  /** Starts a passage from verse 1 at the start of the file. */
  hasBasmala: z.boolean(),
  /** Follows each pass with a silence of the same length. */
  hasPause: z.boolean(),
  /** A whole surah plays without timings. */
  isWholeSurah: z.boolean(),
});

/** Passages that play in order: a repeated range, a drill, or verses from several surahs. */
export const passageSequenceSchema = z
  .object({
    /** Chosen by the caller, to recognize its own sequence. */
    id: z.string(),
    steps: z.array(stepSchema),
    stepIndex: z.int().nonnegative(),
    /** Starts at 1 in each step. */
    passNumber: z.int().positive(),
    /** The pause replays the passage muted, because a phone suspends timeouts in the background. */
    isMuted: z.boolean(),
  })
  .refine(({ steps, stepIndex }) => stepIndex < steps.length);

export type Passage = z.infer<typeof passageSchema>;
export type SequenceStep = z.infer<typeof stepSchema>;
export type PassageSequence = z.infer<typeof passageSequenceSchema>;
export type StepRequest = Passage & Partial<Omit<SequenceStep, 'isWholeSurah'>>;

export interface SequenceRequest {
  id: string;
  steps: StepRequest[];
}

export function createSequence(
  { id, steps }: SequenceRequest,
  getVerseCount: (surah: number) => number,
): PassageSequence {
  return {
    id,
    steps: steps.map(
      ({ surah, firstAyah, lastAyah, passCount = 1, hasBasmala = false, hasPause = false }) => {
        const isWholeSurah = firstAyah === 1 && lastAyah === getVerseCount(surah);
        return { surah, firstAyah, lastAyah, passCount, hasBasmala, hasPause, isWholeSurah };
      },
    ),
    stepIndex: 0,
    passNumber: 1,
    isMuted: false,
  };
}

export function getCurrentStep({ steps, stepIndex }: PassageSequence): SequenceStep {
  const step = steps[stepIndex];
  if (step === undefined)
    throw new RangeError(`stepIndex must be less than ${steps.length}, received ${stepIndex}`);
  return step;
}

export function listSurahsNeedingTimings({ steps }: PassageSequence): number[] {
  return [...new Set(steps.filter(({ isWholeSurah }) => !isWholeSurah).map(({ surah }) => surah))];
}

/** Returns null if `step` needs timings that `timings` lacks. */
export function getStepRange(
  step: SequenceStep,
  timings: VerseTimings | null,
  durationMs: number,
): TimeRange | null {
  if (step.isWholeSurah) return { startMs: 0, endMs: durationMs };
  const range = timings && getVerseRange(timings, step.firstAyah, step.lastAyah);
  return range && step.hasBasmala && step.firstAyah === 1 ? { ...range, startMs: 0 } : range;
}

/** Moves to the pause, the next pass or the next step. Returns null after the last one. */
export function advanceSequence(sequence: PassageSequence): PassageSequence | null {
  const { steps, stepIndex, passNumber, isMuted } = sequence;
  const { passCount, hasPause } = getCurrentStep(sequence);
  if (hasPause && !isMuted) return { ...sequence, isMuted: true };
  if (passCount === null || passNumber < passCount)
    return { ...sequence, passNumber: passNumber + 1, isMuted: false };
  if (stepIndex + 1 === steps.length) return null;
  return { ...sequence, stepIndex: stepIndex + 1, passNumber: 1, isMuted: false };
}
