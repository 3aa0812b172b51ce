/** The project's own sounds, written by `npm run generate:tones`. "dawn" is long enough to wake a sleeper. */
export const TONE_IDS = ['calm', 'dew', 'breeze', 'spring', 'dawn'] as const;

export type ToneId = (typeof TONE_IDS)[number];

/** The sound options of a reminder or an alarm. */
export const REMINDER_SOUND_IDS = [...TONE_IDS, 'silent'] as const;

export type ReminderSoundId = (typeof REMINDER_SOUND_IDS)[number];

export const DEFAULT_TONE_ID: ToneId = 'calm';
export const WAKING_TONE_ID: ToneId = 'dawn';

export function getToneFileName(toneId: ToneId): string {
  return `tone_${toneId}.wav`;
}
