import { z } from 'zod';

import { DEFAULT_TONE_ID, TONE_IDS } from '../alerts/tones';
import type { NotificationChannel } from '../notifications/notification-request';
import { PRAYER_NAMES, type PrayerName } from '../prayer/prayer-times';

export const ADHAN_MODES = ['adhan', 'tone', 'silent', 'off'] as const;
export const ADVANCE_REMINDER_RANGE = { min: 0, max: 60, step: 5 };

export type AdhanMode = (typeof ADHAN_MODES)[number];

const adhanSettingSchema = z.object({
  mode: z.enum(ADHAN_MODES),
  /** Null, or a voice that this build lacks, selects the prayer's first voice. */
  voiceId: z.string().max(100).nullable(),
  toneId: z.enum(TONE_IDS),
  /** On Android, the notification plays the whole recording instead of its clip. */
  fullLength: z.boolean(),
  /** On Android, the adhan or tone plays at the alarm volume, also in silent mode. */
  soundsWhenSilent: z.boolean(),
  /** The minutes between the advance reminder and the prayer, or 0 for no reminder. */
  advanceMinutes: z.int().min(ADVANCE_REMINDER_RANGE.min).max(ADVANCE_REMINDER_RANGE.max),
});

export const adhanSettingsSchema = z.record(z.enum(PRAYER_NAMES), adhanSettingSchema);

export type AdhanSetting = z.infer<typeof adhanSettingSchema>;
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
  const settings = z.record(z.string(), z.looseObject({}).catch({})).parse(value);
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
