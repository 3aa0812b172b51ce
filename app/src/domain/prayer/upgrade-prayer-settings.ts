import * as v from 'valibot';

import { UMM_AL_QURA_ID } from '../calendar/hijri-settings';
import { anyObjectSchema } from '../storage/primitive-schemas';
import type { PresetMethodId } from './methods';
import { applyCountryDefaults, hasOffsets, type PrayerSettings } from './prayer-settings';

/** The defaults of version 1. Other countries had MWL, and only Karachi had the Hanafi Asr. */
const VERSION_1_METHOD_BY_COUNTRY: Record<string, PresetMethodId> = {
  AE: 'Dubai',
  AF: 'Karachi',
  BD: 'Karachi',
  CA: 'ISNA',
  EG: 'Egyptian',
  GB: 'MoonsightingCommittee',
  ID: 'Kemenag',
  IN: 'Karachi',
  KW: 'Kuwait',
  MA: 'Morocco',
  MY: 'JAKIM',
  PK: 'Karachi',
  QA: 'Qatar',
  SA: 'UmmAlQura',
  SG: 'Singapore',
  TR: 'Turkey',
  US: 'ISNA',
};

/** Version 1 stored no sources, so each of its settings counts as the user's until `completeUpgrade`. */
export function migratePrayerSettings(value: unknown, storedVersion: number): unknown {
  const settings = v.parse(anyObjectSchema, value);
  if (storedVersion === 2) return { ...settings, foreignAnnouncements: [] };
  return {
    ...settings,
    hijriCalendarId: UMM_AL_QURA_ID,
    // An offset already corrects Umm al-Qura, so the country's calendar would move the date twice.
    hijriCalendarSource: settings.hijriOffset ? 'user' : 'country',
    hijriAnnouncements: [],
    foreignAnnouncements: [],
    methodSource: 'user',
    madhabSource: 'user',
    isUpgradePending: true,
  };
}

/** Moves each setting that never left the version 1 default of `countryCode` to the current default. */
export function completeUpgrade(settings: PrayerSettings, countryCode: string): PrayerSettings {
  const defaultMethod = VERSION_1_METHOD_BY_COUNTRY[countryCode] ?? 'MWL';
  const defaultMadhab = defaultMethod === 'Karachi' ? 'hanafi' : 'shafi';
  const hasDefaultTimes =
    settings.method === defaultMethod && settings.highLatitudeRule === 'angle' && !hasOffsets(settings);
  return applyCountryDefaults(
    {
      ...settings,
      methodSource: hasDefaultTimes ? 'country' : 'user',
      madhabSource: hasDefaultTimes && settings.madhab === defaultMadhab ? 'country' : 'user',
      isUpgradePending: undefined,
    },
    countryCode,
  );
}
