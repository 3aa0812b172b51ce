import { STANDARD_HORIZON_ANGLE, type Method, type SunInstant } from './method-parameters';
import { mapPrayerTimeNames } from './prayer-times';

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
  'Oman',
  'Jordan',
  'Syria',
  'Iraq',
  'Morocco',
  'Algeria',
  'Tunisia',
  'Libya',
  'Turkey',
  'DiyanetEurope',
  'Bulgaria',
  'France15',
  'France13',
  'France12',
  'Russia',
  'Kazakhstan',
  'Tehran',
  'Maldives',
  'SriLanka',
  'Kemenag',
  'JAKIM',
  'Singapore',
  'Brunei',
] as const;

export type PresetMethodId = (typeof PRESET_METHOD_IDS)[number];

const MIDNIGHT_UT: SunInstant = { hour: 0, clock: 'universal' };
const DECLINATION_AT_21_UT: SunInstant = { hour: 21, clock: 'universal', onlyValue: 'declination' };

/** For a table that takes the noon shadow from the declination at Asr. */
const MID_AFTERNOON: SunInstant = { hour: 15, clock: 'localMean' };

const FIXED_LOCAL_INSTANTS: Method['sunInstants'] = {
  fajr: { hour: 5, clock: 'localMean' },
  sunrise: { hour: 6, clock: 'localMean' },
  dhuhr: { hour: 12, clock: 'localMean' },
  noonShadow: { hour: 13, clock: 'localMean' },
  asr: { hour: 13, clock: 'localMean' },
  maghrib: { hour: 18, clock: 'localMean' },
  isha: { hour: 18, clock: 'localMean' },
};

function repeatInstant(instant: SunInstant): Method['sunInstants'] {
  return { ...mapPrayerTimeNames(() => instant), noonShadow: instant };
}

/** Kemenag counts Bogor as highland, although its center is at 245 m. */
const BOGOR = { latitude: -6.595, longitude: 106.79, radiusKm: 8 };

const DIYANET_EUROPE: Method = {
  fajrAngle: 18,
  isha: { angle: 16 },
  marginSeconds: { sunrise: -420, dhuhr: 300, asr: 240, maghrib: 420 },
  sunInstants: repeatInstant(MIDNIGHT_UT),
  highLatitudeRule: 'diyanet',
};

/** docs/prayer-times.md gives the origin of each row. */
export const PRESET_METHODS: Record<PresetMethodId, Method> = {
  MWL: { fajrAngle: 18, isha: { angle: 17 }, marginSeconds: { dhuhr: 60, maghrib: 15 }, isApproximate: true },
  UmmAlQura: {
    fajrAngle: 18.5,
    isha: { intervalMinutes: 90, ramadanIntervalMinutes: 120 },
    marginSeconds: { fajr: 31, sunrise: -28, dhuhr: 31, asr: 31, maghrib: 31 },
    sunInstants: { fajr: DECLINATION_AT_21_UT, asr: DECLINATION_AT_21_UT, noonShadow: DECLINATION_AT_21_UT },
  },
  Egyptian: { fajrAngle: 19.5, isha: { angle: 17.5 }, marginSeconds: {}, horizonAngle: 0.845 },
  // The published Dhuhr is the zenith itself, at which prayer is not yet due.
  Karachi: {
    fajrAngle: 18,
    isha: { angle: 18 },
    marginSeconds: { dhuhr: 60 },
    sunInstants: FIXED_LOCAL_INSTANTS,
    hasHanafiAsr: true,
  },
  ISNA: {
    fajrAngle: 15,
    isha: { angle: 15 },
    marginSeconds: { dhuhr: 60, maghrib: 15 },
    isApproximate: true,
  },
  MoonsightingCommittee: {
    fajrAngle: 18,
    isha: { angle: 18 },
    marginSeconds: { dhuhr: 300, maghrib: 165 },
    highLatitudeRule: 'moonsighting',
  },
  Dubai: {
    fajrAngle: 18,
    isha: { angle: 18 },
    marginSeconds: { fajr: -48, sunrise: -48, dhuhr: 130, asr: 12, maghrib: 40, isha: 10 },
    horizonAngle: STANDARD_HORIZON_ANGLE + 0.55,
    hasRefractedAsr: true,
  },
  Kuwait: { fajrAngle: 18, isha: { angle: 17.5 }, marginSeconds: { asr: 9 } },
  Qatar: {
    fajrAngle: 18,
    isha: { intervalMinutes: 90, ramadanIntervalMinutes: 90 },
    marginSeconds: { fajr: -67, sunrise: -6, dhuhr: 52, asr: 52, maghrib: 120 },
    sunInstants: { noonShadow: MID_AFTERNOON },
  },
  Oman: {
    fajrAngle: 18,
    isha: { angle: 18 },
    marginSeconds: { dhuhr: 300, asr: 300, maghrib: 300 },
    sunInstants: repeatInstant(MIDNIGHT_UT),
  },
  Jordan: {
    fajrAngle: 18,
    isha: { angle: 18 },
    marginSeconds: { fajr: -36 },
    horizonAngle: STANDARD_HORIZON_ANGLE + 0.75,
    horizonDipFactor: 0.02,
    defaultElevationMeters: 800,
    hasRefractedAsr: true,
  },
  Syria: {
    fajrAngle: 18,
    isha: { angle: 17 },
    marginSeconds: { sunrise: -20, dhuhr: 30, maghrib: 120 },
    isApproximate: true,
  },
  Iraq: {
    fajrAngle: 18,
    isha: { angle: 17 },
    marginSeconds: { sunrise: -50, dhuhr: 300, asr: 185, maghrib: 300 },
    isApproximate: true,
  },
  Morocco: {
    fajrAngle: 19,
    isha: { angle: 17 },
    marginSeconds: { fajr: -30, sunrise: -45, dhuhr: 300, maghrib: 113 },
    horizonAngle: STANDARD_HORIZON_ANGLE + 0.42,
    horizonDipFactor: 0.021,
    defaultElevationMeters: 150,
    hasRefractedAsr: true,
  },
  Algeria: {
    fajrAngle: 18,
    isha: { angle: 17 },
    marginSeconds: { fajr: 30, sunrise: 30, dhuhr: 30, asr: 30, maghrib: 210, isha: 30 },
    sunInstants: {
      ...repeatInstant({ hour: 12, clock: 'localMean', onlyValue: 'equationOfTimeMs' }),
      noonShadow: MID_AFTERNOON,
    },
  },
  // Maghrib has 5 extra seconds, because the Institute's horizon for a town can differ from its elevation's.
  Tunisia: {
    fajrAngle: 18,
    isha: { angle: 18 },
    marginSeconds: { dhuhr: 420, maghrib: 125 },
    horizonDipFactor: 0.0321,
    twilightDipFactor: 0.0321,
    sunInstants: { dhuhr: MIDNIGHT_UT, asr: MIDNIGHT_UT, noonShadow: MIDNIGHT_UT },
  },
  Libya: {
    fajrAngle: 18.4,
    isha: { angle: 18.2 },
    marginSeconds: { sunrise: -35, dhuhr: 205, asr: -35, maghrib: 210 },
    isApproximate: true,
  },
  // North of Türkiye and Albania, Diyanet's tables follow its European rules.
  Turkey: {
    fajrAngle: 18,
    isha: { angle: 17 },
    marginSeconds: DIYANET_EUROPE.marginSeconds,
    sunInstants: repeatInstant(MIDNIGHT_UT),
    variants: [{ minLatitude: 43, parameters: DIYANET_EUROPE }],
  },
  DiyanetEurope: DIYANET_EUROPE,
  Bulgaria: {
    fajrAngle: 18,
    isha: { angle: 17 },
    marginSeconds: { fajr: -60, sunrise: -420, dhuhr: 300, asr: 240, maghrib: 420 },
    sunInstants: repeatInstant({ hour: 11 - 24, clock: 'universal' }),
  },
  France15: {
    fajrAngle: 15,
    isha: { angle: 15 },
    marginSeconds: { dhuhr: 300, maghrib: 180 },
    isApproximate: true,
  },
  France13: {
    fajrAngle: 12.6,
    isha: { angle: 12.8 },
    marginSeconds: { dhuhr: 300, maghrib: 180 },
    isApproximate: true,
  },
  France12: {
    fajrAngle: 12,
    isha: { angle: 12 },
    marginSeconds: { dhuhr: 300, maghrib: 180 },
    isApproximate: true,
  },
  Russia: {
    fajrAngle: 18,
    isha: { angle: 17 },
    marginSeconds: { fajr: -120, sunrise: -120, dhuhr: 120, asr: 120, maghrib: 120, isha: 120 },
    sunInstants: FIXED_LOCAL_INSTANTS,
    hasHanafiAsr: true,
    highLatitudeRule: 'latitude45',
  },
  Kazakhstan: {
    fajrAngle: 15,
    isha: { angle: 15 },
    marginSeconds: { sunrise: -180, dhuhr: 180, asr: 180, maghrib: 180 },
    sunInstants: FIXED_LOCAL_INSTANTS,
    hasHanafiAsr: true,
    highLatitudeRule: 'quarter',
    variants: [
      {
        minLatitude: 48,
        parameters: { marginSeconds: { sunrise: -300, dhuhr: 300, asr: 300, maghrib: 300 } },
      },
    ],
  },
  Tehran: { fajrAngle: 17.7, isha: { angle: 14 }, marginSeconds: {}, maghribAngle: 4.5 },
  Maldives: {
    fajrAngle: 19.2,
    isha: { angle: 19.6 },
    marginSeconds: { fajr: 71, sunrise: 122, dhuhr: 241, asr: 56, maghrib: -104, isha: -142 },
    horizonAngle: 1.7,
  },
  SriLanka: {
    fajrAngle: 20.1,
    isha: { angle: 18.25 },
    marginSeconds: { fajr: 82, sunrise: 185, dhuhr: 80, asr: 81, maghrib: -82, isha: -19 },
    horizonAngle: 1.5,
  },
  Kemenag: {
    fajrAngle: 20,
    isha: { angle: 18 },
    marginSeconds: { fajr: 150, sunrise: -150, dhuhr: 210, asr: 150, maghrib: 150, isha: 150 },
    horizonAngle: 1,
    sunInstants: { noonShadow: MIDNIGHT_UT },
    variants: [
      { minElevationMeters: 525, parameters: { horizonAngle: 2 } },
      { area: BOGOR, parameters: { horizonAngle: 2 } },
    ],
  },
  JAKIM: {
    fajrAngle: 18,
    isha: { angle: 18 },
    marginSeconds: { fajr: 110, sunrise: -50, dhuhr: 165, asr: 105, maghrib: 140, isha: 120 },
  },
  Singapore: {
    fajrAngle: 20,
    isha: { angle: 18 },
    marginSeconds: { fajr: 30, sunrise: 30, dhuhr: 85, asr: 35, maghrib: 55, isha: 25 },
  },
  Brunei: {
    fajrAngle: 20,
    isha: { angle: 18 },
    marginSeconds: { dhuhr: 64 },
    sunInstants: repeatInstant(MIDNIGHT_UT),
  },
};

export function isApproximateMethod(method: PresetMethodId | 'Custom'): boolean {
  return method !== 'Custom' && PRESET_METHODS[method].isApproximate === true;
}
