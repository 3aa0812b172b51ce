import { z } from 'zod';

import { REMINDER_SOUND_IDS, WAKING_TONE_ID } from './tones';

export const SUHOOR_LEAD_RANGE = { min: 10, max: 120, step: 5 };

export const suhoorAlarmSchema = z.object({
  isEnabled: z.boolean(),
  /** Minutes before `PrayerTimes.suhoorEnd`. */
  leadMinutes: z.int().min(SUHOOR_LEAD_RANGE.min).max(SUHOOR_LEAD_RANGE.max),
  soundId: z.enum(REMINDER_SOUND_IDS),
});

export type SuhoorAlarm = z.infer<typeof suhoorAlarmSchema>;

export const DEFAULT_SUHOOR_ALARM: SuhoorAlarm = {
  isEnabled: false,
  leadMinutes: 45,
  soundId: WAKING_TONE_ID,
};
