import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { memoizeFunction } from '../cache/memoize';
import { fromEpochDay, toEpochDay, type CivilDate } from '../calendar/civil-date';
import { getRamadanCertainty } from '../calendar/day-certainty';
import { createHijriCalendar, isRamadan } from '../calendar/hijri';
import { getUtcOffsetMinutes } from '../calendar/time-zone';
import { limitOffsets } from './limit-offsets';
import { createMethodCalculator, type Neighborhood } from './method-times';
import type { PrayerSettings } from './prayer-settings';
import type { PrayerLocation, PrayerTimes } from './prayer-times';
import { getMeanNoonUtcMinute } from './solar-day';

/** Returns the times of `date`, a date in the location's time zone. Results are memoized. */
export type PrayerCalculator = (date: CivilDate) => PrayerTimes;

function getNeighborhood<Day>(getDay: (epochDay: number) => Day, epochDay: number): Neighborhood<Day> {
  return { previous: getDay(epochDay - 1), current: getDay(epochDay), next: getDay(epochDay + 1) };
}

/** Returns the UTC day of the solar noon of the local day `epochDay`. They differ near the date line. */
function toSolarEpochDay(epochDay: number, { longitude, timeZone }: PrayerLocation): number {
  const utcOffset = getUtcOffsetMinutes(new Date(epochDay * millisecondsInDay), timeZone);
  return epochDay - Math.floor((getMeanNoonUtcMinute(longitude) + utcOffset) / minutesInDay);
}

function toDate(epochMinutes: number): Date {
  return new Date(epochMinutes * millisecondsInMinute);
}

/** Creates a calculator for many dates. Adjacent dates share their solar calculations. */
export function createPrayerCalculator(location: PrayerLocation, settings: PrayerSettings): PrayerCalculator {
  const { latitude, longitude } = location;
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
    throw new RangeError(
      `latitude must be within ±90 and longitude within ±180, received ${latitude}, ${longitude}`,
    );
  }
  const calculateMethodTimes = createMethodCalculator(location, settings);
  const hijriCalendar = createHijriCalendar(settings);

  const getMethodTimes = memoizeFunction((epochDay: number) =>
    calculateMethodTimes(
      toSolarEpochDay(epochDay, location),
      isRamadan(fromEpochDay(epochDay), hijriCalendar),
    ),
  );

  const getPrayerTimes = memoizeFunction((epochDay: number): PrayerTimes => {
    const days = getNeighborhood(getMethodTimes, epochDay);
    const { epochMinutes, estimatedTimeNames } = days.current;
    const date = fromEpochDay(epochDay);
    const ramadanCertainty = getRamadanCertainty(date, hijriCalendar);
    const mayBeRamadan = ramadanCertainty !== 'no';
    const appliedOffsets = limitOffsets(settings.offsets, days, mayBeRamadan);
    const suhoorEnd = epochMinutes.fajr + Math.min(0, appliedOffsets.fajr);
    return {
      fajr: toDate(epochMinutes.fajr + appliedOffsets.fajr),
      sunrise: toDate(epochMinutes.sunrise + appliedOffsets.sunrise),
      dhuhr: toDate(epochMinutes.dhuhr + appliedOffsets.dhuhr),
      asr: toDate(epochMinutes.asr + appliedOffsets.asr),
      maghrib: toDate(epochMinutes.maghrib + appliedOffsets.maghrib),
      isha: toDate(epochMinutes.isha + appliedOffsets.isha),
      date,
      isRamadan: days.current.isRamadan,
      mayBeRamadan,
      isAwaitingAnnouncement: ramadanCertainty === 'maybe',
      suhoorEnd: toDate(suhoorEnd),
      imsak: toDate(suhoorEnd - settings.imsakMarginMinutes),
      appliedOffsets,
      estimatedTimeNames,
      isEstimated: estimatedTimeNames.length > 0,
    };
  });

  return (date) => getPrayerTimes(toEpochDay(date));
}

/** `date` is YYYY-MM-DD in `location.timeZone`. For several dates, use `createPrayerCalculator`. */
export function calculatePrayerTimes(
  date: CivilDate,
  location: PrayerLocation,
  settings: PrayerSettings,
): PrayerTimes {
  return createPrayerCalculator(location, settings)(date);
}
