import * as v from 'valibot';

import { getDefaultHijriSettings, hijriSettingsSchema } from '../calendar/hijri-settings';
import { settingSourceSchema } from '../settings/setting-source';
import { finiteNumberSchema, integerSchema } from '../storage/primitive-schemas';
import { getDefaultMethod } from './country-methods';
import type { Method } from './method-parameters';
import { PRESET_METHOD_IDS, PRESET_METHODS } from './methods';
import { mapPrayerTimeNames } from './prayer-times';

export const MAX_OFFSET_MINUTES = 30;
export const NO_OFFSETS = mapPrayerTimeNames(() => 0);
export const MAX_IMSAK_MARGIN_MINUTES = 30;
export const CUSTOM_ANGLE_RANGE = { min: 10, max: 21 };
export const MADHABS = ['shafi', 'hanafi'] as const;
export const HIGH_LATITUDE_RULES = ['angle', 'seventh', 'middle'] as const;

const offsetSchema = v.pipe(integerSchema, v.minValue(-MAX_OFFSET_MINUTES), v.maxValue(MAX_OFFSET_MINUTES));
const angleSchema = v.pipe(
  finiteNumberSchema,
  v.minValue(CUSTOM_ANGLE_RANGE.min),
  v.maxValue(CUSTOM_ANGLE_RANGE.max),
);

export const prayerSettingsSchema = v.object({
  method: v.picklist([...PRESET_METHOD_IDS, 'Custom']),
  methodSource: settingSourceSchema,
  /** Used when `method` is "Custom". */
  customAngles: v.object({ fajr: angleSchema, isha: angleSchema }),
  madhab: v.picklist(MADHABS),
  madhabSource: settingSourceSchema,
  highLatitudeRule: v.picklist(HIGH_LATITUDE_RULES),
  offsets: v.object(mapPrayerTimeNames(() => offsetSchema)),
  ...hijriSettingsSchema.entries,
  imsakMarginMinutes: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_IMSAK_MARGIN_MINUTES)),
  /** Set on settings from version 1 until `completeUpgrade`, which needs the country, has run. */
  isUpgradePending: v.optional(v.literal(true)),
});

export type PrayerSettings = v.InferOutput<typeof prayerSettingsSchema>;

/** `countryCode` is ISO 3166-1 alpha-2. A country without its own method gets MWL. */
export function getDefaultPrayerSettings(countryCode: string): PrayerSettings {
  const method = getDefaultMethod(countryCode.trim().toUpperCase());
  return {
    method,
    methodSource: 'country',
    customAngles: { fajr: 18, isha: 17 },
    madhab: PRESET_METHODS[method].hasHanafiAsr ? 'hanafi' : 'shafi',
    madhabSource: 'country',
    highLatitudeRule: 'angle',
    offsets: { ...NO_OFFSETS },
    ...getDefaultHijriSettings(countryCode.trim().toUpperCase()),
    imsakMarginMinutes: 10,
  };
}

export function hasOffsets({ offsets }: Pick<PrayerSettings, 'offsets'>): boolean {
  return Object.values(offsets).some((minutes) => minutes !== 0);
}

/** Applies `changes` and records the user as the source of each changed setting. */
export function applyUserChanges(settings: PrayerSettings, changes: Partial<PrayerSettings>): PrayerSettings {
  return {
    ...settings,
    ...(changes.method && { methodSource: 'user' }),
    ...(changes.madhab && { madhabSource: 'user' }),
    ...changes,
  };
}

/** Applies the defaults of `countryCode` to each setting whose source is the country. */
export function applyCountryDefaults(settings: PrayerSettings, countryCode: string): PrayerSettings {
  const defaults = getDefaultPrayerSettings(countryCode);
  // Offsets are relative to one method.
  const keepsMethod = settings.methodSource === 'user' || hasOffsets(settings);
  return {
    ...settings,
    method: keepsMethod ? settings.method : defaults.method,
    madhab: settings.madhabSource === 'user' ? settings.madhab : defaults.madhab,
  };
}

export function getMethod({ method, customAngles }: PrayerSettings): Method {
  if (method !== 'Custom') return PRESET_METHODS[method];
  return { ...PRESET_METHODS.MWL, fajrAngle: customAngles.fajr, isha: { angle: customAngles.isha } };
}
