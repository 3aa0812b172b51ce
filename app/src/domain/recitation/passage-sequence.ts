import * as v from 'valibot';

import { integerSchema } from '../storage/primitive-schemas';
import { getVerseRange, type TimeRange, type VerseTimings } from './verse-timings';

/** Consecutive verses of one surah. */
export const passageSchema = v.object({
  surah: v.pipe(integerSchema, v.minValue(1), v.maxValue(114)),
  firstAyah: v.pipe(integerSchema, v.minValue(1)),
  lastAyah: v.pipe(integerSchema, v.minValue(1)),
});

const stepSchema = v.object({
  ...passageSchema.entries,
  /** Null repeats until the user stops it. */
  passCount: v.nullable(v.pipe(integerSchema, v.minValue(1))),
  /** Starts a passage from verse 1 at the start of the file. */
  hasBasmala: v.boolean(),
  /** Follows each pass with a silence of the same length. */
  hasPause: v.boolean(),
  /** A whole surah plays without timings. */
  isWholeSurah: v.boolean(),
});

/** Passages that play in order: a repeated range, a drill, or verses from several surahs. */
export const passageSequenceSchema = v.pipe(
  v.object({
    /** Chosen by the caller, to recognize its own sequence. */
    id: v.string(),
    steps: v.array(stepSchema),
    stepIndex: v.pipe(integerSchema, v.minValue(0)),
    /** Starts at 1 in each step. */
    passNumber: v.pipe(integerSchema, v.minValue(1)),
    /** The pause replays the passage muted, because a phone suspends timeouts in the background. */
    isMuted: v.boolean(),
  }),
  v.check(({ steps, stepIndex }) => stepIndex < steps.length),
);

export type Passage = v.InferOutput<typeof passageSchema>;
export type SequenceStep = v.InferOutput<typeof stepSchema>;
export type PassageSequence = v.InferOutput<typeof passageSequenceSchema>;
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
