import { sumBy } from '../math/statistics';

export const SEQUENCE_IDS = ['sequence-tahlil', 'sequence-takbir'] as const;

export type SequenceId = (typeof SEQUENCE_IDS)[number];

interface SequenceStep {
  /** The ID of a catalog entry. */
  phraseId: string;
  target: number;
}

export const SEQUENCE_STEPS: Record<SequenceId, SequenceStep[]> = {
  'sequence-takbir': [
    { phraseId: 'praise-subhanallah', target: 33 },
    { phraseId: 'praise-alhamdulillah', target: 33 },
    { phraseId: 'praise-allahu-akbar', target: 34 },
  ],
  'sequence-tahlil': [
    { phraseId: 'praise-subhanallah', target: 33 },
    { phraseId: 'praise-alhamdulillah', target: 33 },
    { phraseId: 'praise-allahu-akbar', target: 33 },
    { phraseId: 'after-prayer-completing-the-hundred', target: 1 },
  ],
};

export interface SequencePosition extends SequenceStep {
  stepIndex: number;
  /** Within the step. */
  count: number;
  roundCount: number;
}

/** Returns the step to which the tap after `tapCount` taps belongs. */
export function locateNextTap(sequenceId: SequenceId, tapCount: number): SequencePosition {
  const steps = SEQUENCE_STEPS[sequenceId];
  const roundLength = sumBy(steps, ({ target }) => target);
  let count = tapCount % roundLength;
  for (const [stepIndex, step] of steps.entries()) {
    if (count < step.target)
      return { ...step, stepIndex, count, roundCount: Math.floor(tapCount / roundLength) };
    count -= step.target;
  }
  throw new RangeError(`tapCount must be a finite number, received ${tapCount}`);
}

/** Returns what the counter shows: the phrase to say next, or the full last step of a finished round. */
export function getSequencePosition(sequenceId: SequenceId, tapCount: number): SequencePosition {
  const position = locateNextTap(sequenceId, tapCount);
  const isRoundFinished = tapCount > 0 && position.stepIndex === 0 && position.count === 0;
  if (!isRoundFinished) return position;
  const lastStep = locateNextTap(sequenceId, tapCount - 1);
  return { ...lastStep, count: lastStep.target, roundCount: position.roundCount };
}
