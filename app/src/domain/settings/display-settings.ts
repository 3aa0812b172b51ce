import { LANGUAGES } from '@remembrance/content/types/language';
import { z } from 'zod';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TIME_FORMATS = ['system', '12', '24'] as const;
export const DIGIT_STYLES = ['native', 'western'] as const;
export const TEXT_SCALE_PERCENT_RANGE = { min: 90, max: 200, step: 10 };

export const displaySettingsSchema = z.object({
  /** Null until the user chooses; the device's language applies meanwhile. */
  language: z.enum(LANGUAGES).nullable(),
  /** Applies to a language that has digits of its own. Null until the user chooses; the country decides meanwhile. */
  digitStyle: z.enum(DIGIT_STYLES).nullable(),
  timeFormat: z.enum(TIME_FORMATS),
  theme: z.enum(THEME_PREFERENCES),
  textScalePercent: z.int().min(TEXT_SCALE_PERCENT_RANGE.min).max(TEXT_SCALE_PERCENT_RANGE.max),
  isHijriDateVisible: z.boolean(),
});

export type DisplaySettings = z.infer<typeof displaySettingsSchema>;

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = {
  language: null,
  digitStyle: null,
  timeFormat: 'system',
  theme: 'system',
  textScalePercent: 100,
  isHijriDateVisible: true,
};

/** Version 1 stored its default digit style as "arabicIndic". */
export function migrateDisplaySettings(value: unknown): unknown {
  const settings = z.looseObject({}).parse(value);
  return { ...settings, digitStyle: settings.digitStyle === 'western' ? 'western' : null };
}
