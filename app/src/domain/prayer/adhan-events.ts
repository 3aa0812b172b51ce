import { CalculationParameters, Coordinates as AdhanCoordinates, PrayerTimes, Rounding } from 'adhan';
import { millisecondsInSecond } from 'date-fns/constants';

import type { Coordinates } from '../location/coordinates';
import type { MethodParameters } from './method-parameters';
import type { PrayerTimeName, TwilightName } from './prayer-times';

/** adhan's hour-angle correction diverges when the midnight depression is this close to the angle. */
export const ADHAN_DIVERGENCE_DEGREES = 0.6;

/** An angle that the sun never reaches, for which adhan returns its seasonal or night-portion bound. */
export const UNREACHABLE_ANGLE = 90;

/** adhan truncates to whole seconds, so the middle of the second is the unbiased value. */
function toTimestamp(time: Date): number {
  return time.getTime() + millisecondsInSecond / 2;
}

/**
 * Returns the timestamps of the events of `method` that adhan can calculate. It has only the standard horizon,
 * and its Asr takes the noon shadow from 00:00 UT, which with a low sun puts Asr before Dhuhr or after sunset.
 */
export function calculateAdhanEvents(
  epochDay: number,
  { latitude, longitude }: Coordinates,
  method: MethodParameters,
  angles: Record<TwilightName, number>,
): Partial<Record<PrayerTimeName, number>> {
  const parameters = new CalculationParameters(
    method.highLatitudeRule === 'moonsighting' ? 'MoonsightingCommittee' : 'Other',
    angles.fajr,
    angles.isha,
  );
  parameters.rounding = Rounding.None;
  // adhan reads the year, month and day in the device's time zone.
  const deviceDate = new Date(1970, 0, 1 + epochDay, 12);
  const times = new PrayerTimes(new AdhanCoordinates(latitude, longitude), deviceDate, parameters);

  const hasStandardHorizon = !(method.horizonAngle ?? method.horizonDipFactor ?? method.maghribAngle);
  return {
    fajr: toTimestamp(times.fajr),
    dhuhr: toTimestamp(times.dhuhr),
    isha: toTimestamp(times.isha),
    ...(hasStandardHorizon && { sunrise: toTimestamp(times.sunrise), maghrib: toTimestamp(times.sunset) }),
  };
}
