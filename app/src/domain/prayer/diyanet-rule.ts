import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { memoizeFunction } from '../cache/memoize';
import { findFirstIndex } from '../math/binary-search';
import { clampNumber } from '../math/clamp-number';
import type { Estimator, EstimatorContext } from './estimator';
import { getMarginMs } from './method-parameters';
import { mapPrayerTimeNames, type PrayerTimeName, type TwilightName } from './prayer-times';

const MIN_HALF_DAY_MINUTES = 150;
const MAX_HALF_DAY_MINUTES = 570;
const FAJR_TO_ISHA_RATIO = 18 / 16;

/** A transition ends where the true time is this much nearer to noon than the summer's estimate. */
const TRANSITION_MINUTES = { fajr: 20, isha: -20 };

const MAX_DAYS_FROM_SOLSTICE = 183;

/** Minutes from 00:00 UT of the day, with margins, and with sunrise and Maghrib within their limits. */
type DayMinutes = Record<PrayerTimeName, number>;

/** The run of days without a dawn, or the solstice alone where every day has one. */
interface Summer {
  firstDay: number;
  lastDay: number;
  /** The portion of the night from Maghrib to Isha. */
  nightFraction: number;
}

function getOriginTimestamp({ method }: EstimatorContext, epochDay: number, name: PrayerTimeName): number {
  return epochDay * millisecondsInDay - getMarginMs(method, name);
}

function getUnlimitedMinutes(context: EstimatorContext, epochDay: number): DayMinutes {
  const { events } = context.getSolarDay(epochDay);
  return mapPrayerTimeNames(
    (name) => (events[name] - getOriginTimestamp(context, epochDay, name)) / millisecondsInMinute,
  );
}

function getDayMinutes(context: EstimatorContext, epochDay: number): DayMinutes {
  const minutes = getUnlimitedMinutes(context, epochDay);
  const { sunrise, dhuhr, maghrib } = minutes;
  const solstice = getUnlimitedMinutes(context, findSummerSolstice(epochDay, context.location.latitude));
  // No day has an earlier sunrise or a later Maghrib than the limits of the solstice.
  const earliestSunrise = Math.max(dhuhr, solstice.dhuhr) - MAX_HALF_DAY_MINUTES;
  const latestMaghrib = Math.min(dhuhr, solstice.dhuhr) + MAX_HALF_DAY_MINUTES;
  return {
    ...minutes,
    sunrise: clampNumber(sunrise, earliestSunrise, dhuhr - MIN_HALF_DAY_MINUTES),
    maghrib: clampNumber(maghrib, dhuhr + MIN_HALF_DAY_MINUTES, latestMaghrib),
  };
}

function estimateFromNight(
  { sunrise, maghrib }: DayMinutes,
  name: TwilightName,
  nightFraction: number,
): number {
  const ishaMinutes = nightFraction * (sunrise + minutesInDay - maghrib);
  return name === 'isha' ? maghrib + ishaMinutes : sunrise - ishaMinutes * FAJR_TO_ISHA_RATIO;
}

/** Counts the consecutive days that satisfy `predicate`, from the one after `startDay` in direction `step`. */
function countDays(startDay: number, step: number, predicate: (epochDay: number) => boolean): number {
  let dayCount = 0;
  while (dayCount < MAX_DAYS_FROM_SOLSTICE && predicate(startDay + step * (dayCount + 1))) dayCount++;
  return dayCount;
}

/** Returns the nearest 21 June, or 21 December in the southern hemisphere. */
function findSummerSolstice(epochDay: number, latitude: number): number {
  const monthIndex = latitude < 0 ? 11 : 5;
  const daysBefore = latitude < 0 ? MAX_DAYS_FROM_SOLSTICE : 0;
  const year = new Date((epochDay - daysBefore) * millisecondsInDay).getUTCFullYear();
  return Date.UTC(year, monthIndex, 21) / millisecondsInDay;
}

/** Returns null where the true Isha is early enough all year. */
function findSummer(context: EstimatorContext, solstice: number): Summer | null {
  const lacksDawn = (epochDay: number): boolean => context.getSolarDay(epochDay).angleExcess.fajr < 0;
  const firstDay =
    solstice - findFirstIndex(MAX_DAYS_FROM_SOLSTICE, (index) => !lacksDawn(solstice - 1 - index));
  const lastDay =
    solstice + findFirstIndex(MAX_DAYS_FROM_SOLSTICE, (index) => !lacksDawn(solstice + 1 + index));

  const reference = getDayMinutes(context, lacksDawn(solstice) ? firstDay - 1 : solstice);
  const { fajr, sunrise, maghrib, isha } = reference;
  const nightFraction = (fajr + minutesInDay - maghrib) / 3 / (sunrise + minutesInDay - maghrib);
  const needsEstimates = lacksDawn(solstice) || isha > estimateFromNight(reference, 'isha', nightFraction);
  return needsEstimates ? { firstDay, lastDay, nightFraction } : null;
}

/** Returns the estimate in `summer`, an interpolation in the transition on each side, and otherwise the true time. */
function calculateTwilightMinute(
  context: EstimatorContext,
  { firstDay, lastDay, nightFraction }: Summer,
  epochDay: number,
  name: TwilightName,
): number {
  const nearestSummerDay = clampNumber(epochDay, firstDay, lastDay);
  const estimate = estimateFromNight(getDayMinutes(context, nearestSummerDay), name, nightFraction);
  if (epochDay === nearestSummerDay) return estimate;

  const getTrueMinute = (day: number): number => getUnlimitedMinutes(context, day)[name];
  const isInTransition = (day: number): boolean =>
    (getTrueMinute(day) - estimate) / TRANSITION_MINUTES[name] < 1;
  const transitionDayCount = countDays(
    nearestSummerDay,
    Math.sign(epochDay - nearestSummerDay),
    isInTransition,
  );
  const distanceDays = Math.abs(epochDay - nearestSummerDay);
  return distanceDays > transitionDayCount
    ? getTrueMinute(epochDay)
    : estimate + (TRANSITION_MINUTES[name] * distanceDays) / transitionDayCount;
}

/** Diyanet's rules for Europe, which docs/prayer-times.md lists. */
export function createDiyanetEstimator(context: EstimatorContext): Estimator {
  const getSummer = memoizeFunction((solstice: number) => findSummer(context, solstice));
  return (epochDay) => {
    const summer = getSummer(findSummerSolstice(epochDay, context.location.latitude));
    const trueMinutes = getUnlimitedMinutes(context, epochDay);
    const minutes = {
      ...getDayMinutes(context, epochDay),
      ...(summer && {
        fajr: calculateTwilightMinute(context, summer, epochDay, 'fajr'),
        isha: calculateTwilightMinute(context, summer, epochDay, 'isha'),
      }),
    };
    return mapPrayerTimeNames((name) =>
      minutes[name] === trueMinutes[name]
        ? undefined
        : getOriginTimestamp(context, epochDay, name) + minutes[name] * millisecondsInMinute,
    );
  };
}
