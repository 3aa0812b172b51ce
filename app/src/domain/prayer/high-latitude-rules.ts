import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { createDiyanetEstimator } from './diyanet-rule';
import type { Estimator, EstimatorContext } from './estimator';
import { getMarginMs, type MethodParameters } from './method-parameters';
import type { PrayerSettings } from './prayer-settings';
import type { TwilightName } from './prayer-times';
import { calculateSolarDay, type SolarDay } from './solar-day';

/** These portions keep Isha before the next Fajr. */
export const MAX_NIGHT_PORTIONS = { fajr: 0.5, isha: 0.4 };

/** From this latitude, the Moonsighting Committee replaces its curves with a seventh of the night. */
const MAX_SEASONAL_TWILIGHT_LATITUDE = 55;

/**
 * About 2 km of latitude. Under the rule of latitude 45°, Fajr is over an hour later once dawn is not reached,
 * so a day that the authority's reference point may class either way takes the earlier Fajr.
 */
const DAWN_TOLERANCE_DEGREES = 0.02;

/** Added to a timestamp, it turns rounding to the nearest minute into rounding up. */
const HALF_MINUTE_MS = millisecondsInMinute / 2;

/** Sunrise and sunset move by less than this in a day, even at the edge of polar day and night. */
const MAX_DAILY_NIGHT_CHANGE_MS = 60 * millisecondsInMinute;

type TwilightRule = (context: EstimatorContext, epochDay: number, name: TwilightName) => number | undefined;

function getTwilightMs({ events }: SolarDay, name: TwilightName): number {
  return name === 'fajr' ? events.sunrise - events.fajr : events.isha - events.maghrib;
}

function toTwilightTimestamp({ events }: SolarDay, name: TwilightName, twilightMs: number): number {
  return name === 'fajr' ? events.sunrise - twilightMs : events.maghrib + twilightMs;
}

/** Returns the length of the night that contains the day's Fajr or Isha. */
function getNightMs({ getSolarDay }: EstimatorContext, epochDay: number, name: TwilightName): number {
  const eveningDay = name === 'fajr' ? epochDay - 1 : epochDay;
  return getSolarDay(eveningDay + 1).events.sunrise - getSolarDay(eveningDay).events.maghrib;
}

/** Authorities take the night from the sunrise and sunset of one date. */
function getSameDateNightMs({ events }: SolarDay): number {
  return millisecondsInDay - (events.maghrib - events.sunrise);
}

/** Returns `portion` of the night that contains the day's Fajr or Isha if `twilightMs` is longer than that. */
export function findTwilightLimitMs(
  context: EstimatorContext,
  epochDay: number,
  name: TwilightName,
  portion: number,
  twilightMs: number,
): number | undefined {
  // Far from the limit, the adjacent day need not be calculated.
  const minNightMs = getSameDateNightMs(context.getSolarDay(epochDay)) - MAX_DAILY_NIGHT_CHANGE_MS;
  if (twilightMs <= portion * minNightMs) return undefined;
  const limitMs = portion * getNightMs(context, epochDay, name);
  return twilightMs > limitMs ? limitMs : undefined;
}

function getPrintedNightMs(day: SolarDay, method: MethodParameters): number {
  return getSameDateNightMs(day) + getMarginMs(method, 'sunrise') - getMarginMs(method, 'maghrib');
}

/** Limits twilight to a portion of the night, which also replaces a twilight that does not end. */
function createPortionRule(getPortion: (angle: number) => number): TwilightRule {
  return (context, epochDay, name) => {
    const { fajrAngle, isha } = context.method;
    const twilight = name === 'fajr' ? { angle: fajrAngle } : isha;
    if (!('angle' in twilight)) return undefined;
    const day = context.getSolarDay(epochDay);
    const portion = Math.min(getPortion(twilight.angle), MAX_NIGHT_PORTIONS[name]);
    const twilightMs = day.angleExcess[name] >= 0 ? getTwilightMs(day, name) : Infinity;
    const limitMs = findTwilightLimitMs(context, epochDay, name, portion, twilightMs);
    if (limitMs === undefined) return undefined;
    // Isha does not start before its portion of the night has passed.
    return toTwilightTimestamp(day, name, limitMs) + (name === 'isha' ? HALF_MINUTE_MS : 0);
  };
}

/** adhan has already applied the committee's limits to the events. */
const applyMoonsightingRule: TwilightRule = (context, epochDay, name) => {
  const day = context.getSolarDay(epochDay);
  const limitMs = findTwilightLimitMs(
    context,
    epochDay,
    name,
    MAX_NIGHT_PORTIONS[name],
    getTwilightMs(day, name),
  );
  if (limitMs !== undefined) return toTwilightTimestamp(day, name, limitMs);
  const isEstimated = day.angleExcess[name] < 0 && day.latitude >= MAX_SEASONAL_TWILIGHT_LATITUDE;
  return isEstimated ? day.events[name] : undefined;
};

const applyQuarterRule: TwilightRule = ({ getSolarDay }, epochDay, name) => {
  const day = getSolarDay(epochDay);
  const maxTwilightMs = getSameDateNightMs(day) / 4;
  if (day.angleExcess[name] >= 0 && getTwilightMs(day, name) <= maxTwilightMs) return undefined;
  return toTwilightTimestamp(day, name, maxTwilightMs);
};

/** An angle that the sun does not reach takes its portion of the night at latitude 45°, rounded down. */
const applyLatitude45Rule: TwilightRule = ({ location, method, getSolarDay }, epochDay, name) => {
  const day = getSolarDay(epochDay);
  if (day.angleExcess[name] >= (name === 'fajr' ? -DAWN_TOLERANCE_DEGREES : 0)) return undefined;
  const latitude = 45 * Math.sign(location.latitude);
  const referenceDay = calculateSolarDay(epochDay, { ...location, latitude }, method, 'shafi');
  const portion = getTwilightMs(referenceDay, name) / getPrintedNightMs(referenceDay, method);
  return toTwilightTimestamp(day, name, portion * getPrintedNightMs(day, method)) - HALF_MINUTE_MS;
};

const TWILIGHT_RULES = {
  angle: createPortionRule((angle) => angle / 60),
  seventh: createPortionRule(() => 1 / 7),
  middle: createPortionRule(() => 1 / 2),
  moonsighting: applyMoonsightingRule,
  quarter: applyQuarterRule,
  latitude45: applyLatitude45Rule,
};

/** Uses the method's own rule if it has one, and `userRule` otherwise. */
export function createEstimator(
  context: EstimatorContext,
  userRule: PrayerSettings['highLatitudeRule'],
): Estimator {
  const ruleName = context.method.highLatitudeRule ?? userRule;
  if (ruleName === 'diyanet') return createDiyanetEstimator(context);
  const applyRule = TWILIGHT_RULES[ruleName];
  return (epochDay) => ({
    fajr: applyRule(context, epochDay, 'fajr'),
    isha: applyRule(context, epochDay, 'isha'),
  });
}
