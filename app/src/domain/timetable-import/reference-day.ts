import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { memoizeFunction } from '../cache/memoize';
import { toEpochDay, type CivilDate } from '../calendar/civil-date';
import { getUtcOffsetMinutes } from '../calendar/time-zone';
import { sortBy } from '../collections/sort-by';
import { createPrayerCalculator } from '../prayer/calculate-prayer-times';
import { NO_OFFSETS, type PrayerSettings } from '../prayer/prayer-settings';
import { mapPrayerTimeNames, type PrayerTimeName } from '../prayer/prayer-times';
import type { ImportContext } from './import-types';

type DayMinutes = Record<PrayerTimeName, number>;

/** The calculated times that a timetable is compared with, in the minutes of `MosqueDay`. */
export interface ReferenceDay {
  /** Fajr and Isha by the user's method; the others without any authority's margin. Asr is the earlier one. */
  times: DayMinutes;
  hanafiAsr: number;
  /** The latest start of Fajr that any convention gives. */
  latestFajr: number;
  /** The earliest and latest minute of each prayer's start or iqamah. */
  ranges: Record<PrayerTimeName, [number, number]>;
}

export type ReferenceCalculator = (date: CivilDate) => ReferenceDay;

export function createReferenceCalculator({ location, settings }: ImportContext): ReferenceCalculator {
  function createMinuteCalculator(changes: Partial<PrayerSettings>): (date: CivilDate) => DayMinutes {
    const calculateTimes = createPrayerCalculator(location, { ...settings, offsets: NO_OFFSETS, ...changes });
    return (date) => {
      const times = calculateTimes(date);
      const midnight = toEpochDay(date) * minutesInDay - getUtcOffsetMinutes(times.dhuhr, location.timeZone);
      return mapPrayerTimeNames((name) => times[name].getTime() / millisecondsInMinute - midnight);
    };
  }
  const calculateUserMinutes = createMinuteCalculator({});
  const calculateOuterMinutes = createMinuteCalculator({
    method: 'Custom',
    customAngles: { fajr: 20, isha: 20 },
    highLatitudeRule: 'middle',
    madhab: 'shafi',
  });
  const calculateInnerMinutes = createMinuteCalculator({
    method: 'Custom',
    customAngles: { fajr: 12, isha: 12 },
    highLatitudeRule: 'seventh',
    madhab: 'hanafi',
  });

  return memoizeFunction((date) => {
    const { fajr, isha } = calculateUserMinutes(date);
    const outer = calculateOuterMinutes(date);
    const inner = calculateInnerMinutes(date);
    return {
      times: { ...outer, fajr, isha },
      hanafiAsr: inner.asr,
      latestFajr: inner.fajr,
      ranges: {
        fajr: [outer.fajr - 30, outer.sunrise - 10],
        sunrise: [outer.sunrise - 15, outer.sunrise + 10],
        dhuhr: [outer.dhuhr - 5, outer.asr + 15],
        asr: [outer.asr - 10, outer.maghrib - 10],
        maghrib: [outer.maghrib - 10, outer.maghrib + 35],
        isha: [outer.maghrib + 30, outer.isha + 180],
      },
    };
  });
}

/** Returns the meaning of a cell that is nearest to `range`, on the day of that range. */
export function resolveMinute(meanings: number[], [min, max]: [number, number]): number | undefined {
  const center = (min + max) / 2;
  const minutes = meanings.map(
    (minute) => minute + Math.round((center - minute) / minutesInDay) * minutesInDay,
  );
  return sortBy(minutes, (minute) => Math.abs(minute - center))[0];
}

export function isInRange(minute: number, [min, max]: [number, number], toleranceMinutes = 0): boolean {
  return minute >= min - toleranceMinutes && minute <= max + toleranceMinutes;
}
