import * as v from 'valibot';

import { DEFAULT_TONE_ID, TONE_IDS } from '../alerts/tones';
import type { NotificationChannel } from '../notifications/notification-request';
import { PRAYER_NAMES, type PrayerName } from '../prayer/prayer-times';
import {
  anyObjectSchema,
  integerSchema,
  limitCodePoints,
  nonArraySchema,
} from '../storage/primitive-schemas';

export const ADHAN_MODES = ['adhan', 'tone', 'silent', 'off'] as const;
export const ADVANCE_REMINDER_RANGE = { min: 0, max: 60, step: 5 };

export type AdhanMode = (typeof ADHAN_MODES)[number];

const adhanSettingSchema = v.object({
  mode: v.picklist(ADHAN_MODES),
  /** Null, or a voice that this build lacks, selects the prayer's first voice. */
  voiceId: v.nullable(v.pipe(v.string(), limitCodePoints(100))),
  toneId: v.picklist(TONE_IDS),
  /** On Android, the notification plays the whole recording instead of its clip. */
  fullLength: v.boolean(),
  /** On Android, the adhan or tone plays at the alarm volume, also in silent mode. */
  soundsWhenSilent: v.boolean(),
  /** The minutes between the advance reminder and the prayer, or 0 for no reminder. */
  advanceMinutes: v.pipe(
    integerSchema,
    v.minValue(ADVANCE_REMINDER_RANGE.min),
    v.maxValue(ADVANCE_REMINDER_RANGE.max),
  ),
});

export const adhanSettingsSchema = v.strictObject(v.entriesFromList(PRAYER_NAMES, adhanSettingSchema));

export type AdhanSetting = v.InferOutput<typeof adhanSettingSchema>;
export type AdhanSettings = Record<PrayerName, AdhanSetting>;

function createAdhanSettings({ soundsWhenSilent }: Pick<AdhanSetting, 'soundsWhenSilent'>): AdhanSettings {
  const setting: AdhanSetting = {
    mode: 'adhan',
    voiceId: null,
    toneId: DEFAULT_TONE_ID,
    fullLength: true,
    soundsWhenSilent,
    advanceMinutes: 0,
  };
  return { fajr: setting, dhuhr: setting, asr: setting, maghrib: setting, isha: setting };
}

/** As in version 1, whose users have nothing stored, on the phone or in a backup, unless they changed an alert. */
export const DEFAULT_ADHAN_SETTINGS = createAdhanSettings({ soundsWhenSilent: true });

export const NEW_INSTALL_ADHAN_SETTINGS = createAdhanSettings({ soundsWhenSilent: false });

/** Version 1 had no `soundsWhenSilent`: an adhan sounded in silent mode, and a tone did not. */
export function migrateAdhanSettings(value: unknown): unknown {
  const version1Schema = v.pipe(nonArraySchema, v.record(v.string(), v.fallback(anyObjectSchema, {})));
  const settings = v.parse(version1Schema, value);
  return Object.fromEntries(
    Object.entries(settings).map(([prayer, setting]) => [
      prayer,
      { ...setting, soundsWhenSilent: setting.mode !== 'tone' },
    ]),
  );
}

export function getSoundUsage({ mode, soundsWhenSilent }: AdhanSetting): NotificationChannel['usage'] {
  return soundsWhenSilent && mode !== 'silent' ? 'alarm' : 'notification';
}
