import type { PrayerName, PrayerTimeName } from '../prayer/prayer-times';

/**
 * One day of a mosque's timetable, in wall-clock minutes from the midnight that starts its date. An Isha after
 * midnight is 1440 or more, and a Fajr before midnight is negative.
 */
export interface MosqueDay {
  start: Partial<Record<PrayerTimeName, number>>;
  iqamah: Partial<Record<PrayerName, number>>;
}
