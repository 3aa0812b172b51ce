import { LANGUAGES } from '@remembrance/content/types/language';
import * as v from 'valibot';

import { anyObjectSchema, integerSchema } from '../storage/primitive-schemas';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TIME_FORMATS = ['system', '12', '24'] as const;
export const DIGIT_STYLES = ['native', 'western'] as const;
export const TEXT_SCALE_PERCENT_RANGE = { min: 90, max: 200, step: 10 };

export const displaySettingsSchema = v.object({
  /** Null until the user chooses; the device's language applies meanwhile. */
  language: v.nullable(v.picklist(LANGUAGES)),
  /** Applies to a language that has digits of its own. Null until the user chooses; the country decides meanwhile. */
  digitStyle: v.nullable(v.picklist(DIGIT_STYLES)),
  timeFormat: v.picklist(TIME_FORMATS),
  theme: v.picklist(THEME_PREFERENCES),
  textScalePercent: v.pipe(
    integerSchema,
    v.minValue(TEXT_SCALE_PERCENT_RANGE.min),
    v.maxValue(TEXT_SCALE_PERCENT_RANGE.max),
  ),
  isHijriDateVisible: v.boolean(),
});

export type DisplaySettings = v.InferOutput<typeof displaySettingsSchema>;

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
  const settings = v.parse(anyObjectSchema, value);
  return { ...settings, digitStyle: settings.digitStyle === 'western' ? 'western' : null };
}
