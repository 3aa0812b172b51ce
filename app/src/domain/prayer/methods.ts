import type { PrayerTimeName } from './prayer-times';

export const PRESET_METHOD_IDS = [
  'MWL',
  'UmmAlQura',
  'Egyptian',
  'Karachi',
  'ISNA',
  'MoonsightingCommittee',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Turkey',
  'Morocco',
  'Kemenag',
  'JAKIM',
  'Singapore',
] as const;

export type PresetMethodId = (typeof PRESET_METHOD_IDS)[number];

export interface MethodParameters {
  /** Depression of the sun at Fajr, in degrees. */
  fajrAngle: number;
  /** Depression of the sun at Isha in degrees, or a fixed interval after Maghrib. */
  isha: { angle: number } | { intervalMinutes: number; ramadanIntervalMinutes: number };
  /** Bounds Fajr and Isha by the Moonsighting Committee's seasonal curves instead of `highLatitudeRule`. */
  usesSeasonalTwilight?: boolean;
  /** Reproduces a published Fajr that differs from the exact one by up to 40 seconds with the season. */
  usesEndOfDayDeclinationForFajr?: boolean;
  /**
   * Added before rounding. Maghrib is then rounded up and the other times to the nearest minute.
   * docs/prayer-times.md describes how the values were fitted to published timetables.
   */
  adjustmentSeconds: Partial<Record<PrayerTimeName, number>>;
}

export const PRESET_METHODS: Record<PresetMethodId, MethodParameters> = {
  MWL: { fajrAngle: 18, isha: { angle: 17 }, adjustmentSeconds: { dhuhr: 60 } },
  UmmAlQura: {
    fajrAngle: 18.5,
    usesEndOfDayDeclinationForFajr: true,
    isha: { intervalMinutes: 90, ramadanIntervalMinutes: 120 },
    adjustmentSeconds: { fajr: 30, sunrise: -30, dhuhr: 30, asr: 30, maghrib: 8 },
  },
  Egyptian: { fajrAngle: 19.5, isha: { angle: 17.5 }, adjustmentSeconds: {} },
  Karachi: { fajrAngle: 18, isha: { angle: 18 }, adjustmentSeconds: { dhuhr: 60 } },
  ISNA: { fajrAngle: 15, isha: { angle: 15 }, adjustmentSeconds: { dhuhr: 60 } },
  MoonsightingCommittee: {
    fajrAngle: 18,
    isha: { angle: 18 },
    usesSeasonalTwilight: true,
    adjustmentSeconds: { dhuhr: 300, maghrib: 150 },
  },
  Dubai: {
    fajrAngle: 18.2,
    isha: { angle: 18.2 },
    adjustmentSeconds: { sunrise: -210, dhuhr: 175, asr: 65, maghrib: 185 },
  },
  Kuwait: { fajrAngle: 18, isha: { angle: 17.5 }, adjustmentSeconds: {} },
  Qatar: {
    fajrAngle: 18,
    isha: { intervalMinutes: 90, ramadanIntervalMinutes: 90 },
    adjustmentSeconds: { fajr: -60, maghrib: 135 },
  },
  Turkey: {
    fajrAngle: 18,
    isha: { angle: 17 },
    adjustmentSeconds: { sunrise: -420, dhuhr: 300, asr: 245, maghrib: 425, isha: -20 },
  },
  Morocco: {
    fajrAngle: 19,
    isha: { angle: 17 },
    adjustmentSeconds: { fajr: -25, sunrise: -225, dhuhr: 305, asr: 20, maghrib: 305, isha: 15 },
  },
  Kemenag: {
    fajrAngle: 20,
    isha: { angle: 18 },
    adjustmentSeconds: { fajr: 150, sunrise: -190, dhuhr: 210, asr: 145, maghrib: 165, isha: 150 },
  },
  JAKIM: {
    fajrAngle: 18,
    isha: { angle: 18 },
    adjustmentSeconds: { fajr: 110, sunrise: -50, dhuhr: 165, asr: 105, maghrib: 125, isha: 120 },
  },
  Singapore: {
    fajrAngle: 20,
    isha: { angle: 18 },
    adjustmentSeconds: { fajr: 30, sunrise: 30, dhuhr: 85, asr: 35, maghrib: 40, isha: 25 },
  },
};
