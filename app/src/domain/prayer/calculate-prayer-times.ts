import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { memoizeFunction } from '../cache/memoize';
import { fromEpochDay, toEpochDay, type CivilDate } from '../calendar/civil-date';
import { getRamadanCertainty } from '../calendar/day-certainty';
import { createHijriCalendar, isRamadan } from '../calendar/hijri';
import { getUtcOffsetMinutes } from '../calendar/time-zone';
import {
  getIqamahTimes,
  getStarts,
  hasUsableImport,
  toEpochMinutes,
  type DaySources,
  type MosqueSchedule,
} from '../mosque/mosque-times';
import { limitOffsets } from './limit-offsets';
import { createMethodCalculator, type AdjacentDays } from './method-times';
import { PRESET_METHODS } from './methods';
import { getMethod, hasOffsets, NO_OFFSETS, type PrayerSettings } from './prayer-settings';
import { mapPrayerTimeNames, PRAYER_TIME_NAMES, type PrayerLocation, type PrayerTimes } from './prayer-times';
import { calculateSolarDay, getMeanNoonUtcMinute } from './solar-day';

/** Returns the times of `date`, a date in the location's time zone. Results are memoized. */
export type PrayerCalculator = (date: CivilDate) => PrayerTimes;

function getAdjacentDays<Day>(getDay: (epochDay: number) => Day, epochDay: number): AdjacentDays<Day> {
  return { previous: getDay(epochDay - 1), current: getDay(epochDay), next: getDay(epochDay + 1) };
}

/** Returns the UTC day of the solar noon of the local day `epochDay`. They differ near the date line. */
function toSolarEpochDay(epochDay: number, { longitude, timeZone }: PrayerLocation): number {
  const utcOffset = getUtcOffsetMinutes(new Date(epochDay * millisecondsInDay), timeZone);
  return epochDay - Math.floor((getMeanNoonUtcMinute(longitude) + utcOffset) / minutesInDay);
}

/** Returns the sunset at sea level, without any method's margin, in minutes since the Unix epoch. */
function calculateSunset(epochDay: number, location: PrayerLocation): number {
  const { events } = calculateSolarDay(
    toSolarEpochDay(epochDay, location),
    location,
    PRESET_METHODS.MWL,
    'shafi',
  );
  return events.maghrib / millisecondsInMinute;
}

function toDate(epochMinutes: number): Date {
  return new Date(epochMinutes * millisecondsInMinute);
}

/** Creates a calculator for many dates. Adjacent dates share their solar calculations. */
export function createPrayerCalculator(
  location: PrayerLocation,
  settings: PrayerSettings,
  mosque?: MosqueSchedule,
): PrayerCalculator {
  const { latitude, longitude, timeZone } = location;
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
    throw new RangeError(
      `latitude must be within ±90 and longitude within ±180, received ${latitude}, ${longitude}`,
    );
  }
  const calculateMethodTimes = createMethodCalculator(location, getMethod(settings), settings);
  const hijriCalendar = createHijriCalendar(settings);
  const appliesOffsets = hasOffsets(settings);

  const getMethodTimes = memoizeFunction((epochDay: number) =>
    calculateMethodTimes(
      toSolarEpochDay(epochDay, location),
      isRamadan(fromEpochDay(epochDay), hijriCalendar),
    ),
  );

  const getSources = memoizeFunction((epochDay: number): DaySources => {
    const { epochMinutes } = getMethodTimes(epochDay);
    const date = fromEpochDay(epochDay);
    const offsets = appliesOffsets
      ? limitOffsets(
          settings.offsets,
          getMethodTimes,
          epochDay,
          getRamadanCertainty(date, hijriCalendar) !== 'no',
        )
      : undefined;
    const importedDay = mosque?.findDay(date);
    return {
      date,
      calculated: offsets ? mapPrayerTimeNames((name) => epochMinutes[name] + offsets[name]) : epochMinutes,
      imported: importedDay && toEpochMinutes(importedDay, date, timeZone),
    };
  });

  function getUsableSources(epochDay: number): DaySources {
    const sources = getSources(epochDay);
    const isUsable =
      !sources.imported ||
      hasUsableImport(getAdjacentDays(getSources, epochDay), calculateSunset(epochDay, location));
    return isUsable ? sources : { ...sources, imported: undefined };
  }

  const getPrayerTimes = memoizeFunction((epochDay: number): PrayerTimes => {
    const methodTimes = getMethodTimes(epochDay);
    const { epochMinutes } = methodTimes;
    const sources = getUsableSources(epochDay);
    const { date, imported } = sources;
    const starts = getStarts(sources);
    const importedTimeNames = imported
      ? PRAYER_TIME_NAMES.filter((name) => imported.start[name] !== undefined)
      : [];
    const estimatedTimeNames = imported
      ? methodTimes.estimatedTimeNames.filter((name) => !importedTimeNames.includes(name))
      : methodTimes.estimatedTimeNames;
    const certainty = getRamadanCertainty(date, hijriCalendar);
    const suhoorEnd = imported?.start.fajr ?? Math.min(epochMinutes.fajr, starts.fajr);
    return {
      date,
      isRamadan: methodTimes.isRamadan,
      mayBeRamadan: certainty !== 'no',
      isAwaitingAnnouncement: certainty === 'maybe',
      suhoorEnd: toDate(suhoorEnd),
      imsak: toDate(suhoorEnd - settings.imsakMarginMinutes),
      appliedOffsets: appliesOffsets
        ? mapPrayerTimeNames((name) =>
            importedTimeNames.includes(name) ? 0 : starts[name] - epochMinutes[name],
          )
        : NO_OFFSETS,
      estimatedTimeNames,
      isEstimated: estimatedTimeNames.length > 0,
      importedTimeNames,
      iqamah: mosque ? getIqamahTimes(sources, getSources(epochDay + 1), mosque.iqamahRules, timeZone) : {},
      fajr: toDate(starts.fajr),
      sunrise: toDate(starts.sunrise),
      dhuhr: toDate(starts.dhuhr),
      asr: toDate(starts.asr),
      maghrib: toDate(starts.maghrib),
      isha: toDate(starts.isha),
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
