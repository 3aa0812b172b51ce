import type { CivilDate } from '../calendar/civil-date';
import type { Coordinates } from '../location/coordinates';

/** The six daily times in chronological order. */
export const PRAYER_TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

/** The five obligatory prayers. */
export const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type PrayerTimeName = (typeof PRAYER_TIME_NAMES)[number];
export type PrayerName = (typeof PRAYER_NAMES)[number];
export type TwilightName = 'fajr' | 'isha';

export interface PrayerLocation extends Coordinates {
  elevationMeters?: number;
  timeZone: string;
}

/** The times of one date. Each is a whole minute, and they increase strictly through the next Fajr. */
export interface PrayerTimes extends Record<PrayerTimeName, Date> {
  date: CivilDate;
  /** By the calendar's dates, announced or not. */
  isRamadan: boolean;
  /** True when `isRamadan` or `isAwaitingAnnouncement`. Whatever protects a fast uses this. */
  mayBeRamadan: boolean;
  /** True on the day after 29 Sha‘ban or 29 Ramadan, until the user reports the announcement. */
  isAwaitingAnnouncement: boolean;
  /** The imported Fajr, or the earlier of `fajr` and Fajr without the user's offset. */
  suhoorEnd: Date;
  imsak: Date;
  /** The user's offsets in minutes, after the limits of `limitOffsets`. An imported time has none. */
  appliedOffsets: Record<PrayerTimeName, number>;
  /** The times that come from a high-latitude convention instead of the sun's position. */
  estimatedTimeNames: PrayerTimeName[];
  isEstimated: boolean;
  /** The times that come from the mosque's timetable. */
  importedTimeNames: PrayerTimeName[];
  /** On a Friday, `dhuhr` is the mosque's time of Jumu‘ah. */
  iqamah: Partial<Record<PrayerName, Date>>;
}

export function mapPrayerTimeNames<Value>(
  getValue: (name: PrayerTimeName) => Value,
): Record<PrayerTimeName, Value> {
  return {
    fajr: getValue('fajr'),
    sunrise: getValue('sunrise'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}
