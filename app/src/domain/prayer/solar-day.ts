import { CalculationParameters, Coordinates, PrayerTimes, Rounding } from 'adhan';
import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { MethodParameters } from './methods';
import type { PrayerSettings } from './prayer-settings';
import type { PrayerLocation } from './prayer-times';
import {
  calculateAsrAltitude,
  calculateDeclination,
  calculateHourAngleMs,
  calculateMidnightDepression,
  clampLatitude,
} from './solar-geometry';

/** adhan's hour-angle correction diverges when the midnight depression is this close to the angle. */
const TWILIGHT_MARGIN_DEGREES = 0.6;

/** An angle that the sun never reaches, for which adhan returns its seasonal or night-portion bound. */
const UNREACHABLE_ANGLE = 90;

/** Unrounded timestamps of the sun's events on one day. */
export interface SolarDay {
  dawn: number;
  sunrise: number;
  transit: number;
  asr: number;
  sunset: number;
  dusk: number;
  reachesFajrAngle: boolean;
  reachesIshaAngle: boolean;
  /** The latitude of the calculation, which differs from the location's in polar day and night. */
  latitude: number;
  isLatitudeClamped: boolean;
}

/** Returns the UTC minute of day of mean solar noon at `longitude`. */
export function getMeanNoonUtcMinute(longitude: number): number {
  return (minutesInDay / 2 - 4 * longitude) % minutesInDay;
}

/** Calculates the day whose mean solar noon is on the UTC day `epochDay`. */
export function calculateSolarDay(
  epochDay: number,
  location: PrayerLocation,
  method: MethodParameters,
  madhab: PrayerSettings['madhab'],
): SolarDay {
  const noon = new Date(
    epochDay * millisecondsInDay + getMeanNoonUtcMinute(location.longitude) * millisecondsInMinute,
  );
  const declination = calculateDeclination(noon.getTime());
  const latitude = clampLatitude(location.latitude, declination);
  const maxAngle = calculateMidnightDepression(latitude, declination) - TWILIGHT_MARGIN_DEGREES;
  const ishaAngle = 'angle' in method.isha ? method.isha.angle : UNREACHABLE_ANGLE;
  const reachesFajrAngle = method.fajrAngle <= maxAngle;
  const reachesIshaAngle = ishaAngle <= maxAngle;

  const parameters = new CalculationParameters(
    method.usesSeasonalTwilight ? 'MoonsightingCommittee' : 'Other',
    reachesFajrAngle ? method.fajrAngle : UNREACHABLE_ANGLE,
    reachesIshaAngle ? ishaAngle : UNREACHABLE_ANGLE,
  );
  parameters.rounding = Rounding.None;
  // adhan reads the year, month and day in the device's time zone.
  const deviceDate = new Date(1970, 0, 1 + epochDay, 12);
  const times = new PrayerTimes(new Coordinates(latitude, location.longitude), deviceDate, parameters);

  const transit = times.dhuhr.getTime();
  // adhan takes the noon shadow from the declination at 00:00 UTC. That agrees less with published
  // timetables, and with a low sun it puts Asr before Dhuhr or after sunset.
  const asrAltitude = calculateAsrAltitude(latitude, declination, madhab === 'hanafi' ? 2 : 1);
  const asr = transit + calculateHourAngleMs(latitude, declination, asrAltitude);
  const dawn =
    method.usesEndOfDayDeclinationForFajr && reachesFajrAngle
      ? transit -
        calculateHourAngleMs(
          latitude,
          calculateDeclination(transit + millisecondsInDay / 2),
          -method.fajrAngle,
        )
      : times.fajr.getTime();
  return {
    dawn,
    sunrise: times.sunrise.getTime(),
    transit,
    asr,
    sunset: times.sunset.getTime(),
    dusk: times.isha.getTime(),
    reachesFajrAngle,
    reachesIshaAngle,
    latitude,
    isLatitudeClamped: latitude !== location.latitude,
  };
}
