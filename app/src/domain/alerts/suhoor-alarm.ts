import * as v from 'valibot';

import { integerSchema } from '../storage/primitive-schemas';
import { REMINDER_SOUND_IDS, WAKING_TONE_ID } from './tones';

export const SUHOOR_LEAD_RANGE = { min: 10, max: 120, step: 5 };

export const suhoorAlarmSchema = v.object({
  isEnabled: v.boolean(),
  /** Minutes before `PrayerTimes.suhoorEnd`. */
  leadMinutes: v.pipe(integerSchema, v.minValue(SUHOOR_LEAD_RANGE.min), v.maxValue(SUHOOR_LEAD_RANGE.max)),
  soundId: v.picklist(REMINDER_SOUND_IDS),
});

export type SuhoorAlarm = v.InferOutput<typeof suhoorAlarmSchema>;

export const DEFAULT_SUHOOR_ALARM: SuhoorAlarm = {
  isEnabled: false,
  leadMinutes: 45,
  soundId: WAKING_TONE_ID,
};
