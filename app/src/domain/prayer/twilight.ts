import { millisecondsInMinute } from 'date-fns/constants';

import type { MethodParameters } from './methods';
import type { PrayerSettings } from './prayer-settings';
import type { SolarDay } from './solar-day';

/** These two portions keep Isha before the next Fajr under every rule. */
const MAX_FAJR_NIGHT_PORTION = 0.5;
const MAX_ISHA_NIGHT_PORTION = 0.4;

/** From this latitude, the Moonsighting Committee replaces its curves with a seventh of the night. */
const MAX_SEASONAL_TWILIGHT_LATITUDE = 55;

export interface TwilightRules {
  method: MethodParameters;
  highLatitudeRule: PrayerSettings['highLatitudeRule'];
}

export interface TwilightTime {
  timestamp: number;
  isEstimated: boolean;
}

function getNightPortion({ method, highLatitudeRule }: TwilightRules, angle: number): number {
  if (method.usesSeasonalTwilight) return MAX_FAJR_NIGHT_PORTION;
  return { angle: angle / 60, seventh: 1 / 7, middle: MAX_FAJR_NIGHT_PORTION }[highLatitudeRule];
}

/** Returns `durationMs` limited to `maxDurationMs`, which also replaces a twilight that does not end. */
function limitTwilight(
  {
    durationMs,
    maxDurationMs,
    reachesAngle,
  }: { durationMs: number; maxDurationMs: number; reachesAngle: boolean },
  day: SolarDay,
  method: MethodParameters,
): { durationMs: number; isEstimated: boolean } {
  const hasDuration = reachesAngle || method.usesSeasonalTwilight;
  if (!hasDuration || durationMs > maxDurationMs) return { durationMs: maxDurationMs, isEstimated: true };
  return { durationMs, isEstimated: !reachesAngle && day.latitude >= MAX_SEASONAL_TWILIGHT_LATITUDE };
}

export function calculateFajr(previousDay: SolarDay, day: SolarDay, rules: TwilightRules): TwilightTime {
  const maxDurationMs = (day.sunrise - previousDay.sunset) * getNightPortion(rules, rules.method.fajrAngle);
  const twilight = { durationMs: day.sunrise - day.dawn, maxDurationMs, reachesAngle: day.reachesFajrAngle };
  const { durationMs, isEstimated } = limitTwilight(twilight, day, rules.method);
  return { timestamp: day.sunrise - durationMs, isEstimated };
}

/** `maghrib` is the rounded timestamp from which an interval method counts. */
export function calculateIsha(
  day: SolarDay,
  nextDay: SolarDay,
  rules: TwilightRules,
  { maghrib, isRamadan }: { maghrib: number; isRamadan: boolean },
): TwilightTime {
  const { isha } = rules.method;
  const nightMs = nextDay.sunrise - day.sunset;
  if (!('angle' in isha)) {
    const afterInterval =
      maghrib + (isRamadan ? isha.ramadanIntervalMinutes : isha.intervalMinutes) * millisecondsInMinute;
    const latest = day.sunset + nightMs * MAX_ISHA_NIGHT_PORTION;
    return { timestamp: Math.min(afterInterval, latest), isEstimated: afterInterval > latest };
  }
  const maxDurationMs = nightMs * Math.min(getNightPortion(rules, isha.angle), MAX_ISHA_NIGHT_PORTION);
  const twilight = { durationMs: day.dusk - day.sunset, maxDurationMs, reachesAngle: day.reachesIshaAngle };
  const { durationMs, isEstimated } = limitTwilight(twilight, day, rules.method);
  return { timestamp: day.sunset + durationMs, isEstimated };
}
