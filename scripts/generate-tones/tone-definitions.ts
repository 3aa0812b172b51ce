import type { ToneId } from '../../app/src/domain/alerts/tones';

export interface Note {
  startSeconds: number;
  durationSeconds: number;
  /** The time to reach full volume. */
  attackSeconds: number;
  frequencyHz: number;
  gain: number;
}

interface SequenceOptions extends Omit<Note, 'frequencyHz'> {
  intervalSeconds: number;
}

const DEFAULT_OPTIONS: SequenceOptions = {
  startSeconds: 0,
  durationSeconds: 1.8,
  attackSeconds: 0.015,
  intervalSeconds: 0.3,
  gain: 1,
};

function createSequence(frequenciesHz: number[], options: Partial<SequenceOptions>): Note[] {
  const { intervalSeconds, startSeconds, ...note } = { ...DEFAULT_OPTIONS, ...options };
  return frequenciesHz.map((frequencyHz, index) => ({
    ...note,
    frequencyHz,
    startSeconds: startSeconds + index * intervalSeconds,
  }));
}

/** The frequencies are simple ratios above 500 Hz, below which a phone's speaker is weak. */
export const TONE_NOTES: Record<ToneId, Note[]> = {
  calm: createSequence([528, 792], { intervalSeconds: 0.38 }),
  dew: createSequence([1056, 880], { durationSeconds: 0.8, attackSeconds: 0.006, intervalSeconds: 0.16 }),
  breeze: createSequence([587, 734, 880], {
    durationSeconds: 2.2,
    attackSeconds: 0.5,
    intervalSeconds: 0.12,
  }),
  spring: createSequence([660, 743, 880, 990], { durationSeconds: 1.3, intervalSeconds: 0.17 }),
  // Grows louder over 23 seconds; iOS plays at most 30.
  dawn: [0.3, 0.45, 0.6, 0.8, 1, 1, 1, 1].flatMap((gain, index) =>
    createSequence([528, 660, 792, 1056], { startSeconds: index * 2.9, gain }),
  ),
};
